import { randomUUID } from "node:crypto";

import type { Transaction } from "#shared/database/connection";

import { groupBy } from "../group-by";
import type { ImportKey } from "../import-queries";
import {
  insertReviews,
  listEarlierReviewRows,
  listStoredReviews,
  type StoredReview,
} from "./review-queries";
import { filterCreated, listMovieIds, type RowResult } from "./row-result";

/** The same text about another viewing is another review. */
function isSameReview({ review, watchedOn }: RowResult, stored: StoredReview): boolean {
  const isOtherViewing = stored.watchedOn !== null && stored.watchedOn !== watchedOn;
  return stored.id === review?.id || (stored.body === review?.body && !isOtherViewing);
}

export async function writeReviews(
  transaction: Transaction,
  { userId }: ImportKey,
  rows: RowResult[],
): Promise<void> {
  const reviews = await listStoredReviews(transaction, userId, listMovieIds(rows));
  const reviewsByMovieId = groupBy(reviews, (review) => review.movieId);
  const earlierRows = await listEarlierReviewRows(transaction, userId, listMovieIds(rows));
  const earlierByKey = new Map(earlierRows.map((row) => [`${row.movieId}:${row.sourceKey}`, row]));

  for (const row of rows) {
    const earlierRow = earlierByKey.get(`${row.movieId}:${row.sourceKey}`);
    const movieReviews = reviewsByMovieId.get(row.movieId ?? "") ?? [];
    if (earlierRow?.isDeleted && row.createdKinds.length === 0) {
      row.skipReason = "removed_by_user";
    } else if (!earlierRow && !movieReviews.some((review) => isSameReview(row, review))) {
      row.reviewId = randomUUID();
      row.createdKinds.push("review");
    }
  }
  await insertReviews(transaction, userId, filterCreated(rows, "review"));
}
