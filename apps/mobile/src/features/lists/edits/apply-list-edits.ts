import type { List, ListItem } from "@draftinee/contract/lists";
import type { UserSummary } from "@draftinee/contract/users";
import { compareListItems, getEndSortKey } from "@draftinee/domain/list-order";

import { getSyncState, type Edit, type Local } from "@/shared/outbox/edit";

import { applySettingsEdit, getCreatedList } from "./apply-summary-edits";

export type LocalListItem = Local<Omit<ListItem, "position">>;

/** A list with the phone's edits applied. `items` are its first items, as far as pages are loaded. */
export type LocalList = Local<Omit<List, "items">> & { items: LocalListItem[] };

/** Returns the page that the server will have for the list `listId`, if one of `edits` creates it. */
export function findCreatedListPage(
  listId: string,
  edits: Edit[],
  owner: UserSummary,
): List | undefined {
  const list = edits.map((edit) => getCreatedList(edit, owner)).find((list) => list?.id === listId);
  if (!list) return undefined;
  return {
    ...list,
    items: [],
    nextCursor: null,
    nextSortKey: null,
    watchedCount: 0,
    canEdit: true,
    collaborators: [],
  };
}

function applyItemEdits(
  listId: string,
  loadedItems: LocalListItem[],
  edits: Edit[],
  user: UserSummary,
): LocalListItem[] {
  const itemsByMovieId = new Map(loadedItems.map((item) => [item.movieId, item]));
  for (const edit of edits) {
    const syncState = getSyncState(edit);
    const { movie } = edit;

    if (edit.endpointName === "addListItem" && edit.arg.id === listId) {
      if (!movie || itemsByMovieId.has(movie.id)) continue;
      itemsByMovieId.set(movie.id, {
        movieId: movie.id,
        movie,
        sortKey: getEndSortKey(edit.editedAt),
        addedBy: user.id,
        addedByName: user.displayName,
        isWatched: false,
        syncState,
      });
    } else if (edit.endpointName === "moveListItems" && edit.arg.id === listId) {
      for (const { movieId, sortKey } of edit.arg.body.moves) {
        const item = itemsByMovieId.get(movieId);
        if (item) itemsByMovieId.set(movieId, { ...item, sortKey, syncState });
      }
    } else if (edit.endpointName === "removeListItem" && edit.arg.id === listId) {
      if (syncState !== "refused") itemsByMovieId.delete(edit.arg.movieId);
    }
  }
  return [...itemsByMovieId.values()].sort(compareListItems);
}

function countWatchedItems(items: LocalListItem[]): number {
  return items.filter((item) => item.isWatched).length;
}

export function applyListEdits(
  pages: List[],
  edits: Edit[],
  user: UserSummary,
): LocalList | undefined {
  const lastPage = pages.at(-1);
  if (!lastPage) return undefined;

  const loadedItems = pages.flatMap((page) => page.items);
  const items = applyItemEdits(lastPage.id, loadedItems, edits, user);
  return {
    ...edits.reduce(applySettingsEdit, lastPage),
    itemCount: lastPage.itemCount + items.length - loadedItems.length,
    watchedCount: lastPage.watchedCount + countWatchedItems(items) - countWatchedItems(loadedItems),
    // An item that belongs on an unloaded page would show with a wrong rank.
    items: items.filter(({ sortKey }) => sortKey <= (lastPage.nextSortKey ?? Infinity)),
  };
}
