import { pageQuerySchema } from "@draftinee/contract/common";
import { feedPageSchema, pendingActionResultSchema } from "@draftinee/contract/feed";

import { defineRoute, type Route } from "#shared/http/route";

import { getFeedPage } from "./feed-service";
import { findPendingAction } from "./pending-action-queries";

export const feedRoutes: Route[] = [
  defineRoute({
    operationId: "getFeed",
    method: "get",
    path: "/feed",
    // No content tag: the feed has none of the user's own posts, and a refetch reorders it.
    cacheTags: ["relationships"],
    query: pageQuerySchema,
    response: feedPageSchema,
    handle: ({ database }, { userId, query }) => getFeedPage(database, userId, query),
  }),
  defineRoute({
    operationId: "getPendingAction",
    method: "get",
    path: "/me/pending-action",
    cacheTags: ["relationships", "leagues", "pools"],
    response: pendingActionResultSchema,
    handle: async ({ database }, { userId }) => ({
      pendingAction: (await findPendingAction(database, userId)) ?? null,
    }),
  }),
];
