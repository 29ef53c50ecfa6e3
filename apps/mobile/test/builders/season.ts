import { randomUUID } from "node:crypto";

import type { League } from "@draftinee/contract/leagues";
import type { LeagueHome, RosterEntry } from "@draftinee/contract/season";
import type { Trade } from "@draftinee/contract/trades";

import { buildPage } from "./common";
import { buildMovie } from "./movies";

export function buildLeagueHome(league: League, overrides: Partial<LeagueHome> = {}): LeagueHome {
  return {
    league,
    daysLeft: 41,
    rosterEntries: [],
    history: [{ date: "2027-01-08", points: league.members.map((member) => member.points) }],
    activity: buildPage([]),
    openOffers: [],
    tradeHistory: buildPage([]),
    nextSeason: null,
    ...overrides,
  };
}

export function buildRosterEntry(
  { userId },
  movie,
  overrides: Partial<RosterEntry> = {},
): RosterEntry {
  return { userId, movie: buildMovie(movie), dailyChange: 0, isDelayed: false, ...overrides };
}

/** An offer from the owner of the entry `given` to the owner of the entry `requested`. */
export function buildTrade(
  league: League,
  given: RosterEntry,
  requested: RosterEntry,
  overrides: Partial<Trade> = {},
): Trade {
  return {
    id: randomUUID(),
    leagueId: league.id,
    fromId: given.userId,
    toId: requested.userId,
    give: [given.movie.id],
    get: [requested.movie.id],
    giveMovies: [given.movie],
    getMovies: [requested.movie],
    state: "pending",
    createdAt: "2027-01-08T12:00:00.000Z",
    resolvedAt: null,
    vetoDeadlineAt: null,
    ...overrides,
  };
}
