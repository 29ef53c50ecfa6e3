import { pageQuerySchema } from "@draftinee/contract/common";
import {
  deviceTokenSchema,
  notificationPageSchema,
  notificationSettingSchema,
  notificationSettingsSchema,
  notificationsReadSchema,
  unreadCountSchema,
} from "@draftinee/contract/notifications";

import { defineRoute, type Route } from "#shared/http/route";

import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from "./inbox-queries";
import { getNotificationSettings, updateNotificationSetting } from "./settings-queries";

export const notificationsRoutes: Route[] = [
  defineRoute({
    operationId: "listNotifications",
    method: "get",
    path: "/notifications",
    cacheTags: ["notifications", "relationships"],
    query: pageQuerySchema,
    response: notificationPageSchema,
    handle: ({ database }, { userId, query }) => listNotifications(database, userId, query),
  }),
  defineRoute({
    operationId: "countUnreadNotifications",
    method: "get",
    path: "/notifications/unread-count",
    cacheTags: ["notifications", "relationships"],
    response: unreadCountSchema,
    handle: ({ database }, { userId }) => countUnreadNotifications(database, userId),
  }),
  defineRoute({
    operationId: "markNotificationsRead",
    method: "post",
    path: "/notifications/read",
    cacheTags: ["notifications"],
    body: notificationsReadSchema,
    handle: ({ database }, { userId, body }) => markNotificationsRead(database, userId, body.until),
  }),
  defineRoute({
    operationId: "getNotificationSettings",
    method: "get",
    path: "/me/notification-settings",
    cacheTags: ["notificationSettings"],
    response: notificationSettingsSchema,
    handle: ({ database }, { userId }) => getNotificationSettings(database, userId),
  }),
  defineRoute({
    operationId: "updateNotificationSetting",
    method: "patch",
    path: "/me/notification-settings",
    cacheTags: ["notificationSettings"],
    body: notificationSettingSchema,
    handle: ({ database }, { userId, body }) => updateNotificationSetting(database, userId, body),
  }),
  defineRoute({
    operationId: "registerDevice",
    method: "post",
    path: "/me/devices",
    body: deviceTokenSchema,
    handle: async ({ pushSender }, { userId, body }) => pushSender?.register({ ...body, userId }),
  }),
];
