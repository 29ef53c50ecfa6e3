import type { MovieSummary } from "@draftinee/contract/movies";

/** The movie, filmmaker or list that a post is about. `path` is its route. */
export type PostSubject = { id: string; title: string; imageUrl: string | null; path: string };

export function buildMovieSubject({ id, title, posterUrl }: MovieSummary): PostSubject {
  return { id, title, imageUrl: posterUrl, path: `/movies/${id}` };
}
