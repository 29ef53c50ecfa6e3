import { MAX_PAGE_SIZE } from "@draftinee/contract/common";
import { useSelector } from "react-redux";

import { useGetListPagesInfiniteQuery } from "@/shared/api/generated-api";
import { isUnsent } from "@/shared/outbox/edit";
import { selectEdits } from "@/shared/outbox/outbox-slice";
import { useOfflinePages } from "@/shared/outbox/use-offline-query";
import { useCurrentUser } from "@/shared/session/use-current-user";
import type { PagedQuery } from "@/shared/ui/paged-list";
import type { QueryResult } from "@/shared/ui/query-view";

import {
  applyListEdits,
  findCreatedListPage,
  type LocalList,
  type LocalListItem,
} from "./edits/apply-list-edits";
import { getListKey } from "./saved-lists";

type ListQueries = { listQuery: QueryResult<LocalList>; itemsQuery: PagedQuery<LocalListItem> };

export function useList(idOrSlug: string): ListQueries {
  const user = useCurrentUser();
  const unsentEdits = useSelector(selectEdits).filter(isUnsent);
  // Until the list's creation is sent, the server would answer "List not found".
  const isLocalOnly = findCreatedListPage(idOrSlug, unsentEdits, user) !== undefined;
  const serverQuery = useGetListPagesInfiniteQuery(
    { id: idOrSlug, limit: MAX_PAGE_SIZE },
    { skip: isLocalOnly },
  );
  const query = useOfflinePages(getListKey(idOrSlug), {
    ...serverQuery,
    refetch: () => (isLocalOnly ? undefined : serverQuery.refetch()),
  });

  const createdPage = findCreatedListPage(idOrSlug, query.edits, user);
  const pages = query.data?.pages ?? (createdPage ? [createdPage] : []);
  const list = applyListEdits(pages, query.edits, user);
  const itemPages = list && { pages: [list] };
  return {
    listQuery: { ...query, data: list, currentData: list },
    itemsQuery: { ...query, data: itemPages, currentData: itemPages },
  };
}
