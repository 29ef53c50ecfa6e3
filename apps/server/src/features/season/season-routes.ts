import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  searchQuerySchema,
} from "@draftinee/contract/common";
import { movieSummarySchema } from "@draftinee/contract/movies";
import {
  leagueActivitySchema,
  leagueHomeSchema,
  replacementRequestSchema,
} from "@draftinee/contract/season";

import { requireLeague } from "#features/leagues/league-access";
import { listLeagueActivity } from "#features/leagues/league-activity-queries";
import { defineRoute, type Route } from "#shared/http/route";

import { replaceDelayedMovie, searchReplacements } from "./delayed-movie-service";
import { getLeagueHome } from "./league-home-service";

export const seasonRoutes: Route[] = [
  defineRoute({
    operationId: "getLeagueHome",
    method: "get",
    path: "/leagues/:id/home",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    response: leagueHomeSchema,
    handle: ({ database }, { userId, params }) => getLeagueHome(database, params.id, userId),
  }),
  defineRoute({
    operationId: "listLeagueActivity",
    method: "get",
    path: "/leagues/:id/activity",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(leagueActivitySchema),
    handle: async ({ database }, { userId, params, query }) => {
      await requireLeague(database, params.id, userId);
      return listLeagueActivity(database, params.id, query);
    },
  }),
  defineRoute({
    operationId: "searchReplacements",
    method: "get",
    path: "/leagues/:id/replacements",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    query: searchQuerySchema,
    response: createPageSchema(movieSummarySchema),
    handle: ({ database }, { userId, params, query }) =>
      searchReplacements(database, params.id, userId, query),
  }),
  defineRoute({
    operationId: "replaceDelayedMovie",
    method: "post",
    path: "/leagues/:id/replacements",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    body: replacementRequestSchema,
    handle: ({ database }, { userId, params, body }) =>
      replaceDelayedMovie(database, params.id, userId, body),
  }),
];
