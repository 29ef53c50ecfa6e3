import { idParamsSchema } from "@draftinee/contract/common";

import { deleteFollow } from "#features/relationships/follow-queries";
import { defineRoute, type Route } from "#shared/http/route";

import { followUser } from "./follow-service";

export const followRoutes: Route[] = [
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
    handle: ({ database }, { userId, params }) => deleteFollow(database, userId, params.id),
  }),
];
