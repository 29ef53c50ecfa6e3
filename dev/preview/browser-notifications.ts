import type { NotificationService } from "@/shared/services/notification-service";
import { showToast } from "@/shared/ui/toast";

/** Shows a notification as a toast, and logs reminders without scheduling them. */
export const browserNotifications: NotificationService = {
  getPermission: async () => "granted",
  requestPermission: async () => "granted",
  openSystemSettings: async () => {},
  getDeviceToken: async () => null,
  showNotification: async ({ title }) => showToast(title),
  scheduleReminder: async ({ title, at }) =>
    console.info(`Reminder at ${at.toISOString()}: ${title}`),
  listReminderIds: async () => [],
  cancelReminder: async () => {},
  watchTaps: () => () => {},
  resetDevice: async () => {},
};
