export type DeviceToken = { userId: string; platform: "ios" | "android"; value: string };

/** `path` is the app route that the notification opens. */
export type PushPayload = { title: string; body: string; path: string };

export interface PushSender {
  register(token: DeviceToken): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}
