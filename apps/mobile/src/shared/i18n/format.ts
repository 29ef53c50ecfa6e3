import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** A `Date`, an ISO timestamp, or a YYYY-MM-DD date, which is read in the phone's time zone. */
type DateInput = Date | string;

export function createDateFormatter(
  options: Intl.DateTimeFormatOptions,
): (date: DateInput) => string {
  const formatter = new Intl.DateTimeFormat(undefined, options);
  return (date) => formatter.format(typeof date === "string" ? parseISO(date) : date);
}

/** "Jul 12, 2024" */
export const formatDate = createDateFormatter({ year: "numeric", month: "short", day: "numeric" });
/** "Jul 12" */
export const formatMonthDay = createDateFormatter({ month: "short", day: "numeric" });
/** "7:30 PM" */
export const formatTime = createDateFormatter({ hour: "numeric", minute: "2-digit" });
/** "Fri, Jul 12, 7:30 PM" */
export const formatDateTime = createDateFormatter({
  weekday: "short",
  month: "short",
  day: "numeric",
  hour: "numeric",
  minute: "2-digit",
});

/** "2024-07-12", in the phone's time zone. */
export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}

/** "77.0", or a dash for no score. */
export function formatScore(score: number | null, decimalCount = 1): string {
  return score === null ? "–" : score.toFixed(decimalCount);
}

/** "1st", "12th", "22nd" */
export function formatOrdinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const suffix = isTeen ? undefined : ["st", "nd", "rd"][(rank % 10) - 1];
  return `${rank}${suffix ?? "th"}`;
}

/** Joins the non-empty `details` with middle dots: "2023 · Drama". */
export function joinDetails(...details: (string | number | null | undefined | false)[]): string {
  return details.filter(Boolean).join(" · ");
}
