import { recordStandings } from "#features/leagues/team-queries";
import { refreshMovieScores } from "#features/movies/score-refresh-service";
import type { ServerContext } from "#shared/context";
import type { Database } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { invalidateUserCaches } from "#shared/realtime/publish";
import { splitIntoBatches } from "#shared/split-into-batches";

import { announceDelays } from "./delayed-movie-service";
import {
  appendScoreHistory,
  listActiveLeagues,
  listRosteredMovieIds,
  type ActiveLeague,
} from "./score-history-queries";

const LEAGUE_BATCH_SIZE = 500;

function recordScores(database: Database, movieIds: string[]): Promise<void> {
  return runTransaction(database, (transaction) => appendScoreHistory(transaction, movieIds));
}

async function publishStandings(database: Database, leagues: ActiveLeague[]): Promise<void> {
  for (const batch of splitIntoBatches(leagues, LEAGUE_BATCH_SIZE)) {
    const leagueIds = batch.map((league) => league.id);
    const memberIds = batch.flatMap((league) => league.memberIds);
    await recordStandings(database, leagueIds);
    await invalidateUserCaches(database, memberIds, ["leagues"]);
  }
}

/** Refreshes the movies of all active leagues. Running it again on the same day is safe. */
export async function refreshSeasonScores(
  context: ServerContext,
): Promise<{ movieCount: number; leagueCount: number }> {
  const { database } = context;
  const movieIds = await listRosteredMovieIds(database);
  // The first record gives a newly drafted movie the baseline for its first change.
  await recordScores(database, movieIds);
  await refreshMovieScores(context, movieIds);
  await recordScores(database, movieIds);

  const leagues = await listActiveLeagues(database);
  await publishStandings(database, leagues);
  await announceDelays(database);
  return { movieCount: movieIds.length, leagueCount: leagues.length };
}
