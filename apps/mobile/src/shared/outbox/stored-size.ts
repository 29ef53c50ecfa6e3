/** Each slice is one storage row, and Android cannot read a row over 2 MB. */
export const MAX_SLICE_CHARACTERS = 600_000;

export function countCharacters(value: unknown): number {
  return JSON.stringify(value).length;
}

/** Returns as many of the first `items` as fit in `maxCharacters` when serialized. */
export function takeWithinSize<Item>(items: Item[], maxCharacters: number): Item[] {
  let characterCount = 0;
  for (const [index, item] of items.entries()) {
    characterCount += countCharacters(item);
    if (characterCount > maxCharacters) return items.slice(0, index);
  }
  return items;
}
