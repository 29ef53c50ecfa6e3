import type { MovieSummary } from "@draftinee/contract/movies";

/** Drops the extra fields of a full movie before it is stored on the phone. */
export function pickMovieSummary(movie: MovieSummary): MovieSummary {
  const { id, title, year, releaseDate, runtimeMin, posterUrl, directorNames, aggregate } = movie;
  return { id, title, year, releaseDate, runtimeMin, posterUrl, directorNames, aggregate };
}
