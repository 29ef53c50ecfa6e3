import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isThisYear } from "date-fns/isThisYear";

import { formatDate, formatMonthDay } from "./format";
import { t } from "./translator";

/** "now", "5m", "2h", "3d", and the date after a week. */
export function formatAge(timestamp: string): string {
  const minutes = differenceInMinutes(Date.now(), timestamp);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return t("age_now");
  if (hours < 1) return t("age_minutes", { minutes });
  if (days < 1) return t("age_hours", { hours });
  if (days < 7) return t("age_days", { days });
  return isThisYear(timestamp) ? formatMonthDay(timestamp) : formatDate(timestamp);
}
