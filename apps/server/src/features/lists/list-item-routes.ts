import { idParamsSchema } from "@draftinee/contract/common";
import { listItemParamsSchema, listReorderSchema } from "@draftinee/contract/lists";
import { editTimeSchema } from "@draftinee/contract/sync";

import { defineRoute, type Route } from "#shared/http/route";

import { addListItem, moveListItems, removeListItem } from "./list-item-service";

export const listItemRoutes: Route[] = [
  defineRoute({
    operationId: "addListItem",
    method: "put",
    path: "/lists/:id/items/:movieId",
    cacheTags: ["lists"],
    params: listItemParamsSchema,
    query: editTimeSchema,
    handle: ({ database }, { userId, params, query }) =>
      addListItem(database, params.id, userId, { ...query, movieId: params.movieId }),
  }),
  defineRoute({
    operationId: "moveListItems",
    method: "patch",
    path: "/lists/:id/items",
    cacheTags: ["lists"],
    params: idParamsSchema,
    body: listReorderSchema,
    handle: ({ database }, { userId, params, body }) =>
      moveListItems(database, params.id, userId, body),
  }),
  defineRoute({
    operationId: "removeListItem",
    method: "delete",
    path: "/lists/:id/items/:movieId",
    cacheTags: ["lists"],
    params: listItemParamsSchema,
    query: editTimeSchema,
    handle: ({ database }, { userId, params, query }) =>
      removeListItem(database, params.id, userId, { ...query, movieId: params.movieId }),
  }),
];
