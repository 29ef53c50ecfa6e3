import type { Page } from "@draftinee/contract/common";
import type { ImportRow, ImportRowsQuery, RowStatus } from "@draftinee/contract/imports";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";
import { createPage, decodeOffsetCursor } from "#shared/http/pagination";

import type { ImportKey } from "./import-queries";
import type { ParsedRow } from "./parsing/parsed-row";
import type { RowResult } from "./writing/row-result";

export type ImportRowRecord = RowResult & {
  status: RowStatus;
  filmKey?: string;
  searchTitle?: string;
  parsedRow?: ParsedRow;
};

export async function insertImportRows(
  transaction: Transaction,
  { importId, userId }: ImportKey,
  records: ImportRowRecord[],
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into import_rows (
       import_id, user_id, file_path, row_number, kind, title, year, status, skip_reason, warning,
       source_key, movie_id, entry_id, review_id, list_id, created_kinds, film_key, search_title,
       parsed_row)
     select $1, $2, * from json_to_recordset($3) as input (
       "filePath" text, "rowNumber" integer, kind text, title text, year integer, status text,
       "skipReason" text, warning text, "sourceKey" text, "movieId" uuid, "entryId" uuid,
       "reviewId" uuid, "listId" uuid, "createdKinds" text[], "filmKey" text, "searchTitle" text,
       "parsedRow" jsonb)`,
    [importId, userId, JSON.stringify(records)],
  );
}

export async function listImportRows(
  database: Queryable,
  importId: string,
  { filter, cursor, limit }: ImportRowsQuery,
): Promise<Page<ImportRow>> {
  const offset = decodeOffsetCursor(cursor);
  const rows = await queryRows<ImportRow>(
    database,
    `select file_path, row_number, title, year, skip_reason, warning from import_rows
     where import_id = $1 and (status = $2 or ($2 = 'warning' and warning is not null))
     order by kind = 'other', file_path, row_number, id offset $3 limit $4`,
    [importId, filter, offset, limit + 1],
  );
  return createPage(rows, limit, () => offset + limit);
}

/** Deletes and returns a film's unmatched rows in all of the user's imports, oldest first. */
export function deleteUnmatchedRows(
  transaction: Transaction,
  userId: string,
  filmKey: string,
): Promise<{ importId: string; parsedRows: ParsedRow[] }[]> {
  return queryRows(
    transaction,
    `with deleted as (
       delete from import_rows where user_id = $1 and film_key = $2
       returning import_id, id, parsed_row)
     select import_id, jsonb_agg(parsed_row order by id) as parsed_rows
     from deleted group by import_id order by min(id)`,
    [userId, filmKey],
  );
}
