import type { ListItem } from "@draftinee/contract/lists";
import type { ListItemState } from "@draftinee/domain/lists";

import { buildMovieSummarySql } from "#features/movies/movies-queries";
import { buildBlockedSql } from "#features/relationships/relationships-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRow, queryRows } from "#shared/database/query";

import { EDITABLE_LISTS_SQL } from "./lists-queries";

type CursorKey = [sortKey: number, movieId: string, position: number];

const FIRST_CURSOR_KEY: CursorKey = [-Infinity, "00000000-0000-0000-0000-000000000000", 0];

/** Whether the viewer $2 has watched the movie of the row `items`. */
const IS_WATCHED_SQL = ["journal_entries", "ratings", "watched_marks"]
  .map((table) => `exists (select from ${table} where user_id = $2 and movie_id = items.movie_id)`)
  .join(" or ");

export async function countWatchedItems(
  database: Queryable,
  listId: string,
  viewerId: string | null,
): Promise<number> {
  const row = await queryRow<{ count: number }>(
    database,
    `select count(*) from list_items items where list_id = $1 and (${IS_WATCHED_SQL})`,
    [listId, viewerId],
  );
  return row.count;
}

export function listItems(
  database: Queryable,
  listId: string,
  viewerId: string | null,
  rowCount: number,
  cursorKey = FIRST_CURSOR_KEY,
): Promise<ListItem[]> {
  return queryRows(
    database,
    `select movie_id, sort_key, ${buildMovieSummarySql("movies")} as movie,
       $6 + row_number() over (order by sort_key, movie_id) as position,
       users.id as added_by, users.display_name as added_by_name, (${IS_WATCHED_SQL}) as is_watched
     from (select * from list_items where list_id = $1 and (sort_key, movie_id) > ($4, $5)
           order by sort_key, movie_id limit $3) items
     join movies on movies.id = movie_id
     left join users on users.id = added_by and not ${buildBlockedSql("$2", "added_by")}
     order by sort_key, movie_id`,
    [listId, viewerId, rowCount, ...cursorKey],
  );
}

/** Returns the movie's item in each list that `userId` can edit. */
export function listItemsOfMovie(
  database: Queryable,
  userId: string,
  movieId: string,
): Promise<{ listId: string; ownerId: string; addedBy: string }[]> {
  return queryRows(
    database,
    `select list_id, owner_id, added_by
     from ${EDITABLE_LISTS_SQL} lists join list_items on list_id = lists.id and movie_id = $2`,
    [userId, movieId],
  );
}

export function findItem(
  transaction: Transaction,
  listId: string,
  movieId: string,
): Promise<{ addedBy: string } | undefined> {
  return queryOptionalRow(
    transaction,
    "select added_by from list_items where list_id = $1 and movie_id = $2",
    [listId, movieId],
  );
}

/** Replaces the rows of `movieIds` with `items`. */
export async function replaceItems(
  transaction: Transaction,
  listId: string,
  movieIds: string[],
  items: ListItemState[],
): Promise<void> {
  await executeStatement(
    transaction,
    "delete from list_items where list_id = $1 and movie_id = any($2)",
    [listId, movieIds],
  );
  await executeStatement(
    transaction,
    `insert into list_items (list_id, movie_id, sort_key, added_by, added_at)
     select $1, * from json_to_recordset($2)
       as items ("movieId" uuid, "sortKey" float8, "addedBy" uuid, "addedAt" timestamptz)`,
    [listId, JSON.stringify(items)],
  );
}
