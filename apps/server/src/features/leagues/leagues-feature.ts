import type { Feature } from "#shared/feature";

import { deleteUserInvites } from "./invite-queries";
import { leaguesRoutes } from "./leagues-routes";
import { membershipRoutes } from "./membership-routes";
import { reportableLeague } from "./reportable-league";
import { listTeamsForExport } from "./team-queries";

export const leaguesFeature: Feature = {
  routes: [...leaguesRoutes, ...membershipRoutes],
  reportableContent: [reportableLeague],
  exportUserData: async (database, userId) => ({
    leagues: await listTeamsForExport(database, userId),
  }),
  // The season feature ends the memberships, since that also affects drafts and trades.
  deleteUserData: deleteUserInvites,
};
