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
  // The saved pages can end before the collection does. Retry then shows after the last item.
  const isTruncated = Boolean(
    query.error && !query.hasNextPage && query.data?.pages.at(-1)?.nextCursor,
  );
  const retryState = isTruncated
    ? { isFetchNextPageError: true, fetchNextPage: query.refetch }
    : {};
  return { ...query, ...retryState, data, currentData: data };
}
