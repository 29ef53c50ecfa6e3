import { addMonths } from "date-fns/addMonths";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";

import { formatIsoDate } from "@/shared/i18n/format";

// A month is a YYYY-MM string and a date is a YYYY-MM-DD string, so both sort as text.

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getYear(month: string): number {
  return Number(month.slice(0, 4));
}

/** Whether the entry at `index` is in a different month from the entry before it. */
export function isFirstOfMonth(entries: { watchedOn: string }[], index: number): boolean {
  const [previousEntry, entry] = [entries[index - 1], entries[index]];
  if (!previousEntry || !entry) return true;
  return getMonth(previousEntry.watchedOn) !== getMonth(entry.watchedOn);
}

export function getLastDate(month: string): string {
  return formatIsoDate(endOfMonth(parseISO(month)));
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(formatIsoDate(addMonths(parseISO(month), monthCount)));
}

/** Returns the twelve months that end with `lastMonth`, oldest first. */
export function listTwelveMonths(lastMonth: string): string[] {
  return Array.from({ length: 12 }, (_, index) => shiftMonth(lastMonth, index - 11));
}
