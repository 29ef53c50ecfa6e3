import type { LeagueRecord } from "@draftinee/contract/leagues";
import type { MovieSummary } from "@draftinee/contract/movies";

import { MOVIE_SUMMARY_COLUMNS } from "#features/movies/movies-queries";
import type { Queryable } from "#shared/database/connection";
import { executeStatement, queryRow, queryRows } from "#shared/database/query";

/** Omits the queued movies that are outside the league's current window. */
export function listQueuedMovies(
  database: Queryable,
  league: LeagueRecord,
  userId: string,
): Promise<MovieSummary[]> {
  return queryRows(
    database,
    `select ${MOVIE_SUMMARY_COLUMNS}
     from league_members members
     cross join unnest(members.queue) with ordinality as queued (movie_id, position)
     join movies on movies.id = queued.movie_id
     where members.league_id = $1 and members.user_id = $2
       and movies.release_date between $3 and $4
     order by queued.position`,
    [league.id, userId, league.windowStart, league.windowEnd],
  );
}

/** `movieIds` must be distinct. */
export async function areMoviesEligible(
  database: Queryable,
  league: LeagueRecord,
  movieIds: string[],
): Promise<boolean> {
  const { count } = await queryRow<{ count: number }>(
    database,
    "select count(*) from movies where id = any($1) and release_date between $2 and $3",
    [movieIds, league.windowStart, league.windowEnd],
  );
  return count === movieIds.length;
}

export async function updateQueue(
  database: Queryable,
  leagueId: string,
  userId: string,
  movieIds: string[],
): Promise<void> {
  await executeStatement(
    database,
    "update league_members set queue = $3 where league_id = $1 and user_id = $2",
    [leagueId, userId, movieIds],
  );
}

export async function updateAutoPick(
  database: Queryable,
  leagueId: string,
  userId: string,
  autoPick: boolean,
): Promise<void> {
  await executeStatement(
    database,
    "update league_members set auto_pick = $3 where league_id = $1 and user_id = $2",
    [leagueId, userId, autoPick],
  );
}
