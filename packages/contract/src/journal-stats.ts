import { MIN_WATCH_YEAR } from "@draftinee/domain/journal";
import { z } from "zod";

import { createPageSchema } from "./common";
import { movieSummarySchema } from "./movies";

export const profileStatsSchema = z
  .object({ filmCount: z.int(), hours: z.int(), averageRating: z.number().nullable() })
  .meta({ id: "ProfileStats" });
export type ProfileStats = z.infer<typeof profileStatsSchema>;

export const statsQuerySchema = z.object({
  year: z.coerce.number().int().min(MIN_WATCH_YEAR).max(9999).optional(),
});

const namedCountsSchema = z.array(z.object({ name: z.string(), count: z.int() }));

export const journalStatsSchema = z
  .object({
    ...profileStatsSchema.shape,
    /** Viewings in each YYYY-MM month that has any, oldest first, whichever year was requested. */
    months: z.array(z.object({ month: z.string(), count: z.int() })),
    ratings: z.array(z.object({ rating: z.number(), count: z.int() })),
    genres: namedCountsSchema,
    directors: namedCountsSchema,
    decades: z.array(z.object({ decade: z.int(), count: z.int() })),
  })
  .meta({ id: "JournalStats" });
export type JournalStats = z.infer<typeof journalStatsSchema>;

const watchedMovieSchema = z.object({ movie: movieSummarySchema, rating: z.number().nullable() });
export type WatchedMovie = z.infer<typeof watchedMovieSchema>;
export const watchedMoviePageSchema = createPageSchema(watchedMovieSchema);
