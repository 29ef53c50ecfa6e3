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

type ItemChange = {
  kind: ListItemEdit["kind"];
  editedAt?: string;
  /** The default `sortKey` is the end of the list. */
  items: { movieId: string; sortKey?: number }[];
};

async function requireRemovableItems(
  transaction: Transaction,
  list: ListRecord,
  userId: string,
  movieIds: string[],
): Promise<void> {
  for (const movieId of movieIds) {
    const item = await findItem(transaction, list.id, movieId);
    if (item && !canRemoveListItem(userId, list, item)) {
      throw new ForbiddenError("You can remove only the films that you added");
    }
  }
}

/** Records the change, and rebuilds the affected items from all their edits. */
export function editListItems(
  database: Database,
  listId: string,
  userId: string,
  { kind, items, ...change }: ItemChange,
): Promise<void> {
  const editedAt = capEditTime(change.editedAt);
  const movieIds = items.map((item) => item.movieId);
  const newEdits = items.map(({ movieId, sortKey = getEndSortKey(editedAt) }) => ({
    movieId,
    sortKey,
    kind,
    userId,
    editedAt,
  }));

  return runTransaction(database, async (transaction) => {
    const list = await lockListAsEditor(transaction, listId, userId);
    if (kind === "remove") await requireRemovableItems(transaction, list, userId, movieIds);

    await insertItemEdits(transaction, listId, newEdits);
    await deleteSupersededItemEdits(transaction, listId, movieIds);
    const edits = await listItemEdits(transaction, listId, movieIds);
    await replaceItems(transaction, listId, movieIds, replayListItemEdits(edits));
    await publishListChange(transaction, list, userId);
  });
}
