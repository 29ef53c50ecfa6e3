import { currentUserSchema, userUpdateSchema } from "@draftinee/contract/users";

import { defineRoute, type Route } from "#shared/http/route";

import { getCurrentUser } from "./users-queries";
import { editProfile } from "./users-service";

export const usersRoutes: Route[] = [
  defineRoute({
    operationId: "getCurrentUser",
    method: "get",
    path: "/me",
    access: "session",
    cacheTags: ["users"],
    response: currentUserSchema,
    handle: ({ database }, { userId }) => getCurrentUser(database, userId),
  }),
  defineRoute({
    operationId: "updateCurrentUser",
    method: "patch",
    path: "/me",
    access: "session",
    cacheTags: ["users"],
    body: userUpdateSchema,
    response: currentUserSchema,
    handle: ({ database }, { userId, body }) => editProfile(database, userId, body),
  }),
];
