import { randomUUID } from "node:crypto";

import type { NewReview, Review, ReviewContent } from "@draftinee/contract/reviews";

import { deleteFeedItem, saveFeedItem } from "#features/activity/feed-item-service";
import { requireAllowedText } from "#features/text-filter/text-filter-service";
import { lockCurrentUser } from "#features/users/users-service";
import type { Database, Queryable, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ConflictError, ForbiddenError, NotFoundError } from "#shared/http/errors";
import { claimEdit, createEditVersion } from "#shared/sync/edit-version-queries";

import { findReview } from "./review-read-queries";
import {
  deleteReview,
  findReviewEntry,
  insertReview,
  updateReview,
  type ReviewRecord,
} from "./reviews-queries";

const OTHER_AUTHOR_MESSAGE = "That review belongs to someone else";

/** Returns the record key under which `claimEdit` orders the edits of a journal entry's review. */
export function getEntryReviewKey(entryId: string): string {
  return `entry-review:${entryId}`;
}

/** Keeps an older edit of the review's journal entry, still queued on a phone, from applying. */
async function claimEntryReview(transaction: Transaction, reviewId: string): Promise<void> {
  const entry = await findReviewEntry(transaction, reviewId);
  if (!entry) return;
  const version = createEditVersion(undefined, null);
  await claimEdit(transaction, entry.userId, getEntryReviewKey(entry.id), version);
}

/** Creates the review with its feed item, or updates the user's review that has the same `id`. */
export async function saveReview(transaction: Transaction, review: ReviewRecord): Promise<void> {
  await requireAllowedText(transaction, review.body);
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

/** `removeReview` for a caller other than the journal, which versions its own edits. */
export async function removeReviewWithTombstone(
  transaction: Transaction,
  reviewId: string,
): Promise<void> {
  await claimEntryReview(transaction, reviewId);
  await removeReview(transaction, reviewId);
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
    await lockCurrentUser(transaction, userId);
    await saveReview(transaction, { ...review, id, userId });
    return requireReview(transaction, id, userId);
  });
}

export function editReview(
  database: Database,
  reviewId: string,
  userId: string,
  update: Partial<ReviewContent>,
): Promise<Review> {
  return runTransaction(database, async (transaction) => {
    await requireOwnReview(transaction, reviewId, userId);
    await requireAllowedText(transaction, update.body);
    await claimEntryReview(transaction, reviewId);
    await updateReview(transaction, { ...update, id: reviewId, userId });
    return requireReview(transaction, reviewId, userId);
  });
}

export function removeOwnReview(
  database: Database,
  reviewId: string,
  userId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await requireOwnReview(transaction, reviewId, userId);
    await removeReviewWithTombstone(transaction, reviewId);
  });
}
