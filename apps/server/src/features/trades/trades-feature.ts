import type { Feature } from "#shared/feature";

import { listTradesOfUser } from "./trade-read-queries";
import { tradesRoutes } from "./trades-routes";

export const tradesFeature: Feature = {
  routes: tradesRoutes,
  exportUserData: async (database, userId) => ({
    trades: await listTradesOfUser(database, userId),
  }),
};
