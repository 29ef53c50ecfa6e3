import type { DeviceToken, NotificationContent } from "@draftinee/contract/notifications";

/** After "denied", only the system's settings can grant the permission. */
export type NotificationPermission = "granted" | "requestable" | "denied";

export type Reminder = NotificationContent & { id: string; at: Date };

/** The phone's system notifications. */
export type NotificationService = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSystemSettings: () => Promise<void>;
  /** Resolves with null when the build has no push service, as in Expo Go on Android. */
  getDeviceToken: () => Promise<DeviceToken | null>;
  showNotification: (content: NotificationContent) => Promise<unknown>;
  /** Replaces any reminder with the same id. */
  scheduleReminder: (reminder: Reminder) => Promise<unknown>;
  listReminderIds: () => Promise<string[]>;
  cancelReminder: (id: string) => Promise<unknown>;
  /** Reports each tapped notification's path, the launching one too. Returns an unsubscribe function. */
  watchTaps: (listener: (path: string) => void) => () => void;
  /** Cancels every reminder, dismisses the shown notifications and invalidates the device token. */
  resetDevice: () => Promise<unknown>;
};
