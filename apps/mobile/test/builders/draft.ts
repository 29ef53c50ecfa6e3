import type { Draft, DraftClock, DraftEvent } from "@draftinee/contract/draft";
import { getDraftSlot, getRound } from "@draftinee/domain/draft";

import { buildPage } from "./common";
import { buildLeague } from "./leagues";
import { buildMovie } from "./movies";

export function buildClock(league, overall): DraftClock {
  const { userId } = league.members[getDraftSlot(overall, league.teamCount) - 1];
  return {
    overall,
    userId,
    deadlineAt: new Date(Date.now() + 90_000).toISOString(),
    pausedRemainingMs: null,
  };
}

/** A running draft with the current user on the clock for pick 1. */
export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  const league = overrides.league ?? buildLeague({ state: "drafting" });
  return {
    league,
    version: 1,
    picks: [],
    clock: buildClock(league, 1),
    eligibleCount: 30,
    available: buildPage(["Anora", "Conclave", "Flow"].map((title) => buildMovie({ title }))),
    queue: [],
    autoPick: false,
    ...overrides,
  };
}

/** Pick N takes the Nth available movie, and raises the version to N + 1. */
export function buildPickEvent({ league, available }: Draft, overall: number): DraftEvent {
  const movie = available.items[overall - 1];
  const pick = {
    leagueId: league.id,
    overall,
    round: getRound(overall, league.teamCount),
    userId: buildClock(league, overall).userId,
    movieId: movie.id,
    movie,
    auto: false,
    pickedAt: new Date().toISOString(),
  };
  return { type: "pick", version: overall + 1, pick, clock: buildClock(league, overall + 1) };
}
