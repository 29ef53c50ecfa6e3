import { idParamsSchema, pageQuerySchema } from "@draftinee/contract/common";
import { newReplySchema, replyPageSchema, replySchema } from "@draftinee/contract/reviews";

import { defineRoute, type Route } from "#shared/http/route";

import { createReply, getReplyPage, removeReplyAsMember } from "./replies-service";

export const repliesRoutes: Route[] = [
  defineRoute({
    operationId: "listReplies",
    method: "get",
    path: "/reviews/:id/replies",
    cacheTags: ["reviews", "journal", "relationships"],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: replyPageSchema,
    handle: ({ database }, { userId, params, query }) =>
      getReplyPage(database, params.id, userId, query),
  }),
  defineRoute({
    operationId: "createReply",
    method: "post",
    path: "/reviews/:id/replies",
    cacheTags: ["reviews"],
    params: idParamsSchema,
    body: newReplySchema,
    response: replySchema,
    handle: ({ database }, { userId, params, body }) =>
      createReply(database, params.id, userId, body),
  }),
  defineRoute({
    operationId: "deleteReply",
    method: "delete",
    path: "/replies/:id",
    cacheTags: ["reviews"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => removeReplyAsMember(database, params.id, userId),
  }),
];
