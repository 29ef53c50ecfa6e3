import type { Feature } from "#shared/feature";

import { deleteBadges, listBadges } from "./badges-queries";

export const badgesFeature: Feature = {
  exportUserData: async (database, userId) => ({ badges: await listBadges(database, userId) }),
  deleteUserData: deleteBadges,
};
