import type { ActivityKey, ActivityVerb } from "@draftinee/contract/activity";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

/** Returns the SQL columns of a `LikeState`. */
export function buildLikeStateSql(
  verbSql: string,
  objectIdSql: string,
  viewerIdSql: string,
): string {
  const likesSql = `from likes where likes.verb = ${verbSql} and likes.object_id = ${objectIdSql}`;
  return `(select count(*) ${likesSql}) as like_count,
    exists (select ${likesSql} and likes.user_id = ${viewerIdSql}) as is_liked`;
}

/** Returns false when the user already likes the object. */
export async function insertLike(
  transaction: Transaction,
  { verb, objectId }: ActivityKey,
  userId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    "insert into likes (verb, object_id, user_id) values ($1, $2, $3) on conflict do nothing",
    [verb, objectId, userId],
  );
  return rowCount === 1;
}

/** Returns whether the like existed. */
export async function deleteLike(
  transaction: Transaction,
  { verb, objectId }: ActivityKey,
  userId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    "delete from likes where verb = $1 and object_id = $2 and user_id = $3",
    [verb, objectId, userId],
  );
  return rowCount === 1;
}

export async function deleteLikes(
  transaction: Transaction,
  verb: ActivityVerb,
  objectIds: string[],
): Promise<void> {
  await executeStatement(transaction, "delete from likes where verb = $1 and object_id = any($2)", [
    verb,
    objectIds,
  ]);
}

export async function moveLikes(
  transaction: Transaction,
  from: ActivityKey,
  to: ActivityKey,
): Promise<void> {
  await executeStatement(
    transaction,
    `with moved as (delete from likes where verb = $1 and object_id = $2 returning *)
     insert into likes (verb, object_id, user_id, created_at)
     select $3, $4, user_id, created_at from moved
     on conflict do nothing`,
    [from.verb, from.objectId, to.verb, to.objectId],
  );
}

/** Returns the ids of the objects that the user had liked. */
export async function deleteLikesByUser(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const rows = await queryRows<{ objectId: string }>(
    transaction,
    "delete from likes where user_id = $1 returning object_id",
    [userId],
  );
  return rows.map((row) => row.objectId);
}

export function listLikesForExport(database: Queryable, userId: string): Promise<unknown[]> {
  return queryRows(
    database,
    "select verb, object_id, created_at from likes where user_id = $1 order by created_at",
    [userId],
  );
}
