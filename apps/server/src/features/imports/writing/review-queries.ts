import type { Transaction } from "#shared/database/connection";
import { queryRows } from "#shared/database/query";

import { UNPREPARED } from "./entry-queries";
import type { RowResult } from "./row-result";

export type StoredReview = { id: string; movieId: string; body: string; watchedOn: string | null };

export function listStoredReviews(
  transaction: Transaction,
  userId: string,
  movieIds: string[],
): Promise<StoredReview[]> {
  return queryRows(
    transaction,
    `select id, movie_id, body,
       (select watched_on from journal_entries where review_id = reviews.id) as watched_on
     from reviews where user_id = $1 and movie_id = any($2)`,
    [userId, movieIds],
    UNPREPARED,
  );
}

export function listEarlierReviewRows(
  transaction: Transaction,
  userId: string,
  movieIds: string[],
): Promise<{ movieId: string; sourceKey: string; isDeleted: boolean }[]> {
  return queryRows(
    transaction,
    `select movie_id, source_key, (select id from reviews where id = review_id) is null as is_deleted
     from import_rows
     where user_id = $1 and movie_id = any($2) and review_id is not null and source_key is not null`,
    [userId, movieIds],
    UNPREPARED,
  );
}

/** A review whose entry already has one is kept as a review with no entry. */
export async function insertReviews(
  transaction: Transaction,
  userId: string,
  rows: RowResult[],
): Promise<void> {
  const reviews = rows.map(({ review, reviewId, movieId, entryId, recordedAt }) => ({
    ...review,
    id: reviewId,
    movieId,
    entryId,
    recordedAt,
  }));
  await queryRows(
    transaction,
    `with input as (
       select * from json_to_recordset($2) as input (
         id uuid, "movieId" uuid, "entryId" uuid, body text, spoiler boolean, "replyPolicy" text,
         "recordedAt" timestamptz)
     ), inserted as (
       insert into reviews (id, user_id, movie_id, body, spoiler, reply_policy, created_at)
       select id, $1, "movieId", body, coalesce(spoiler, false),
         coalesce("replyPolicy", 'everyone'), coalesce("recordedAt", now())
       from input)
     update journal_entries entries set review_id = input.id
     from input where entries.id = "entryId" and review_id is null`,
    [userId, JSON.stringify(reviews)],
    UNPREPARED,
  );
}
