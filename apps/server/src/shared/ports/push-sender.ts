import type { DeviceToken, NotificationContent } from "@draftinee/contract/notifications";

export type UserDeviceToken = DeviceToken & { userId: string };

export interface PushSender {
  /** Called at each app launch. A token belongs to the user who registered it last. */
  register(token: UserDeviceToken): Promise<void>;
  /** Called after the notification's transaction commits. A rejection is retried. */
  send(userId: string, payload: NotificationContent): Promise<void>;
}
