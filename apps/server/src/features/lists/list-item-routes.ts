import { idParamsSchema } from "@draftinee/contract/common";
import { listItemParamsSchema, listReorderSchema } from "@draftinee/contract/lists";
import { editTimeSchema } from "@draftinee/contract/sync";

import { defineRoute, type Route } from "#shared/http/route";

import { editListItems } from "./list-item-service";

export const listItemRoutes: Route[] = [
  defineRoute({
    operationId: "addListItem",
    method: "put",
    path: "/lists/:id/items/:movieId",
    cacheTags: ["lists"],
    params: listItemParamsSchema,
    query: editTimeSchema,
    handle: ({ database }, { userId, params, query }) =>
      editListItems(database, params.id, userId, { ...query, kind: "add", items: [params] }),
  }),
  defineRoute({
    operationId: "moveListItems",
    method: "patch",
    path: "/lists/:id/items",
    cacheTags: ["lists"],
    params: idParamsSchema,
    body: listReorderSchema,
    handle: ({ database }, { userId, params, body }) =>
      editListItems(database, params.id, userId, { ...body, kind: "move", items: body.moves }),
  }),
  defineRoute({
    operationId: "removeListItem",
    method: "delete",
    path: "/lists/:id/items/:movieId",
    cacheTags: ["lists"],
    params: listItemParamsSchema,
    query: editTimeSchema,
    handle: ({ database }, { userId, params, query }) =>
      editListItems(database, params.id, userId, { ...query, kind: "remove", items: [params] }),
  }),
];
