import { convertToHours } from "@draftinee/domain/journal";

import { createDateFormatter, joinDetails } from "@/shared/i18n/format";

import type { LocalEntry } from "./edits/apply-edits";
import { t } from "./translator";

/** "November 2026" */
export const formatMonthYear = createDateFormatter({ year: "numeric", month: "long" });
/** "Nov" */
export const formatShortMonth = createDateFormatter({ month: "short" });
/** "N" */
export const formatMonthInitial = createDateFormatter({ month: "narrow" });
/** "Fri" */
export const formatWeekday = createDateFormatter({ weekday: "short" });
/** "F" */
export const formatWeekdayInitial = createDateFormatter({ weekday: "narrow" });

/** "7 films · 14 hours" */
export function formatTotals(entries: LocalEntry[]): string {
  const minutes = entries.reduce((sum, { movie }) => sum + (movie.runtimeMin ?? 0), 0);
  return joinDetails(
    t("film_count", { count: new Set(entries.map((entry) => entry.movieId)).size }),
    t("hour_count", { count: convertToHours(minutes) }),
  );
}

/** "Rio Cinema · Rewatch · Reviewed" */
export function formatEntryDetails({ location, rewatch, review }: LocalEntry): string {
  return joinDetails(location?.label, rewatch && t("rewatch"), review && t("reviewed"));
}
