import type { Pool, PoolRecord } from "@draftinee/contract/pools";
import { MAX_PLAYER_COUNT } from "@draftinee/domain/pools";

import { deleteNotifications } from "#features/notifications/notifications-service";
import { lockCurrentUser } from "#features/users/users-service";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ConflictError, ForbiddenError, NotFoundError } from "#shared/http/errors";
import { invalidateUserCaches, revokeSubscription } from "#shared/realtime/publish";

import {
  deletePlayer,
  getJoinConditions,
  getPlayer,
  insertBan,
  insertPlayer,
  listActivePlayerIds,
  listPoolIdsOfPlayer,
} from "./player-queries";
import { lockPoolAsHost, lockPoolAsPlayer, requireUnfinished } from "./pool-access";
import { getPoolTopic, publishPoolChange } from "./pool-events";
import { deletePool } from "./pool-setup-service";
import { findPoolOfPlayer, lockPoolRowByInviteCode, updatePool } from "./pools-queries";
import { getPool } from "./pools-service";

async function addPlayer(
  transaction: Transaction,
  pool: PoolRecord,
  userId: string,
): Promise<void> {
  requireUnfinished(pool);
  const { playerCount, isBanned } = await getJoinConditions(transaction, pool.id, userId);
  if (isBanned) throw new ForbiddenError("The host removed you from this pool");
  if (playerCount >= MAX_PLAYER_COUNT) throw new ConflictError("This pool is full");

  await insertPlayer(transaction, pool.id, userId);
  const player = await getPlayer(transaction, pool.id, userId);
  await publishPoolChange(transaction, pool.id, { type: "player", player });
}

/** A guest who joins after the lock has an empty ballot. Joining again changes nothing. */
export async function joinPool(
  database: Database,
  inviteCode: string,
  userId: string,
): Promise<Pool> {
  const poolId = await runTransaction(database, async (transaction) => {
    await lockCurrentUser(transaction, userId);
    const pool = await lockPoolRowByInviteCode(transaction, inviteCode);
    if (!pool) throw new NotFoundError("No pool has that code");
    const isPlayer = (await findPoolOfPlayer(transaction, pool.id, userId)) !== undefined;
    if (!isPlayer) await addPlayer(transaction, pool, userId);
    return pool.id;
  });
  return getPool(database, poolId, userId);
}

async function removePlayer(
  transaction: Transaction,
  poolId: string,
  userId: string,
): Promise<void> {
  const wasPlayer = await deletePlayer(transaction, poolId, userId);
  if (!wasPlayer) throw new NotFoundError("Player not found");
  await deleteNotifications(transaction, poolId, { kind: "pool", userId });
  await revokeSubscription(transaction, getPoolTopic(poolId), userId);
  await invalidateUserCaches(transaction, [userId], ["pools"]);
  await publishPoolChange(transaction, poolId, { type: "playerRemoved", userId });
}

function requireRemovable(pool: PoolRecord, playerId: string): void {
  requireUnfinished(pool);
  if (playerId === pool.hostId) throw new ConflictError("The host can't leave the pool");
}

export function leavePool(database: Database, poolId: string, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    requireRemovable(await lockPoolAsPlayer(transaction, poolId, userId), userId);
    await removePlayer(transaction, poolId, userId);
  });
}

export function banPlayer(
  database: Database,
  poolId: string,
  hostId: string,
  playerId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    requireRemovable(await lockPoolAsHost(transaction, poolId, hostId), playerId);
    await removePlayer(transaction, poolId, playerId);
    await insertBan(transaction, poolId, playerId);
  });
}

/** A locked ballot stays, so that nobody else's rank changes. */
export async function removeDeletedUser(transaction: Transaction, userId: string): Promise<void> {
  for (const poolId of await listPoolIdsOfPlayer(transaction, userId)) {
    const pool = await lockPoolAsPlayer(transaction, poolId, userId);
    const playerIds = await listActivePlayerIds(transaction, poolId);
    const successorId = playerIds.find((playerId) => playerId !== userId);
    if (!successorId) {
      await deletePool(transaction, poolId);
      continue;
    }
    if (pool.hostId === userId) await updatePool(transaction, poolId, { hostId: successorId });
    if (pool.state === "open") await removePlayer(transaction, poolId, userId);
    await publishPoolChange(transaction, poolId, { type: "pool" });
  }
}
