import { deleteFeedItem } from "#features/activity/feed-item-service";
import { refreshRatings } from "#features/journal/rating-service";
import { removeList } from "#features/lists/list-write-service";
import { lockCurrentUser } from "#features/users/users-service";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { splitIntoBatches } from "#shared/split-into-batches";

import { deleteImport, type ImportKey } from "./import-queries";
import { requireImport } from "./import-service";
import {
  clearUneditedTop4,
  deleteImportedListItems,
  deleteRedundantRateActions,
  deleteUneditedEntries,
  deleteUneditedMovieRecords,
  deleteUneditedReviews,
  deleteUnpublishedRatings,
  listUneditedListIds,
} from "./undo-queries";

const RATING_BATCH_SIZE = 2000;

async function undoJournal(transaction: Transaction, key: ImportKey): Promise<void> {
  for (const objectId of await deleteUneditedReviews(transaction, key)) {
    await deleteFeedItem(transaction, { verb: "reviewed", objectId });
  }
  await deleteUneditedMovieRecords(transaction, key, "watched");
  const movieIds = new Set([
    ...(await deleteUneditedEntries(transaction, key)),
    ...(await deleteUneditedMovieRecords(transaction, key, "rating")),
  ]);
  await deleteRedundantRateActions(transaction, key);
  for (const batch of splitIntoBatches([...movieIds], RATING_BATCH_SIZE)) {
    await deleteUnpublishedRatings(transaction, key.userId, batch);
    await refreshRatings(transaction, key.userId, batch);
  }
}

async function undoLists(transaction: Transaction, key: ImportKey): Promise<void> {
  await deleteUneditedMovieRecords(transaction, key, "watchlist");
  for (const listId of await listUneditedListIds(transaction, key)) {
    if (await deleteImportedListItems(transaction, key.importId, listId)) {
      await removeList(transaction, listId);
    }
  }
}

/** Deletes the import, even a running one, and what it created and the user has not edited since. */
export function undoImport(database: Database, key: ImportKey): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockCurrentUser(transaction, key.userId);
    await requireImport(transaction, key);

    await undoJournal(transaction, key);
    await undoLists(transaction, key);
    await clearUneditedTop4(transaction, key);
    await deleteImport(transaction, key.importId);
  });
}
