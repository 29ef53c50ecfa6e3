import type { Feature } from "#shared/feature";

import { deleteBlocksOfUser, listBlocksForExport } from "./block-queries";
import { blockRoutes } from "./block-routes";
import { deleteFollowsOfUser, listFollowsForExport } from "./follow-queries";

/** The follow routes are in `profiles`: a follow creates a notification, which is a later feature. */
export const relationshipsFeature: Feature = {
  routes: blockRoutes,
  exportUserData: async (database, userId) => ({
    following: await listFollowsForExport(database, userId),
    blocks: await listBlocksForExport(database, userId),
  }),
  async deleteUserData(transaction, userId) {
    await deleteFollowsOfUser(transaction, userId);
    await deleteBlocksOfUser(transaction, userId);
  },
};
