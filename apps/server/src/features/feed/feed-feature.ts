import type { Feature } from "#shared/feature";
import { defineJob } from "#shared/jobs/job";

import { feedRoutes } from "./feed-routes";
import { deleteExpiredSnapshots, deleteSnapshotsOfUser } from "./snapshot-queries";

export const feedFeature: Feature = {
  routes: feedRoutes,
  jobs: [
    defineJob({
      name: "delete-expired-feed-snapshots",
      cron: "*/15 * * * *",
      handle: ({ database }) => deleteExpiredSnapshots(database),
    }),
  ],
  deleteUserData: deleteSnapshotsOfUser,
};
