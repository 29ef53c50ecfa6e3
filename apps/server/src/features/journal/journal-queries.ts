import {
  dateSchema,
  idSchema,
  timestampSchema,
  type Page,
  type PageQuery,
} from "@draftinee/contract/common";
import type {
  JournalEntry,
  JournalQuery,
  Location,
  MemberEntry,
} from "@draftinee/contract/journal";
import { normalizeSearchText } from "@draftinee/domain/search-text";
import { z } from "zod";

import { buildAuthorVisibleSql } from "#features/activity/visibility-queries";
import { buildMovieSummarySql } from "#features/movies/movies-queries";
import type { Queryable } from "#shared/database/connection";
import { queryOptionalRow, queryRows } from "#shared/database/query";
import {
  createPage,
  decodeCursor,
  decodeOffsetCursor,
  decodeTimeCursor,
} from "#shared/http/pagination";

const MAX_MOVIE_ENTRY_COUNT = 100;
const entryKeySchema = z.tuple([dateSchema, timestampSchema, idSchema]);

const NEWEST_FIRST = "watched_on desc, entries.created_at desc, entries.id desc";
const AFTER_CURSOR = "(watched_on, entries.created_at, entries.id) < ($2, $3, $4)";
const LOCATION_SQL =
  "json_build_object('label', location_label, 'lat', location_lat, 'lng', location_lng)";

const MEMBER_ENTRY_COLUMNS = `
  entries.id, entries.user_id, entries.movie_id, watched_on, rating, rewatch, review_id,
  entries.created_at,
  (select ${buildMovieSummarySql("movies")} from movies where movies.id = movie_id) as movie`;

/** These include the location, so they are only for the entry's author. */
const OWN_ENTRY_COLUMNS = `${MEMBER_ENTRY_COLUMNS}, rated_at,
  case when location_label is not null then ${LOCATION_SQL} end as location,
  (select json_build_object('body', body, 'spoiler', spoiler, 'replyPolicy', reply_policy)
   from reviews where reviews.id = review_id) as review`;

function decodeEntryCursor(cursor: string | undefined, until = "infinity"): string[] {
  return cursor ? decodeCursor(cursor, entryKeySchema) : [until, ...decodeTimeCursor(undefined)];
}

function getEntryKey({ watchedOn, createdAt, id }: MemberEntry): string[] {
  return [watchedOn, createdAt, id];
}

/** Returns a LIKE pattern for each word of `query`. Normalized text has no wildcards to escape. */
function listWordPatterns(query: string): string[] {
  const words = normalizeSearchText(query).split(" ").filter(Boolean);
  return words.map((word) => `%${word}%`);
}

/** The caller must check `userId` before it returns the entry. */
export function findEntry(database: Queryable, entryId: string): Promise<JournalEntry | undefined> {
  return queryOptionalRow(
    database,
    `select ${OWN_ENTRY_COLUMNS} from journal_entries entries where id = $1`,
    [entryId],
  );
}

export async function listOwnEntries(
  database: Queryable,
  userId: string,
  { query, until, cursor, limit }: JournalQuery,
): Promise<Page<JournalEntry>> {
  const rows = await queryRows<JournalEntry>(
    database,
    `select ${OWN_ENTRY_COLUMNS} from journal_entries entries
     where user_id = $1 and ${AFTER_CURSOR}
       and (cardinality($5::text[]) = 0 or
            (select replace(search_title, ' ', '') like all ($5) from movies where id = movie_id))
     order by ${NEWEST_FIRST} limit $6`,
    [userId, ...decodeEntryCursor(cursor, until), listWordPatterns(query), limit + 1],
  );
  return createPage(rows, limit, getEntryKey);
}

export async function isJournalVisible(
  database: Queryable,
  userId: string,
  viewerId: string,
): Promise<boolean> {
  const author = await queryOptionalRow(
    database,
    `select id from users where id = $1 and ${buildAuthorVisibleSql("users", "$2")}`,
    [userId, viewerId],
  );
  return author !== undefined;
}

export async function listMemberEntries(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<MemberEntry>> {
  const rows = await queryRows<MemberEntry>(
    database,
    `select ${MEMBER_ENTRY_COLUMNS} from journal_entries entries
     where user_id = $1 and ${AFTER_CURSOR}
     order by ${NEWEST_FIRST} limit $5`,
    [userId, ...decodeEntryCursor(cursor), limit + 1],
  );
  return createPage(rows, limit, getEntryKey);
}

export function listOwnMovieEntries(
  database: Queryable,
  userId: string,
  movieId: string,
): Promise<JournalEntry[]> {
  return queryRows(
    database,
    `select ${OWN_ENTRY_COLUMNS} from journal_entries entries
     where user_id = $1 and movie_id = $2
     order by ${NEWEST_FIRST} limit ${MAX_MOVIE_ENTRY_COUNT}`,
    [userId, movieId],
  );
}

export function listAllOwnEntries(database: Queryable, userId: string): Promise<JournalEntry[]> {
  return queryRows(
    database,
    `select ${OWN_ENTRY_COLUMNS} from journal_entries entries
     where user_id = $1 order by ${NEWEST_FIRST}`,
    [userId],
  );
}

/** Lists the user's distinct locations, the most recently used first. */
export async function listOwnLocations(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Location>> {
  const offset = decodeOffsetCursor(cursor);
  const rows = await queryRows<Location>(
    database,
    `select location_label as label, location_lat as lat, location_lng as lng
     from (select distinct on (location_label) * from journal_entries
           where user_id = $1 and location_label is not null
           order by location_label, watched_on desc, created_at desc) latest
     order by watched_on desc, created_at desc, location_label
     offset $2 limit $3`,
    [userId, offset, limit + 1],
  );
  return createPage(rows, limit, () => offset + limit);
}
