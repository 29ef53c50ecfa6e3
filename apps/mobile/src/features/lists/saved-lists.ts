import { MAX_PAGE_SIZE } from "@draftinee/contract/common";
import type { List, ListSummary } from "@draftinee/contract/lists";
import { createSelector } from "@reduxjs/toolkit";

import { api } from "@/shared/api/generated-api";
import { selectSnapshots, snapshotSaved } from "@/shared/outbox/snapshots-slice";
import { trimPages } from "@/shared/outbox/trim-pages";
import type { AppStore } from "@/shared/runtime/store";

const LIST_KEY_PREFIX = "list:";
const PRELOADED_LIST_COUNT = 10;

/** Identifies a list in the outbox and among the snapshots. */
export function getListKey(idOrSlug: string): string {
  return LIST_KEY_PREFIX + idOrSlug;
}

/** Selects every saved page of every saved list. */
export const selectSavedListPages = createSelector([selectSnapshots], (snapshots) =>
  snapshots
    .filter(({ key }) => key.startsWith(LIST_KEY_PREFIX))
    .flatMap(({ data }) => (data as { pages: List[] }).pages),
);

/** Saves each of the first `lists` whose page in `savedPages` is missing or has another size. */
export async function preloadLists(
  dispatch: AppStore["dispatch"],
  lists: ListSummary[],
  savedPages: List[],
): Promise<void> {
  for (const { id, itemCount } of lists.slice(0, PRELOADED_LIST_COUNT)) {
    if (savedPages.some((page) => page.id === id && page.itemCount === itemCount)) continue;

    const result = await dispatch(
      api.endpoints.getListPages.initiate(
        { id, limit: MAX_PAGE_SIZE },
        { forceRefetch: true, subscribe: false },
      ),
    );
    if (!result.isSuccess) return;
    const data = trimPages(result.data);
    dispatch(snapshotSaved({ key: getListKey(id), data, requestedAt: result.startedTimeStamp }));
  }
}
