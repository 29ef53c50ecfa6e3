import type { PoolMovie } from "@draftinee/contract/pools";

import { MOVIE_SUMMARY_COLUMNS } from "#features/movies/movies-queries";
import type { Queryable } from "#shared/database/connection";
import { queryRows } from "#shared/database/query";

/** A festival premiere can precede a film's nomination by this many calendar years. */
const MAX_NOMINEE_AGE_YEARS = 3;

export function listNominatedMovies(
  database: Queryable,
  poolId: string,
  userId: string,
): Promise<PoolMovie[]> {
  return queryRows(
    database,
    `select ${MOVIE_SUMMARY_COLUMNS},
       exists (select from journal_entries where user_id = $2 and movie_id = movies.id)
         or exists (select from watched_marks where user_id = $2 and movie_id = movies.id)
         as is_watched,
       exists (select from watchlist where user_id = $2 and movie_id = movies.id) as is_on_watchlist
     from movies
     where movies.id in (select movie_id from pool_nominees where pool_id = $1)
     order by movies.title, movies.id`,
    [poolId, userId],
  );
}

/** For each normalized title, finds the most popular movie that is recent in `ceremonyYear`. */
export async function findMovieIdsByTitle(
  database: Queryable,
  searchTitles: string[],
  ceremonyYear: number,
): Promise<Map<string, string>> {
  const rows = await queryRows<{ searchTitle: string; id: string }>(
    database,
    `select distinct on (search_title) search_title, id from movies
     where search_title = any($1) and search_title <> '' and year between $2 and $3
     order by search_title, popularity desc, id`,
    [searchTitles, ceremonyYear - MAX_NOMINEE_AGE_YEARS, ceremonyYear],
  );
  return new Map(rows.map((row) => [row.searchTitle, row.id]));
}

export async function findMovieIdsByImdbId(
  database: Queryable,
  imdbIds: string[],
): Promise<Map<string, string>> {
  const rows = await queryRows<{ imdbId: string; id: string }>(
    database,
    "select imdb_id, id from movies where imdb_id = any($1)",
    [imdbIds],
  );
  return new Map(rows.map((row) => [row.imdbId, row.id]));
}
