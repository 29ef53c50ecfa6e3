import type { ReviewContent } from "@draftinee/contract/reviews";
import type { ReactNode } from "react";

import { useGetReviewQuery, useUpdateReviewMutation } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { QueryStatusScreen } from "@/shared/ui/query-status-screen";

import { ReviewForm } from "./review-form";
import { t } from "./translator";

export function EditReviewScreen(): ReactNode {
  const id = useRouteId();
  const reviewQuery = useGetReviewQuery({ id });
  const [updateReview] = useUpdateReviewMutation();
  if (!reviewQuery.data) return <QueryStatusScreen query={reviewQuery} title={t("edit")} />;

  const { movie, body, spoiler, replyPolicy } = reviewQuery.data;

  function saveContent(content: ReviewContent): Promise<unknown> {
    const changedBody = content.body === body ? undefined : content.body;
    return updateReview({ id, body: { ...content, body: changedBody } }).unwrap();
  }

  return (
    <ReviewForm
      movie={movie}
      onSaved={navigateBack}
      saveContent={saveContent}
      savedContent={{ body, spoiler, replyPolicy }}
      submitLabel={t("save")}
      title={t("edit")}
    />
  );
}
