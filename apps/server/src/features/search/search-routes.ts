import { createPageSchema, searchQuerySchema } from "@draftinee/contract/common";
import { followableUserSchema } from "@draftinee/contract/relationships";

import { defineRoute, type Route } from "#shared/http/route";

import { searchUsers } from "./user-search-queries";

export const searchRoutes: Route[] = [
  defineRoute({
    operationId: "searchUsers",
    method: "get",
    path: "/users",
    cacheTags: ["relationships"],
    query: searchQuerySchema,
    response: createPageSchema(followableUserSchema),
    handle: ({ database }, { userId, query }) => searchUsers(database, userId, query),
  }),
];
