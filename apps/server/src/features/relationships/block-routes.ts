import { createPageSchema, idParamsSchema, pageQuerySchema } from "@draftinee/contract/common";
import { userSummarySchema } from "@draftinee/contract/users";

import { defineRoute, type Route } from "#shared/http/route";

import { listBlockedUsers } from "./block-queries";
import { blockUser, unblockUser } from "./block-service";

export const blockRoutes: Route[] = [
  defineRoute({
    operationId: "listBlockedUsers",
    method: "get",
    path: "/me/blocks",
    cacheTags: ["relationships"],
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
    handle: ({ database }, { userId, query }) => listBlockedUsers(database, userId, query),
  }),
  defineRoute({
    operationId: "blockUser",
    method: "put",
    path: "/users/:id/block",
    cacheTags: ["relationships"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => blockUser(database, userId, params.id),
  }),
  defineRoute({
    operationId: "unblockUser",
    method: "delete",
    path: "/users/:id/block",
    cacheTags: ["relationships"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => unblockUser(database, userId, params.id),
  }),
];
