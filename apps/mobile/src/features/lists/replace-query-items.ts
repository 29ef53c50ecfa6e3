import type { PagedQuery } from "@/shared/ui/paged-list";

/** Returns `query` with `items` as its data. Items from edits show even before any page loads. */
export function replaceQueryItems<Item>(
  query: PagedQuery<unknown>,
  items: Item[],
): PagedQuery<Item> {
  const hasData = query.currentData !== undefined || items.length > 0;
  const data = hasData ? { pages: [{ items, nextCursor: null }] } : undefined;
  return { ...query, data, currentData: data };
}
