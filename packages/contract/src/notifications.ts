export type NotificationEvent = { type: "notification" };
