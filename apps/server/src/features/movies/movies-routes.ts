import { createPageSchema, searchQuerySchema } from "@draftinee/contract/common";
import { movieSummarySchema } from "@draftinee/contract/movies";

import { defineRoute, type Route } from "#shared/http/route";

import { searchMovies } from "./movie-search-service";
import { fetchSearchedMovies } from "./remote-lookup-service";

export const moviesRoutes: Route[] = [
  defineRoute({
    operationId: "searchMovies",
    method: "get",
    path: "/movies",
    query: searchQuerySchema,
    response: createPageSchema(movieSummarySchema),
    handle: async (context, { query }) => {
      await fetchSearchedMovies(context, query);
      return searchMovies(context.database, query);
    },
  }),
];
