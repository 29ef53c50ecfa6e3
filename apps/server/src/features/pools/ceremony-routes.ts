import { idParamsSchema, pageQuerySchema } from "@draftinee/contract/common";
import {
  ballotRequestSchema,
  ballotSchema,
  categoryParamsSchema,
  leaderboardSchema,
  winnersRequestSchema,
} from "@draftinee/contract/pools";

import { defineRoute, type Route } from "#shared/http/route";

import { saveBallot } from "./ballot-service";
import { closeBallotsNow, finalizePool, setWinners } from "./ceremony-service";
import { getLeaderboard } from "./pools-service";

export const ceremonyRoutes: Route[] = [
  defineRoute({
    operationId: "saveBallot",
    method: "post",
    path: "/pools/:id/ballot",
    params: idParamsSchema,
    body: ballotRequestSchema,
    response: ballotSchema,
    handle: ({ database }, { userId, params, body }) =>
      saveBallot(database, params.id, userId, body.picks),
  }),
  defineRoute({
    operationId: "lockBallots",
    method: "post",
    path: "/pools/:id/lock",
    cacheTags: ["pools"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => closeBallotsNow(database, params.id, userId),
  }),
  defineRoute({
    operationId: "setWinners",
    method: "put",
    path: "/pools/:id/categories/:categoryId/winners",
    params: categoryParamsSchema,
    body: winnersRequestSchema,
    handle: ({ database }, { userId, params: { id, categoryId }, body: { nomineeIds } }) =>
      setWinners(database, id, userId, { categoryId, nomineeIds }),
  }),
  defineRoute({
    operationId: "finalizePool",
    method: "post",
    path: "/pools/:id/finalize",
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => finalizePool(database, params.id, userId),
  }),
  defineRoute({
    operationId: "getLeaderboard",
    method: "get",
    path: "/pools/:id/leaderboard",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: leaderboardSchema,
    handle: ({ database }, { userId, params, query }) =>
      getLeaderboard(database, params.id, userId, query),
  }),
];
