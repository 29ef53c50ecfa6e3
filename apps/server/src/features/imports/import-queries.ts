import type { Page, PageQuery } from "@draftinee/contract/common";
import type { ImportSummary } from "@draftinee/contract/imports";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRows } from "#shared/database/query";
import { createPage, decodeTimeCursor } from "#shared/http/pagination";

import type { ParsedRow } from "./parsing/parsed-row";

export type ImportKey = { importId: string; userId: string };

const SELECT_SUMMARIES = `
  select id, state, file_name, created_at, row_count, totals.*,
    array(select json_build_object('kind', kind, 'count', count(*)) from import_rows
          where import_id = imports.id and status = 'imported'
          group by kind order by min(import_rows.id)) as imported_kinds
  from imports, lateral (
    select count(*) as processed_count, count(warning) as warning_count,
      count(distinct film_key) as unmatched_film_count,
      json_build_object(
        'imported', count(*) filter (where status = 'imported'),
        'present', count(*) filter (where status = 'present'),
        'unmatched', count(*) filter (where status = 'unmatched'),
        'skipped', count(*) filter (where status = 'skipped')) as counts
    from import_rows where import_id = imports.id) totals`;

export function findImport(
  database: Queryable,
  { importId, userId }: ImportKey,
): Promise<ImportSummary | undefined> {
  return queryOptionalRow(database, `${SELECT_SUMMARIES} where id = $1 and user_id = $2`, [
    importId,
    userId,
  ]);
}

export async function listImports(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ImportSummary>> {
  const rows = await queryRows<ImportSummary>(
    database,
    `${SELECT_SUMMARIES} where user_id = $1 and (created_at, id) < ($2, $3)
     order by created_at desc, id desc limit $4`,
    [userId, ...decodeTimeCursor(cursor), limit + 1],
  );
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export function listRunningImports(database: Queryable): Promise<{ importId: string }[]> {
  return queryRows(database, "select id as import_id from imports where state = 'running'");
}

/** Returns false when the id is already in use. */
export async function insertImport(
  transaction: Transaction,
  { importId, userId }: ImportKey,
  fileName: string,
  rowCount: number,
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `insert into imports (id, user_id, file_name, row_count) values ($1, $2, $3, $4)
     on conflict do nothing`,
    [importId, userId, fileName, rowCount],
  );
  return insertedCount === 1;
}

/** Returns undefined when the import was undone or has already ended. */
export function updateRunningImport(
  transaction: Transaction,
  importId: string,
  state: ImportSummary["state"],
): Promise<{ userId: string } | undefined> {
  return queryOptionalRow(
    transaction,
    "update imports set state = $2 where id = $1 and state = 'running' returning user_id",
    [importId, state],
  );
}

export async function deleteImport(transaction: Transaction, importId: string): Promise<void> {
  await executeStatement(transaction, "delete from imports where id = $1", [importId]);
}

export async function insertBatch(
  transaction: Transaction,
  importId: string,
  batchIndex: number,
  parsedRows: ParsedRow[],
): Promise<void> {
  await executeStatement(
    transaction,
    "insert into import_batches (import_id, batch_index, parsed_rows) values ($1, $2, $3)",
    [importId, batchIndex, JSON.stringify(parsedRows)],
  );
}

export function findNextBatch(
  database: Queryable,
  importId: string,
): Promise<{ userId: string; batchIndex: number; parsedRows: ParsedRow[] } | undefined> {
  return queryOptionalRow(
    database,
    `select user_id, batch_index, parsed_rows from import_batches join imports on id = import_id
     where import_id = $1 order by batch_index limit 1`,
    [importId],
  );
}

/** Returns false when another worker wrote the batch, or the import was undone. */
export async function deleteBatch(
  transaction: Transaction,
  importId: string,
  batchIndex: number,
): Promise<boolean> {
  const deletedCount = await executeStatement(
    transaction,
    "delete from import_batches where import_id = $1 and batch_index = $2",
    [importId, batchIndex],
  );
  return deletedCount === 1;
}

/** Includes the unmatched rows, whose content is stored nowhere else. */
export function exportImports(database: Queryable, userId: string): Promise<unknown[]> {
  return queryRows(
    database,
    `select file_name, state, row_count, created_at,
       array(select parsed_row from import_rows
             where import_id = imports.id and status = 'unmatched' order by id) as unmatched_rows
     from imports where user_id = $1 order by created_at`,
    [userId],
  );
}

export async function deleteImportData(transaction: Transaction, userId: string): Promise<void> {
  await executeStatement(transaction, "delete from imports where user_id = $1", [userId]);
  await executeStatement(transaction, "delete from import_matches where user_id = $1", [userId]);
}
