import type { PagedQuery } from "@/shared/ui/paged-list";

/** The API's largest page, so that the pages saved for offline use hold as much as they can. */
export const PAGE_SIZE = 100;

/** Returns `query` with `items` as its data. Items from edits show even before any page loads. */
export function replaceQueryItems<Item>(
  query: PagedQuery<unknown>,
  items: Item[],
): PagedQuery<Item> {
  const hasData = query.data !== undefined || items.length > 0;
  const data = hasData ? { pages: [{ items, nextCursor: null }] } : undefined;
  return { ...query, data, currentData: data };
}
