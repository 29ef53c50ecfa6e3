import { createReportablePost } from "#features/activity/reportable-post";
import type { Feature } from "#shared/feature";

import { deleteThoughtsByUser, listThoughtsForExport, findThought } from "./thoughts-queries";
import { thoughtsRoutes } from "./thoughts-routes";
import { removeThought } from "./thoughts-service";

export const thoughtsFeature: Feature = {
  routes: thoughtsRoutes,
  reportableContent: [createReportablePost("thought", findThought, removeThought)],
  exportUserData: async (database, userId) => ({
    thoughts: await listThoughtsForExport(database, userId),
  }),
  deleteUserData: deleteThoughtsByUser,
};
