import type { ReviewContent } from "@draftinee/contract/reviews";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRows } from "#shared/database/query";

type ReviewKey = { id: string; userId: string };
export type ReviewRecord = ReviewKey & ReviewContent & { movieId: string };

/** Returns false when the id is already in use. */
export async function insertReview(
  transaction: Transaction,
  { id, userId, movieId, body, spoiler, replyPolicy }: ReviewRecord,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `insert into reviews (id, user_id, movie_id, body, spoiler, reply_policy)
     values ($1, $2, $3, $4, $5, $6)
     on conflict do nothing`,
    [id, userId, movieId, body, spoiler, replyPolicy],
  );
  return rowCount === 1;
}

/** Omitted fields keep their values. Returns false when `userId` has no review with `id`. */
export async function updateReview(
  transaction: Transaction,
  { id, userId, body, spoiler, replyPolicy }: ReviewKey & Partial<ReviewContent>,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `update reviews
     set body = coalesce($3, body),
         spoiler = coalesce($4, spoiler),
         reply_policy = coalesce($5, reply_policy),
         edited_at = case when body <> $3 then now() else edited_at end
     where id = $1 and user_id = $2`,
    [id, userId, body, spoiler, replyPolicy],
  );
  return rowCount === 1;
}

/** Returns the journal entry that the review belongs to. */
export function findReviewEntry(
  database: Queryable,
  reviewId: string,
): Promise<{ id: string; userId: string } | undefined> {
  return queryOptionalRow(
    database,
    "select id, user_id from journal_entries where review_id = $1",
    [reviewId],
  );
}

export async function deleteReview(transaction: Transaction, reviewId: string): Promise<void> {
  await executeStatement(transaction, "delete from reviews where id = $1", [reviewId]);
}

/** Returns the ids of the deleted reviews. */
export async function deleteReviewsByUser(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    transaction,
    "delete from reviews where user_id = $1 returning id",
    [userId],
  );
  return rows.map((row) => row.id);
}

export function listReviewsForExport(database: Queryable, userId: string): Promise<unknown[]> {
  return queryRows(
    database,
    `select reviews.id, movie_id, title, year, body, spoiler, reply_policy, reviews.created_at,
       edited_at
     from reviews join movies on movies.id = movie_id
     where user_id = $1
     order by reviews.created_at`,
    [userId],
  );
}
