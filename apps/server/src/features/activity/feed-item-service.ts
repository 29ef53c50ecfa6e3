import type { ActivityKey } from "@draftinee/contract/activity";

import type { Transaction } from "#shared/database/connection";

import { deleteFeedItemRow, recountFeedItems, updateFeedItemKey } from "./feed-item-queries";
import { deleteLikes, moveLikes } from "./like-queries";

export { insertFeedItem as saveFeedItem } from "./feed-item-queries";

/** Deletes the object's feed item, if it has one, and its likes. */
export async function deleteFeedItem(transaction: Transaction, key: ActivityKey): Promise<void> {
  await deleteFeedItemRow(transaction, key);
  await deleteLikes(transaction, key);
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
}
