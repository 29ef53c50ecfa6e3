import type { MessageSettings } from "@draftinee/contract/messages";

import { buildBlockedSql, buildFollowingSql } from "#features/relationships/relationships-queries";
import { ACTIVE_MEMBER_CONDITION } from "#features/users/users-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRows } from "#shared/database/query";

export async function getMessageSettings(
  database: Queryable,
  userId: string,
): Promise<MessageSettings> {
  const settings = await queryOptionalRow<MessageSettings>(
    database,
    "select message_policy from message_settings where user_id = $1",
    [userId],
  );
  return settings ?? { messagePolicy: "everyone" };
}

export async function updateMessageSettings(
  database: Queryable,
  userId: string,
  { messagePolicy }: MessageSettings,
): Promise<void> {
  await executeStatement(
    database,
    `insert into message_settings (user_id, message_policy) values ($1, $2)
     on conflict (user_id) do update set message_policy = excluded.message_policy`,
    [userId, messagePolicy],
  );
}

export async function deleteMessageSettings(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await executeStatement(transaction, "delete from message_settings where user_id = $1", [userId]);
}

/**
 * Returns those of `userIds` whom `senderId` may message or add to a group. The "following" policy
 * exempts anyone to whom the user wrote first, so that they can answer.
 */
export async function filterReachableUserIds(
  database: Queryable,
  senderId: string,
  userIds: string[],
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `select users.id from users left join message_settings settings on settings.user_id = users.id
     where users.id = any($2) and ${ACTIVE_MEMBER_CONDITION}
       and not ${buildBlockedSql("users.id", "$1")}
       and (settings.message_policy is distinct from 'following'
         or ${buildFollowingSql("users.id", "$1")}
         or exists (
           select from conversations join messages on messages.conversation_id = conversations.id
           where conversations.pair_ids = array[least(users.id, $1), greatest(users.id, $1)]
             and messages.sequence = 1 and messages.sender_id = users.id))`,
    [senderId, userIds],
  );
  return rows.map((row) => row.id);
}
