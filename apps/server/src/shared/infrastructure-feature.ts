import { z } from "zod";

import { deleteExpiredRateLimits, pingDatabase } from "./database/maintenance-queries";
import type { Feature } from "./feature";
import { definePublicRoute } from "./http/route";
import { defineJob } from "./jobs/job";

export const infrastructureFeature: Feature = {
  routes: [
    definePublicRoute({
      operationId: "getHealth",
      method: "get",
      path: "/health",
      response: z.object({ status: z.string() }),
      handle: async ({ database }) => {
        await pingDatabase(database);
        return { status: "ok" };
      },
    }),
  ],
  jobs: [
    defineJob({
      name: "delete-expired-rate-limits",
      cron: "10 * * * *",
      handle: ({ database }) => deleteExpiredRateLimits(database),
    }),
  ],
  commands: [
    {
      name: "migrate",
      parameterNames: [],
      description: "Apply pending migrations, as the server and every other command also do",
      run: () => Promise.resolve("The schema is up to date."),
    },
  ],
};
