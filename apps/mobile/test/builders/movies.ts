import { randomUUID } from "node:crypto";

import type { Movie } from "@draftinee/contract/movies";

export function buildMovie(overrides: Partial<Movie> = {}): Movie {
  return {
    id: randomUUID(),
    title: "Anora",
    year: 2024,
    releaseDate: "2024-10-18",
    runtimeMin: 139,
    posterUrl: null,
    directorNames: ["Sean Baker"],
    aggregate: 77,
    synopsis: null,
    genres: ["Drama"],
    externalIds: { imdb: null, tmdb: null, lb: null },
    srcScores: { lb: 4, imdb: 7.5, tmdb: 7 },
    scoresUpdatedAt: "2027-01-01T00:00:00.000Z",
    scoresNote: null,
    credits: [],
    ...overrides,
  };
}
