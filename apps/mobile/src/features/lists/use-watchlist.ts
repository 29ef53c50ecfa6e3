import type { WatchlistPage, WatchlistSort } from "@draftinee/contract/watchlist";
import { useSelector } from "react-redux";

import { useListWatchlistPagesInfiniteQuery } from "@/shared/api/generated-api";
import { selectSnapshot } from "@/shared/outbox/snapshots-slice";
import { useOfflinePages } from "@/shared/outbox/use-offline-query";
import type { PagedQuery } from "@/shared/ui/paged-list";

import {
  applyWatchlistEdits,
  type LocalWatchlist,
  type LocalWatchlistItem,
} from "./apply-watchlist-edits";
import { PAGE_SIZE, replaceQueryItems } from "./paged-query";

const SNAPSHOT_KEY = "watchlist";

/** Looks the movie up in the copy on the phone, with no request. */
export function useIsOnSavedWatchlist(movieId: string): boolean {
  const snapshot = useSelector((state: Parameters<typeof selectSnapshot>[0]) =>
    selectSnapshot(state, SNAPSHOT_KEY),
  );
  if (!snapshot) return false;
  const { pages } = snapshot.data as { pages: WatchlistPage[] };
  return pages.some((page) => page.items.some((item) => item.movieId === movieId));
}

/** The sorts share one saved copy, which the phone sorts again, so each of them works offline. */
export function useWatchlist(
  sort: WatchlistSort,
): LocalWatchlist & { query: PagedQuery<LocalWatchlistItem> } {
  const serverQuery = useListWatchlistPagesInfiniteQuery({ sort, limit: PAGE_SIZE });
  const query = useOfflinePages(SNAPSHOT_KEY, serverQuery, { isPinned: true });
  const watchlist = applyWatchlistEdits(query.data?.pages ?? [], query.edits, sort);
  return { ...watchlist, query: replaceQueryItems(query, watchlist.items) };
}
