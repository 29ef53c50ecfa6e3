import { deleteFeedItem, saveFeedItem } from "#features/activity/feed-item-service";
import type { Transaction } from "#shared/database/connection";
import { ConflictError } from "#shared/http/errors";

import { deleteReview, insertReview, updateReview, type ReviewRecord } from "./reviews-queries";

/** Creates the review with its feed item, or updates the user's review that has the same `id`. */
export async function saveReview(transaction: Transaction, review: ReviewRecord): Promise<void> {
  if (await insertReview(transaction, review)) {
    const { id: objectId, userId: actorId } = review;
    await saveFeedItem(transaction, { actorId, verb: "reviewed", objectId });
  } else if (!(await updateReview(transaction, review))) {
    throw new ConflictError("That review belongs to someone else");
  }
}

/** Deletes the review with its replies, likes and feed item. The caller checks ownership. */
export async function removeReview(transaction: Transaction, reviewId: string): Promise<void> {
  await deleteReview(transaction, reviewId);
  await deleteFeedItem(transaction, { verb: "reviewed", objectId: reviewId });
}
