export const MAX_LIST_TITLE_LENGTH = 100;
export const MAX_LIST_DESCRIPTION_LENGTH = 1000;
export const MAX_LIST_COLLABORATOR_COUNT = 50;
export const LIST_PREVIEW_MOVIE_COUNT = 3;

/** A remove ignores `sortKey`. */
export type ListItemEdit = {
  movieId: string;
  kind: "add" | "move" | "remove";
  userId: string;
  editedAt: string;
  sortKey: number;
};

export type ListItemState = { movieId: string; addedBy: string; addedAt: string; sortKey: number };

/**
 * Returns the items that `edits` produce, given oldest first. Adding a present movie and moving an
 * absent one change nothing.
 */
export function replayListItemEdits(edits: ListItemEdit[]): ListItemState[] {
  const itemsByMovieId = new Map<string, ListItemState>();
  for (const { movieId, kind, userId, editedAt, sortKey } of edits) {
    const item = itemsByMovieId.get(movieId);
    if (kind === "add" && !item) {
      itemsByMovieId.set(movieId, { movieId, addedBy: userId, addedAt: editedAt, sortKey });
    }
    if (kind === "move" && item) item.sortKey = sortKey;
    if (kind === "remove") itemsByMovieId.delete(movieId);
  }
  return [...itemsByMovieId.values()];
}

/** The owner can remove any item, and a collaborator only the items that they added. */
export function canRemoveListItem(
  userId: string,
  list: { ownerId: string },
  item: { addedBy: string | null },
): boolean {
  return userId === list.ownerId || userId === item.addedBy;
}
