import { defineJob, type Job } from "#shared/jobs/job";

import { syncDueMovies, syncDueReleaseYear } from "./catalog-sync-service";
import { deleteExpiredLookups } from "./remote-lookup-queries";
import { refreshFromImdb } from "./score-refresh-service";

/** A run can outlast its minute. The next is then skipped, and a later one is the retry. */
const EVERY_MINUTE = { cron: "* * * * *", queueOptions: { policy: "exclusive", retryLimit: 0 } };

/** Completes the movies that a user's lookup found, ahead of the scheduled sync. */
export const syncFoundMoviesJob = defineJob<{ movieIds: string[] }>({
  name: "sync-found-movies",
  handle: (context, { movieIds }) => syncDueMovies(context, movieIds),
});

export const catalogJobs: Job[] = [
  syncFoundMoviesJob,
  defineJob({ name: "sync-release-years", ...EVERY_MINUTE, handle: syncDueReleaseYear }),
  defineJob({ name: "sync-movies", ...EVERY_MINUTE, handle: (context) => syncDueMovies(context) }),
  defineJob({
    name: "sync-imdb-scores",
    cron: "30 3 * * *",
    queueOptions: { retryDelay: 600 },
    handle: (context) => refreshFromImdb(context),
  }),
  defineJob({
    name: "delete-expired-lookups",
    cron: "40 * * * *",
    handle: ({ database }) => deleteExpiredLookups(database),
  }),
];
