import { randomUUID } from "node:crypto";

import type { NewReview, Review, ReviewContent } from "@draftinee/contract/reviews";

import { deleteFeedItem, saveFeedItem } from "#features/activity/feed-item-service";
import type { Database, Queryable, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ConflictError, ForbiddenError, NotFoundError } from "#shared/http/errors";

import { findReview } from "./review-read-queries";
import { deleteReview, insertReview, updateReview, type ReviewRecord } from "./reviews-queries";

const OTHER_AUTHOR_MESSAGE = "That review belongs to someone else";

/** Creates the review with its feed item, or updates the user's review that has the same `id`. */
export async function saveReview(transaction: Transaction, review: ReviewRecord): Promise<void> {
  if (await insertReview(transaction, review)) {
    const { id: objectId, userId: actorId } = review;
    await saveFeedItem(transaction, { actorId, verb: "reviewed", objectId });
  } else if (!(await updateReview(transaction, review))) {
    throw new ConflictError(OTHER_AUTHOR_MESSAGE);
  }
}

/** Deletes the review with its replies, likes and feed item. The caller checks ownership. */
export async function removeReview(transaction: Transaction, reviewId: string): Promise<void> {
  await deleteReview(transaction, reviewId);
  await deleteFeedItem(transaction, { verb: "reviewed", objectId: reviewId });
}

export async function requireReview(
  database: Queryable,
  reviewId: string,
  viewerId: string,
): Promise<Review> {
  const review = await findReview(database, reviewId, viewerId);
  if (!review) throw new NotFoundError("Review not found");
  return review;
}

async function requireOwnReview(
  database: Queryable,
  reviewId: string,
  userId: string,
): Promise<void> {
  const review = await requireReview(database, reviewId, userId);
  if (review.userId !== userId) throw new ForbiddenError(OTHER_AUTHOR_MESSAGE);
}

export function createReview(
  database: Database,
  userId: string,
  { id = randomUUID(), ...review }: NewReview,
): Promise<Review> {
  return runTransaction(database, async (transaction) => {
    await saveReview(transaction, { ...review, id, userId });
    return requireReview(transaction, id, userId);
  });
}

export async function editReview(
  database: Database,
  reviewId: string,
  userId: string,
  update: Partial<ReviewContent>,
): Promise<Review> {
  await requireOwnReview(database, reviewId, userId);
  await updateReview(database, { ...update, id: reviewId, userId });
  return requireReview(database, reviewId, userId);
}

export function removeOwnReview(
  database: Database,
  reviewId: string,
  userId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await requireOwnReview(transaction, reviewId, userId);
    await removeReview(transaction, reviewId);
  });
}
