import { idParamsSchema, joinRequestSchema, pageQuerySchema } from "@draftinee/contract/common";
import {
  ceremonyTemplatePageSchema,
  newPoolSchema,
  poolUpdateSchema,
} from "@draftinee/contract/pool-setup";
import { playerParamsSchema, poolPageSchema, poolSchema } from "@draftinee/contract/pools";

import { defineRoute, type Route } from "#shared/http/route";
import { JOIN_RATE_LIMIT } from "#shared/invite-code";

import { banPlayer, joinPool, leavePool } from "./player-service";
import { createPool, deletePoolAsHost, editPool } from "./pool-setup-service";
import { listPoolsOfPlayer } from "./pools-queries";
import { getPool } from "./pools-service";
import { listTemplates } from "./template-queries";

export const poolsRoutes: Route[] = [
  defineRoute({
    operationId: "listCeremonyTemplates",
    method: "get",
    path: "/ceremony-templates",
    query: pageQuerySchema,
    response: ceremonyTemplatePageSchema,
    handle: ({ database }, { query }) => listTemplates(database, query),
  }),
  defineRoute({
    operationId: "listPools",
    method: "get",
    path: "/pools",
    cacheTags: ["pools"],
    query: pageQuerySchema,
    response: poolPageSchema,
    handle: ({ database }, { userId, query }) => listPoolsOfPlayer(database, userId, query),
  }),
  defineRoute({
    operationId: "createPool",
    method: "post",
    path: "/pools",
    cacheTags: ["pools"],
    body: newPoolSchema,
    response: poolSchema,
    handle: ({ database }, { userId, body }) => createPool(database, userId, body),
  }),
  defineRoute({
    operationId: "joinPool",
    method: "post",
    path: "/pools/join",
    cacheTags: ["pools"],
    rateLimit: JOIN_RATE_LIMIT,
    body: joinRequestSchema,
    response: poolSchema,
    handle: ({ database }, { userId, body }) => joinPool(database, body.inviteCode, userId),
  }),
  defineRoute({
    operationId: "getPool",
    method: "get",
    path: "/pools/:id",
    // No cache tags: the screen loads it on opening, and the topic's events keep it current.
    params: idParamsSchema,
    response: poolSchema,
    handle: ({ database }, { userId, params }) => getPool(database, params.id, userId),
  }),
  defineRoute({
    operationId: "updatePool",
    method: "patch",
    path: "/pools/:id",
    cacheTags: ["pools"],
    params: idParamsSchema,
    body: poolUpdateSchema,
    response: poolSchema,
    handle: ({ database }, { userId, params, body }) => editPool(database, params.id, userId, body),
  }),
  defineRoute({
    operationId: "deletePool",
    method: "delete",
    path: "/pools/:id",
    cacheTags: ["pools"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => deletePoolAsHost(database, params.id, userId),
  }),
  defineRoute({
    operationId: "leavePool",
    method: "post",
    path: "/pools/:id/leave",
    cacheTags: ["pools"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => leavePool(database, params.id, userId),
  }),
  defineRoute({
    operationId: "removePoolPlayer",
    method: "delete",
    path: "/pools/:id/players/:userId",
    cacheTags: ["pools"],
    params: playerParamsSchema,
    handle: ({ database }, { userId, params }) =>
      banPlayer(database, params.id, userId, params.userId),
  }),
];
