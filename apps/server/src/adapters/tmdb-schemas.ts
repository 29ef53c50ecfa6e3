import { getReliableScore } from "@draftinee/domain/scores";
import { z } from "zod";

import type { FilmographyEntry, RemoteFilmmaker, RemoteMovie } from "#shared/ports/movie-sources";
import { buildTmdbImageUrl } from "#shared/tmdb-image-url";

const MAX_CAST_COUNT = 10;

/** PostgreSQL cannot store a NUL character or an unpaired surrogate. */
const textSchema = z.string().overwrite((text) => text.replace(/[\0\p{Surrogate}]/gu, ""));
const optionalTextSchema = textSchema.nullish().transform((text) => text || null);

const movieRowSchema = z.object({
  id: z.int32(),
  title: textSchema.min(1),
  original_title: optionalTextSchema,
  overview: optionalTextSchema,
  release_date: optionalTextSchema.pipe(z.iso.date().nullable()),
  poster_path: optionalTextSchema,
  popularity: z.number().default(0),
  vote_average: z.number().min(0).max(10),
  vote_count: z.int32(),
});

const personSchema = z.object({
  id: z.int32(),
  name: textSchema,
  profile_path: optionalTextSchema,
});

/** Omits each row that does not match `rowSchema`, such as that of a deleted movie. */
function createListSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z
    .array(rowSchema.nullable().catch(null))
    .transform((rows) => rows.filter((row) => row !== null));
}

function buildMovie(row: z.infer<typeof movieRowSchema>): RemoteMovie {
  return {
    tmdbId: row.id,
    title: row.title,
    originalTitle: row.original_title,
    releaseDate: row.release_date,
    synopsis: row.overview,
    posterUrl: buildTmdbImageUrl("poster", row.poster_path),
    popularity: row.popularity,
    score: getReliableScore(row.vote_average, row.vote_count),
    voteCount: row.vote_count,
  };
}

function buildFilmmaker(
  { id, name, profile_path }: z.infer<typeof personSchema>,
  role: RemoteFilmmaker["role"],
): RemoteFilmmaker {
  return { tmdbId: id, name, role, photoUrl: buildTmdbImageUrl("profile", profile_path) };
}

function isDirectorCredit({ job }: { job: string }): boolean {
  return job === "Director";
}

const movieListSchema = createListSchema(movieRowSchema.transform(buildMovie));

export const moviePageSchema = z.object({ results: movieListSchema, total_pages: z.int() });

export const findResultSchema = z.object({ movie_results: movieListSchema });

export const movieDetailsSchema = movieRowSchema
  .extend({
    imdb_id: optionalTextSchema,
    runtime: z.int32().min(0).nullish(),
    genres: z.array(z.object({ name: textSchema })).default([]),
    credits: z.object({
      cast: createListSchema(personSchema),
      crew: createListSchema(personSchema.extend({ job: z.string() })),
    }),
  })
  .transform(({ credits: { cast, crew }, ...row }): RemoteMovie => ({
    ...buildMovie(row),
    imdbId: row.imdb_id,
    runtimeMin: row.runtime || null,
    genres: row.genres.map(({ name }) => name),
    credits: [
      ...crew.filter(isDirectorCredit).map((person) => buildFilmmaker(person, "director")),
      ...cast.slice(0, MAX_CAST_COUNT).map((person) => buildFilmmaker(person, "actor")),
    ],
  }));

export const filmographySchema = z
  .object({
    cast: createListSchema(movieRowSchema.extend({ order: z.int().lt(MAX_CAST_COUNT).optional() })),
    crew: createListSchema(movieRowSchema.extend({ job: z.string() })),
  })
  .transform(({ cast, crew }): FilmographyEntry[] => [
    ...crew
      .filter(isDirectorCredit)
      .map((row) => ({ movie: buildMovie(row), role: "director" as const })),
    ...cast.map((row) => ({ movie: buildMovie(row), role: "actor" as const })),
  ]);

export const personPageSchema = z.object({
  results: createListSchema(
    personSchema
      .extend({ known_for_department: z.enum(["Directing", "Acting"]) })
      .transform((person) =>
        buildFilmmaker(person, person.known_for_department === "Directing" ? "director" : "actor"),
      ),
  ),
});
