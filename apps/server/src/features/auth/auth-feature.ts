import type { Feature } from "#shared/feature";
import { defineJob } from "#shared/jobs/job";

import { authRoutes } from "./auth-routes";
import { deleteExpiredCodes, deleteUserCode } from "./email-sign-in-queries";
import { listIdentities } from "./identity-queries";
import { removeIdentities, revokeRefreshTokenJob } from "./identity-service";
import { deleteExpiredOneTimeTokens, deleteUserOneTimeTokens } from "./one-time-token-queries";
import { deleteExpiredSessions } from "./session-queries";
import { endAllSessions } from "./session-service";
import { createCallbackPages, socialSignInRoutes } from "./social-sign-in-routes";

export const authFeature: Feature = {
  routes: [...authRoutes, ...socialSignInRoutes],
  createPages: createCallbackPages,
  jobs: [
    revokeRefreshTokenJob,
    defineJob({
      name: "delete-expired-credentials",
      cron: "20 * * * *",
      handle: async ({ database }) => {
        await deleteExpiredCodes(database);
        await deleteExpiredOneTimeTokens(database);
        await deleteExpiredSessions(database);
      },
    }),
  ],
  exportUserData: async (database, userId) => ({
    identities: await listIdentities(database, userId),
  }),
  async deleteUserData(transaction, userId, context) {
    await endAllSessions(transaction, userId);
    await deleteUserCode(transaction, userId);
    await deleteUserOneTimeTokens(transaction, userId);
    await removeIdentities(transaction, userId, context);
  },
};
