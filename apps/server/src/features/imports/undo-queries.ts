import type { RowKind } from "@draftinee/contract/imports";

import type { Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

import type { ImportKey } from "./import-queries";
import { buildEditedSql, UNPREPARED } from "./writing/entry-queries";
import { MARK_TABLES, type MarkKind } from "./writing/movie-record-queries";

/** The values of `column` in the rows of import $2 that created a record of `kind`. */
function buildCreatedSql(kind: RowKind, column: string): string {
  return `array(select ${column} from import_rows
    where import_id = $2 and '${kind}' = any(created_kinds))`;
}

async function queryIds(transaction: Transaction, key: ImportKey, text: string): Promise<string[]> {
  const values = [key.userId, key.importId];
  const rows = await queryRows<{ id: string }>(transaction, text, values, UNPREPARED);
  return rows.map((row) => row.id);
}

/** Returns the ids of the deleted reviews that had likes or replies. */
export function deleteUneditedReviews(transaction: Transaction, key: ImportKey): Promise<string[]> {
  return queryIds(
    transaction,
    key,
    `with deleted as (
       delete from reviews
       where id = any(${buildCreatedSql("review", "review_id")}) and edited_at is null
         and not coalesce(
           (select edited_at > (select created_at from imports where id = $2 and user_id = $1)
            from journal_entries where review_id = reviews.id), false)
       returning id)
     select id from deleted
     where exists (select from likes where object_id = deleted.id)
       or exists (select from replies where review_id = deleted.id)`,
  );
}

/** Returns the movie ids of the deleted entries. An entry whose review was edited stays. */
export function deleteUneditedEntries(transaction: Transaction, key: ImportKey): Promise<string[]> {
  return queryIds(
    transaction,
    key,
    `delete from journal_entries entries
     where id = any(${buildCreatedSql("entry", "entry_id")})
       and not ${buildEditedSql("entry", "entries.id")}
       and (select edited_at from reviews where id = review_id) is null
     returning movie_id as id`,
  );
}

/** Returns the movie ids of the deleted Rate actions, watched marks or watchlist items. */
export function deleteUneditedMovieRecords(
  transaction: Transaction,
  key: ImportKey,
  kind: MarkKind | "rating",
): Promise<string[]> {
  return queryIds(
    transaction,
    key,
    `delete from ${kind === "rating" ? "rate_actions" : MARK_TABLES[kind].table}
     where user_id = $1 and movie_id = any(${buildCreatedSql(kind, "movie_id")})
       and not ${buildEditedSql(kind, "movie_id")}
     returning movie_id as id`,
  );
}

/** Deletes each Rate action from `preserveOwnRatings` whose entry is the latest rated one again. */
export async function deleteRedundantRateActions(
  transaction: Transaction,
  { importId, userId }: ImportKey,
): Promise<void> {
  await queryRows(
    transaction,
    `delete from rate_actions actions
     where user_id = $1 and movie_id = any(${buildCreatedSql("entry", "movie_id")})
       and not ${buildEditedSql("rating", "movie_id")}
       and rated_at = (select (array_agg(rated_at order by watched_on desc, rated_at desc))[1]
                       from journal_entries
                       where user_id = $1 and movie_id = actions.movie_id and rating is not null)`,
    [userId, importId],
    UNPREPARED,
  );
}

/** Deletes the derived ratings that have no feed item, which need no further cleanup. */
export async function deleteUnpublishedRatings(
  transaction: Transaction,
  userId: string,
  movieIds: string[],
): Promise<void> {
  await queryRows(
    transaction,
    `delete from ratings where user_id = $1 and movie_id = any($2)
       and not exists (select from feed_items where object_id = ratings.id)`,
    [userId, movieIds],
    UNPREPARED,
  );
}

/** Lists the lists that the import wrote to, unless their settings or items were edited since. */
export function listUneditedListIds(transaction: Transaction, key: ImportKey): Promise<string[]> {
  return queryIds(
    transaction,
    key,
    `select lists.id from lists, imports
     where imports.id = $2 and owner_id = $1
       and lists.id in (select list_id from import_rows where import_id = $2)
       and not exists (select from edit_versions
                       where owner_id = $1 and record_key = 'list:' || lists.id
                         and edited_at > imports.created_at)
       and not exists (select from list_item_edits
                       where list_id = lists.id and edited_at > imports.created_at)
     for no key update of lists`,
  );
}

/** Deletes the import's items. Returns true when it also created the list and no other item is left. */
export async function deleteImportedListItems(
  transaction: Transaction,
  importId: string,
  listId: string,
): Promise<boolean> {
  await executeStatement(
    transaction,
    `delete from list_items where list_id = $1 and movie_id = any(array(
       select movie_id from import_rows
       where import_id = $2 and list_id = $1 and 'list_item' = any(created_kinds)))`,
    [listId, importId],
  );
  const emptyListCount = await executeStatement(
    transaction,
    `select from import_rows where import_id = $2 and list_id = $1 and 'list' = any(created_kinds)
       and not exists (select from list_items where list_id = $1)`,
    [listId, importId],
  );
  return emptyListCount > 0;
}

export async function clearUneditedTop4(
  transaction: Transaction,
  { importId, userId }: ImportKey,
): Promise<void> {
  await executeStatement(
    transaction,
    `update users set top4 = '{}' where id = $1 and top4 = array(
       select movie_id from import_rows
       where import_id = $2 and 'favorite' = any(created_kinds) order by row_number)`,
    [userId, importId],
  );
}
