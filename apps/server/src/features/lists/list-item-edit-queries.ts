import type { ListItemEdit } from "@draftinee/domain/lists";

import type { Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

/** Ignores a repeated edit. A bulk-inserted item has no edit yet, so it first gets its `add`. */
export async function insertItemEdits(
  transaction: Transaction,
  listId: string,
  edits: ListItemEdit[],
): Promise<void> {
  await executeStatement(
    transaction,
    `with new_edits as (
       select * from json_to_recordset($2) as edits
         ("movieId" uuid, "editedAt" timestamptz, kind text, "userId" uuid, "sortKey" float8)
     )
     insert into list_item_edits (list_id, movie_id, edited_at, kind, user_id, sort_key)
     select $1::uuid, * from new_edits
     union all
     select list_id, movie_id, added_at, 'add', added_by, sort_key from list_items items
     where list_id = $1 and movie_id in (select "movieId" from new_edits) and not exists (
       select from list_item_edits where list_id = $1 and movie_id = items.movie_id)
     on conflict do nothing`,
    [listId, JSON.stringify(edits)],
  );
}

/** Deletes the edits that no replay needs: all before a remove, and a move before another move. */
export async function deleteSupersededItemEdits(
  transaction: Transaction,
  listId: string,
  movieIds: string[],
): Promise<void> {
  await executeStatement(
    transaction,
    `delete from list_item_edits older using list_item_edits newer
     where older.list_id = $1 and older.movie_id = any($2)
       and newer.list_id = $1 and newer.movie_id = older.movie_id
       and newer.edited_at > older.edited_at
       and (newer.kind = 'remove' or (newer.kind = 'move' and older.kind = 'move'))`,
    [listId, movieIds],
  );
}

/** Oldest first. Edits with equal times order by their content, never by their arrival. */
export function listItemEdits(
  transaction: Transaction,
  listId: string,
  movieIds: string[],
): Promise<ListItemEdit[]> {
  return queryRows(
    transaction,
    `select movie_id, edited_at, kind, user_id, sort_key from list_item_edits
     where list_id = $1 and movie_id = any($2)
     order by edited_at, kind, user_id, sort_key`,
    [listId, movieIds],
  );
}
