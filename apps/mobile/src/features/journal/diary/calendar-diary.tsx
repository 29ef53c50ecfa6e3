import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { formatDate, joinDetails } from "@/shared/i18n/format";
import { FloatingAddButton } from "@/shared/ui/floating-add-button";
import { Section } from "@/shared/ui/section";

import type { LocalEntry } from "../edits/apply-edits";
import { formatMonthYear, formatTotals } from "../format-journal";
import { getMonth } from "../months";
import { t } from "../translator";
import { useToday } from "../use-today";
import { EntryList } from "./entry-list";
import { MonthCalendar } from "./month-calendar";
import { MonthHeader } from "./month-header";
import { isMonthLoaded, useMonthEntries } from "./use-diary-entries";

/** `period` is a YYYY-MM month or a YYYY-MM-DD date. */
function filterEntries(entries: LocalEntry[], period: string): LocalEntry[] {
  return entries.filter((entry) => entry.watchedOn.startsWith(period));
}

/** A month's calendar, above the entries of that month and the months before it. */
export function CalendarDiary({ onSearch }: { onSearch: () => void }): ReactNode {
  const today = useToday();
  const currentMonth = getMonth(today);
  const [selection, setSelection] = useState<{ month?: string; date?: string }>({});
  const month = selection.month ?? currentMonth;
  const { query, entries } = useMonthEntries(month, currentMonth);
  const loggedDates = filterEntries(entries, month).map((entry) => entry.watchedOn);
  // Deleting a day's last entry also ends the selection of that day.
  const selectedDate = loggedDates.find((date) => date === selection.date);

  function handleDatePress(date: string): void {
    if (!loggedDates.includes(date)) router.navigate(`/log?date=${date}`);
    else setSelection({ month, date: date === selectedDate ? undefined : date });
  }

  function getMonthHeading(entryMonth: string): string {
    if (selectedDate) {
      return joinDetails(
        formatDate(selectedDate),
        formatTotals(filterEntries(entries, selectedDate)),
      );
    }
    return joinDetails(
      entryMonth !== month && formatMonthYear(entryMonth),
      isMonthLoaded(query, entryMonth) && formatTotals(filterEntries(entries, entryMonth)),
    );
  }

  const header = (
    <>
      <MonthHeader
        currentMonth={currentMonth}
        month={month}
        onChange={(nextMonth) => setSelection({ month: nextMonth })}
        onSearch={onSearch}
      />
      <MonthCalendar
        loggedDates={loggedDates}
        month={month}
        onDatePress={handleDatePress}
        selectedDate={selectedDate}
        today={today}
      />
      {loggedDates.length === 0 && isMonthLoaded(query, month) && (
        <Section title={t("nothing_logged")} />
      )}
    </>
  );

  return (
    <>
      <EntryList
        entries={selectedDate ? filterEntries(entries, selectedDate) : entries}
        getMonthHeading={getMonthHeading}
        header={header}
        query={query}
      />
      <FloatingAddButton
        label={t("log_film")}
        onPress={() => router.navigate(selectedDate ? `/log?date=${selectedDate}` : "/log")}
      />
    </>
  );
}
