import { lockLeagueAsMember, requireLeague } from "#features/leagues/league-access";
import type { Database } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { BadRequestError } from "#shared/http/errors";

import { getDraftState } from "./clock-queries";
import { makeAutomaticPicks } from "./pick-service";
import { areMoviesEligible, updateAutoPick, updateQueue } from "./queue-queries";

export async function saveQueue(
  database: Database,
  leagueId: string,
  userId: string,
  movieIds: string[],
): Promise<void> {
  const league = await requireLeague(database, leagueId, userId);
  const distinctMovieIds = [...new Set(movieIds)];
  if (!(await areMoviesEligible(database, league, distinctMovieIds))) {
    throw new BadRequestError("Only films released in this season can be queued");
  }
  await updateQueue(database, leagueId, userId, distinctMovieIds);
}

/** Turning auto-pick on while on the clock picks at once. */
export function setAutoPick(
  database: Database,
  leagueId: string,
  userId: string,
  autoPick: boolean,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeagueAsMember(transaction, leagueId, userId);
    await updateAutoPick(transaction, leagueId, userId, autoPick);
    await makeAutomaticPicks(transaction, await getDraftState(transaction, league));
  });
}
