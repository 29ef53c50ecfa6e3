import { randomUUID } from "node:crypto";

import { upsertRateAction } from "#features/journal/rating-queries";
import { refreshRatings } from "#features/journal/rating-service";
import type { Transaction } from "#shared/database/connection";

import { groupBy } from "../collections";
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
  const entryIdsByKey = new Map<string, string>();
  for (const { id, movieId, importKey } of entries) {
    // In a Draftinee export, the source key is the entry's id.
    entryIdsByKey.set(`${movieId}:${id}`, id);
    if (importKey) entryIdsByKey.set(`${movieId}:${importKey}`, id);
  }
  for (const row of rows) {
    const key = `${row.movieId}:${row.sourceKey}`;
    const earlierRow = earlierByKey.get(key);
    row.entryId = entryIdsByKey.get(key) ?? earlierRow?.entryId;
    if (earlierRow?.isDeleted) row.skipReason = "removed_by_user";
  }
}

/** Each entry stands for at most one row, so a second viewing on the same day is still imported. */
function linkByViewingKey(
  rows: RowResult[],
  entries: StoredEntry[],
  getKey: (viewing: RowResult | StoredEntry) => string,
): void {
  const linkedIds = new Set(rows.map((row) => row.entryId));
  const unlinkedEntries = entries.filter((entry) => !linkedIds.has(entry.id));
  const entriesByKey = groupBy(unlinkedEntries, getKey);
  for (const row of rows) row.entryId ??= entriesByKey.get(getKey(row))?.shift()?.id;
}

/**
 * The latest rated viewing sets a movie's rating. Where one of `ratedRows` would supersede the
 * user's own entry, that entry's rating becomes a Rate action, which outranks imported entries.
 */
async function preserveOwnRatings(
  transaction: Transaction,
  userId: string,
  ratedRows: RowResult[],
  entries: StoredEntry[],
): Promise<void> {
  for (const entry of entries.filter(({ isOwnCurrentRating }) => isOwnCurrentRating)) {
    const isSuperseded = ratedRows.some(
      ({ movieId, watchedOn = "" }) => movieId === entry.movieId && watchedOn >= entry.watchedOn,
    );
    if (isSuperseded) await upsertRateAction(transaction, userId, entry);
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
  const sameFileEntryIds = new Set(earlierRows.filter(isInThisFile).map((row) => row.entryId));
  const candidates = entries.filter((entry) => !sameFileEntryIds.has(entry.id));
  const otherFileRows = earlierRows.filter((row) => !isInThisFile(row));

  linkBySourceKey(rows, otherFileRows, candidates);
  linkByViewingKey(rows, candidates, (item) => [item.movieId, item.watchedOn, item.rating].join());
  linkByViewingKey(rows, candidates, (item) => [item.movieId, item.watchedOn].join());

  for (const row of rows.filter(({ entryId }) => !entryId)) {
    row.entryId = randomUUID();
    row.createdKinds.push("entry");
  }
  const newRows = filterCreated(rows, "entry");
  const ratedRows = newRows.filter((row) => row.rating);
  await preserveOwnRatings(transaction, userId, ratedRows, entries);
  await insertEntries(transaction, userId, newRows);
  await refreshRatings(transaction, userId, listMovieIds(ratedRows));
}
