import type { WatchlistSort } from "@draftinee/contract/watchlist";

import { useListWatchlistPagesInfiniteQuery } from "@/shared/api/generated-api";
import { useOfflinePages } from "@/shared/outbox/use-offline-query";
import type { PagedQuery } from "@/shared/ui/paged-list";

import {
  applyWatchlistEdits,
  type LocalWatchlist,
  type LocalWatchlistItem,
} from "./apply-watchlist-edits";
import { PAGE_SIZE, replaceQueryItems } from "./paged-query";

/** The sorts share one saved copy, which the phone sorts again, so each of them works offline. */
export function useWatchlist(
  sort: WatchlistSort,
): LocalWatchlist & { query: PagedQuery<LocalWatchlistItem> } {
  const serverQuery = useListWatchlistPagesInfiniteQuery({ sort, limit: PAGE_SIZE });
  const query = useOfflinePages("watchlist", serverQuery, { isPinned: true });
  const watchlist = applyWatchlistEdits(query.data?.pages ?? [], query.edits, sort);
  return { ...watchlist, query: replaceQueryItems(query, watchlist.items) };
}
