import type { MovieSummary } from "@draftinee/contract/movies";
import { useSelector } from "react-redux";

import { selectSavedMovies } from "./saved-movies-slice";

export function useSavedMovies(): MovieSummary[] {
  return useSelector(selectSavedMovies);
}

export function useSavedMovie(movieId: string): MovieSummary | undefined {
  return useSavedMovies().find((movie) => movie.id === movieId);
}
