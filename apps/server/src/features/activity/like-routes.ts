import { activityKeySchema } from "@draftinee/contract/activity";

import { defineRoute, type Route } from "#shared/http/route";

import { likeActivity, unlikeActivity } from "./like-service";

// These routes invalidate no cache tag, since a refetch would reorder the feed under the tap.
export const likeRoutes: Route[] = [
  defineRoute({
    operationId: "likeActivity",
    method: "put",
    path: "/likes/:verb/:objectId",
    params: activityKeySchema,
    handle: ({ database }, { userId, params }) => likeActivity(database, params, userId),
  }),
  defineRoute({
    operationId: "unlikeActivity",
    method: "delete",
    path: "/likes/:verb/:objectId",
    params: activityKeySchema,
    handle: ({ database }, { userId, params }) => unlikeActivity(database, params, userId),
  }),
];
