import { randomUUID } from "node:crypto";

import type { PageQuery } from "@draftinee/contract/common";
import type { NewReply, Reply, ReplyPage, Review } from "@draftinee/contract/reviews";
import { canReply } from "@draftinee/domain/social";

import { getNotificationSubjectId } from "#features/activity/activity-subject";
import { recountFeedItems } from "#features/activity/feed-item-queries";
import {
  createNotifications,
  deleteNotifications,
} from "#features/notifications/notifications-service";
import { isFollowing } from "#features/relationships/relationships-queries";
import { requireAllowedText } from "#features/text-filter/text-filter-service";
import { lockCurrentUser } from "#features/users/users-service";
import type { Database, Queryable, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ConflictError, ForbiddenError, NotFoundError } from "#shared/http/errors";
import { invalidateUserCaches } from "#shared/realtime/publish";

import {
  deleteReply,
  findReply,
  insertReply,
  listRecentReplierIds,
  listReplies,
} from "./replies-queries";
import { requireReview } from "./reviews-service";

/** A reply by the review's author notifies the writers of this many latest replies. */
const NOTIFIED_REPLY_COUNT = 20;

async function canUserReply(database: Queryable, review: Review, userId: string): Promise<boolean> {
  return canReply(review.replyPolicy, {
    isAuthor: review.userId === userId,
    isFollower: await isFollowing(database, userId, review.userId),
  });
}

async function notifyOfReply(
  transaction: Transaction,
  review: Review,
  reply: Reply,
): Promise<void> {
  const isByAuthor = reply.userId === review.userId;
  const { title } = review.movie;
  const userIds = isByAuthor
    ? await listRecentReplierIds(transaction, review.id, NOTIFIED_REPLY_COUNT)
    : [review.userId];
  await invalidateUserCaches(transaction, userIds, ["reviews"]);
  await createNotifications(transaction, {
    userIds,
    kind: "reply",
    actorId: reply.userId,
    subjectId: getNotificationSubjectId({ verb: "reviewed", objectId: review.id }),
    title: `${reply.user.displayName} replied ${isByAuthor ? "on their" : "to your"} review`,
    // A reply to a spoiler review is likely to repeat the spoiler.
    body: review.spoiler ? title : `${title}: ${reply.body}`,
    path: `/reviews/${review.id}`,
  });
}

export async function getReplyPage(
  database: Queryable,
  reviewId: string,
  viewerId: string,
  query: PageQuery,
): Promise<ReplyPage> {
  const review = await requireReview(database, reviewId, viewerId);
  const page = await listReplies(database, reviewId, viewerId, query);
  return { ...page, review, canReply: await canUserReply(database, review, viewerId) };
}

/** A repeated request with the same `id` returns the reply that the first one created. */
export function createReply(
  database: Database,
  reviewId: string,
  userId: string,
  { id = randomUUID(), body }: NewReply,
): Promise<Reply> {
  return runTransaction(database, async (transaction) => {
    await lockCurrentUser(transaction, userId);
    const review = await requireReview(transaction, reviewId, userId);
    if (!(await canUserReply(transaction, review, userId))) {
      throw new ForbiddenError(
        review.replyPolicy === "nobody"
          ? "Replies to this review are turned off"
          : "Only followers can reply to this review",
      );
    }
    await requireAllowedText(transaction, body);

    const isNew = await insertReply(transaction, { id, reviewId, userId, body });
    const reply = await findReply(transaction, id, userId);
    if (reply?.userId !== userId || reply.reviewId !== reviewId) {
      throw new ConflictError("That reply already exists");
    }
    if (isNew) {
      await recountFeedItems(transaction, [reviewId]);
      await notifyOfReply(transaction, review, reply);
    }
    return reply;
  });
}

export async function removeReply(transaction: Transaction, replyId: string): Promise<void> {
  const reply = await deleteReply(transaction, replyId);
  if (!reply) return;

  await recountFeedItems(transaction, [reply.reviewId]);
  const subjectId = getNotificationSubjectId({ verb: "reviewed", objectId: reply.reviewId });
  await deleteNotifications(transaction, subjectId, { kind: "reply", actorId: reply.userId });
}

/** `userId` must be the author of the reply or of its review. */
export function removeReplyAsMember(
  database: Database,
  replyId: string,
  userId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const reply = await findReply(transaction, replyId, userId);
    if (!reply) throw new NotFoundError("Reply not found");
    if (reply.userId !== userId) {
      const review = await requireReview(transaction, reply.reviewId, userId);
      if (review.userId !== userId) throw new ForbiddenError("That reply belongs to someone else");
    }
    await removeReply(transaction, replyId);
  });
}
