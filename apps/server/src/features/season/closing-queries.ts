import type { LeagueRecord } from "@draftinee/contract/leagues";

import { LEAGUE_COLUMNS } from "#features/leagues/leagues-queries";
import type { Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow } from "#shared/database/query";

/** Makes the league complete, and freezes each rostered movie at its current aggregate. */
export async function completeLeague(transaction: Transaction, leagueId: string): Promise<void> {
  await executeStatement(
    transaction,
    `with frozen as (
       update roster_entries set final_points = movies.aggregate
       from movies where league_id = $1 and movies.id = movie_id)
     update leagues set state = 'complete', closed_at = clock_timestamp() where id = $1`,
    [leagueId],
  );
}

/** `rankedUserIds` lists every team, starting with the champion. */
export async function saveFinalStandings(
  transaction: Transaction,
  leagueId: string,
  rankedUserIds: string[],
): Promise<void> {
  await executeStatement(
    transaction,
    `with ranks as (
       update league_members set final_rank = array_position($2::uuid[], user_id)
       where league_id = $1)
     update leagues set champion_id = ($2::uuid[])[1] where id = $1`,
    [leagueId, rankedUserIds],
  );
}

/** Marks and returns one league that can be closed and whose commissioner has not been told. */
export function claimEndedLeague(transaction: Transaction): Promise<LeagueRecord | undefined> {
  return queryOptionalRow(
    transaction,
    `update leagues set is_end_announced = true
     where id = (
       select id from leagues
       where state = 'active' and not is_end_announced and window_end <= current_date
       order by window_end limit 1 for no key update skip locked)
     returning ${LEAGUE_COLUMNS}`,
  );
}

/** Returns false when the league already has a different next season. */
export async function linkNextLeague(
  transaction: Transaction,
  leagueId: string,
  nextLeagueId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    "update leagues set next_league_id = $2 where id = $1 and coalesce(next_league_id, $2) = $2",
    [leagueId, nextLeagueId],
  );
  return rowCount === 1;
}
