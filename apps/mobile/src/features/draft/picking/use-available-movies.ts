import type { Draft } from "@draftinee/contract/draft";
import type { MovieSummary } from "@draftinee/contract/movies";
import { useEffect, useState } from "react";

import { useSearchAvailableMoviesPagesInfiniteQuery } from "@/shared/api/generated-api";
import { listPageItems } from "@/shared/api/list-page-items";
import type { PagedQuery } from "@/shared/ui/paged-list";

import { omitDraftedMovies } from "../draft-selectors";

const PAGE_SIZE = 60;
const MIN_LISTED_COUNT = 15;

/** Starts from the page that came with the draft, and hides each movie as it is picked. */
export function useAvailableMovies(draft: Draft, query: string): PagedQuery<MovieSummary> {
  const [hasScrolledToEnd, setHasScrolledToEnd] = useState(false);
  const hasInitialMovies =
    omitDraftedMovies(draft.available.items, draft.picks).length >= MIN_LISTED_COUNT;
  const isInitialPageEnough =
    !query && (!draft.available.nextCursor || (hasInitialMovies && !hasScrolledToEnd));
  const pagedQuery = useSearchAvailableMoviesPagesInfiniteQuery(
    { id: draft.league.id, query, limit: PAGE_SIZE },
    { skip: isInitialPageEnough },
  );
  const { currentData, hasNextPage, isError, isFetching, fetchNextPage } = pagedQuery;

  const loadedData = query ? pagedQuery.data : (currentData ?? { pages: [draft.available] });
  const items = omitDraftedMovies(listPageItems(loadedData), draft.picks);
  const data = loadedData && { pages: [{ items, nextCursor: null }] };

  // Picks shorten the list without a scroll event.
  const needsNextPage = items.length < MIN_LISTED_COUNT && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  if (!isInitialPageEnough) return { ...pagedQuery, data, currentData: query ? currentData : data };

  const startQuery = (): void => setHasScrolledToEnd(true);
  return { ...pagedQuery, data, hasNextPage: true, fetchNextPage: startQuery, refetch: startQuery };
}
