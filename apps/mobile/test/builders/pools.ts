import { randomUUID } from "node:crypto";

import type { Pool, PoolPlayer } from "@draftinee/contract/pools";

import { buildUser, currentUser } from "./users";

function buildCategory(name, points, firstPosition, nomineeNames) {
  const nominees = nomineeNames.map((nomineeName, index) => ({
    id: randomUUID(),
    position: firstPosition + index,
    name: nomineeName,
    movieId: null,
  }));
  return { id: randomUUID(), name, points, nominees, winnerIds: [], announcedAt: null };
}

export function buildPlayer(user, pickedPositions = []): PoolPlayer {
  const ballotStatus = pickedPositions.length > 0 ? "complete" : "empty";
  return { userId: user.id, user, ballotStatus, pickedPositions };
}

/** An open pool that locks in two hours. The current user is the host, and Maya plays. */
export function buildPool(overrides: Partial<Pool> = {}): Pool {
  const id = randomUUID();
  return {
    id,
    name: "Oscar Night",
    hostId: currentUser.id,
    inviteCode: "REEL42",
    lockAt: new Date(Date.now() + 7_200_000).toISOString(),
    state: "open",
    version: 1,
    categories: [
      buildCategory("Best Picture", 5, 0, ["Anora", "Conclave"]),
      buildCategory("Animated Feature", 3, 2, ["Flow", "The Wild Robot"]),
    ],
    movies: [],
    players: [buildPlayer(currentUser), buildPlayer(buildUser("Maya"))],
    ballot: { poolId: id, userId: currentUser.id, picks: {}, submittedAt: null },
    ...overrides,
  };
}

/** The current user picked Anora and Flow. Maya picked Conclave and The Wild Robot. */
export function buildLockedPool(overrides: Partial<Pool> = {}): Pool {
  const players = [buildPlayer(currentUser, [0, 2]), buildPlayer(buildUser("Maya"), [1, 3])];
  return buildPool({ state: "locked", players, ...overrides });
}
