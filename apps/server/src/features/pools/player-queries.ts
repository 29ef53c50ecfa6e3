import type { PoolPlayer, PoolStanding } from "@draftinee/contract/pools";

import { buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRow, queryRows } from "#shared/database/query";

import { buildBallotStatusSql } from "./ballot-queries";

/** The only query that reads other players' picks. It withholds them while the pool is open. */
const SELECT_PLAYERS_SQL = `
  select players.user_id, ${buildUserSummarySql("users")} as user,
    ${buildBallotStatusSql("coalesce(ballots.pick_count, 0)", "$1")} as ballot_status,
    case when pools.state = 'open' then '[]' else coalesce(ballots.positions, '[]') end
      as picked_positions
  from pool_players players
  join pools on pools.id = players.pool_id
  join users on users.id = players.user_id
  left join (
    select picks.user_id, count(*) as pick_count, json_agg(nominees.position) as positions
    from pool_picks picks join pool_nominees nominees on nominees.id = picks.nominee_id
    where picks.pool_id = $1 and nominees.pool_id = $1
    group by picks.user_id
  ) ballots on ballots.user_id = players.user_id
  where players.pool_id = $1`;

export function listPlayers(database: Queryable, poolId: string): Promise<PoolPlayer[]> {
  // The best plan differs between a pool of 10 players and one of 1,000.
  return queryRows(
    database,
    `${SELECT_PLAYERS_SQL} order by players.joined_at, players.user_id`,
    [poolId],
    { prepare: false },
  );
}

export function getPlayer(
  database: Queryable,
  poolId: string,
  userId: string,
): Promise<PoolPlayer> {
  return queryRow(database, `${SELECT_PLAYERS_SQL} and players.user_id = $2`, [poolId, userId]);
}

/** Lists the players whose accounts are not deleted, in joining order. */
export async function listActivePlayerIds(database: Queryable, poolId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `select users.id from pool_players players join users on users.id = players.user_id
     where players.pool_id = $1 and users.deleted_at is null
     order by players.joined_at, players.user_id`,
    [poolId],
  );
  return rows.map((row) => row.id);
}

/** Ordered by id, so that two transactions that lock several pools cannot deadlock. */
export async function listPoolIdsOfPlayer(database: Queryable, userId: string): Promise<string[]> {
  const rows = await queryRows<{ poolId: string }>(
    database,
    "select pool_id from pool_players where user_id = $1 order by pool_id",
    [userId],
  );
  return rows.map((row) => row.poolId);
}

export function getJoinConditions(
  database: Queryable,
  poolId: string,
  userId: string,
): Promise<{ playerCount: number; isBanned: boolean }> {
  return queryRow(
    database,
    `select (select count(*) from pool_players where pool_id = $1) as player_count,
       exists (select from pool_bans where pool_id = $1 and user_id = $2) as is_banned`,
    [poolId, userId],
  );
}

export async function insertPlayer(
  transaction: Transaction,
  poolId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "insert into pool_players (pool_id, user_id) values ($1, $2)",
    [poolId, userId],
  );
}

/** Deletes the player's picks too. Returns whether the player existed. */
export async function deletePlayer(
  transaction: Transaction,
  poolId: string,
  userId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    "delete from pool_players where pool_id = $1 and user_id = $2",
    [poolId, userId],
  );
  return rowCount === 1;
}

export async function insertBan(
  transaction: Transaction,
  poolId: string,
  userId: string,
): Promise<void> {
  await executeStatement(transaction, "insert into pool_bans (pool_id, user_id) values ($1, $2)", [
    poolId,
    userId,
  ]);
}

export async function updateFinalRanks(
  transaction: Transaction,
  poolId: string,
  standings: PoolStanding[],
): Promise<void> {
  await executeStatement(
    transaction,
    `update pool_players players set final_rank = standings.rank
     from unnest($2::uuid[], $3::integer[]) as standings (user_id, rank)
     where players.pool_id = $1 and players.user_id = standings.user_id`,
    [poolId, standings.map(({ userId }) => userId), standings.map(({ rank }) => rank)],
  );
}
