import type { Transaction } from "#shared/database/connection";
import { queryRows } from "#shared/database/query";

import type { RowResult } from "./row-result";

/** An import can grow these tables many times over, which would make a cached plan a slow one. */
export const UNPREPARED = { prepare: false };

export type StoredEntry = {
  id: string;
  movieId: string;
  watchedOn: string;
  rating: number | null;
  ratedAt: string;
  importKey: string | null;
  /** The user wrote or edited the entry in the app, and it sets the movie's current rating. */
  isOwnCurrentRating: boolean;
};

export type EarlierEntryRow = {
  importId: string;
  filePath: string;
  movieId: string;
  sourceKey: string;
  entryId: string;
  isDeleted: boolean;
};

/** Whether user $1 has written or deleted the record. An import itself leaves no edit version. */
export function buildEditedSql(recordType: string, idColumn: string): string {
  return `exists (select from edit_versions
    where owner_id = $1 and record_key = '${recordType}:' || ${idColumn})`;
}

export function listStoredEntries(
  transaction: Transaction,
  userId: string,
  movieIds: string[],
): Promise<StoredEntry[]> {
  return queryRows(
    transaction,
    `select entries.*, ${buildEditedSql("entry", "entries.id")} and rated_at is not distinct from (
         select rated_at from ratings where user_id = $1 and movie_id = requested.id
       ) as is_own_current_rating
     from unnest($2::uuid[]) as requested (id), lateral (
       select id, movie_id, watched_on, rating, rated_at, import_key from journal_entries
       where user_id = $1 and movie_id = requested.id order by created_at, id) entries`,
    [userId, movieIds],
    UNPREPARED,
  );
}

/** Omits the rows whose entry an undo deleted, since importing those again is intended. */
export function listEarlierEntryRows(
  transaction: Transaction,
  userId: string,
  movieIds: string[],
): Promise<EarlierEntryRow[]> {
  return queryRows(
    transaction,
    `select * from (
       select import_id, file_path, movie_id, source_key, entry_id,
         (select id from journal_entries where id = entry_id) is null as is_deleted
       from import_rows where user_id = $1 and movie_id = any($2) and entry_id is not null) earlier
     where not is_deleted or ${buildEditedSql("entry", "entry_id")}`,
    [userId, movieIds],
    UNPREPARED,
  );
}

/** Dates each rating before the movie's Rate action, so that the action stays the current rating. */
export async function insertEntries(
  transaction: Transaction,
  userId: string,
  rows: RowResult[],
): Promise<void> {
  await queryRows(
    transaction,
    `insert into journal_entries (
       id, user_id, movie_id, watched_on, rating, rewatch, location_label, location_lat,
       location_lng, import_key, created_at, edited_at, rated_at)
     select "entryId", $1, "movieId", "watchedOn", rating, rewatch, location ->> 'label',
       (location ->> 'lat')::float8, (location ->> 'lng')::float8, "sourceKey",
       "recordedAt", "recordedAt",
       least("recordedAt", (select rated_at - interval '1 ms' from rate_actions
                            where user_id = $1 and movie_id = "movieId"))
     from json_to_recordset($2) as input (
       "entryId" uuid, "movieId" uuid, "watchedOn" date, rating numeric, rewatch boolean,
       location json, "sourceKey" text, "recordedAt" timestamptz)`,
    [userId, JSON.stringify(rows)],
    UNPREPARED,
  );
}
