import { findLeagueOfMember } from "#features/leagues/leagues-queries";
import type { Feature } from "#shared/feature";

import { startDraftPoller } from "./draft-poller";
import { draftRoutes } from "./draft-routes";

export const draftFeature: Feature = {
  routes: draftRoutes,
  startLoop: startDraftPoller,
  topics: [
    {
      kind: "draft",
      tracksPresence: true,
      canSubscribe: async (database, leagueId, userId) =>
        (await findLeagueOfMember(database, leagueId, userId)) !== undefined,
    },
  ],
};
