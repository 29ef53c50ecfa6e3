import type { Page, PageQuery } from "@draftinee/contract/common";
import type { Reply } from "@draftinee/contract/reviews";

import { buildAuthorVisibleSql } from "#features/activity/visibility-queries";
import { buildBlockedSql } from "#features/relationships/relationships-queries";
import { buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRows } from "#shared/database/query";
import { createPage, decodeTimeCursor } from "#shared/http/pagination";

/**
 * Whether the viewer $1 may see a reply by `repliers` to `reviews`. A block between those two
 * authors hides it from everyone, since the review's author can no longer read or delete it.
 */
export const IS_REPLY_VISIBLE_SQL = `${buildAuthorVisibleSql("repliers", "$1")}
  and not ${buildBlockedSql("reviews.user_id", "repliers.id")}`;

/** Selects each `Reply` that the viewer $1 may see. A query appends its own conditions. */
const VISIBLE_REPLIES_SQL = `
  select replies.id, replies.review_id, replies.user_id, replies.body, replies.created_at,
    ${buildUserSummarySql("repliers")} as user
  from replies
  join reviews on reviews.id = replies.review_id
  join users repliers on repliers.id = replies.user_id
  where ${IS_REPLY_VISIBLE_SQL}`;

export async function listReplies(
  database: Queryable,
  reviewId: string,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Reply>> {
  const lowerBound = cursor ? decodeTimeCursor(cursor) : ["-infinity", null];
  const rows = await queryRows<Reply>(
    database,
    `${VISIBLE_REPLIES_SQL} and review_id = $2 and (replies.created_at, replies.id) > ($3, $4)
     order by replies.created_at, replies.id
     limit $5`,
    [viewerId, reviewId, ...lowerBound, limit + 1],
  );
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export function findReply(
  database: Queryable,
  replyId: string,
  viewerId: string,
): Promise<Reply | undefined> {
  return queryOptionalRow(database, `${VISIBLE_REPLIES_SQL} and replies.id = $2`, [
    viewerId,
    replyId,
  ]);
}

/** Lists the distinct authors of the review's latest `replyCount` replies. */
export async function listRecentReplierIds(
  database: Queryable,
  reviewId: string,
  replyCount: number,
): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    database,
    "select user_id from replies where review_id = $1 order by created_at desc limit $2",
    [reviewId, replyCount],
  );
  return [...new Set(rows.map((row) => row.userId))];
}

/** Returns false when the id is already in use. */
export async function insertReply(
  transaction: Transaction,
  { id, reviewId, userId, body }: Pick<Reply, "id" | "reviewId" | "userId" | "body">,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `insert into replies (id, review_id, user_id, body) values ($1, $2, $3, $4)
     on conflict do nothing`,
    [id, reviewId, userId, body],
  );
  return rowCount === 1;
}

export function deleteReply(
  transaction: Transaction,
  replyId: string,
): Promise<Pick<Reply, "reviewId" | "userId"> | undefined> {
  return queryOptionalRow(
    transaction,
    "delete from replies where id = $1 returning review_id, user_id",
    [replyId],
  );
}

/** Returns the ids of the reviews that the user had replied to. */
export async function deleteRepliesByUser(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const rows = await queryRows<{ reviewId: string }>(
    transaction,
    "delete from replies where user_id = $1 returning review_id",
    [userId],
  );
  return rows.map((row) => row.reviewId);
}

export function listRepliesForExport(database: Queryable, userId: string): Promise<unknown[]> {
  return queryRows(
    database,
    "select id, review_id, body, created_at from replies where user_id = $1 order by created_at",
    [userId],
  );
}
