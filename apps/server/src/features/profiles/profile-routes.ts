import { idParamsSchema } from "@draftinee/contract/common";
import { profileSchema } from "@draftinee/contract/profiles";

import { defineRoute, type Route } from "#shared/http/route";

import { getProfile } from "./profile-service";

export const profileRoutes: Route[] = [
  defineRoute({
    operationId: "getProfile",
    method: "get",
    path: "/users/:id",
    cacheTags: ["users", "relationships", "journal", "reviews"],
    params: idParamsSchema,
    response: profileSchema,
    handle: ({ database }, { userId, params }) => getProfile(database, params.id, userId),
  }),
];
