import { randomUUID } from "node:crypto";

import type { League } from "@draftinee/contract/leagues";

import { buildUser, currentUser } from "./users";

/** The current user is the commissioner and has slot 1; Maya, Priya and Theo follow. */
export function buildLeague(overrides: Partial<League> = {}): League {
  const users = [currentUser, ...["Maya", "Priya", "Theo"].map(buildUser)];
  return {
    id: randomUUID(),
    name: "Back Row Society",
    commissionerId: currentUser.id,
    inviteCode: "REEL42",
    teamCount: 4,
    rounds: 5,
    pickTimerSec: 90,
    windowStart: "2024-01-01",
    windowEnd: "2024-12-31",
    draftAt: "2027-01-09T19:00:00.000Z",
    state: "setup",
    startFailure: null,
    championId: null,
    evenTradesOnly: false,
    members: users.map((user, index) => ({
      userId: user.id,
      user,
      draftSlot: index + 1,
      isFormer: false,
      points: 0,
      dailyChange: 0,
      rank: index + 1,
    })),
    invitees: [],
    ...overrides,
  };
}
