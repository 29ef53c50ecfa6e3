import type { Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

import type { ImportKey } from "../import-queries";
import { buildEditedSql, UNPREPARED } from "./entry-queries";
import type { RecordState, RowResult } from "./row-result";

/** A kind is also the record type in `edit_versions`. */
export const MARK_TABLES = {
  watched: { table: "watched_marks", timeColumn: "marked_at" },
  watchlist: { table: "watchlist", timeColumn: "added_at" },
};
export type MarkKind = keyof typeof MARK_TABLES;

type RatingState = {
  movieId: string;
  rating: number | null;
  /** There is a Rate action, or a rated entry that the user wrote or edited in the app. */
  isProtected: boolean;
  hasEntryFromThisImport: boolean;
};

export function listRatingStates(
  transaction: Transaction,
  { importId, userId }: ImportKey,
  movieIds: string[],
): Promise<RatingState[]> {
  const isRequested = "user_id = $1 and movie_id = requested.id";
  return queryRows(
    transaction,
    `select id as movie_id, (select rating from ratings where ${isRequested}) as rating,
       exists (select from rate_actions where ${isRequested})
         or exists (select from journal_entries entries
                    where ${isRequested} and rating is not null
                      and ${buildEditedSql("entry", "entries.id")}) as is_protected,
       exists (select from import_rows
               where ${isRequested} and import_id = $3 and 'entry' = any(created_kinds))
         as has_entry_from_this_import
     from unnest($2::uuid[]) as requested (id)`,
    [userId, movieIds, importId],
    UNPREPARED,
  );
}

/** Dates each action after the movie's entries, since a ratings file holds the current rating. */
export async function insertRateActions(
  transaction: Transaction,
  userId: string,
  rows: RowResult[],
): Promise<void> {
  await queryRows(
    transaction,
    `insert into rate_actions (user_id, movie_id, rating, rated_at)
     select $1, "movieId", rating,
       greatest(coalesce("recordedAt", now()),
                (select max(rated_at) + interval '1 ms' from journal_entries
                 where user_id = $1 and movie_id = "movieId"))
     from json_to_recordset($2) as input ("movieId" uuid, rating numeric, "recordedAt" timestamptz)`,
    [userId, JSON.stringify(rows)],
    UNPREPARED,
  );
}

export function listMarkStates(
  transaction: Transaction,
  kind: MarkKind,
  userId: string,
  movieIds: string[],
): Promise<RecordState[]> {
  return queryRows(
    transaction,
    `select id as movie_id, ${buildEditedSql(kind, "id")} as is_edited,
       exists (select from ${MARK_TABLES[kind].table}
               where user_id = $1 and movie_id = requested.id) as is_stored
     from unnest($2::uuid[]) as requested (id)`,
    [userId, movieIds],
    UNPREPARED,
  );
}

export async function insertMarks(
  transaction: Transaction,
  kind: MarkKind,
  userId: string,
  rows: RowResult[],
): Promise<void> {
  const { table, timeColumn } = MARK_TABLES[kind];
  await executeStatement(
    transaction,
    `insert into ${table} (user_id, movie_id, ${timeColumn})
     select $1, "movieId", coalesce("recordedAt", now())
     from json_to_recordset($2) as input ("movieId" uuid, "recordedAt" timestamptz)
     on conflict do nothing`,
    [userId, JSON.stringify(rows)],
  );
}

/** Lists the favorites that the import has put in the Top 4, in order. */
export function listImportedFavorites(
  transaction: Transaction,
  importId: string,
): Promise<{ movieId: string; rowNumber: number }[]> {
  return queryRows(
    transaction,
    `select movie_id, row_number from import_rows
     where import_id = $1 and 'favorite' = any(created_kinds) order by row_number`,
    [importId],
  );
}
