import { randomUUID } from "node:crypto";

import type { Transaction } from "#shared/database/connection";

import { groupBy } from "../collections";
import type { ImportKey } from "../import-queries";
import {
  insertReviews,
  linkEntryReviews,
  listDeletedReviewRows,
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
  const deletedRows = await listDeletedReviewRows(transaction, userId, listMovieIds(rows));
  const deletedKeys = new Set(deletedRows.map((row) => `${row.movieId}:${row.sourceKey}`));

  const links = [];
  for (const row of rows) {
    const movieReviews = reviewsByMovieId.get(row.movieId ?? "") ?? [];
    const importedReview = movieReviews.find((review) => review.importKey === row.sourceKey);
    if (importedReview) {
      // Undoing a diary leaves the reviews of other imports without their entries.
      const isDetached = importedReview.watchedOn === null;
      if (isDetached) links.push({ entryId: row.entryId, reviewId: importedReview.id });
    } else if (deletedKeys.has(`${row.movieId}:${row.sourceKey}`)) {
      if (row.createdKinds.length === 0) row.skipReason = "removed_by_user";
    } else if (!movieReviews.some((review) => isSameReview(row, review))) {
      row.reviewId = randomUUID();
      row.createdKinds.push("review");
      links.push({ entryId: row.entryId, reviewId: row.reviewId });
    }
  }
  await insertReviews(transaction, userId, filterCreated(rows, "review"));
  await linkEntryReviews(transaction, links);
}
