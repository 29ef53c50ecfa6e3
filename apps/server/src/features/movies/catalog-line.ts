import { getReliableScore } from "@draftinee/domain/scores";
import { z } from "zod";

import { buildTmdbImageUrl } from "#shared/tmdb-image-url";

import type { CatalogMovie } from "./catalog-service";

const textSchema = z
  .string()
  .trim()
  .min(1)
  .regex(/^[^\0\p{Surrogate}]*$/u, "contains a NUL character or an unpaired surrogate");
const nameSchema = textSchema.max(500);
const namesSchema = z.array(nameSchema).default([]);
const countSchema = z.int32().min(0).nullable().default(null);

const lineSchema = z.object({
  tmdbId: z.int32().positive(),
  imdbId: nameSchema.nullable().default(null),
  letterboxdSlug: nameSchema.nullable().default(null),
  title: nameSchema,
  originalTitle: nameSchema.nullable().default(null),
  year: countSchema,
  releaseDate: z.iso.date().regex(/^[12]/, "is out of range").nullable().default(null),
  runtimeMin: countSchema,
  synopsis: textSchema.nullable().default(null),
  genres: namesSchema,
  directors: namesSchema,
  cast: namesSchema,
  posterPath: nameSchema.startsWith("/").nullable().default(null),
  popularity: z.number().min(0).nullable().default(null),
  letterboxdScore: z.number().min(0).max(5).nullable().default(null),
  imdbScore: z.number().min(0).max(10).nullable().default(null),
  imdbVoteCount: countSchema,
  tmdbScore: z.number().min(0).max(10).nullable().default(null),
  tmdbVoteCount: countSchema,
});

function buildCatalogMovie(line: z.infer<typeof lineSchema>): CatalogMovie {
  return {
    tmdbId: line.tmdbId,
    imdbId: line.imdbId,
    lbId: line.letterboxdSlug,
    title: line.title,
    originalTitle: line.originalTitle,
    year: line.year,
    releaseDate: line.releaseDate,
    runtimeMin: line.runtimeMin || null,
    synopsis: line.synopsis,
    posterUrl: buildTmdbImageUrl("poster", line.posterPath),
    genres: line.genres,
    popularity: line.popularity ?? 0,
    voteCount: Math.max(line.imdbVoteCount ?? 0, line.tmdbVoteCount ?? 0),
    scoresNote: null,
    scores: {
      lb: getReliableScore(line.letterboxdScore, null),
      imdb: getReliableScore(line.imdbScore, line.imdbVoteCount),
      tmdb: getReliableScore(line.tmdbScore, line.tmdbVoteCount),
    },
    credits: [
      ...line.directors.map((name) => ({ name, role: "director" as const })),
      ...line.cast.map((name) => ({ name, role: "actor" as const })),
    ],
  };
}

/** Parses one line of a JSON Lines catalog file. */
export function parseCatalogLine(text: string): { movie: CatalogMovie } | { error: string } {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { error: "not valid JSON" };
  }
  const result = lineSchema.safeParse(json);
  if (result.success) return { movie: buildCatalogMovie(result.data) };

  const messages = result.error.issues.map((issue) => [...issue.path, issue.message].join(": "));
  return { error: messages.join("; ") };
}
