import type { Feature } from "#shared/feature";
import { defineJob } from "#shared/jobs/job";

import { announceEndedSeasons } from "./closing-service";
import { refreshSeasonScores } from "./daily-refresh-service";
import { leagueSettingsRoutes } from "./league-settings-routes";
import { leaveAllLeagues } from "./league-settings-service";
import { seasonRoutes } from "./season-routes";

/** At the sources' rate limits, a refresh can outlast pg-boss's default of 15 minutes. */
const REFRESH_TIMEOUT_SEC = 6 * 3600;

export const seasonFeature: Feature = {
  routes: [...seasonRoutes, ...leagueSettingsRoutes],
  jobs: [
    defineJob({
      name: "refresh-scores",
      cron: "0 6 * * *",
      queueOptions: { expireInSeconds: REFRESH_TIMEOUT_SEC },
      handle: async (context) => {
        const counts = await refreshSeasonScores(context);
        context.logger.info(counts, "scores refreshed");
      },
    }),
    defineJob({
      name: "announce-ended-seasons",
      cron: "0 12 * * *",
      handle: ({ database }) => announceEndedSeasons(database),
    }),
  ],
  commands: [
    {
      name: "refresh-scores",
      parameterNames: [],
      description: "Refresh the scores of active leagues now, as the daily job does",
      async run(context) {
        const { movieCount, leagueCount } = await refreshSeasonScores(context);
        return `Movies checked: ${movieCount}. Active leagues: ${leagueCount}.`;
      },
    },
  ],
  deleteUserData: leaveAllLeagues,
};
