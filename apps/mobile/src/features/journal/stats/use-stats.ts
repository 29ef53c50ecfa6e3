import type { JournalStats } from "@draftinee/contract/journal-stats";

import { useGetJournalStatsQuery } from "@/shared/api/generated-api";
import { useOfflineQuery } from "@/shared/outbox/use-offline-query";
import type { QueryResult } from "@/shared/ui/query-view";

import { getYear } from "../months";
import { listEntries, useRecentEntries } from "../use-recent-entries";

/** With no `year`, the stats cover all time. */
export function useStats(year?: number): QueryResult<JournalStats> {
  const statsQuery = useGetJournalStatsQuery({ year });
  return useOfflineQuery(`stats:${year ?? "all"}`, statsQuery);
}

/** Returns the years that have entries, and the years of `extraMonths`, newest first. */
export function useLoggedYears(extraMonths: string[] = []): number[] {
  const loggedMonths = useStats().data?.months.map(({ month }) => month) ?? [];
  const recentDates = listEntries(useRecentEntries()).map((entry) => entry.watchedOn);
  const years = new Set([...loggedMonths, ...recentDates, ...extraMonths].map(getYear));
  return [...years].sort((first, second) => second - first);
}
