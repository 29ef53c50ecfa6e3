import type { DraftPick } from "@draftinee/contract/draft";

import { LEAGUE_MOVIE_SQL } from "#features/leagues/roster-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRow, queryRows } from "#shared/database/query";

const SELECT_PICKS = `
  select picks.league_id, picks.overall, picks.round, picks.user_id, picks.movie_id, picks.auto,
    picks.picked_at, ${LEAGUE_MOVIE_SQL} as movie
  from draft_picks picks
  join leagues on leagues.id = picks.league_id
  join movies on movies.id = picks.movie_id`;

export function listPicks(database: Queryable, leagueId: string): Promise<DraftPick[]> {
  return queryRows(database, `${SELECT_PICKS} where league_id = $1 order by overall`, [leagueId]);
}

export function listPicksOfUser(database: Queryable, userId: string): Promise<DraftPick[]> {
  return queryRows(
    database,
    `${SELECT_PICKS} join league_members using (league_id, user_id)
     where user_id = $1 order by picked_at`,
    [userId],
  );
}

export function findPick(
  database: Queryable,
  leagueId: string,
  overall: number,
): Promise<DraftPick | undefined> {
  return queryOptionalRow(database, `${SELECT_PICKS} where league_id = $1 and overall = $2`, [
    leagueId,
    overall,
  ]);
}

/** Inserts the pick and its roster entry. */
export async function insertPick(
  transaction: Transaction,
  pick: Omit<DraftPick, "pickedAt">,
): Promise<DraftPick> {
  const { pickedAt } = await queryRow<{ pickedAt: string }>(
    transaction,
    `with roster_entry as (
       insert into roster_entries (league_id, user_id, movie_id) values ($1, $2, $3))
     insert into draft_picks (league_id, user_id, movie_id, overall, round, auto)
     values ($1, $2, $3, $4, $5, $6)
     returning picked_at`,
    [pick.leagueId, pick.userId, pick.movieId, pick.overall, pick.round, pick.auto],
  );
  return { ...pick, pickedAt };
}

/** Deletes the pick and its roster entry. */
export async function deletePick(
  transaction: Transaction,
  leagueId: string,
  overall: number,
): Promise<void> {
  await executeStatement(
    transaction,
    `with pick as (
       delete from draft_picks where league_id = $1 and overall = $2 returning movie_id)
     delete from roster_entries where league_id = $1 and movie_id = (select movie_id from pick)`,
    [leagueId, overall],
  );
}
