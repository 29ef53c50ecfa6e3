import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/shared/ui/empty-state";
import { FloatingAddButton, floatingButtonListStyle } from "@/shared/ui/floating-add-button";
import { PagedList } from "@/shared/ui/paged-list";

import { ListSummaryRow } from "./list-summary-row";
import { t } from "./translator";
import { useOwnLists } from "./use-own-lists";

export function ListsView(): ReactNode {
  const listsQuery = useOwnLists();
  const isEmpty = listsQuery.data?.pages[0]?.items.length === 0;
  const createAction = { label: t("new_list"), onPress: () => router.navigate("/lists/new") };
  return (
    <>
      <PagedList
        contentContainerStyle={floatingButtonListStyle}
        keyExtractor={(list) => list.id}
        ListEmptyComponent={
          <EmptyState
            action={createAction}
            illustration="projector"
            message={t("lists_empty_message")}
            title={t("lists_empty_title")}
          />
        }
        query={listsQuery}
        renderItem={({ item }) => <ListSummaryRow list={item} />}
      />
      {!isEmpty && <FloatingAddButton {...createAction} />}
    </>
  );
}
