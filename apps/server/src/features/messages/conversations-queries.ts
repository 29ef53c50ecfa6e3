import type { ConversationRecord } from "@draftinee/contract/messages";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRows } from "#shared/database/query";

export const CONVERSATION_COLUMNS = `
  conversations.id, conversations.type, conversations.title, conversations.owner_id,
  conversations.league_id, conversations.last_message_at`;

/** Every change to a conversation's messages or members takes this lock first. */
export function lockConversation(
  transaction: Transaction,
  conversationId: string,
): Promise<ConversationRecord | undefined> {
  return queryOptionalRow(
    transaction,
    `select ${CONVERSATION_COLUMNS} from conversations where id = $1 for no key update`,
    [conversationId],
  );
}

export function lockConversationsOfMember(
  transaction: Transaction,
  userId: string,
): Promise<ConversationRecord[]> {
  return queryRows(
    transaction,
    `select ${CONVERSATION_COLUMNS} from conversations
     where id in (select conversation_id from conversation_members where user_id = $1)
     order by id
     for no key update`,
    [userId],
  );
}

/** Returns the id of the pair's conversation, or undefined when another conversation has `id`. */
export async function findOrInsertDirectConversation(
  transaction: Transaction,
  { id, ownerId, partnerId }: { id: string; ownerId: string; partnerId: string },
): Promise<string | undefined> {
  const pairIds = [ownerId, partnerId].toSorted();
  await executeStatement(
    transaction,
    `insert into conversations (id, type, owner_id, pair_ids) values ($1, 'dm', $2, $3)
     on conflict do nothing`,
    [id, ownerId, pairIds],
  );
  const row = await queryOptionalRow<{ id: string }>(
    transaction,
    "select id from conversations where pair_ids = $1",
    [pairIds],
  );
  return row?.id;
}

/** Returns false when `id` is already in use. */
export async function insertGroup(
  transaction: Transaction,
  { id, ownerId, title }: { id: string; ownerId: string; title: string },
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `insert into conversations (id, type, owner_id, title, title_author_id)
     values ($1, 'group', $2, $3, $2)
     on conflict do nothing`,
    [id, ownerId, title],
  );
  return rowCount === 1;
}

/** Also locks the conversation. Returns false when `leagueId` is the id of another conversation. */
export async function upsertLeagueConversation(
  transaction: Transaction,
  leagueId: string,
  title: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `insert into conversations (id, league_id, type, title) values ($1, $1, 'group', $2)
     on conflict (id) do update set title = excluded.title where conversations.league_id = $1`,
    [leagueId, title],
  );
  return rowCount === 1;
}

/** Returns undefined unless `memberId` is in the group and a member wrote its title. */
export function findGroupTitle(
  database: Queryable,
  groupId: string,
  memberId: string,
): Promise<{ authorId: string; text: string } | undefined> {
  return queryOptionalRow(
    database,
    `select title_author_id as author_id, title as text
     from conversations join conversation_members on conversation_id = conversations.id
     where conversations.id = $1 and user_id = $2 and title_author_id is not null`,
    [groupId, memberId],
  );
}

export async function updateGroupTitle(
  transaction: Transaction,
  groupId: string,
  title: string,
  authorId: string | null,
): Promise<void> {
  await executeStatement(
    transaction,
    "update conversations set title = $2, title_author_id = $3 where id = $1",
    [groupId, title, authorId],
  );
}

export async function updateGroupOwner(
  transaction: Transaction,
  groupId: string,
  ownerId: string,
): Promise<void> {
  await executeStatement(transaction, "update conversations set owner_id = $2 where id = $1", [
    groupId,
    ownerId,
  ]);
}

export async function deleteConversation(
  transaction: Transaction,
  conversationId: string,
): Promise<void> {
  await executeStatement(transaction, "delete from conversations where id = $1", [conversationId]);
}
