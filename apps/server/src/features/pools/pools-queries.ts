import type { Page, PageQuery } from "@draftinee/contract/common";
import type { PoolRecord, PoolSummary } from "@draftinee/contract/pools";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRow, queryRows } from "#shared/database/query";
import { createPage, decodeTimeCursor } from "#shared/http/pagination";

import { buildBallotStatusSql } from "./ballot-queries";

const POOL_COLUMNS = `
  pools.id, pools.host_id, pools.name, pools.invite_code, pools.lock_at, pools.state,
  pools.version`;

/** Every change to a pool, its categories, its players or their picks takes this lock first. */
export function lockPoolRow(
  transaction: Transaction,
  poolId: string,
): Promise<PoolRecord | undefined> {
  return queryOptionalRow(
    transaction,
    `select ${POOL_COLUMNS} from pools where id = $1 for no key update`,
    [poolId],
  );
}

export function lockPoolRowByInviteCode(
  transaction: Transaction,
  inviteCode: string,
): Promise<PoolRecord | undefined> {
  return queryOptionalRow(
    transaction,
    `select ${POOL_COLUMNS} from pools where invite_code = $1 for no key update`,
    [inviteCode],
  );
}

export function findPoolOfPlayer(
  database: Queryable,
  poolId: string,
  userId: string,
): Promise<PoolRecord | undefined> {
  return queryOptionalRow(
    database,
    `select ${POOL_COLUMNS}
     from pools join pool_players players on players.pool_id = pools.id
     where pools.id = $1 and players.user_id = $2`,
    [poolId, userId],
  );
}

export async function listPoolsOfPlayer(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PoolSummary>> {
  const pickCountSql = `(
    select count(*) from pool_picks picks where picks.pool_id = pools.id and picks.user_id = $1)`;
  const rows = await queryRows<PoolSummary & { joinedAt: string; isDue: boolean }>(
    database,
    `select ${POOL_COLUMNS}, players.joined_at, players.final_rank,
       pools.state = 'open' and pools.lock_at <= now() as is_due,
       (select count(*) from pool_players where pool_id = pools.id) as player_count,
       ${buildBallotStatusSql(pickCountSql, "pools.id")} as ballot_status
     from pool_players players join pools on pools.id = players.pool_id
     where players.user_id = $1 and (players.joined_at, players.pool_id) < ($2, $3)
     order by players.joined_at desc, players.pool_id desc
     limit $4`,
    [userId, ...decodeTimeCursor(cursor), limit + 1],
  );
  const pools = rows.map((row) => ({ ...row, state: row.isDue ? "locked" : row.state }));
  return createPage(pools, limit, (pool) => [pool.joinedAt, pool.id]);
}

/** Returns false when the id or the invite code is already in use. */
export async function insertPool(
  transaction: Transaction,
  pool: Omit<PoolRecord, "state" | "version">,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `insert into pools (id, host_id, name, invite_code, lock_at) values ($1, $2, $3, $4, $5)
     on conflict do nothing`,
    [pool.id, pool.hostId, pool.name, pool.inviteCode, pool.lockAt],
  );
  return rowCount === 1;
}

/** Omitted fields keep their values. */
export async function updatePool(
  transaction: Transaction,
  poolId: string,
  update: Partial<Pick<PoolRecord, "hostId" | "name" | "lockAt" | "state">>,
): Promise<void> {
  await executeStatement(
    transaction,
    `update pools
     set host_id = coalesce($2, host_id), name = coalesce($3, name),
         lock_at = coalesce($4, lock_at), state = coalesce($5, state)
     where id = $1`,
    [poolId, update.hostId, update.name, update.lockAt, update.state],
  );
}

/** Returns the new `lockAt`. It is truncated, since rounding could put it in the future. */
export async function setLockTimeToNow(transaction: Transaction, poolId: string): Promise<string> {
  const { lockAt } = await queryRow<{ lockAt: string }>(
    transaction,
    `update pools set lock_at = date_trunc('milliseconds', clock_timestamp()) where id = $1
     returning lock_at`,
    [poolId],
  );
  return lockAt;
}

/** Moves an open pool to `locked` once `lock_at` has passed. Returns whether it did. */
export async function markLockedIfDue(database: Queryable, poolId: string): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `update pools set state = 'locked'
     where id = $1 and state = 'open' and lock_at <= clock_timestamp()`,
    [poolId],
  );
  return rowCount === 1;
}

export async function incrementVersion(transaction: Transaction, poolId: string): Promise<number> {
  const { version } = await queryRow<{ version: number }>(
    transaction,
    "update pools set version = version + 1 where id = $1 returning version",
    [poolId],
  );
  return version;
}

export async function deletePoolRow(transaction: Transaction, poolId: string): Promise<void> {
  await executeStatement(transaction, "delete from pools where id = $1", [poolId]);
}
