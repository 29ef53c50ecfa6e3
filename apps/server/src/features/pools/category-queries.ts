import type { PoolCategory, PoolNominee } from "@draftinee/contract/pools";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRow, queryRows } from "#shared/database/query";

export type CategoryRow = Pick<PoolCategory, "id" | "name" | "points">;
export type NomineeRow = Omit<PoolNominee, "position"> & { categoryId: string };

export function listCategories(database: Queryable, poolId: string): Promise<PoolCategory[]> {
  return queryRows(
    database,
    `select categories.id, categories.name, categories.points, categories.announced_at,
       json_agg(json_build_object(
         'id', nominees.id, 'position', nominees.position, 'name', nominees.name,
         'movieId', nominees.movie_id
       ) order by nominees.position) as nominees,
       coalesce(json_agg(nominees.id) filter (where nominees.is_winner), '[]') as winner_ids
     from pool_categories categories
     join pool_nominees nominees on nominees.pool_id = $1 and nominees.category_id = categories.id
     where categories.pool_id = $1
     group by categories.id
     order by categories.position`,
    [poolId],
  );
}

/** Returns one array for each key, in the form that `unnest` takes. */
function listColumns<Row>(rows: Row[], ...keys: (keyof Row)[]): unknown[][] {
  return keys.map((key) => rows.map((row) => row[key]));
}

/** Deletes the pool's other categories, and with them their nominees and picks. */
export async function replaceCategories(
  transaction: Transaction,
  poolId: string,
  categories: CategoryRow[],
): Promise<void> {
  await executeStatement(
    transaction,
    `with saved as (
       insert into pool_categories (id, pool_id, position, name, points)
       select id, $1, ordinality - 1, name, points
       from unnest($2::uuid[], $3::text[], $4::integer[]) with ordinality as input (id, name, points)
       on conflict (id) do update
       set position = excluded.position, name = excluded.name, points = excluded.points
       returning id
     )
     delete from pool_categories where pool_id = $1 and id not in (select id from saved)`,
    [poolId, ...listColumns(categories, "id", "name", "points")],
  );
}

/** Deletes the pool's other nominees, and with them their picks. */
export async function replaceNominees(
  transaction: Transaction,
  poolId: string,
  nominees: NomineeRow[],
): Promise<void> {
  await executeStatement(
    transaction,
    `with saved as (
       insert into pool_nominees (id, pool_id, category_id, position, name, movie_id)
       select id, $1, category_id, ordinality - 1, name, movie_id
       from unnest($2::uuid[], $3::uuid[], $4::text[], $5::uuid[])
         with ordinality as input (id, category_id, name, movie_id)
       on conflict (id) do update
       set position = excluded.position, name = excluded.name, movie_id = excluded.movie_id
       returning id
     )
     delete from pool_nominees where pool_id = $1 and id not in (select id from saved)`,
    [poolId, ...listColumns(nominees, "id", "categoryId", "name", "movieId")],
  );
}

/** Returns the category's `announcedAt`, which is null when `winnerIds` is empty. */
export async function updateWinners(
  transaction: Transaction,
  poolId: string,
  categoryId: string,
  winnerIds: string[],
): Promise<string | null> {
  const { announcedAt } = await queryRow<Pick<PoolCategory, "announcedAt">>(
    transaction,
    `with nominees as (
       update pool_nominees set is_winner = (id = any($3))
       where pool_id = $1 and category_id = $2
       returning is_winner
     )
     update pool_categories
     set announced_at = case when (select bool_or(is_winner) from nominees) then clock_timestamp() end
     where id = $2
     returning announced_at`,
    [poolId, categoryId, winnerIds],
  );
  return announcedAt;
}
