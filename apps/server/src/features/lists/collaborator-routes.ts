import { collaboratorParamsSchema } from "@draftinee/contract/lists";

import { defineRoute, type Route } from "#shared/http/route";

import { inviteCollaborator, removeCollaborator } from "./collaborator-service";

export const collaboratorRoutes: Route[] = [
  defineRoute({
    operationId: "inviteListCollaborator",
    method: "put",
    path: "/lists/:id/collaborators/:userId",
    cacheTags: ["lists"],
    params: collaboratorParamsSchema,
    handle: ({ database }, { userId, params }) =>
      inviteCollaborator(database, params.id, userId, params.userId),
  }),
  defineRoute({
    operationId: "removeListCollaborator",
    method: "delete",
    path: "/lists/:id/collaborators/:userId",
    cacheTags: ["lists"],
    params: collaboratorParamsSchema,
    handle: ({ database }, { userId, params }) =>
      removeCollaborator(database, params.id, userId, params.userId),
  }),
];
