import { z } from "zod";

import { createPageSchema, idSchema, timestampSchema } from "./common";
import { userSummarySchema } from "./users";

export const notificationKindSchema = z
  .enum([
    "invite",
    "draft",
    "turn",
    "trade",
    "delayed_movie",
    "season",
    "pool",
    "badge",
    "follow",
    "like",
    "reply",
    "message",
  ])
  .meta({ id: "NotificationKind" });
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** `path` is the app route that the notification opens. */
const notificationContentSchema = z.object({
  title: z.string(),
  body: z.string(),
  path: z.string(),
});
export type NotificationContent = z.infer<typeof notificationContentSchema>;

const notificationSchema = notificationContentSchema
  .extend({
    id: idSchema,
    kind: notificationKindSchema,
    actor: z.union([userSummarySchema, z.null()]),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Notification" });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema);
export const unreadCountSchema = z.object({ unreadCount: z.int() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

/** `until` is the newest `createdAt` that the user has seen. */
export const notificationsReadSchema = z.object({ until: timestampSchema });

export const notificationSettingsSchema = z.object({
  disabledKinds: z.array(notificationKindSchema),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const notificationSettingSchema = z.object({
  kind: notificationKindSchema,
  isEnabled: z.boolean(),
});
export type NotificationSetting = z.infer<typeof notificationSettingSchema>;

export const deviceTokenSchema = z.object({
  platform: z.enum(["ios", "android"]),
  value: z.string().min(1).max(4096),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export type NotificationEvent = {
  type: "notification";
  kind: NotificationKind;
} & NotificationContent;
