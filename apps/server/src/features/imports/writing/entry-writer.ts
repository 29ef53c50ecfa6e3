import { randomUUID } from "node:crypto";

import { refreshRatings } from "#features/journal/rating-service";
import type { Transaction } from "#shared/database/connection";

import { groupBy } from "../group-by";
import type { ImportKey } from "../import-queries";
import {
  insertEntries,
  listEarlierEntryRows,
  listStoredEntries,
  type EarlierEntryRow,
  type StoredEntry,
} from "./entry-queries";
import { filterCreated, listMovieIds, type RowResult } from "./row-result";

/** Joins a review to its diary row, and recognizes an entry that was edited or deleted since. */
function linkBySourceKey(
  rows: RowResult[],
  earlierRows: EarlierEntryRow[],
  entries: StoredEntry[],
): void {
  const earlierByKey = new Map(earlierRows.map((row) => [`${row.movieId}:${row.sourceKey}`, row]));
  const entryIds = new Set<string | undefined>(entries.map((entry) => entry.id));
  for (const row of rows) {
    const earlierRow = earlierByKey.get(`${row.movieId}:${row.sourceKey}`);
    // In a Draftinee export, the source key is the entry's id.
    row.entryId = entryIds.has(row.sourceKey) ? row.sourceKey : earlierRow?.entryId;
    if (earlierRow?.isDeleted) row.skipReason = "removed_by_user";
  }
}

/** Each entry stands for at most one row, so a second viewing on the same day is still imported. */
function linkByWatchDate(rows: RowResult[], entries: StoredEntry[]): void {
  const entriesByKey = groupBy(entries, (entry) => `${entry.movieId}:${entry.watchedOn}`);
  for (const row of rows) {
    row.entryId ??= entriesByKey.get(`${row.movieId}:${row.watchedOn}`)?.shift()?.id;
  }
}

/** Links each of one file's dated rows to its journal entry, and creates the missing entries. */
export async function writeEntries(
  transaction: Transaction,
  { importId, userId }: ImportKey,
  rows: RowResult[],
): Promise<void> {
  const entries = await listStoredEntries(transaction, userId, listMovieIds(rows));
  const earlierRows = await listEarlierEntryRows(transaction, userId, listMovieIds(rows));
  const isInThisFile = (row: EarlierEntryRow): boolean =>
    row.importId === importId && row.filePath === rows[0]?.filePath;
  const sameFileRows = earlierRows.filter(isInThisFile);
  const otherFileRows = earlierRows.filter((row) => !isInThisFile(row));

  linkBySourceKey(rows, otherFileRows, entries);
  const linkedIds = new Set([...sameFileRows, ...rows].map((row) => row.entryId));
  const unlinkedEntries = entries.filter((entry) => !linkedIds.has(entry.id));
  linkByWatchDate(rows, unlinkedEntries);

  for (const row of rows.filter(({ entryId }) => !entryId)) {
    row.entryId = randomUUID();
    row.createdKinds.push("entry");
  }
  const newRows = filterCreated(rows, "entry");
  await insertEntries(transaction, userId, newRows);
  await refreshRatings(transaction, userId, listMovieIds(newRows.filter((row) => row.rating)));
}
