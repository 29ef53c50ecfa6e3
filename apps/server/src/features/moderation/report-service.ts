import { randomUUID } from "node:crypto";

import type { NewReport } from "@draftinee/contract/reports";

import type { ServerContext } from "#shared/context";
import type { Database } from "#shared/database/connection";
import type { ReportableContent } from "#shared/feature";
import { BadRequestError, ConflictError, NotFoundError } from "#shared/http/errors";

import { findReport, insertReport, listOpenReports } from "./report-queries";

export type ContentByTargetType = Map<string, ReportableContent>;

export async function createReport(
  database: Database,
  contentByTargetType: ContentByTargetType,
  reporterId: string,
  { id = randomUUID(), ...report }: NewReport,
): Promise<void> {
  const reportableContent = contentByTargetType.get(report.targetType);
  if (!reportableContent) throw new BadRequestError("That can't be reported");
  const existingReport = await findReport(database, id);
  if (existingReport?.reporterId === reporterId) return;
  if (existingReport) throw new ConflictError("That id is already in use");

  const content = await reportableContent.find(database, report.targetId, reporterId);
  if (!content) throw new NotFoundError("That's no longer available to report");
  if (content.authorId === reporterId) throw new BadRequestError("You can't report yourself");
  await insertReport(database, { ...report, ...content, id, reporterId });
}

/** Emails the operator while any report is open. The mail holds no reported text. */
export async function sendReportReminder({
  config,
  database,
  mailer,
}: ServerContext): Promise<void> {
  const reports = await listOpenReports(database);
  if (reports.length === 0) return;
  await mailer.send({
    to: config.CONTACT_EMAIL,
    subject: `Open Draftinee reports: ${reports.length}`,
    text: "Review them with: npm run admin -- list-reports",
  });
}
