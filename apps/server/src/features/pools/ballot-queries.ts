import type { Ballot, Picks } from "@draftinee/contract/pools";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRow, queryRows } from "#shared/database/query";

type ExportedBallot = {
  poolName: string;
  isHost: boolean;
  lockAt: string;
  finalRank: number | null;
  picks: { category: string; points: number; nominee: string; isWinner: boolean }[];
};

/** Returns the SQL expression of a `ballotStatus`. */
export function buildBallotStatusSql(pickCountSql: string, poolIdSql: string): string {
  return `case ${pickCountSql}
    when 0 then 'empty'
    when (select count(*) from pool_categories where pool_id = ${poolIdSql}) then 'complete'
    else 'partial' end`;
}

export function getBallot(database: Queryable, poolId: string, userId: string): Promise<Ballot> {
  return queryRow(
    database,
    `select pool_id, user_id, submitted_at,
       (select coalesce(json_object_agg(category_id, nominee_id), '{}')
        from pool_picks where pool_id = $1 and user_id = $2) as picks
     from pool_players where pool_id = $1 and user_id = $2`,
    [poolId, userId],
  );
}

/** Skips a nominee that is not in its category of this pool. Returns the number of saved picks. */
export function upsertPicks(
  transaction: Transaction,
  poolId: string,
  userId: string,
  picks: Picks,
): Promise<number> {
  return executeStatement(
    transaction,
    `with player as (
       update pool_players set submitted_at = now() where pool_id = $1 and user_id = $2
     )
     insert into pool_picks (pool_id, user_id, category_id, nominee_id)
     select pool_id, $2, category_id, id from pool_nominees
     where pool_id = $1 and (category_id, id) in (select * from unnest($3::uuid[], $4::uuid[]))
     on conflict (pool_id, user_id, category_id) do update set nominee_id = excluded.nominee_id`,
    [poolId, userId, Object.keys(picks), Object.values(picks)],
  );
}

export function listBallotsOfUser(database: Queryable, userId: string): Promise<ExportedBallot[]> {
  return queryRows(
    database,
    `select pools.name as pool_name, pools.host_id = $1 as is_host, pools.lock_at,
       players.final_rank,
       (select coalesce(json_agg(json_build_object(
          'category', categories.name, 'points', categories.points, 'nominee', nominees.name,
          'isWinner', nominees.is_winner
        ) order by nominees.position), '[]')
        from pool_picks picks
        join pool_categories categories on categories.id = picks.category_id
        join pool_nominees nominees on nominees.id = picks.nominee_id
        where picks.pool_id = pools.id and picks.user_id = $1) as picks
     from pool_players players join pools on pools.id = players.pool_id
     where players.user_id = $1
     order by players.joined_at`,
    [userId],
  );
}
