import type { Queryable } from "#shared/database/connection";
import { queryRow } from "#shared/database/query";

/** Returns an SQL condition that is true when either user has blocked the other. */
export function buildBlockedSql(firstUserIdSql: string, secondUserIdSql: string): string {
  const buildDirectionSql = (blockerIdSql: string, blockedIdSql: string): string =>
    `exists (select from blocks where blocker_id = ${blockerIdSql} and blocked_id = ${blockedIdSql})`;
  return `(${buildDirectionSql(firstUserIdSql, secondUserIdSql)}
    or ${buildDirectionSql(secondUserIdSql, firstUserIdSql)})`;
}

/** Returns whether either user has blocked the other. */
export async function isBlocked(
  database: Queryable,
  firstUserId: string,
  secondUserId: string,
): Promise<boolean> {
  const row = await queryRow<{ isBlocked: boolean }>(
    database,
    `select ${buildBlockedSql("$1", "$2")} as is_blocked`,
    [firstUserId, secondUserId],
  );
  return row.isBlocked;
}

export async function isFollowing(
  database: Queryable,
  followerId: string,
  followeeId: string,
): Promise<boolean> {
  const row = await queryRow<{ isFollowing: boolean }>(
    database,
    `select ${buildFollowingSql("$1", "$2")} as is_following`,
    [followerId, followeeId],
  );
  return row.isFollowing;
}

/** Returns an SQL condition that is true when the first user follows the second. */
export function buildFollowingSql(followerIdSql: string, followeeIdSql: string): string {
  return `exists (select from follows existing_follow
    where existing_follow.follower_id = ${followerIdSql}
      and existing_follow.followee_id = ${followeeIdSql})`;
}
