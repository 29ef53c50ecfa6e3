import { isAnnounced, listEarnedBadges, rankPlayers } from "@draftinee/domain/pool-scoring";

import { awardBadges } from "#features/badges/badges-service";
import type { Database } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { BadRequestError, ConflictError, NotFoundError } from "#shared/http/errors";

import { listCategories, updateWinners } from "./category-queries";
import { listPlayers, updateFinalRanks } from "./player-queries";
import { lockPoolAsHost, requireUnfinished } from "./pool-access";
import { invalidatePoolLists, publishPoolChange } from "./pool-events";
import { notifyPlayers } from "./pool-notifications";
import { setLockTimeToNow, updatePool } from "./pools-queries";

/** Moves `lockAt` to the present. It changes nothing once `lockAt` has passed. */
export function closeBallotsNow(database: Database, poolId: string, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const pool = await lockPoolAsHost(transaction, poolId, userId);
    if (pool.state !== "open") return;

    const lockAt = await setLockTimeToNow(transaction, poolId);
    await publishPoolChange(transaction, poolId, { type: "lock", lockAt });
  });
}

export function setWinners(
  database: Database,
  poolId: string,
  userId: string,
  { categoryId, nomineeIds }: { categoryId: string; nomineeIds: string[] },
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const pool = await lockPoolAsHost(transaction, poolId, userId);
    if (pool.state === "open") throw new ConflictError("Winners can be marked once ballots lock");
    requireUnfinished(pool);
    const categories = await listCategories(transaction, poolId);
    const category = categories.find(({ id }) => id === categoryId);
    if (!category) throw new NotFoundError("Category not found");
    const winnerIds = category.nominees.map(({ id }) => id).filter((id) => nomineeIds.includes(id));
    if (winnerIds.length !== new Set(nomineeIds).size) {
      throw new BadRequestError("That nominee isn't in this category");
    }

    const announcedAt = await updateWinners(transaction, poolId, categoryId, winnerIds);
    const hasOtherWinner = categories.some((other) => other !== category && isAnnounced(other));
    const state = announcedAt || hasOtherWinner ? "scoring" : "locked";
    await updatePool(transaction, poolId, { state });
    await publishPoolChange(transaction, poolId, {
      type: "scores",
      state,
      categoryId,
      winnerIds,
      announcedAt,
    });
  });
}

/** An unannounced category counts as a miss on every ballot. Finalizing again changes nothing. */
export function finalizePool(database: Database, poolId: string, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const pool = await lockPoolAsHost(transaction, poolId, userId);
    if (pool.state === "final") return;
    if (pool.state !== "scoring") throw new ConflictError("Mark the winners first");

    const categories = await listCategories(transaction, poolId);
    const standings = rankPlayers(categories, await listPlayers(transaction, poolId));
    const badges = standings.flatMap((standing) =>
      listEarnedBadges(standing, categories.length).map((kind) => ({
        userId: standing.userId,
        kind,
        sourceId: poolId,
        detail: `${pool.name}, ${standing.correctCount} of ${categories.length}`,
      })),
    );

    await updatePool(transaction, poolId, { state: "final" });
    await updateFinalRanks(transaction, poolId, standings);
    await notifyPlayers(transaction, pool, standings, "finalized");
    await awardBadges(transaction, badges);
    await publishPoolChange(transaction, poolId, { type: "final" });
    await invalidatePoolLists(transaction, poolId);
  });
}
