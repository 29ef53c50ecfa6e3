import { createPageSchema, idParamsSchema, pageQuerySchema } from "@draftinee/contract/common";
import { followableUserSchema } from "@draftinee/contract/relationships";

import { listFollows, type FollowDirection } from "#features/relationships/follow-queries";
import { defineRoute, type Route } from "#shared/http/route";

import { followUser, unfollowUser } from "./follow-service";
import { requireVisibleProfile } from "./profile-service";

function defineListRoute(operationId: string, direction: FollowDirection): Route {
  return defineRoute({
    operationId,
    method: "get",
    path: `/users/:id/${direction}`,
    cacheTags: ["relationships", "users"],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(followableUserSchema),
    async handle({ database }, { userId, params, query }) {
      await requireVisibleProfile(database, params.id, userId);
      return listFollows(database, direction, params.id, userId, query);
    },
  });
}

export const followRoutes: Route[] = [
  defineListRoute("listFollowers", "followers"),
  defineListRoute("listFollowing", "following"),
  defineRoute({
    operationId: "followUser",
    method: "put",
    path: "/users/:id/follow",
    cacheTags: ["relationships"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => followUser(database, userId, params.id),
  }),
  defineRoute({
    operationId: "unfollowUser",
    method: "delete",
    path: "/users/:id/follow",
    cacheTags: ["relationships"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => unfollowUser(database, userId, params.id),
  }),
];
