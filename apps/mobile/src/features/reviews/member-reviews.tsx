import type { ReactNode } from "react";

import { useListMemberReviewsPagesInfiniteQuery } from "@/shared/api/generated-api";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";

import { ReviewRow } from "./review-row";
import { t } from "./translator";

export function MemberReviews({ userId }: { userId: string }): ReactNode {
  const reviewsQuery = useListMemberReviewsPagesInfiniteQuery({ id: userId });
  return (
    <PagedList
      keyExtractor={(review) => review.id}
      ListEmptyComponent={
        <EmptyState illustration="speech" message={t("empty_member")} title={t("empty_title")} />
      }
      query={reviewsQuery}
      renderItem={({ item }) => <ReviewRow review={item} />}
    />
  );
}
