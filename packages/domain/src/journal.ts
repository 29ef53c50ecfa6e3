export const RATING_RANGE = { min: 0.5, max: 5, step: 0.5 };
export const MAX_LOCATION_LENGTH = 100;
export const MIN_WATCH_YEAR = 1900;

/** A Rate action with a null rating clears the rating. */
export type RatingEvent = { rating: number | null; ratedAt: string };
type RatedViewing = RatingEvent & { watchedOn: string };

/** Returns the YYYY-MM-DD date at `time`. Throws a RangeError for an unknown `timeZone`. */
export function getDateInTimeZone(time: Date, timeZone: string): string {
  // The app sends a UTC offset such as "+13:00", which Node 20's Intl does not accept.
  if (/^[+-]\d\d:\d\d$/.test(timeZone)) {
    const offsetMs = -Date.parse(`1970-01-01T00:00${timeZone}`);
    return new Date(time.getTime() + offsetMs).toISOString().slice(0, 10);
  }
  const parts = new Intl.DateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  }).formatToParts(time);
  return ["year", "month", "day"]
    .map((type) => parts.find((part) => part.type === type)?.value)
    .join("-");
}

export function convertToHours(minutes: number): number {
  return Math.round(minutes / 60);
}

function compareNewestFirst(first: RatingEvent, second: RatingEvent): number {
  return (
    Date.parse(second.ratedAt) - Date.parse(first.ratedAt) ||
    (second.rating ?? 0) - (first.rating ?? 0)
  );
}

/**
 * Returns what sets a user's rating of a movie: the rated entry with the latest watch date, or the
 * Rate action if that was made after the entry was rated.
 */
export function findCurrentRating(
  entries: RatedViewing[],
  rateAction: RatingEvent | null,
): RatingEvent | undefined {
  const latestEntries = entries
    .filter((entry) => entry.rating !== null)
    .sort(
      (first, second) =>
        Date.parse(second.watchedOn) - Date.parse(first.watchedOn) ||
        compareNewestFirst(first, second),
    )
    .slice(0, 1);
  return [...latestEntries, ...(rateAction ? [rateAction] : [])].sort(compareNewestFirst)[0];
}
