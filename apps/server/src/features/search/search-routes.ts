import { createPageSchema, idParamsSchema, searchQuerySchema } from "@draftinee/contract/common";
import { filmmakerDetailSchema, filmmakerResultSchema } from "@draftinee/contract/filmmakers";
import { followableUserSchema } from "@draftinee/contract/relationships";

import { defineRoute, type Route } from "#shared/http/route";

import { getFilmmakerDetail, searchFilmmakers } from "./filmmaker-service";
import { searchUsers } from "./user-search-queries";

export const searchRoutes: Route[] = [
  defineRoute({
    operationId: "searchUsers",
    method: "get",
    path: "/users",
    cacheTags: ["relationships"],
    query: searchQuerySchema,
    response: createPageSchema(followableUserSchema),
    handle: ({ database }, { userId, query }) => searchUsers(database, userId, query),
  }),
  defineRoute({
    operationId: "searchFilmmakers",
    method: "get",
    path: "/filmmakers",
    query: searchQuerySchema,
    response: createPageSchema(filmmakerResultSchema),
    handle: (context, { query }) => searchFilmmakers(context, query),
  }),
  defineRoute({
    operationId: "getFilmmaker",
    method: "get",
    path: "/filmmakers/:id",
    cacheTags: ["journal"],
    params: idParamsSchema,
    response: filmmakerDetailSchema,
    handle: (context, { userId, params }) => getFilmmakerDetail(context, params.id, userId),
  }),
];
