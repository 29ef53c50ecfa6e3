import type { ActivityKey } from "@draftinee/contract/activity";

import type { Transaction } from "#shared/database/connection";
import { executeStatement } from "#shared/database/query";

type NewFeedItem = ActivityKey & { actorId: string };

/** Does nothing when the object already has a feed item. */
export async function insertFeedItem(transaction: Transaction, item: NewFeedItem): Promise<void> {
  await executeStatement(
    transaction,
    `insert into feed_items (actor_id, verb, object_id) values ($1, $2, $3)
     on conflict (object_id, verb) do nothing`,
    [item.actorId, item.verb, item.objectId],
  );
}

export async function deleteFeedItemRow(
  transaction: Transaction,
  { verb, objectId }: ActivityKey,
): Promise<void> {
  await executeStatement(transaction, "delete from feed_items where verb = $1 and object_id = $2", [
    verb,
    objectId,
  ]);
}

/** Deletes the actor's feed items and the likes on them. */
export async function deleteFeedItemsOfActor(
  transaction: Transaction,
  actorId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `with deleted as (delete from feed_items where actor_id = $1 returning verb, object_id)
     delete from likes where (verb, object_id) in (select verb, object_id from deleted)`,
    [actorId],
  );
}

/** Replaces any item at `to` with the item at `from`, if there is one. */
export async function updateFeedItemKey(
  transaction: Transaction,
  from: ActivityKey,
  to: ActivityKey,
): Promise<void> {
  await executeStatement(
    transaction,
    `with moved as (delete from feed_items where verb = $1 and object_id = $2 returning *)
     insert into feed_items (id, actor_id, verb, object_id, created_at)
     select id, actor_id, $3, $4, created_at from moved
     on conflict (object_id, verb) do update set id = excluded.id, created_at = excluded.created_at`,
    [from.verb, from.objectId, to.verb, to.objectId],
  );
}

/** To avoid a deadlock, a transaction locks a feed item before it deletes the item's likes. */
export async function lockFeedItems(transaction: Transaction, objectIds: string[]): Promise<void> {
  await executeStatement(
    transaction,
    "select from feed_items where object_id = any($1) order by id for no key update",
    [objectIds],
  );
}

/** Updates the counts that heat reads. Call it after any change to the objects' likes or replies. */
export async function recountFeedItems(
  transaction: Transaction,
  objectIds: string[],
): Promise<void> {
  // The lock is its own statement, so that the count sees the rows of the previous lock holder.
  await lockFeedItems(transaction, objectIds);
  await executeStatement(
    transaction,
    `update feed_items items
     set like_count = (select count(*) from likes
                       where likes.object_id = items.object_id and likes.verb = items.verb),
         reply_count = (select count(*) from replies
                        where replies.review_id = items.object_id and items.verb = 'reviewed')
     where object_id = any($1)`,
    [objectIds],
  );
}
