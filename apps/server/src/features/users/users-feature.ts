import type { Feature } from "#shared/feature";

import { anonymizeUser, getCurrentUser } from "./users-queries";
import { usersRoutes } from "./users-routes";

export const usersFeature: Feature = {
  routes: usersRoutes,
  exportUserData: async (database, userId) => ({ profile: await getCurrentUser(database, userId) }),
  deleteUserData: anonymizeUser,
};
