import { pageQuerySchema } from "@draftinee/contract/common";
import { feedPageSchema } from "@draftinee/contract/feed";

import { defineRoute, type Route } from "#shared/http/route";

import { getFeedPage } from "./feed-service";

export const feedRoutes: Route[] = [
  defineRoute({
    operationId: "getFeed",
    method: "get",
    path: "/feed",
    // No content tag: the feed has none of the user's own posts, and a refetch reorders it.
    cacheTags: ["feed", "relationships", "leagues", "pools"],
    query: pageQuerySchema,
    response: feedPageSchema,
    handle: ({ database }, { userId, query }) => getFeedPage(database, userId, query),
  }),
];
