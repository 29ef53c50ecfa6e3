import {
  FUTURE_WATCH_DATE_MESSAGE,
  locationSchema,
  ratingSchema,
  watchDateSchema,
} from "@draftinee/contract/journal";
import { reviewContentSchema } from "@draftinee/contract/reviews";
import type { Control } from "react-hook-form";
import { shallowEqual } from "react-redux";
import { z } from "zod";

import { formatIsoDate } from "@/shared/i18n/format";

import { DEFAULT_REVIEW_OPTIONS, type LocalEntry, type ViewerState } from "../edits/apply-edits";
import type { EntryFields } from "../edits/use-journal-edits";
import { getEntryPresets } from "./entry-presets";

/** A null field follows its preset, whose data may still be loading. A cleared rating is 0. */
type EntryFormValues = {
  watchedOn: string;
  rating: number | null;
  rewatch: boolean | null;
  location: NonNullable<LocalEntry["location"]>;
  review: NonNullable<LocalEntry["review"]>;
};

export type EntryFormControl = Control<EntryFormValues, unknown, EntryFields>;

const entryFieldsSchema = z.object({
  watchedOn: watchDateSchema.refine(
    (date) => date <= formatIsoDate(new Date()),
    FUTURE_WATCH_DATE_MESSAGE,
  ),
  rating: ratingSchema.nullable(),
  ratedAt: z.string().optional(),
  createdAt: z.string().optional(),
  rewatch: z.boolean(),
  location: locationSchema.nullable(),
  review: reviewContentSchema.nullish(),
});

export function getDefaultValues(entry: LocalEntry | undefined, date: string): EntryFormValues {
  return {
    watchedOn: entry?.watchedOn ?? date,
    rating: entry ? (entry.rating ?? 0) : null,
    rewatch: entry?.rewatch ?? null,
    location: { label: "", lat: null, lng: null, ...entry?.location },
    review: entry?.review ?? { body: "", ...DEFAULT_REVIEW_OPTIONS },
  };
}

/** Omits an unchanged review, which may since have been edited elsewhere or be over the limit. */
function getReviewChange(
  review: EntryFormValues["review"],
  entry: LocalEntry | undefined,
): EntryFields["review"] {
  if (review.body.trim() === "") return entry?.review ? null : undefined;
  return shallowEqual(review, entry?.review) ? undefined : review;
}

/** Returns a schema that converts the form's values to a request and validates that. */
export function createEntryFormSchema(
  entry: LocalEntry | undefined,
  viewerState: ViewerState | undefined,
): z.ZodType<EntryFields, EntryFormValues> {
  function convertValues(values: EntryFormValues): z.input<typeof entryFieldsSchema> {
    const { watchedOn, rewatch, location, review } = values;
    const presets = getEntryPresets(watchedOn, viewerState);
    const rating = (values.rating ?? presets.rating) || null;
    return {
      watchedOn,
      rating,
      ratedAt: rating === entry?.rating ? entry.ratedAt : undefined,
      createdAt: entry?.createdAt,
      rewatch: rewatch ?? presets.rewatch,
      location: location.label.trim() === "" && location.lat === null ? null : location,
      review: getReviewChange(review, entry),
    };
  }
  return z.transform(convertValues).pipe(entryFieldsSchema);
}
