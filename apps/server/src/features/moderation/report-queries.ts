import type { NewReport } from "@draftinee/contract/reports";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRows } from "#shared/database/query";

type ReportTarget = Pick<NewReport, "targetType" | "targetId">;
export type ReportRecord = ReportTarget & { reporterId: string | null };

export type OpenReport = Required<NewReport> & {
  reportedText: string;
  createdAt: string;
  /** Null for a deleted account. */
  authorHandle: string | null;
  reporterHandle: string | null;
};

/** Does nothing when the id exists. */
export async function insertReport(
  database: Queryable,
  report: Required<NewReport> & { reporterId: string; authorId: string; text: string },
): Promise<void> {
  const { id, reporterId, targetType, targetId, authorId, text, reason, details } = report;
  await executeStatement(
    database,
    `insert into reports (id, reporter_id, target_type, target_id, author_id, reported_text,
                          reason, details)
     values ($1, $2, $3, $4, $5, $6, $7, $8)
     on conflict do nothing`,
    [id, reporterId, targetType, targetId, authorId, text, reason, details],
  );
}

export function findReport(
  database: Queryable,
  reportId: string,
): Promise<ReportRecord | undefined> {
  return queryOptionalRow(
    database,
    "select target_type, target_id, reporter_id from reports where id = $1",
    [reportId],
  );
}

export function listOpenReports(database: Queryable): Promise<OpenReport[]> {
  return queryRows(
    database,
    `select reports.id, target_type, target_id, reported_text, reason, details, reports.created_at,
       authors.handle as author_handle, reporters.handle as reporter_handle
     from reports
     join users authors on authors.id = reports.author_id
     left join users reporters on reporters.id = reports.reporter_id
     where resolved_at is null
     order by reports.created_at, reports.id`,
  );
}

export async function resolveReport(database: Queryable, reportId: string): Promise<void> {
  await executeStatement(
    database,
    "update reports set resolved_at = now() where id = $1 and resolved_at is null",
    [reportId],
  );
}

/** Returns the number of reports that were open. */
export function resolveReportsOfTarget(
  database: Queryable,
  { targetType, targetId }: ReportTarget,
): Promise<number> {
  return executeStatement(
    database,
    `update reports set resolved_at = now()
     where target_type = $1 and target_id = $2 and resolved_at is null`,
    [targetType, targetId],
  );
}

export function listReportsForExport(database: Queryable, userId: string): Promise<unknown[]> {
  return queryRows(
    database,
    `select target_type, target_id, reason, details, created_at, resolved_at
     from reports where reporter_id = $1 order by created_at`,
    [userId],
  );
}

/** The reports stay for the operator, without the reporter's identity or words. */
export async function anonymizeReports(
  transaction: Transaction,
  reporterId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "update reports set reporter_id = null, details = '' where reporter_id = $1",
    [reporterId],
  );
}
