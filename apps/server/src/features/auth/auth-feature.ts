import type { Feature } from "#shared/feature";
import { defineJob } from "#shared/jobs/job";

import { authRoutes } from "./auth-routes";
import { deleteExpiredCodes } from "./email-sign-in-queries";
import { deleteExpiredSessions } from "./session-queries";

export const authFeature: Feature = {
  routes: authRoutes,
  jobs: [
    defineJob({
      name: "delete-expired-credentials",
      cron: "20 * * * *",
      handle: async ({ database }) => {
        await deleteExpiredCodes(database);
        await deleteExpiredSessions(database);
      },
    }),
  ],
};
