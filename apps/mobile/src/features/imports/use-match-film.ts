import type { MovieSummary } from "@draftinee/contract/movies";

import { useMatchImportedFilmMutation } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";

/** Returns a function that imports the rows of `filmKey` in the current route's import as a movie. */
export function useMatchFilm(): (filmKey: string, movie: MovieSummary) => Promise<unknown> {
  const id = useRouteId();
  const [matchImportedFilm] = useMatchImportedFilmMutation();
  return (filmKey, movie) =>
    matchImportedFilm({ id, filmKey, body: { movieId: movie.id } }).unwrap();
}
