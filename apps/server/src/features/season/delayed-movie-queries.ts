import type { ReplacementRequest, RosterEntry } from "@draftinee/contract/season";

import { IS_DELAYED_SQL, LEAGUE_MOVIE_SQL, ROSTER_TABLES } from "#features/leagues/roster-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

/** The movie has left the window, or returned to it, since the last refresh. */
const HAS_DELAY_CHANGED = `
  leagues.state = 'active' and entries.is_delay_announced <> ${IS_DELAYED_SQL}`;

export async function listLeagueIdsWithDelayChanges(database: Queryable): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `select distinct leagues.id from ${ROSTER_TABLES} where ${HAS_DELAY_CHANGED}`,
  );
  return rows.map((row) => row.id);
}

/** Brings `is_delay_announced` up to date, and returns the entries that changed. */
export function updateAnnouncedDelays(
  transaction: Transaction,
  leagueId: string,
): Promise<Omit<RosterEntry, "dailyChange">[]> {
  return queryRows(
    transaction,
    `update roster_entries entries set is_delay_announced = ${IS_DELAYED_SQL}
     from leagues, movies
     where entries.league_id = $1 and leagues.id = $1 and movies.id = entries.movie_id
       and ${HAS_DELAY_CHANGED}
     returning entries.user_id, is_delay_announced as is_delayed, ${LEAGUE_MOVIE_SQL} as movie`,
    [leagueId],
  );
}

export async function replaceRosterEntry(
  transaction: Transaction,
  leagueId: string,
  { movieId, replacementId }: ReplacementRequest,
): Promise<void> {
  await executeStatement(
    transaction,
    `update roster_entries set movie_id = $3, added_at = now(), is_delay_announced = false
     where league_id = $1 and movie_id = $2`,
    [leagueId, movieId, replacementId],
  );
}
