import type { Page, SearchQuery } from "@draftinee/contract/common";
import type { Draft } from "@draftinee/contract/draft";
import type { LeagueRecord } from "@draftinee/contract/leagues";
import type { MovieSummary } from "@draftinee/contract/movies";
import { normalizeSearchText } from "@draftinee/domain/search-text";

import { countEligibleMovies } from "#features/leagues/leagues-queries";
import { getLeague } from "#features/leagues/leagues-service";
import type { Database } from "#shared/database/connection";
import { readSnapshot } from "#shared/database/transaction";

import { listAvailableMatches, listAvailableMovies } from "./available-movie-queries";
import { getDraftState } from "./clock-queries";
import { getClock } from "./draft-state";
import { listPicks } from "./pick-queries";
import { listQueuedMovies } from "./queue-queries";

const FIRST_PAGE_SIZE = 30;

/** Reads one snapshot, so that `version` describes exactly the returned picks and clock. */
export function getDraft(database: Database, leagueId: string, userId: string): Promise<Draft> {
  return readSnapshot(database, async (snapshot) => {
    const league = await getLeague(snapshot, leagueId, userId);
    const draft = await getDraftState(snapshot, league);
    return {
      league,
      version: draft.version,
      clock: getClock(draft),
      autoPick: draft.managers.some((manager) => manager.userId === userId && manager.autoPick),
      picks: await listPicks(snapshot, leagueId),
      queue: await listQueuedMovies(snapshot, league, userId),
      eligibleCount: await countEligibleMovies(snapshot, league),
      available: await listAvailableMovies(snapshot, league, { limit: FIRST_PAGE_SIZE }),
    };
  });
}

export function searchAvailableMovies(
  database: Database,
  league: LeagueRecord,
  { query, ...pageQuery }: SearchQuery,
): Promise<Page<MovieSummary>> {
  const searchText = normalizeSearchText(query);
  return searchText
    ? listAvailableMatches(database, league, searchText, pageQuery)
    : listAvailableMovies(database, league, pageQuery);
}
