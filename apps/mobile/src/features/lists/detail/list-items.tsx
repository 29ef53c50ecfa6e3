import type { ReactNode } from "react";

import { DragList } from "@/shared/ui/drag-list";
import { EmptyState } from "@/shared/ui/empty-state";
import { loadNextPage, NextPageStatus, PagedList, type PagedQuery } from "@/shared/ui/paged-list";

import type { LocalList, LocalListItem } from "../edits/apply-list-edits";
import { useListEdits } from "../edits/use-list-edits";
import { t } from "../translator";
import { ListHeading } from "./list-heading";
import { ListItemRow } from "./list-item-row";

type Props = { list: LocalList; query: PagedQuery<LocalListItem> };

export function ListItems({ list, query }: Props): ReactNode {
  const { moveItem } = useListEdits();
  const heading = <ListHeading list={list} />;

  if (list.ranked && list.canEdit && list.items.length > 0) {
    return (
      <DragList
        footer={<NextPageStatus query={query} />}
        getKey={(item) => item.movieId}
        getLabel={(item) => item.movie.title}
        header={heading}
        items={list.items}
        onEndReached={() => loadNextPage(query)}
        onMove={(fromIndex, toIndex) => moveItem(list, fromIndex, toIndex)}
        renderRow={(item, index, dragHandle) => (
          <ListItemRow dragHandle={dragHandle} index={index} item={item} list={list} />
        )}
      />
    );
  }

  const emptyMessage = list.canEdit
    ? t("list_empty_editor_message")
    : t("list_empty_viewer_message", { name: list.owner.displayName });
  return (
    <PagedList
      keyExtractor={(item) => item.movieId}
      ListEmptyComponent={
        <EmptyState illustration="seats" message={emptyMessage} title={t("list_empty_title")} />
      }
      ListHeaderComponent={heading}
      query={query}
      renderItem={({ item, index }) => <ListItemRow index={index} item={item} list={list} />}
    />
  );
}
