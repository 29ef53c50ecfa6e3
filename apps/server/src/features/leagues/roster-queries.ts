import type { RosterEntry } from "@draftinee/contract/season";

import { buildMovieSummarySql } from "#features/movies/movies-queries";
import type { Queryable } from "#shared/database/connection";
import { queryRows } from "#shared/database/query";

// These expressions read the rows named `leagues`, `movies` and `entries` of the enclosing query.

export const ROSTER_TABLES = `roster_entries entries
  join leagues on leagues.id = entries.league_id
  join movies on movies.id = entries.movie_id`;

/** The movie's live aggregate, or the frozen one in a complete league. */
export const MOVIE_POINTS_SQL = `case when leagues.state = 'complete'
  then (select final_points from roster_entries frozen
        where frozen.league_id = leagues.id and frozen.movie_id = movies.id)
  else movies.aggregate end`;

/** A `MovieSummary` whose aggregate is the movie's points in the league. */
export const LEAGUE_MOVIE_SQL = `
  ${buildMovieSummarySql("movies")}::jsonb || jsonb_build_object('aggregate', ${MOVIE_POINTS_SQL})`;

export const DAILY_CHANGE_SQL = `(
  select coalesce(sum(points_change), 0) from score_history history
  where leagues.state = 'active' and history.movie_id = entries.movie_id and points_change <> 0
    and recorded_at > greatest(entries.added_at, now() - interval '24 hours'))`;

/** A movie whose release date was withdrawn is delayed too. */
export const IS_DELAYED_SQL = `(leagues.state = 'active'
  and (movies.release_date between leagues.window_start and leagues.window_end) is not true)`;

/** Lists the movies of every roster, highest points first and then by release date. */
export function listRosterEntries(database: Queryable, leagueId: string): Promise<RosterEntry[]> {
  return queryRows(
    database,
    `select entries.user_id, ${LEAGUE_MOVIE_SQL} as movie, ${DAILY_CHANGE_SQL} as daily_change,
       ${IS_DELAYED_SQL} as is_delayed
     from ${ROSTER_TABLES}
     where entries.league_id = $1
     order by ${MOVIE_POINTS_SQL} desc nulls last, movies.release_date, movies.id`,
    [leagueId],
  );
}
