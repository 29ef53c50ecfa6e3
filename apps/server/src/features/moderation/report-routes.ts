import { newReportSchema } from "@draftinee/contract/reports";

import { defineRoute, type Route } from "#shared/http/route";

import { createReport, type ContentByTargetType } from "./report-service";

export function createReportRoutes(contentByTargetType: ContentByTargetType): Route[] {
  return [
    defineRoute({
      operationId: "createReport",
      method: "post",
      path: "/reports",
      rateLimit: { name: "report", maxCount: 60, windowSec: 3600 },
      body: newReportSchema,
      handle: ({ database }, { userId, body }) =>
        createReport(database, contentByTargetType, userId, body),
    }),
  ];
}
