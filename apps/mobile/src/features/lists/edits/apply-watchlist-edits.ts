import type { WatchlistItem, WatchlistPage, WatchlistSort } from "@draftinee/contract/watchlist";

import { getSyncState, type Edit, type Local } from "@/shared/outbox/edit";

export type LocalWatchlistItem = Local<WatchlistItem>;
export type LocalWatchlist = { items: LocalWatchlistItem[]; totalCount: number };

/** The highest value sorts first, as on the server. */
const SORT_VALUE_GETTERS: Record<WatchlistSort, (item: WatchlistItem) => number> = {
  added: ({ addedAt }) => Date.parse(addedAt),
  score: ({ movie }) => movie.aggregate ?? -1,
  runtime: ({ movie }) => -(movie.runtimeMin ?? Number.MAX_SAFE_INTEGER),
};

/** Returns the id of the movie that `edit` takes off the watchlist, as watching a movie does. */
function getRemovedMovieId(edit: Edit): string | undefined {
  if (getSyncState(edit) === "refused") return undefined;
  if (edit.endpointName === "removeFromWatchlist") return edit.arg.movieId;
  if (edit.endpointName === "saveJournalEntry" && edit.kind === "create") return edit.movie?.id;
  if (edit.endpointName === "markWatched" && edit.arg.body.watched) return edit.arg.id;
  return undefined;
}

export function isOnWatchlistAfterEdits(
  movieId: string,
  wasOnWatchlist: boolean,
  edits: Edit[],
): boolean {
  let isOnWatchlist = wasOnWatchlist;
  for (const edit of edits) {
    if (edit.endpointName === "addToWatchlist" && edit.arg.movieId === movieId) {
      isOnWatchlist = true;
    }
    if (getRemovedMovieId(edit) === movieId) isOnWatchlist = false;
  }
  return isOnWatchlist;
}

export function applyWatchlistEdits(
  pages: WatchlistPage[],
  edits: Edit[],
  sort: WatchlistSort,
): LocalWatchlist {
  const loadedItems: LocalWatchlistItem[] = pages.flatMap((page) => page.items);
  const itemsByMovieId = new Map(loadedItems.map((item) => [item.movieId, item]));
  const unloadedCount = (pages[0]?.totalCount ?? 0) - itemsByMovieId.size;

  for (const edit of edits) {
    const removedMovieId = getRemovedMovieId(edit);
    if (removedMovieId) itemsByMovieId.delete(removedMovieId);

    const { movie } = edit;
    if (edit.endpointName === "addToWatchlist" && movie) {
      const syncState = getSyncState(edit);
      itemsByMovieId.set(movie.id, { movieId: movie.id, movie, addedAt: edit.editedAt, syncState });
    }
  }

  const getSortValue = SORT_VALUE_GETTERS[sort];
  const items = [...itemsByMovieId.values()].sort(
    (first, second) => getSortValue(second) - getSortValue(first),
  );
  return { items, totalCount: items.length + unloadedCount };
}
