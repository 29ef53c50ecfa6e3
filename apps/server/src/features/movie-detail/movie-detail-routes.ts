import { idParamsSchema } from "@draftinee/contract/common";
import { movieSchema } from "@draftinee/contract/movies";

import { findMovie } from "#features/movies/movies-queries";
import { NotFoundError } from "#shared/http/errors";
import { defineRoute, type Route } from "#shared/http/route";

export const movieDetailRoutes: Route[] = [
  defineRoute({
    operationId: "getMovie",
    method: "get",
    path: "/movies/:id",
    params: idParamsSchema,
    response: movieSchema,
    handle: async ({ database }, { params }) => {
      const movie = await findMovie(database, params.id);
      if (!movie) throw new NotFoundError("Film not found");
      return movie;
    },
  }),
];
