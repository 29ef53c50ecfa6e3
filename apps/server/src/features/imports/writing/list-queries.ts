import type { Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRows } from "#shared/database/query";

import { UNPREPARED } from "./entry-queries";
import type { RecordState, RowResult } from "./row-result";

/** Returns the list that an import created for `listKey`, or the user's own list with that id. */
export function findImportedList(
  transaction: Transaction,
  userId: string,
  listKey: string | undefined,
): Promise<{ id: string; isDeleted: boolean } | undefined> {
  return queryOptionalRow(
    transaction,
    `select id, false as is_deleted from lists where owner_id = $1 and $2 in (import_key, id::text)
     union all
     select list_id, true from import_rows
     where user_id = $1 and source_key = $2 and 'list' = any(created_kinds)
     order by is_deleted`,
    [userId, listKey],
  );
}

export async function insertList(
  transaction: Transaction,
  userId: string,
  { listId, title, list, sourceKey }: RowResult,
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into lists (id, owner_id, title, description, ranked, import_key)
     values ($1, $2, $3, $4, $5, $6)`,
    [listId, userId, title, list?.description, list?.ranked, sourceKey],
  );
}

export function listItemStates(
  transaction: Transaction,
  listId: string,
  movieIds: string[],
): Promise<RecordState[]> {
  const isRequested = "list_id = $1 and movie_id = requested.id";
  return queryRows(
    transaction,
    `select id as movie_id, exists (select from list_items where ${isRequested}) as is_stored,
       exists (select from list_item_edits where ${isRequested}) as is_edited
     from unnest($2::uuid[]) as requested (id)`,
    [listId, movieIds],
    UNPREPARED,
  );
}

export async function insertListItems(
  transaction: Transaction,
  userId: string,
  rows: RowResult[],
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into list_items (list_id, movie_id, sort_key, added_by)
     select "listId", "movieId", ("listItem" ->> 'position')::integer, $1
     from json_to_recordset($2) as input ("listId" uuid, "movieId" uuid, "listItem" json)
     on conflict do nothing`,
    [userId, JSON.stringify(rows)],
  );
}
