import { formatIsoDate } from "@/shared/i18n/format";

import type { ViewerState } from "../edits/apply-edits";

type EntryPresets = { rating: number; rewatch: boolean };

/** A Rate action on `date` itself does not count, since people rate a film and then log it. */
function isWatchedBefore(date: string, state: ViewerState): boolean {
  const { entries, rateAction, isMarkedWatched } = state;
  if (isMarkedWatched || entries.some((entry) => entry.watchedOn <= date)) return true;
  return Boolean(rateAction?.rating && formatIsoDate(new Date(rateAction.ratedAt)) < date);
}

/** Returns what an entry dated `date` holds in the fields that the user has not set. */
export function getEntryPresets(date: string, state: ViewerState | undefined): EntryPresets {
  if (!state) return { rating: 0, rewatch: false };
  return { rating: state.rating ?? 0, rewatch: isWatchedBefore(date, state) };
}
