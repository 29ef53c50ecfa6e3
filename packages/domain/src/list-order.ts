type OrderedItem = { movieId: string; sortKey: number };

/** The distance between the keys of items that move to the top. */
const TOP_KEY_SPACING = 1000;

export function compareListItems(first: OrderedItem, second: OrderedItem): number {
  return first.sortKey - second.sortKey || (first.movieId < second.movieId ? -1 : 1);
}

/** The edit time is a key after every existing one, so appending needs no knowledge of the list. */
export function getEndSortKey(editedAt: string): number {
  return Date.parse(editedAt);
}

/** Spaces the keys of `items` evenly between two bounds, or returns undefined if they do not fit. */
function distributeSortKeys(
  items: OrderedItem[],
  lowerBound: number,
  upperBound: number,
): OrderedItem[] | undefined {
  const spacing = (upperBound - lowerBound) / (items.length + 1);
  const minSpacing = 4 * Number.EPSILON * Math.max(Math.abs(lowerBound), Math.abs(upperBound), 1);
  if (spacing < minSpacing) return undefined;
  return items.map(({ movieId }, index) => ({
    movieId,
    sortKey: lowerBound + spacing * (index + 1),
  }));
}

/**
 * Returns the new sort keys that move `items[fromIndex]` to `toIndex`, all below `endSortKey`. One
 * key changes, unless no number lies between the neighbors' keys; then nearby keys change too.
 */
export function planListMove(
  items: OrderedItem[],
  fromIndex: number,
  toIndex: number,
  endSortKey: number,
): OrderedItem[] {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));

  // A range that reaches the first item has no lower neighbor, so it always fits.
  for (let radius = 0; ; radius = radius * 2 + 1) {
    const start = Math.max(0, toIndex - radius);
    const end = toIndex + radius + 1;
    const range = reordered.slice(start, end);
    const upperBound = reordered[end]?.sortKey ?? endSortKey;
    const lowerBound =
      reordered[start - 1]?.sortKey ?? upperBound - TOP_KEY_SPACING * (range.length + 1);
    const moves = distributeSortKeys(range, lowerBound, upperBound);
    if (moves) return moves;
  }
}
