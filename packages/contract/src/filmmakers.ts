import { z } from "zod";

import { filmmakerSchema, movieSummarySchema } from "./movies";

/** `knownFor` holds the titles of the filmmaker's most voted movies. */
export const filmmakerResultSchema = z
  .object({ ...filmmakerSchema.shape, knownFor: z.array(z.string()) })
  .meta({ id: "FilmmakerResult" });
export type FilmmakerResult = z.infer<typeof filmmakerResultSchema>;

const filmographyItemSchema = z.object({
  ...movieSummarySchema.shape,
  roles: z.array(filmmakerSchema.shape.role),
  /** Whether the viewer has watched the movie. */
  isWatched: z.boolean(),
});
export type FilmographyItem = z.infer<typeof filmographyItemSchema>;

export const filmmakerDetailSchema = z
  .object({ ...filmmakerSchema.shape, filmography: z.array(filmographyItemSchema) })
  .meta({ id: "FilmmakerDetail" });
export type FilmmakerDetail = z.infer<typeof filmmakerDetailSchema>;
