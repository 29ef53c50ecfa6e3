import {
  getDateInTimeZone,
  MAX_LOCATION_LENGTH,
  MIN_WATCH_YEAR,
  RATING_RANGE,
} from "@draftinee/domain/journal";
import { z } from "zod";

import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  searchQuerySchema,
  timestampSchema,
} from "./common";
import { movieSummarySchema } from "./movies";
import { reviewContentSchema } from "./reviews";
import { editedAtSchema } from "./sync";

export const FUTURE_WATCH_DATE_MESSAGE = "The watch date can't be in the future";
const RATING_MESSAGE = "Rate from half a star to five stars, in half stars";

function isTimeZone(timeZone: string): boolean {
  try {
    getDateInTimeZone(new Date(), timeZone);
    return true;
  } catch {
    return false;
  }
}

export const ratingSchema = z
  .number()
  .min(RATING_RANGE.min, RATING_MESSAGE)
  .max(RATING_RANGE.max, RATING_MESSAGE)
  .multipleOf(RATING_RANGE.step, RATING_MESSAGE);

export const watchDateSchema = dateSchema.refine(
  (date) => date >= `${MIN_WATCH_YEAR}-01-01`,
  `Choose a date in ${MIN_WATCH_YEAR} or later`,
);

export const locationSchema = z.object({
  label: createTextSchema(MAX_LOCATION_LENGTH, "Name this place"),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
});
export type Location = z.infer<typeof locationSchema>;
export const locationPageSchema = createPageSchema(locationSchema);

/** The whole state of an entry, except that an omitted `review` is left as it is. */
export const entryEditSchema = z.object({
  id: idSchema.optional(),
  movieId: idSchema,
  watchedOn: watchDateSchema,
  /** An IANA name, or a UTC offset such as "+13:00". */
  timeZone: z.string().max(100).refine(isTimeZone, "Check your phone's time zone").default("UTC"),
  editedAt: editedAtSchema,
  /** When the user first saved the entry. It defaults to `editedAt`, and only a creation reads it. */
  createdAt: editedAtSchema,
  location: locationSchema.nullable().default(null),
  rating: ratingSchema.nullable().default(null),
  /** Defaults to `editedAt`. An edit that keeps the rating repeats the entry's `ratedAt`. */
  ratedAt: editedAtSchema,
  rewatch: z.boolean().default(false),
  review: reviewContentSchema.nullish(),
});
export type EntryEdit = z.infer<typeof entryEditSchema>;

/** What other members can see of an entry. It must never gain the location. */
const memberEntrySchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    movieId: idSchema,
    movie: movieSummarySchema,
    watchedOn: dateSchema,
    rating: z.number().nullable(),
    rewatch: z.boolean(),
    reviewId: idSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "MemberEntry" });
export type MemberEntry = z.infer<typeof memberEntrySchema>;
export const memberJournalPageSchema = createPageSchema(memberEntrySchema);

/** An entry as its author sees it. */
export const journalEntrySchema = z
  .object({
    ...memberEntrySchema.shape,
    location: locationSchema.nullable(),
    ratedAt: timestampSchema,
    // An imported review can be longer than the editor allows.
    review: z
      .object({
        body: z.string(),
        spoiler: z.boolean(),
        replyPolicy: reviewContentSchema.shape.replyPolicy.unwrap(),
      })
      .nullable(),
  })
  .meta({ id: "JournalEntry" });
export type JournalEntry = z.infer<typeof journalEntrySchema>;
export const journalPageSchema = createPageSchema(journalEntrySchema);

/** `query` matches titles, and `until` is the latest watch date to include. */
export const journalQuerySchema = searchQuerySchema.extend({ until: dateSchema.optional() });
export type JournalQuery = z.infer<typeof journalQuerySchema>;

export const rateActionSchema = z.object({
  rating: ratingSchema.nullable(),
  editedAt: editedAtSchema,
});
export type RateAction = z.infer<typeof rateActionSchema>;

export const watchedMarkSchema = z.object({ watched: z.boolean(), editedAt: editedAtSchema });
export type WatchedMark = z.infer<typeof watchedMarkSchema>;

/** The signed-in user's own history with one movie. */
export const viewerMovieStateSchema = z
  .object({
    rating: z.number().nullable(),
    /** Lets the app derive `rating` again after an offline edit. */
    rateAction: z.object({ rating: z.number().nullable(), ratedAt: timestampSchema }).nullable(),
    isMarkedWatched: z.boolean(),
    entries: z.array(journalEntrySchema),
  })
  .meta({ id: "ViewerMovieState" });
export type ViewerMovieState = z.infer<typeof viewerMovieStateSchema>;
