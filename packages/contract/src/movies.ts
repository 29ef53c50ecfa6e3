import { z } from "zod";

import { dateSchema, idSchema, timestampSchema } from "./common";

/** What a row, a poster or a board cell needs. */
export const movieSummarySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    year: z.int().nullable(),
    releaseDate: dateSchema.nullable(),
    runtimeMin: z.int().nullable(),
    posterUrl: z.string().nullable(),
    directorNames: z.array(z.string()),
    aggregate: z.number().nullable(),
  })
  .meta({ id: "MovieSummary" });
export type MovieSummary = z.infer<typeof movieSummarySchema>;

export const filmmakerSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    role: z.enum(["director", "actor"]),
    photoUrl: z.string().nullable(),
  })
  .meta({ id: "Filmmaker" });
export type Filmmaker = z.infer<typeof filmmakerSchema>;

export const movieSchema = z
  .object({
    ...movieSummarySchema.shape,
    synopsis: z.string().nullable(),
    genres: z.array(z.string()),
    externalIds: z.object({
      imdb: z.string().nullable(),
      tmdb: z.int().nullable(),
      lb: z.string().nullable(),
    }),
    srcScores: z.object({
      lb: z.number().nullable(),
      imdb: z.number().nullable(),
      tmdb: z.number().nullable(),
    }),
    scoresUpdatedAt: timestampSchema,
    /** Where the scores come from, when that is not the three sources. */
    scoresNote: z.string().nullable(),
    credits: z.array(filmmakerSchema),
  })
  .meta({ id: "Movie" });
export type Movie = z.infer<typeof movieSchema>;
