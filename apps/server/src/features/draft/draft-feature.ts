import { findLeagueOfMember } from "#features/leagues/leagues-queries";
import type { Feature } from "#shared/feature";

import { startDraftPoller } from "./draft-poller";
import { draftRoutes } from "./draft-routes";
import { listPicksOfUser } from "./pick-queries";

export const draftFeature: Feature = {
  routes: draftRoutes,
  startLoop: startDraftPoller,
  exportUserData: async (database, userId) => ({
    "draft-picks": await listPicksOfUser(database, userId),
  }),
  topics: [
    {
      kind: "draft",
      tracksPresence: true,
      canSubscribe: async (database, leagueId, userId) =>
        (await findLeagueOfMember(database, leagueId, userId)) !== undefined,
    },
  ],
};
