import { idParamsSchema, pageQuerySchema } from "@draftinee/contract/common";
import {
  listEditSchema,
  listReferenceSchema,
  listSchema,
  listSummaryPageSchema,
  movieMembershipsSchema,
  savedListSchema,
} from "@draftinee/contract/lists";

import { defineRoute, type Route } from "#shared/http/route";

import { getList, getMovieMemberships, listMemberLists, listOwnLists } from "./list-read-service";
import { deleteList, saveList } from "./list-write-service";

const READ_CACHE_TAGS = ["lists", "relationships"];

export const listsRoutes: Route[] = [
  defineRoute({
    operationId: "listOwnLists",
    method: "get",
    path: "/lists",
    cacheTags: READ_CACHE_TAGS,
    query: pageQuerySchema,
    response: listSummaryPageSchema,
    handle: ({ database }, { userId, query }) => listOwnLists(database, userId, query),
  }),
  defineRoute({
    operationId: "listMemberLists",
    method: "get",
    path: "/users/:id/lists",
    cacheTags: READ_CACHE_TAGS,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: listSummaryPageSchema,
    handle: ({ database }, { userId, params, query }) =>
      listMemberLists(database, params.id, userId, query),
  }),
  defineRoute({
    operationId: "getMovieMemberships",
    method: "get",
    path: "/movies/:id/list-memberships",
    cacheTags: READ_CACHE_TAGS,
    params: idParamsSchema,
    response: movieMembershipsSchema,
    handle: ({ database }, { userId, params }) => getMovieMemberships(database, params.id, userId),
  }),
  defineRoute({
    operationId: "getList",
    method: "get",
    path: "/lists/:id",
    cacheTags: [...READ_CACHE_TAGS, "journal"],
    params: listReferenceSchema,
    query: pageQuerySchema,
    response: listSchema,
    handle: ({ database }, { userId, params, query }) =>
      getList(database, params.id, userId, query),
  }),
  defineRoute({
    operationId: "saveList",
    method: "post",
    path: "/lists",
    cacheTags: ["lists"],
    body: listEditSchema,
    response: savedListSchema,
    handle: ({ database }, { userId, body }) => saveList(database, userId, body),
  }),
  defineRoute({
    operationId: "deleteList",
    method: "delete",
    path: "/lists/:id",
    cacheTags: ["lists"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => deleteList(database, params.id, userId),
  }),
];
