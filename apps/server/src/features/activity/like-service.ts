import type { ActivityKey, ActivityVerb } from "@draftinee/contract/activity";

import {
  createNotifications,
  deleteNotifications,
} from "#features/notifications/notifications-service";
import { getCurrentUser } from "#features/users/users-queries";
import { lockCurrentUser } from "#features/users/users-service";
import type { Database } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { NotFoundError } from "#shared/http/errors";

import { getNotificationSubjectId } from "./activity-subject";
import { lockFeedItems, recountFeedItems } from "./feed-item-queries";
import { deleteLike, insertLike } from "./like-queries";
import { lockLikeTarget } from "./like-target-queries";

const NOUNS_BY_VERB: Record<ActivityVerb, string> = {
  logged: "journal entry",
  rated: "rating",
  reviewed: "review",
  thought: "thought",
  listed: "list",
};

export function likeActivity(database: Database, key: ActivityKey, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockCurrentUser(transaction, userId);
    const target = await lockLikeTarget(transaction, key, userId);
    if (!target) throw new NotFoundError("That post is no longer available");
    if (!(await insertLike(transaction, key, userId))) return;

    await recountFeedItems(transaction, [key.objectId]);
    const { displayName } = await getCurrentUser(transaction, userId);
    await createNotifications(transaction, {
      userIds: [target.authorId],
      kind: "like",
      actorId: userId,
      subjectId: getNotificationSubjectId(key),
      title: `${displayName} liked your ${NOUNS_BY_VERB[key.verb]}`,
      body: target.title,
      path: target.path,
    });
  });
}

export function unlikeActivity(
  database: Database,
  key: ActivityKey,
  userId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockFeedItems(transaction, [key.objectId]);
    if (!(await deleteLike(transaction, key, userId))) return;

    await recountFeedItems(transaction, [key.objectId]);
    const subjectId = getNotificationSubjectId(key);
    await deleteNotifications(transaction, subjectId, { kind: "like", actorId: userId });
  });
}
