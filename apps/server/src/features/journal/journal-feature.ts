import type { Feature } from "#shared/feature";

import { deleteJournal } from "./entry-write-queries";
import { listAllOwnEntries } from "./journal-queries";
import { journalRoutes } from "./journal-routes";
import { listAllRatings } from "./rating-queries";
import { listAllWatchedMarks } from "./watched-mark-queries";

export const journalFeature: Feature = {
  routes: journalRoutes,
  exportUserData: async (database, userId) => ({
    journal: await listAllOwnEntries(database, userId),
    ratings: await listAllRatings(database, userId),
    watched: await listAllWatchedMarks(database, userId),
  }),
  deleteUserData: deleteJournal,
};
