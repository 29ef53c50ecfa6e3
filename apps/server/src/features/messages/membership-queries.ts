import type { Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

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
