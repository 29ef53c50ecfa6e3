import type { ReactNode } from "react";

import { useListMemberThoughtsPagesInfiniteQuery } from "@/shared/api/generated-api";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";

import { ThoughtRow } from "./thought-row";
import { t } from "./translator";

export function MemberThoughts({ userId }: { userId: string }): ReactNode {
  const thoughtsQuery = useListMemberThoughtsPagesInfiniteQuery({ id: userId });
  return (
    <PagedList
      keyExtractor={(thought) => thought.id}
      ListEmptyComponent={
        <EmptyState illustration="speech" message={t("empty_member")} title={t("empty_title")} />
      }
      query={thoughtsQuery}
      renderItem={({ item }) => <ThoughtRow thought={item} />}
    />
  );
}
