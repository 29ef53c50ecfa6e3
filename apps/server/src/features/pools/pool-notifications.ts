import type { PoolPlayer, PoolRecord } from "@draftinee/contract/pools";

import { createNotifications } from "#features/notifications/notifications-service";
import type { Transaction } from "#shared/database/connection";

const BODIES_BY_CAUSE = {
  lockMoved: "The host changed when ballots lock",
  ballotChanged: "The ballot changed, and you have a pick to make",
  finalized: "The final results are in",
};

/** Skips the host, who caused the change. A player keeps only the pool's latest notification. */
export function notifyPlayers(
  transaction: Transaction,
  { id, name, hostId }: PoolRecord,
  players: PoolPlayer[],
  cause: keyof typeof BODIES_BY_CAUSE,
): Promise<void> {
  return createNotifications(transaction, {
    userIds: players.map(({ userId }) => userId),
    kind: "pool",
    actorId: hostId,
    subjectId: id,
    title: name,
    body: BODIES_BY_CAUSE[cause],
    path: `/pools/${id}`,
  });
}
