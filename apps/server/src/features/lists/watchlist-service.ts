import { idSchema } from "@draftinee/contract/common";
import type { WatchlistPage, WatchlistQuery } from "@draftinee/contract/watchlist";
import { z } from "zod";

import { lockCurrentUser } from "#features/users/users-service";
import type { Queryable, Transaction } from "#shared/database/connection";
import { createPage, decodeCursor, decodeTimeCursor } from "#shared/http/pagination";
import { claimEdit, createEditVersion } from "#shared/sync/edit-version-queries";

import {
  countWatchlistItems,
  deleteWatchlistItem,
  listWatchlistItems,
  upsertWatchlistItem,
  type WatchlistCursorKey,
} from "./watchlist-queries";

const numberKeySchema = z.tuple([z.number(), idSchema]);

/** With no cursor the bound is "infinity", which is valid as a timestamp and as a number. */
function decodeWatchlistCursor({ cursor, sort }: WatchlistQuery): WatchlistCursorKey {
  return cursor && sort !== "added"
    ? decodeCursor(cursor, numberKeySchema)
    : decodeTimeCursor(cursor);
}

export async function listWatchlist(
  database: Queryable,
  userId: string,
  query: WatchlistQuery,
): Promise<WatchlistPage> {
  const rows = await listWatchlistItems(database, userId, query, decodeWatchlistCursor(query));
  return {
    ...createPage(rows, query.limit, (row) => [row.sortValue, row.movieId]),
    totalCount: await countWatchlistItems(database, userId),
  };
}

export async function addToWatchlist(
  transaction: Transaction,
  userId: string,
  movieId: string,
  editedAt: string | undefined,
): Promise<void> {
  await lockCurrentUser(transaction, userId);
  const version = createEditVersion(editedAt, { isOnWatchlist: true });
  if (await claimEdit(transaction, userId, `watchlist:${movieId}`, version)) {
    await upsertWatchlistItem(transaction, userId, movieId, version.editedAt);
  }
}

/** A movie that was added after `editedAt` stays. */
export async function removeFromWatchlist(
  transaction: Transaction,
  userId: string,
  movieId: string,
  editedAt: string | undefined,
): Promise<void> {
  const version = createEditVersion(editedAt, null);
  if (await claimEdit(transaction, userId, `watchlist:${movieId}`, version)) {
    await deleteWatchlistItem(transaction, userId, movieId);
  }
}
