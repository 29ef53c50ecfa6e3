import { z } from "zod";

import { createPageSchema, dateSchema, idSchema, pageQuerySchema, timestampSchema } from "./common";
import { movieSummarySchema } from "./movies";

/** Newest first, highest score first, or shortest first. A missing value sorts last. */
export const watchlistSortSchema = z.enum(["added", "score", "runtime"]);
export type WatchlistSort = z.infer<typeof watchlistSortSchema>;

export const watchlistQuerySchema = pageQuerySchema.extend({
  sort: watchlistSortSchema.default("added"),
  releasedFrom: dateSchema.optional(),
  releasedTo: dateSchema.optional(),
});
export type WatchlistQuery = z.infer<typeof watchlistQuerySchema>;

export const watchlistParamsSchema = z.object({ movieId: idSchema });

const watchlistItemSchema = z
  .object({ movieId: idSchema, addedAt: timestampSchema, movie: movieSummarySchema })
  .meta({ id: "WatchlistItem" });
export type WatchlistItem = z.infer<typeof watchlistItemSchema>;

export const watchlistPageSchema = createPageSchema(watchlistItemSchema).extend({
  /** The size of the whole watchlist, whatever the filter. */
  totalCount: z.int(),
});
export type WatchlistPage = z.infer<typeof watchlistPageSchema>;
