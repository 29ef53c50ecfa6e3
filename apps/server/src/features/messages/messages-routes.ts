import { idParamsSchema, pageQuerySchema } from "@draftinee/contract/common";
import {
  messagePageSchema,
  messageSchema,
  messageSettingsSchema,
  newMessageSchema,
  readRequestSchema,
} from "@draftinee/contract/messages";

import { defineRoute, type Route } from "#shared/http/route";

import { markConversationRead, publishTyping } from "./chat-status-service";
import { getMessageSettings, updateMessageSettings } from "./message-settings-queries";
import { deleteMessage, listMessages, sendMessage } from "./messages-service";

// A write here lists no "messages" tag, since the app updates a loaded history in place.
export const messagesRoutes: Route[] = [
  defineRoute({
    operationId: "listMessages",
    method: "get",
    path: "/conversations/:id/messages",
    cacheTags: ["messages", "relationships"],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: messagePageSchema,
    handle: ({ database }, { userId, params, query }) =>
      listMessages(database, params.id, userId, query),
  }),
  defineRoute({
    operationId: "sendMessage",
    method: "post",
    path: "/conversations/:id/messages",
    cacheTags: ["conversations"],
    params: idParamsSchema,
    body: newMessageSchema,
    response: messageSchema,
    handle: ({ database }, { userId, params, body }) =>
      sendMessage(database, { ...body, conversationId: params.id, senderId: userId }),
  }),
  defineRoute({
    operationId: "deleteMessage",
    method: "delete",
    path: "/messages/:id",
    cacheTags: ["conversations"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => deleteMessage(database, params.id, userId),
  }),
  defineRoute({
    operationId: "markConversationRead",
    method: "post",
    path: "/conversations/:id/read",
    cacheTags: ["conversations"],
    params: idParamsSchema,
    body: readRequestSchema,
    handle: ({ database }, { userId, params, body }) =>
      markConversationRead(database, params.id, userId, body.sequence),
  }),
  defineRoute({
    operationId: "publishTyping",
    method: "post",
    path: "/conversations/:id/typing",
    rateLimit: { name: "typing", maxCount: 60, windowSec: 60 },
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => publishTyping(database, params.id, userId),
  }),
  defineRoute({
    operationId: "getMessageSettings",
    method: "get",
    path: "/me/message-settings",
    cacheTags: ["messageSettings"],
    response: messageSettingsSchema,
    handle: ({ database }, { userId }) => getMessageSettings(database, userId),
  }),
  defineRoute({
    operationId: "updateMessageSettings",
    method: "put",
    path: "/me/message-settings",
    cacheTags: ["messageSettings"],
    body: messageSettingsSchema,
    handle: ({ database }, { userId, body }) => updateMessageSettings(database, userId, body),
  }),
];
