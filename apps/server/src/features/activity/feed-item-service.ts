import type { ActivityKey } from "@draftinee/contract/activity";

import { deleteNotifications } from "#features/notifications/notifications-service";
import type { Transaction } from "#shared/database/connection";

import { getNotificationSubjectId } from "./activity-subject";
import { deleteFeedItemRow, recountFeedItems, updateFeedItemKey } from "./feed-item-queries";
import { deleteLikes, moveLikes } from "./like-queries";

export { insertFeedItem as saveFeedItem } from "./feed-item-queries";

/** Deletes the object's feed item, if it has one, with its likes and notifications. */
export async function deleteFeedItem(transaction: Transaction, key: ActivityKey): Promise<void> {
  await deleteFeedItemRow(transaction, key);
  await deleteLikes(transaction, key.verb, [key.objectId]);
  await deleteNotifications(transaction, getNotificationSubjectId(key));
}

/** Gives the feed item of `from`, with its time and its likes, to another object. */
export async function moveFeedItem(
  transaction: Transaction,
  from: ActivityKey,
  to: ActivityKey,
): Promise<void> {
  await updateFeedItemKey(transaction, from, to);
  await moveLikes(transaction, from, to);
  await recountFeedItems(transaction, [to.objectId]);
  await deleteNotifications(transaction, getNotificationSubjectId(from));
}
