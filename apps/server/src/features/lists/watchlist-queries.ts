import type { WatchlistItem, WatchlistQuery, WatchlistSort } from "@draftinee/contract/watchlist";

import { buildMovieSummarySql, MOVIE_SUMMARY_COLUMNS } from "#features/movies/movies-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRow, queryRows } from "#shared/database/query";

/** Every sort is descending by its value, so that one keyset condition serves all three. */
const SORT_VALUE_SQL: Record<WatchlistSort, string> = {
  added: "added_at",
  score: "coalesce(aggregate, -1)::float8",
  runtime: "coalesce(-runtime_min, -1e9)::float8",
};

export type WatchlistCursorKey = [sortValue: string | number, movieId: string];

/** Returns up to `limit + 1` items after `cursorKey`. */
export function listWatchlistItems(
  database: Queryable,
  userId: string,
  { sort, releasedFrom, releasedTo, limit }: WatchlistQuery,
  cursorKey: WatchlistCursorKey,
): Promise<(WatchlistItem & { sortValue: string | number })[]> {
  return queryRows(
    database,
    `select movie_id, added_at, sort_value, ${buildMovieSummarySql("page")} as movie
     from (
       select movie_id, added_at, ${SORT_VALUE_SQL[sort]} as sort_value, ${MOVIE_SUMMARY_COLUMNS}
       from watchlist join movies on movies.id = movie_id
       where user_id = $1 and (${SORT_VALUE_SQL[sort]}, movie_id) < ($2, $3)
         and ($4::date is null or release_date >= $4) and ($5::date is null or release_date <= $5)
       order by sort_value desc, movie_id desc limit $6
     ) page
     order by sort_value desc, movie_id desc`,
    [userId, ...cursorKey, releasedFrom, releasedTo, limit + 1],
  );
}

export async function countWatchlistItems(database: Queryable, userId: string): Promise<number> {
  const row = await queryRow<{ count: number }>(
    database,
    "select count(*) from watchlist where user_id = $1",
    [userId],
  );
  return row.count;
}

export async function isOnWatchlist(
  database: Queryable,
  userId: string,
  movieId: string,
): Promise<boolean> {
  const row = await queryRow<{ exists: boolean }>(
    database,
    "select exists (select from watchlist where user_id = $1 and movie_id = $2)",
    [userId, movieId],
  );
  return row.exists;
}

export async function upsertWatchlistItem(
  transaction: Transaction,
  userId: string,
  movieId: string,
  addedAt: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into watchlist (user_id, movie_id, added_at) values ($1, $2, $3)
     on conflict (user_id, movie_id) do update set added_at = excluded.added_at`,
    [userId, movieId, addedAt],
  );
}

export async function deleteWatchlistItem(
  transaction: Transaction,
  userId: string,
  movieId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "delete from watchlist where user_id = $1 and movie_id = $2",
    [userId, movieId],
  );
}
