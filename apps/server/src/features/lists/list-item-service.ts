import type { ListReorder } from "@draftinee/contract/lists";
import { getEndSortKey } from "@draftinee/domain/list-order";
import { canRemoveListItem, replayListItemEdits, type ListItemEdit } from "@draftinee/domain/lists";

import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ForbiddenError } from "#shared/http/errors";
import { capEditTime } from "#shared/sync/edit-version-queries";

import { lockListAsEditor } from "./list-access";
import { publishListChange } from "./list-events";
import {
  deleteSupersededItemEdits,
  insertItemEdits,
  listItemEdits,
} from "./list-item-edit-queries";
import { findItem, replaceItems } from "./list-item-queries";
import type { ListRecord } from "./lists-queries";

type ItemRequest = { movieId: string; editedAt?: string };
type ItemChange = {
  kind: ListItemEdit["kind"];
  editedAt: string | undefined;
  /** The default `sortKey` is the end of the list. */
  items: { movieId: string; sortKey?: number }[];
};

/** Records `change` in the locked `list`, and rebuilds the affected items from all their edits. */
async function applyItemChange(
  transaction: Transaction,
  list: ListRecord,
  userId: string,
  change: ItemChange,
): Promise<void> {
  const editedAt = capEditTime(change.editedAt);
  const movieIds = change.items.map((item) => item.movieId);
  const newEdits = change.items.map(({ movieId, sortKey = getEndSortKey(editedAt) }) => ({
    movieId,
    sortKey,
    kind: change.kind,
    userId,
    editedAt,
  }));

  await insertItemEdits(transaction, list.id, newEdits);
  await deleteSupersededItemEdits(transaction, list.id, movieIds);
  const edits = await listItemEdits(transaction, list.id, movieIds);
  await replaceItems(transaction, list.id, movieIds, replayListItemEdits(edits));
  await publishListChange(transaction, list, userId);
}

export function addListItem(
  database: Database,
  listId: string,
  userId: string,
  { movieId, editedAt }: ItemRequest,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const list = await lockListAsEditor(transaction, listId, userId);
    await applyItemChange(transaction, list, userId, {
      kind: "add",
      editedAt,
      items: [{ movieId }],
    });
  });
}

export function moveListItems(
  database: Database,
  listId: string,
  userId: string,
  { moves, editedAt }: ListReorder,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const list = await lockListAsEditor(transaction, listId, userId);
    await applyItemChange(transaction, list, userId, { kind: "move", editedAt, items: moves });
  });
}

export function removeListItem(
  database: Database,
  listId: string,
  userId: string,
  { movieId, editedAt }: ItemRequest,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const list = await lockListAsEditor(transaction, listId, userId);
    const item = await findItem(transaction, listId, movieId);
    if (item && !canRemoveListItem(userId, list, item)) {
      throw new ForbiddenError("You can remove only the films that you added");
    }
    await applyItemChange(transaction, list, userId, {
      kind: "remove",
      editedAt,
      items: [{ movieId }],
    });
  });
}
