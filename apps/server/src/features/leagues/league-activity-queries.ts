import type { Page, PageQuery } from "@draftinee/contract/common";
import type { LeagueActivity, LeagueEvent } from "@draftinee/contract/season";

import { buildMovieSummarySql } from "#features/movies/movies-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";
import { createPage, decodeTimeCursor } from "#shared/http/pagination";

export async function insertLeagueActivity(
  transaction: Transaction,
  leagueId: string,
  event: LeagueEvent,
): Promise<void> {
  await executeStatement(
    transaction,
    "insert into league_activity (league_id, event) values ($1, $2)",
    [leagueId, event],
  );
}

/**
 * Merges the league's own events with the score changes of its movies. A score change is stored
 * once, however many leagues have the movie.
 */
export async function listLeagueActivity(
  database: Queryable,
  leagueId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LeagueActivity>> {
  const rows = await queryRows<LeagueActivity>(
    database,
    `with score_changes as (
       select changes.id
       from roster_entries entries
       join leagues on leagues.id = entries.league_id
       cross join lateral (
         select id, recorded_at from score_history
         where movie_id = entries.movie_id and points_change <> 0 and (recorded_at, id) < ($2, $3)
           and recorded_at between entries.added_at and coalesce(leagues.closed_at, 'infinity')
         order by recorded_at desc, id desc limit $4) changes
       where entries.league_id = $1
       order by changes.recorded_at desc, changes.id desc limit $4)
     select history.id, recorded_at as created_at, jsonb_build_object(
       'kind', 'score', 'movie', ${buildMovieSummarySql("movies")}, 'pointsChange', points_change,
       'scores', scores, 'previousScores', previous_scores) as event
     from score_history history join movies on movies.id = history.movie_id
     where history.id = any(array(select id from score_changes))
     union all
     (select id, created_at, event from league_activity
      where league_id = $1 and (created_at, id) < ($2, $3)
      order by created_at desc, id desc limit $4)
     order by created_at desc, id desc limit $4`,
    [leagueId, ...decodeTimeCursor(cursor), limit + 1],
  );
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}
