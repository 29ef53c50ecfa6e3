import type { Feature } from "#shared/feature";
import { defineJob } from "#shared/jobs/job";

import { createReportCommands } from "./report-commands";
import { anonymizeReports, listReportsForExport } from "./report-queries";
import { createReportRoutes } from "./report-routes";
import { sendReportReminder } from "./report-service";
import { suspensionCommands } from "./suspension-commands";

/** Moderates the `reportableContent` of `features`. */
export function createModerationFeature(features: Feature[]): Feature {
  const contentByTargetType = new Map(
    features
      .flatMap((feature) => feature.reportableContent ?? [])
      .map((content) => [content.targetType, content]),
  );
  return {
    routes: createReportRoutes(contentByTargetType),
    commands: [...createReportCommands(contentByTargetType), ...suspensionCommands],
    jobs: [
      defineJob({ name: "send-report-reminder", cron: "0 */6 * * *", handle: sendReportReminder }),
    ],
    exportUserData: async (database, userId) => ({
      reports: await listReportsForExport(database, userId),
    }),
    deleteUserData: anonymizeReports,
  };
}
