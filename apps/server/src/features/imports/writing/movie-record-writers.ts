import { isDeepStrictEqual } from "node:util";

import { MAX_TOP_MOVIE_COUNT } from "@draftinee/domain/users";

import { refreshRatings } from "#features/journal/rating-service";
import { getCurrentUser, updateUser } from "#features/users/users-queries";
import type { Transaction } from "#shared/database/connection";

import { groupBy } from "../collections";
import type { ImportKey } from "../import-queries";
import {
  insertMarks,
  insertRateActions,
  listImportedFavorites,
  listMarkStates,
  listRatingStates,
  type MarkKind,
} from "./movie-record-queries";
import { applyRecordStates, filterCreated, listMovieIds, type RowResult } from "./row-result";

/** Writes a Rate action from each movie's first row, unless the user has rated the movie here. */
export async function writeRatings(
  transaction: Transaction,
  key: ImportKey,
  rows: RowResult[],
): Promise<void> {
  const rowsByMovieId = groupBy(rows, (row) => row.movieId);
  for (const state of await listRatingStates(transaction, key, listMovieIds(rows))) {
    const [row] = rowsByMovieId.get(state.movieId) ?? [];
    if (!row) continue;

    const isSameRating = row.rating === state.rating;
    if (state.isProtected) {
      if (!isSameRating) row.warning = "different_rating";
    } else if (!isSameRating || state.hasEntryFromThisImport) {
      row.createdKinds.push("rating");
    }
  }
  const newRows = filterCreated(rows, "rating");
  await insertRateActions(transaction, key.userId, newRows);
  await refreshRatings(transaction, key.userId, listMovieIds(newRows));
}

export async function writeMarks(
  kind: MarkKind,
  transaction: Transaction,
  { userId }: ImportKey,
  rows: RowResult[],
): Promise<void> {
  const states = await listMarkStates(transaction, kind, userId, listMovieIds(rows));
  applyRecordStates(rows, kind, states);
  await insertMarks(transaction, kind, userId, filterCreated(rows, kind));
}

/** Fills an empty Top 4. A favorite that is matched later joins it, unless the user changed it. */
export async function writeFavorites(
  transaction: Transaction,
  { importId, userId }: ImportKey,
  rows: RowResult[],
): Promise<void> {
  const { top4 } = await getCurrentUser(transaction, userId);
  const favorites = await listImportedFavorites(transaction, importId);
  const listFavoriteIds = (): string[] => favorites.map((favorite) => favorite.movieId);
  const isWritable = isDeepStrictEqual(top4, listFavoriteIds());

  for (const row of rows) {
    const { movieId, rowNumber } = row;
    if (!movieId || [...top4, ...listFavoriteIds()].includes(movieId)) continue;
    if (isWritable && favorites.length < MAX_TOP_MOVIE_COUNT) {
      favorites.push({ movieId, rowNumber });
      row.createdKinds.push("favorite");
    } else {
      row.skipReason = "top4_not_empty";
    }
  }
  favorites.sort((first, second) => first.rowNumber - second.rowNumber);
  if (isWritable) await updateUser(transaction, userId, { top4: listFavoriteIds() });
}
