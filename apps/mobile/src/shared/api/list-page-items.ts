/** Returns the items of an infinite query's loaded pages, in order. */
export function listPageItems<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
