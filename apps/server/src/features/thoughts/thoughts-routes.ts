import { createPageSchema, idParamsSchema, pageQuerySchema } from "@draftinee/contract/common";
import {
  newThoughtSchema,
  subjectKeySchema,
  subjectThoughtsQuerySchema,
  thoughtSchema,
  thoughtSubjectSchema,
} from "@draftinee/contract/thoughts";

import { defineRoute, type Route } from "#shared/http/route";

import { listThoughts } from "./thoughts-queries";
import { createThought, removeOwnThought, requireSubject } from "./thoughts-service";

export const thoughtsRoutes: Route[] = [
  defineRoute({
    operationId: "createThought",
    method: "post",
    path: "/thoughts",
    cacheTags: ["thoughts"],
    body: newThoughtSchema,
    response: thoughtSchema,
    handle: ({ database }, { userId, body }) => createThought(database, userId, body),
  }),
  defineRoute({
    operationId: "listSubjectThoughts",
    method: "get",
    path: "/thoughts",
    cacheTags: ["thoughts", "relationships"],
    query: subjectThoughtsQuerySchema,
    response: createPageSchema(thoughtSchema),
    handle: ({ database }, { userId, query }) =>
      listThoughts(database, { type: query.subjectType, id: query.subjectId }, userId, query),
  }),
  defineRoute({
    operationId: "getThoughtSubject",
    method: "get",
    path: "/thoughts/subjects/:subjectType/:subjectId",
    params: subjectKeySchema,
    response: thoughtSubjectSchema,
    handle: ({ database }, { params }) => requireSubject(database, params),
  }),
  defineRoute({
    operationId: "deleteThought",
    method: "delete",
    path: "/thoughts/:id",
    cacheTags: ["thoughts"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => removeOwnThought(database, params.id, userId),
  }),
  defineRoute({
    operationId: "listMemberThoughts",
    method: "get",
    path: "/users/:id/thoughts",
    cacheTags: ["thoughts", "relationships"],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(thoughtSchema),
    handle: ({ database }, { userId, params, query }) =>
      listThoughts(database, { type: "user", id: params.id }, userId, query),
  }),
];
