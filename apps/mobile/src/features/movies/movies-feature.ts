import { useSearchMoviesQuery } from "@/shared/api/generated-api";
import type { Feature } from "@/shared/runtime/feature";

import { savedMoviesSlice } from "./saved-movies-slice";

const POPULAR_MOVIE_COUNT = 100;

/** Saves the popular movies on the phone, since those are the ones that cinemas are showing. */
function PopularMoviesSync(): null {
  useSearchMoviesQuery({ query: "", limit: POPULAR_MOVIE_COUNT });
  return null;
}

export const moviesFeature: Feature = {
  name: "movies",
  persistedSlices: [{ slice: savedMoviesSlice, version: 1 }],
  SessionEffect: PopularMoviesSync,
};
