import type { ConversationMember } from "@draftinee/contract/messages";

import { buildBlockedSql } from "#features/relationships/relationships-queries";
import { buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRows } from "#shared/database/query";

export type Recipient = { userId: string; isMuted: boolean };

/** Lists the members in joining order. */
export async function listMemberIds(
  transaction: Transaction,
  conversationId: string,
): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    transaction,
    "select user_id from conversation_members where conversation_id = $1 order by joined_at, user_id",
    [conversationId],
  );
  return rows.map((row) => row.userId);
}

/** A member who is blocked with `viewerId` is listed without a read position. */
export function listMembers(
  database: Queryable,
  conversationId: string,
  viewerId: string,
): Promise<ConversationMember[]> {
  return queryRows(
    database,
    `select members.user_id, ${buildUserSummarySql("users")} as user,
       case when ${buildBlockedSql("members.user_id", "$2")} then 0
         else members.last_read_sequence end as last_read_sequence
     from conversation_members members join users on users.id = members.user_id
     where members.conversation_id = $1
     order by members.joined_at, members.user_id`,
    [conversationId, viewerId],
  );
}

/** Lists the members who receive the events of `actorId`: everyone but those blocked with them. */
export function listRecipients(
  database: Queryable,
  conversationId: string,
  actorId: string,
): Promise<Recipient[]> {
  return queryRows(
    database,
    `select user_id, is_muted from conversation_members members
     where conversation_id = $1 and not ${buildBlockedSql("members.user_id", "$2")}`,
    [conversationId, actorId],
  );
}

/** Skips the users who are already members. */
export async function insertMembers(
  transaction: Transaction,
  conversationId: string,
  userIds: string[],
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into conversation_members (conversation_id, user_id)
     select $1, unnest($2::uuid[])
     on conflict do nothing`,
    [conversationId, userIds],
  );
}

export async function deleteMember(
  transaction: Transaction,
  conversationId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "delete from conversation_members where conversation_id = $1 and user_id = $2",
    [conversationId, userId],
  );
}

export async function updateMute(
  database: Queryable,
  conversationId: string,
  { userId, isMuted }: Recipient,
): Promise<void> {
  await executeStatement(
    database,
    "update conversation_members set is_muted = $3 where conversation_id = $1 and user_id = $2",
    [conversationId, userId, isMuted],
  );
}

/** Returns the new position, capped at the last message, or undefined when it did not advance. */
export async function advanceReadPosition(
  transaction: Transaction,
  conversationId: string,
  userId: string,
  sequence: number,
): Promise<number | undefined> {
  const row = await queryOptionalRow<{ lastReadSequence: number }>(
    transaction,
    `update conversation_members set last_read_sequence = least($3, conversations.last_sequence)
     from conversations
     where conversations.id = $1 and conversation_id = $1 and user_id = $2
       and last_read_sequence < least($3, conversations.last_sequence)
     returning last_read_sequence`,
    [conversationId, userId, sequence],
  );
  return row?.lastReadSequence;
}
