import { idParamsSchema, pageQuerySchema } from "@draftinee/contract/common";
import {
  conversationPageSchema,
  conversationSchema,
  groupTitleSchema,
  memberParamsSchema,
  muteRequestSchema,
  newConversationSchema,
  newMembersSchema,
} from "@draftinee/contract/messages";
import { unreadCountSchema } from "@draftinee/contract/notifications";

import { defineRoute, type Route } from "#shared/http/route";

import { CHAT_CACHE_TAGS } from "./chat-events";
import { countUnreadConversations, listConversations } from "./conversation-list-queries";
import { createConversation, getConversation } from "./conversations-service";
import { addGroupMembers, removeGroupMember, renameGroup } from "./groups-service";
import { muteConversation } from "./membership-service";

export const conversationsRoutes: Route[] = [
  defineRoute({
    operationId: "listConversations",
    method: "get",
    path: "/conversations",
    cacheTags: ["conversations", "relationships"],
    query: pageQuerySchema,
    response: conversationPageSchema,
    handle: ({ database }, { userId, query }) => listConversations(database, userId, query),
  }),
  defineRoute({
    operationId: "createConversation",
    method: "post",
    path: "/conversations",
    cacheTags: ["conversations"],
    body: newConversationSchema,
    response: conversationSchema,
    handle: ({ database }, { userId, body }) => createConversation(database, userId, body),
  }),
  defineRoute({
    operationId: "countUnreadConversations",
    method: "get",
    path: "/conversations/unread-count",
    cacheTags: ["conversations", "relationships"],
    response: unreadCountSchema,
    handle: ({ database }, { userId }) => countUnreadConversations(database, userId),
  }),
  defineRoute({
    operationId: "getConversation",
    method: "get",
    path: "/conversations/:id",
    cacheTags: ["messages", "relationships"],
    params: idParamsSchema,
    response: conversationSchema,
    handle: ({ database }, { userId, params }) => getConversation(database, params.id, userId),
  }),
  defineRoute({
    operationId: "renameGroup",
    method: "patch",
    path: "/conversations/:id",
    cacheTags: CHAT_CACHE_TAGS,
    params: idParamsSchema,
    body: groupTitleSchema,
    handle: ({ database }, { userId, params, body }) =>
      renameGroup(database, { conversationId: params.id, actorId: userId }, body.title),
  }),
  defineRoute({
    operationId: "addGroupMembers",
    method: "post",
    path: "/conversations/:id/members",
    cacheTags: CHAT_CACHE_TAGS,
    params: idParamsSchema,
    body: newMembersSchema,
    response: conversationSchema,
    handle: async ({ database }, { userId, params, body }) => {
      await addGroupMembers(
        database,
        { conversationId: params.id, actorId: userId },
        body.memberIds,
      );
      return getConversation(database, params.id, userId);
    },
  }),
  defineRoute({
    operationId: "removeGroupMember",
    method: "delete",
    path: "/conversations/:id/members/:userId",
    cacheTags: CHAT_CACHE_TAGS,
    params: memberParamsSchema,
    handle: ({ database }, { userId, params }) =>
      removeGroupMember(database, { conversationId: params.id, actorId: userId }, params.userId),
  }),
  defineRoute({
    operationId: "muteConversation",
    method: "put",
    path: "/conversations/:id/mute",
    cacheTags: CHAT_CACHE_TAGS,
    params: idParamsSchema,
    body: muteRequestSchema,
    handle: ({ database }, { userId, params, body }) =>
      muteConversation(database, params.id, { ...body, userId }),
  }),
];
