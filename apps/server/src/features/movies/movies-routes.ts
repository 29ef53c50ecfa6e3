import { createPageSchema, searchQuerySchema } from "@draftinee/contract/common";
import { movieSummarySchema } from "@draftinee/contract/movies";

import { defineRoute, type Route } from "#shared/http/route";

import { searchMovies } from "./movie-search-service";

export const moviesRoutes: Route[] = [
  defineRoute({
    operationId: "searchMovies",
    method: "get",
    path: "/movies",
    query: searchQuerySchema,
    response: createPageSchema(movieSummarySchema),
    handle: ({ database }, { query }) => searchMovies(database, query),
  }),
];
