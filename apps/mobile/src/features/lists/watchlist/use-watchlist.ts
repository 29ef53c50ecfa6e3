import { MAX_PAGE_SIZE } from "@draftinee/contract/common";
import type { WatchlistSort } from "@draftinee/contract/watchlist";
import { skipToken } from "@reduxjs/toolkit/query";

import { useListWatchlistPagesInfiniteQuery } from "@/shared/api/generated-api";
import { useOfflinePages, useQueryWithEdits } from "@/shared/outbox/use-offline-query";
import type { PagedQuery } from "@/shared/ui/paged-list";

import {
  applyWatchlistEdits,
  type LocalWatchlist,
  type LocalWatchlistItem,
} from "../edits/apply-watchlist-edits";
import { replaceQueryItems } from "../replace-query-items";

/**
 * The newest movies are saved on the phone, which sorts them itself. Only a longer watchlist needs
 * the server's sort, and the saved movies stand in for it until it arrives.
 */
export function useWatchlist(
  sort: WatchlistSort = "added",
): LocalWatchlist & { query: PagedQuery<LocalWatchlistItem> } {
  const recentQuery = useOfflinePages(
    "watchlist",
    useListWatchlistPagesInfiniteQuery(
      { limit: MAX_PAGE_SIZE },
      { refetchOnMountOrArgChange: false },
    ),
    { isPinned: true },
  );
  const needsServerSort = sort !== "added" && recentQuery.data?.pages.at(-1)?.nextCursor;
  const sortedQuery = useQueryWithEdits(
    useListWatchlistPagesInfiniteQuery(
      needsServerSort ? { sort, limit: MAX_PAGE_SIZE } : skipToken,
    ),
  );
  const query = sortedQuery.currentData ? sortedQuery : recentQuery;
  const watchlist = applyWatchlistEdits(query.currentData?.pages ?? [], query.edits, sort);
  return { ...watchlist, query: replaceQueryItems(query, watchlist.items) };
}
