import type { Feature } from "#shared/feature";
import { deleteEditVersions } from "#shared/sync/edit-version-queries";

import { anonymizeUser, getCurrentUser } from "./users-queries";
import { usersRoutes } from "./users-routes";

export const usersFeature: Feature = {
  routes: usersRoutes,
  exportUserData: async (database, userId) => ({ profile: await getCurrentUser(database, userId) }),
  async deleteUserData(transaction, userId) {
    // This feature runs last, after the deletions that leave tombstones.
    await deleteEditVersions(transaction, userId);
    await anonymizeUser(transaction, userId);
  },
};
