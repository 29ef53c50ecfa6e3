import { inspect } from "node:util";

import { idSchema } from "@draftinee/contract/common";
import { FORMER_MEMBER_NAME } from "@draftinee/domain/users";

import type { Database } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import type { AdminCommand } from "#shared/feature";
import { OperatorError } from "#shared/operator-error";

import {
  findReport,
  listOpenReports,
  resolveReport,
  resolveReportsOfTarget,
  type OpenReport,
  type ReportRecord,
} from "./report-queries";
import type { ContentByTargetType } from "./report-service";

/** Escapes control characters, so that a user's text cannot drive the operator's terminal. */
function quoteText(text: string): string {
  return inspect(text, { breakLength: Infinity, maxStringLength: null });
}

function formatHandle(handle: string | null): string {
  return handle ? `@${handle}` : FORMER_MEMBER_NAME;
}

function formatReport(report: OpenReport): string {
  return [
    `${report.id}  ${report.createdAt}  ${report.reason}`,
    `  ${report.targetType} by ${formatHandle(report.authorHandle)}: ${quoteText(report.reportedText)}`,
    `  reported by ${formatHandle(report.reporterHandle)}: ${quoteText(report.details)}`,
  ].join("\n");
}

async function requireReport(database: Database, reportId: string): Promise<ReportRecord> {
  const report = idSchema.safeParse(reportId).success && (await findReport(database, reportId));
  if (!report) throw new OperatorError(`No report has the id ${reportId}`);
  return report;
}

export function createReportCommands(contentByTargetType: ContentByTargetType): AdminCommand[] {
  return [
    {
      name: "list-reports",
      parameterNames: [],
      description: "Print the open reports, oldest first",
      async run({ database }) {
        const reports = await listOpenReports(database);
        return [...reports.map(formatReport), `Open reports: ${reports.length}.`].join("\n\n");
      },
    },
    {
      name: "resolve-report",
      parameterNames: ["report-id"],
      description: "Resolve a report and keep the content",
      async run({ database }, reportId) {
        await requireReport(database, reportId);
        await resolveReport(database, reportId);
        return "Report resolved.";
      },
    },
    {
      name: "remove-content",
      parameterNames: ["report-id"],
      description: "Remove the reported content and resolve its reports",
      async run({ database }, reportId) {
        const target = await requireReport(database, reportId);
        const reportableContent = contentByTargetType.get(target.targetType);
        if (!reportableContent) throw new Error(`no feature has targetType ${target.targetType}`);

        const resolvedCount = await runTransaction(database, async (transaction) => {
          await reportableContent.remove(transaction, target.targetId);
          return resolveReportsOfTarget(transaction, target);
        });
        return `Content removed. Reports resolved: ${resolvedCount}.`;
      },
    },
  ];
}
