import type { Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

import { UNPREPARED } from "./entry-queries";
import type { RowResult } from "./row-result";

export type StoredReview = {
  id: string;
  movieId: string;
  body: string;
  importKey: string | null;
  watchedOn: string | null;
};

export function listStoredReviews(
  transaction: Transaction,
  userId: string,
  movieIds: string[],
): Promise<StoredReview[]> {
  return queryRows(
    transaction,
    `select id, movie_id, body, import_key,
       (select watched_on from journal_entries where review_id = reviews.id) as watched_on
     from reviews where user_id = $1 and movie_id = any($2)`,
    [userId, movieIds],
    UNPREPARED,
  );
}

/** Lists the rows of earlier imports whose review the user has deleted. */
export function listDeletedReviewRows(
  transaction: Transaction,
  userId: string,
  movieIds: string[],
): Promise<{ movieId: string; sourceKey: string }[]> {
  return queryRows(
    transaction,
    `select movie_id, source_key from import_rows
     where user_id = $1 and movie_id = any($2) and review_id is not null and source_key is not null
       and (select id from reviews where id = review_id) is null`,
    [userId, movieIds],
    UNPREPARED,
  );
}

export async function insertReviews(
  transaction: Transaction,
  userId: string,
  rows: RowResult[],
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into reviews (id, user_id, movie_id, body, spoiler, reply_policy, created_at, import_key)
     select "reviewId", $1, "movieId", review ->> 'body',
       coalesce((review ->> 'spoiler')::boolean, false),
       coalesce(review ->> 'replyPolicy', 'everyone'), coalesce("recordedAt", now()), "sourceKey"
     from json_to_recordset($2) as input (
       "reviewId" uuid, "movieId" uuid, review jsonb, "recordedAt" timestamptz, "sourceKey" text)`,
    [userId, JSON.stringify(rows)],
  );
}

/** A review stays without an entry if the entry already has one, or has moved to another movie. */
export async function linkEntryReviews(
  transaction: Transaction,
  links: { entryId?: string; reviewId: string }[],
): Promise<void> {
  await queryRows(
    transaction,
    `update journal_entries set review_id = "reviewId"
     from json_to_recordset($1) as input ("entryId" uuid, "reviewId" uuid)
     where id = "entryId" and review_id is null
       and movie_id = (select movie_id from reviews where id = "reviewId")`,
    [JSON.stringify(links)],
    UNPREPARED,
  );
}
