import { deviceTokenSchema, type NotificationContent } from "@draftinee/contract/notifications";
import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import type {
  NotificationPermission,
  NotificationService,
} from "@/shared/services/notification-service";

// In Expo Go on Android, addPushTokenListener throws and getDevicePushTokenAsync rejects. This
// module therefore adds no token listener, and the app reads the token at each launch.

const CHANNEL_ID = "default";
const APP_PATH_PATTERN = /^\/(?!\/)/;

Notifications.setNotificationHandler({
  // An open app has already received a push's content through its socket.
  handleNotification: async ({ request: { trigger } }) => {
    const isPush = trigger !== null && "type" in trigger && trigger.type === "push";
    return {
      shouldShowBanner: !isPush,
      shouldShowList: !isPush,
      shouldPlaySound: !isPush,
      shouldSetBadge: false,
    };
  },
});

// Android needs a channel before the permission request. iOS ignores the call.
void Notifications.setNotificationChannelAsync(CHANNEL_ID, {
  name: "Draftinee",
  importance: Notifications.AndroidImportance.HIGH,
});

function convertPermission(
  status: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) return "granted";
  return status.canAskAgain ? "requestable" : "denied";
}

function convertContent({
  title,
  body,
  path,
}: NotificationContent): Notifications.NotificationContentInput {
  return { title, body, data: { path }, sound: true };
}

function watchTaps(listener: (path: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    Notifications.clearLastNotificationResponse();
    if (typeof path === "string" && APP_PATH_PATTERN.test(path)) listener(path);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const notifications: NotificationService = {
  getPermission: () => Notifications.getPermissionsAsync().then(convertPermission),
  requestPermission: () => Notifications.requestPermissionsAsync().then(convertPermission),
  openSystemSettings: () => Linking.openSettings(),
  getDeviceToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ type, data }) => deviceTokenSchema.parse({ platform: type, value: data }),
      () => null,
    ),
  showNotification: (content) =>
    Notifications.scheduleNotificationAsync({
      content: convertContent(content),
      trigger: { channelId: CHANNEL_ID },
    }),
  scheduleReminder: ({ id, at, ...content }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: convertContent(content),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    }),
  listReminderIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  cancelReminder: Notifications.cancelScheduledNotificationAsync,
  watchTaps,
  // The last call rejects in a build that has no push service.
  resetDevice: () =>
    Promise.allSettled([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]),
};
