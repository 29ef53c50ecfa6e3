import type { Feature } from "#shared/feature";
import { defineJob } from "#shared/jobs/job";

import { deleteExpiredNotifications, deleteNotificationData } from "./notifications-queries";
import { notificationsRoutes } from "./notifications-routes";
import { startPushLoop } from "./push-loop";
import { getNotificationSettings } from "./settings-queries";

const RETENTION_DAYS = 90;

export const notificationsFeature: Feature = {
  routes: notificationsRoutes,
  startLoop: startPushLoop,
  jobs: [
    defineJob({
      name: "delete-expired-notifications",
      cron: "40 3 * * *",
      handle: ({ database }) => deleteExpiredNotifications(database, RETENTION_DAYS),
    }),
  ],
  exportUserData: async (database, userId) => ({
    "notification-settings": await getNotificationSettings(database, userId),
  }),
  deleteUserData: deleteNotificationData,
};
