import { idParamsSchema, pageQuerySchema } from "@draftinee/contract/common";
import {
  eligibleCountSchema,
  leaguePageSchema,
  leagueSchema,
  leagueUpdateSchema,
  newLeagueSchema,
  seasonWindowSchema,
} from "@draftinee/contract/leagues";

import { defineRoute, type Route } from "#shared/http/route";

import { createLeague, editLeague } from "./league-setup-service";
import { countEligibleMovies } from "./leagues-queries";
import { getLeague, listLeagues } from "./leagues-service";

export const leaguesRoutes: Route[] = [
  defineRoute({
    operationId: "listLeagues",
    method: "get",
    path: "/leagues",
    cacheTags: ["leagues", "relationships"],
    query: pageQuerySchema,
    response: leaguePageSchema,
    handle: ({ database }, { userId, query }) => listLeagues(database, userId, query),
  }),
  defineRoute({
    operationId: "createLeague",
    method: "post",
    path: "/leagues",
    cacheTags: ["leagues"],
    body: newLeagueSchema,
    response: leagueSchema,
    handle: ({ database }, { userId, body }) => createLeague(database, userId, body),
  }),
  defineRoute({
    operationId: "countEligibleMovies",
    method: "get",
    path: "/leagues/eligible-count",
    query: seasonWindowSchema,
    response: eligibleCountSchema,
    handle: async ({ database }, { query }) => ({
      eligibleCount: await countEligibleMovies(database, query),
    }),
  }),
  defineRoute({
    operationId: "getLeague",
    method: "get",
    path: "/leagues/:id",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    response: leagueSchema,
    handle: ({ database }, { userId, params }) => getLeague(database, params.id, userId),
  }),
  defineRoute({
    operationId: "updateLeague",
    method: "patch",
    path: "/leagues/:id",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    body: leagueUpdateSchema,
    response: leagueSchema,
    handle: ({ database }, { userId, params, body }) =>
      editLeague(database, params.id, userId, body),
  }),
];
