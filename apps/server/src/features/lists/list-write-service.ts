import { randomUUID } from "node:crypto";

import type { ListEdit, ListSummary } from "@draftinee/contract/lists";

import { deleteFeedItem, saveFeedItem } from "#features/activity/feed-item-service";
import { deleteNotifications } from "#features/notifications/notifications-service";
import { requireAllowedText } from "#features/text-filter/text-filter-service";
import { lockCurrentUser } from "#features/users/users-service";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ForbiddenError } from "#shared/http/errors";
import { claimEdit, createEditVersion, type EditVersion } from "#shared/sync/edit-version-queries";

import { OWNER_ONLY_MESSAGE, requireOwner } from "./list-access";
import { publishListChange } from "./list-events";
import {
  deleteListRow,
  findVisibleList,
  lockList,
  upsertList,
  type ListRecord,
} from "./lists-queries";

/** A deletion is newer than every edit, since an edit could restore the list but not its items. */
const DELETION_VERSION: EditVersion = { editedAt: "infinity", tieBreaker: Buffer.alloc(0) };

function claimListEdit(
  transaction: Transaction,
  { id, ownerId }: Pick<ListRecord, "id" | "ownerId">,
  version: EditVersion,
): Promise<boolean> {
  return claimEdit(transaction, ownerId, `list:${id}`, version);
}

/** Only a list that becomes public gets a feed item, so editing an imported list creates none. */
async function syncFeedItem(
  transaction: Transaction,
  list: ListRecord,
  previousList: ListRecord | undefined,
): Promise<void> {
  const key = { verb: "listed", objectId: list.id } as const;
  if (list.visibility !== "public") {
    await deleteFeedItem(transaction, key);
  } else if (previousList?.visibility !== "public") {
    await saveFeedItem(transaction, { ...key, actorId: list.ownerId });
  }
}

/** Creates or updates a list, unless a newer edit exists. Returns null for a deleted list. */
export function saveList(
  database: Database,
  ownerId: string,
  { id = randomUUID(), editedAt, ...settings }: ListEdit,
): Promise<ListSummary | null> {
  const list = { id, ownerId, ...settings };
  return runTransaction(database, async (transaction) => {
    await lockCurrentUser(transaction, ownerId);
    if (list.visibility !== "private" || list.collaborative) {
      await requireAllowedText(transaction, list.title, list.description);
    }
    const previousList = await lockList(transaction, id);
    if (await claimListEdit(transaction, list, createEditVersion(editedAt, settings))) {
      if (!(await upsertList(transaction, list))) throw new ForbiddenError(OWNER_ONLY_MESSAGE);
      await syncFeedItem(transaction, list, previousList);
      await publishListChange(transaction, list, ownerId);
    }
    return (await findVisibleList(transaction, ownerId, { id })) ?? null;
  });
}

/** Deletes the list, if it exists, with its items, feed item and invites. */
export async function removeList(transaction: Transaction, listId: string): Promise<void> {
  const list = await lockList(transaction, listId);
  if (!list) return;
  await claimListEdit(transaction, list, DELETION_VERSION);
  await publishListChange(transaction, list);
  await deleteFeedItem(transaction, { verb: "listed", objectId: listId });
  await deleteNotifications(transaction, listId);
  await deleteListRow(transaction, listId);
}

export function deleteList(database: Database, listId: string, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const list = await lockList(transaction, listId);
    if (list) {
      requireOwner(list, userId);
      await removeList(transaction, listId);
    } else {
      // The request that creates the list may still arrive.
      await claimListEdit(transaction, { id: listId, ownerId: userId }, DELETION_VERSION);
    }
  });
}
