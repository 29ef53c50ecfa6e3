import { MAX_PAGE_SIZE } from "@draftinee/contract/common";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { matchesTitle } from "@/features/movies/matches-title";
import { selectIsOffline } from "@/shared/api/connectivity-slice";
import { useListJournalPagesInfiniteQuery } from "@/shared/api/generated-api";
import { useQueryWithEdits } from "@/shared/outbox/use-offline-query";

import type { LocalEntry } from "../edits/apply-edits";
import { getLastDate, getMonth } from "../months";
import { listEntries, useRecentEntries, type EntriesQuery } from "../use-recent-entries";

type DiaryEntries = { query: EntriesQuery; entries: LocalEntry[] };

/** Whether the loaded pages reach back past the first day of `month`. */
export function isMonthLoaded({ currentData }: EntriesQuery, month: string): boolean {
  const lastPage = currentData?.pages.at(-1);
  const oldestEntry = lastPage?.items.at(-1);
  if (lastPage?.nextCursor === null) return true;
  return oldestEntry !== undefined && getMonth(oldestEntry.watchedOn) < month;
}

/** Returns the entries of `month` and earlier. A month past the recent entries needs a request. */
export function useMonthEntries(month: string, currentMonth: string): DiaryEntries {
  const recentQuery = useRecentEntries();
  const isRecent = month >= currentMonth || isMonthLoaded(recentQuery, month);
  const until = getLastDate(month);
  const olderQuery = useQueryWithEdits(
    useListJournalPagesInfiniteQuery(isRecent ? skipToken : { until, limit: MAX_PAGE_SIZE }),
  );
  const query = isRecent ? recentQuery : olderQuery;

  // The calendar and the month's totals need every entry of the month.
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  const needsNextPage = hasNextPage && !isFetching && !error && !isMonthLoaded(query, month);
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [fetchNextPage, needsNextPage]);

  // An entry made further east can be dated in the next month.
  const entries = listEntries(query).filter(
    (entry) => month >= currentMonth || entry.watchedOn <= until,
  );
  return { query, entries };
}

/** Searches the whole journal, or the recent entries while the phone is offline. */
export function useMatchingEntries(searchText: string): DiaryEntries {
  const recentQuery = useRecentEntries();
  const isOffline = useSelector(selectIsOffline);
  const searchQuery = useQueryWithEdits(
    useListJournalPagesInfiniteQuery(searchText ? { query: searchText } : skipToken),
  );
  const isLocal = !searchText || (isOffline && !searchQuery.currentData);
  const query = isLocal ? recentQuery : searchQuery;
  return {
    query,
    entries: listEntries(query).filter(({ movie }) => matchesTitle(movie, searchText)),
  };
}
