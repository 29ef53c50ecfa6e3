import type { Page, PageQuery } from "@draftinee/contract/common";
import type { UserSummary } from "@draftinee/contract/users";

import { USER_SUMMARY_COLUMNS } from "#features/users/users-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";
import { createPage, decodeTimeCursor } from "#shared/http/pagination";

export async function insertBlock(
  transaction: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "insert into blocks (blocker_id, blocked_id) values ($1, $2) on conflict do nothing",
    [blockerId, blockedId],
  );
}

/** Returns whether the block existed. */
export async function deleteBlock(
  transaction: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    "delete from blocks where blocker_id = $1 and blocked_id = $2",
    [blockerId, blockedId],
  );
  return rowCount === 1;
}

export async function deleteBlocksOfUser(transaction: Transaction, userId: string): Promise<void> {
  await executeStatement(
    transaction,
    "delete from blocks where blocker_id = $1 or blocked_id = $1",
    [userId],
  );
}

export async function listBlockedUsers(
  database: Queryable,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<UserSummary>> {
  const rows = await queryRows<UserSummary & { createdAt: string }>(
    database,
    `select ${USER_SUMMARY_COLUMNS}, blocks.created_at
     from blocks join users on users.id = blocks.blocked_id
     where blocks.blocker_id = $1 and (blocks.created_at, blocks.blocked_id) < ($2, $3)
     order by blocks.created_at desc, blocks.blocked_id desc
     limit $4`,
    [blockerId, ...decodeTimeCursor(cursor), limit + 1],
  );
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export function listBlocksForExport(database: Queryable, userId: string): Promise<unknown[]> {
  return queryRows(
    database,
    `select users.handle, blocks.created_at
     from blocks join users on users.id = blocks.blocked_id
     where blocks.blocker_id = $1 order by blocks.created_at`,
    [userId],
  );
}
