import type { SubjectKey } from "@draftinee/contract/thoughts";
import type { ReactElement, ReactNode } from "react";

import { useListSubjectThoughtsPagesInfiniteQuery } from "@/shared/api/generated-api";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";

import { ThoughtRow } from "./thought-row";
import { t } from "./translator";

type Props = SubjectKey & { header?: ReactElement };

export function SubjectThoughts({ header, ...subjectKey }: Props): ReactNode {
  const thoughtsQuery = useListSubjectThoughtsPagesInfiniteQuery(subjectKey);
  return (
    <PagedList
      keyExtractor={(thought) => thought.id}
      ListEmptyComponent={
        <EmptyState illustration="speech" message={t("empty_subject")} title={t("empty_title")} />
      }
      ListHeaderComponent={header}
      query={thoughtsQuery}
      renderItem={({ item }) => <ThoughtRow isSubjectHidden thought={item} />}
    />
  );
}
