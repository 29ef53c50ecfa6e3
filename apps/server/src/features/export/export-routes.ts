import type { Feature } from "#shared/feature";
import { defineRoute, type Route } from "#shared/http/route";

import { createExportArchive } from "./export-service";

const HEADERS = {
  "content-type": "application/zip",
  "content-disposition": 'attachment; filename="draftinee.zip"',
  "cache-control": "no-store",
};

export function createExportRoutes(features: Feature[]): Route[] {
  return [
    defineRoute<unknown, unknown, unknown, Response>({
      operationId: "exportUserData",
      method: "get",
      path: "/me/export",
      rateLimit: { name: "export", maxCount: 10, windowSec: 900 },
      handle: async ({ database }, { userId }) =>
        new Response(await createExportArchive(database, features, userId), { headers: HEADERS }),
    }),
  ];
}
