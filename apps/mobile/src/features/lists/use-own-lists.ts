import { useListOwnListsPagesInfiniteQuery } from "@/shared/api/generated-api";
import { listPageItems } from "@/shared/api/list-page-items";
import { useOfflinePages } from "@/shared/outbox/use-offline-query";
import { useCurrentUser } from "@/shared/session/use-current-user";
import type { PagedQuery } from "@/shared/ui/paged-list";

import { applySummaryEdits, type LocalListSummary } from "./edits/apply-summary-edits";
import { replaceQueryItems } from "./replace-query-items";

/** The lists that the user owns or collaborates on, with the phone's edits applied. */
export function useOwnLists(): PagedQuery<LocalListSummary> {
  const user = useCurrentUser();
  const query = useOfflinePages("lists", useListOwnListsPagesInfiniteQuery({}), { isPinned: true });
  const loadedLists = listPageItems(query.data);
  return replaceQueryItems(query, applySummaryEdits(loadedLists, query.edits, user));
}
