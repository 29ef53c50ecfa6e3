import { idSchema, type Page, type PageQuery } from "@draftinee/contract/common";
import type { LeagueRecord } from "@draftinee/contract/leagues";
import type { MovieSummary } from "@draftinee/contract/movies";
import { z } from "zod";

import { buildTitleQuery } from "#features/movies/movie-search-queries";
import { MOVIE_SUMMARY_COLUMNS } from "#features/movies/movies-queries";
import type { Queryable } from "#shared/database/connection";
import { queryOptionalRow, queryRows } from "#shared/database/query";
import { createPage, decodeCursor, decodeOffsetCursor } from "#shared/http/pagination";

/** Eligible and on no roster. $1 to $3 are the values of `listLeagueValues`. */
const IS_AVAILABLE = `
  movies.release_date between $2 and $3
  and movies.id not in (select movie_id from roster_entries where league_id = $1)`;

/** Highest aggregate with nulls last, then highest popularity, then id, as one ascending key. */
const AUTO_PICK_ORDER = "-coalesce(movies.aggregate, -1), -movies.popularity, movies.id";
const autoPickKeySchema = z.tuple([z.number(), z.number(), idSchema]);

function listLeagueValues(league: LeagueRecord): string[] {
  return [league.id, league.windowStart, league.windowEnd];
}

export function findAvailableMovie(
  database: Queryable,
  league: LeagueRecord,
  movieId: string,
): Promise<MovieSummary | undefined> {
  return queryOptionalRow(
    database,
    `select ${MOVIE_SUMMARY_COLUMNS} from movies where ${IS_AVAILABLE} and id = $4`,
    [...listLeagueValues(league), movieId],
  );
}

/** Returns the first available movie of the user's queue, or else the best available movie. */
export function findAutoPickMovie(
  database: Queryable,
  league: LeagueRecord,
  userId: string,
): Promise<MovieSummary | undefined> {
  return queryOptionalRow(
    database,
    `select ${MOVIE_SUMMARY_COLUMNS} from movies where id = coalesce(
       (select movies.id
        from league_members members
        cross join unnest(members.queue) with ordinality as queued (movie_id, position)
        join movies on movies.id = queued.movie_id
        where members.league_id = $1 and members.user_id = $4 and ${IS_AVAILABLE}
        order by queued.position limit 1),
       (select id from movies where ${IS_AVAILABLE} order by ${AUTO_PICK_ORDER} limit 1))`,
    [...listLeagueValues(league), userId],
  );
}

export async function listAvailableMovies(
  database: Queryable,
  league: LeagueRecord,
  { cursor, limit }: PageQuery,
): Promise<Page<MovieSummary>> {
  const lastKey = cursor ? decodeCursor(cursor, autoPickKeySchema) : [null, null, null];
  const rows = await queryRows<MovieSummary & { sortKey: unknown }>(
    database,
    `select ${MOVIE_SUMMARY_COLUMNS}, json_build_array(${AUTO_PICK_ORDER}) as sort_key
     from movies join (
       select id from movies
       where ${IS_AVAILABLE} and ($4::numeric is null or (${AUTO_PICK_ORDER}) > ($4, $5, $6))
       order by ${AUTO_PICK_ORDER} limit $7) page using (id)
     order by ${AUTO_PICK_ORDER}`,
    [...listLeagueValues(league), ...lastKey, limit + 1],
  );
  return createPage(rows, limit, (row) => row.sortKey);
}

/** Lists the exact title, then prefix matches, then misspellings. */
export async function listAvailableMatches(
  database: Queryable,
  league: LeagueRecord,
  searchText: string,
  { cursor, limit }: PageQuery,
): Promise<Page<MovieSummary>> {
  const offset = decodeOffsetCursor(cursor);
  const isPrefixMatch = "search_vector @@ to_tsquery('simple', $5)";
  const rows = await queryRows<MovieSummary>(
    database,
    `select ${MOVIE_SUMMARY_COLUMNS} from movies
     where ${IS_AVAILABLE} and (${isPrefixMatch} or $4 <% search_title)
     order by search_title = $4 desc, ${isPrefixMatch} desc, ${AUTO_PICK_ORDER}
     offset $6 limit $7`,
    [...listLeagueValues(league), searchText, buildTitleQuery(searchText), offset, limit + 1],
    { prepare: false },
  );
  return createPage(rows, limit, () => offset + limit);
}
