import type { LeagueSummary } from "@draftinee/contract/leagues";

/** Returns the league that is drafting, or else the one with the next draft, or a missed one. */
export function findDraftLeague(leagues: LeagueSummary[]): LeagueSummary | undefined {
  const setupLeagues = leagues
    .filter(({ state }) => state === "setup")
    .sort((first, second) => Date.parse(first.draftAt) - Date.parse(second.draftAt));
  return (
    leagues.find(({ state }) => state === "drafting") ??
    setupLeagues.find(({ startFailure }) => !startFailure) ??
    setupLeagues[0]
  );
}

/** Returns the first league in season, or else the first complete one. */
export function findStandingsLeague(leagues: LeagueSummary[]): LeagueSummary | undefined {
  return (
    leagues.find(({ state }) => state === "active") ??
    leagues.find(({ state }) => state === "complete")
  );
}
