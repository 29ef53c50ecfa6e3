import { SUSPENDED_USER_IDS_SQL } from "#features/relationships/follow-queries";
import type { Queryable } from "#shared/database/connection";
import { executeStatement, queryRow } from "#shared/database/query";

const MAX_ITEM_AGE_DAYS = 14;
const MAX_ITEM_COUNT = 1000;
const SNAPSHOT_LIFETIME_HOURS = 2;
const MAX_SNAPSHOTS_PER_USER = 20;

/** Ranks the items of the user's followees by their heat at `rankedAt`, and stores the order. */
export function createSnapshot(
  database: Queryable,
  userId: string,
  rankedAt: Date,
): Promise<{ id: string; itemCount: number }> {
  // date_part returns a float; extract returns a numeric and is several times slower.
  return queryRow(
    database,
    `with ranked as (
       select items.id, (like_count + 2 * reply_count + 1) / power(age_hours + 2, 1.5) as heat
       from follows, lateral (
         select id, like_count, reply_count, created_at,
           greatest(date_part('epoch', $2::timestamptz - created_at) / 3600, 0) as age_hours
         from feed_items
         where actor_id = followee_id and created_at >= $2 - make_interval(days => $3)
         order by created_at desc limit $4) items
       where follower_id = $1 and followee_id not in (${SUSPENDED_USER_IDS_SQL})
       order by heat desc, items.created_at desc, items.id
       limit $4
     ), evicted as (
       delete from feed_snapshots where id = any(array(
         select id from feed_snapshots where user_id = $1 order by created_at desc offset $5))
     )
     insert into feed_snapshots (user_id, item_ids, heats)
     values ($1, array(select id from ranked), array(select heat from ranked))
     returning id, cardinality(item_ids) as item_count`,
    [userId, rankedAt, MAX_ITEM_AGE_DAYS, MAX_ITEM_COUNT, MAX_SNAPSHOTS_PER_USER - 1],
  );
}

export async function hasSnapshot(
  database: Queryable,
  snapshotId: string,
  userId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    "select from feed_snapshots where id = $1 and user_id = $2",
    [snapshotId, userId],
  );
  return rowCount === 1;
}

export async function deleteExpiredSnapshots(database: Queryable): Promise<void> {
  await executeStatement(
    database,
    "delete from feed_snapshots where created_at < now() - make_interval(hours => $1)",
    [SNAPSHOT_LIFETIME_HOURS],
  );
}

export async function deleteSnapshotsOfUser(database: Queryable, userId: string): Promise<void> {
  await executeStatement(database, "delete from feed_snapshots where user_id = $1", [userId]);
}
