import type { PoolRecord } from "@draftinee/contract/pools";

import type { Database, Queryable, Transaction } from "#shared/database/connection";
import { readSnapshot } from "#shared/database/transaction";
import { ConflictError, ForbiddenError, NotFoundError } from "#shared/http/errors";

import { invalidatePoolLists } from "./pool-events";
import { findPoolOfPlayer, lockPoolRow, markLockedIfDue } from "./pools-queries";

/**
 * The first request after `lockAt` stores the `locked` state. That update waits for any ballot
 * that is being saved, so no pick changes after the picks become visible.
 */
async function closeDueBallots(database: Queryable, poolId: string): Promise<void> {
  if (await markLockedIfDue(database, poolId)) await invalidatePoolLists(database, poolId);
}

/** Returns the pool if `userId` is a player. To anyone else it does not exist. */
async function requirePool(
  database: Queryable,
  poolId: string,
  userId: string,
): Promise<PoolRecord> {
  const pool = await findPoolOfPlayer(database, poolId, userId);
  if (!pool) throw new NotFoundError("Pool not found");
  return pool;
}

export function requireUnfinished(pool: PoolRecord): void {
  if (pool.state === "final") throw new ConflictError("This pool has finished");
}

/** Runs `read` in one snapshot, so that the pool's `version` describes all that it returns. */
export async function readPoolAsPlayer<Result>(
  database: Database,
  poolId: string,
  userId: string,
  read: (snapshot: Transaction, pool: PoolRecord) => Promise<Result>,
): Promise<Result> {
  await closeDueBallots(database, poolId);
  return readSnapshot(database, async (snapshot) =>
    read(snapshot, await requirePool(snapshot, poolId, userId)),
  );
}

/** Locks first, so that the clock and the membership are read after any wait for the lock. */
export async function lockPoolAsPlayer(
  transaction: Transaction,
  poolId: string,
  userId: string,
): Promise<PoolRecord> {
  await lockPoolRow(transaction, poolId);
  await closeDueBallots(transaction, poolId);
  return requirePool(transaction, poolId, userId);
}

export async function lockPoolAsHost(
  transaction: Transaction,
  poolId: string,
  userId: string,
): Promise<PoolRecord> {
  const pool = await lockPoolAsPlayer(transaction, poolId, userId);
  if (pool.hostId !== userId) throw new ForbiddenError("Only the host can do that");
  return pool;
}
