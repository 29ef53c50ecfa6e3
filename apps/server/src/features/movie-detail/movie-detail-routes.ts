import { idParamsSchema } from "@draftinee/contract/common";
import { movieDetailSchema } from "@draftinee/contract/movie-detail";

import { defineRoute, type Route } from "#shared/http/route";

import { getMovieDetail } from "./movie-detail-service";

export const movieDetailRoutes: Route[] = [
  defineRoute({
    operationId: "getMovie",
    method: "get",
    path: "/movies/:id",
    cacheTags: ["journal", "watchlist", "reviews", "thoughts", "relationships", "leagues"],
    params: idParamsSchema,
    response: movieDetailSchema,
    handle: ({ database }, { userId, params }) => getMovieDetail(database, params.id, userId),
  }),
];
