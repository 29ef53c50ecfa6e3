import type { ReactNode } from "react";

import { useListMemberListsPagesInfiniteQuery } from "@/shared/api/generated-api";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";

import { ListSummaryRow } from "./list-summary-row";
import { t } from "./translator";

/** A member's public lists. */
export function MemberLists({ userId }: { userId: string }): ReactNode {
  const listsQuery = useListMemberListsPagesInfiniteQuery({ id: userId });
  return (
    <PagedList
      keyExtractor={(list) => list.id}
      ListEmptyComponent={
        <EmptyState
          illustration="projector"
          message={t("member_empty_message")}
          title={t("member_empty_title")}
        />
      }
      query={listsQuery}
      renderItem={({ item }) => <ListSummaryRow list={item} />}
    />
  );
}
