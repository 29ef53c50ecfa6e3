import type { Page, PageQuery } from "@draftinee/contract/common";
import type { FollowableUser } from "@draftinee/contract/relationships";

import { USER_SUMMARY_COLUMNS } from "#features/users/users-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";
import { createPage, decodeTimeCursor } from "#shared/http/pagination";

import { buildBlockedSql, buildFollowingSql } from "./relationships-queries";

export type FollowDirection = "followers" | "following";

const COLUMNS_BY_DIRECTION = {
  followers: { ownerColumn: "follows.followee_id", listedColumn: "follows.follower_id" },
  following: { ownerColumn: "follows.follower_id", listedColumn: "follows.followee_id" },
};

/** A suspended member keeps their follows, which count again when the suspension ends. */
export const SUSPENDED_USER_IDS_SQL = "select id from users where suspended_at is not null";

/** Returns the SQL expression of a user's number of followers or followees. */
export function buildFollowCountSql(direction: FollowDirection, userIdSql: string): string {
  const { ownerColumn, listedColumn } = COLUMNS_BY_DIRECTION[direction];
  return `(select count(*) from follows
    where ${ownerColumn} = ${userIdSql} and ${listedColumn} not in (${SUSPENDED_USER_IDS_SQL}))`;
}

/** Returns false when the follow already exists. */
export async function insertFollow(
  transaction: Transaction,
  followerId: string,
  followeeId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    "insert into follows (follower_id, followee_id) values ($1, $2) on conflict do nothing",
    [followerId, followeeId],
  );
  return rowCount === 1;
}

/** Returns whether the follow existed. */
export async function deleteFollow(
  transaction: Transaction,
  followerId: string,
  followeeId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    "delete from follows where follower_id = $1 and followee_id = $2",
    [followerId, followeeId],
  );
  return rowCount === 1;
}

export async function deleteFollowsOfUser(transaction: Transaction, userId: string): Promise<void> {
  await executeStatement(
    transaction,
    "delete from follows where follower_id = $1 or followee_id = $1",
    [userId],
  );
}

/** Lists the newest follows first, without the members that a block or a suspension hides. */
export async function listFollows(
  database: Queryable,
  direction: FollowDirection,
  userId: string,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<FollowableUser>> {
  const { ownerColumn, listedColumn } = COLUMNS_BY_DIRECTION[direction];
  const rows = await queryRows<FollowableUser & { createdAt: string }>(
    database,
    `select ${USER_SUMMARY_COLUMNS}, follows.created_at,
       ${buildFollowingSql("$2", "users.id")} as is_following
     from follows join users on users.id = ${listedColumn}
     where ${ownerColumn} = $1 and (follows.created_at, ${listedColumn}) < ($3, $4)
       and users.suspended_at is null and not ${buildBlockedSql("$2", "users.id")}
     order by follows.created_at desc, ${listedColumn} desc
     limit $5`,
    [userId, viewerId, ...decodeTimeCursor(cursor), limit + 1],
  );
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export function listFollowsForExport(database: Queryable, userId: string): Promise<unknown[]> {
  return queryRows(
    database,
    `select users.handle, follows.created_at
     from follows join users on users.id = follows.followee_id
     where follows.follower_id = $1 order by follows.created_at`,
    [userId],
  );
}
