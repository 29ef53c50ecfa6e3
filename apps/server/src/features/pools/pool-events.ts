import type { PoolChange } from "@draftinee/contract/pools";

import type { Queryable, Transaction } from "#shared/database/connection";
import { invalidateUserCaches, publishEvent } from "#shared/realtime/publish";

import { listActivePlayerIds } from "./player-queries";
import { incrementVersion } from "./pools-queries";

export function getPoolTopic(poolId: string): string {
  return `pool:${poolId}`;
}

export async function publishPoolChange(
  transaction: Transaction,
  poolId: string,
  change: PoolChange,
): Promise<void> {
  const version = await incrementVersion(transaction, poolId);
  await publishEvent(transaction, getPoolTopic(poolId), { ...change, version });
}

/** Makes each player's app reload its list of pools, from which it schedules reminders. */
export async function invalidatePoolLists(database: Queryable, poolId: string): Promise<void> {
  await invalidateUserCaches(database, await listActivePlayerIds(database, poolId), ["pools"]);
}
