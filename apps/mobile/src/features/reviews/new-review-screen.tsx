import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useCreateReviewMutation, useGetMovieQuery } from "@/shared/api/generated-api";
import { useClientId } from "@/shared/hooks/use-client-id";

import { ReviewForm } from "./review-form";
import { t } from "./translator";

export function NewReviewScreen(): ReactNode {
  const { movieId } = useLocalSearchParams<{ movieId: string }>();
  const id = useClientId();
  const { data: movie } = useGetMovieQuery({ id: movieId });
  const [createReview] = useCreateReviewMutation();
  return (
    <ReviewForm
      movie={movie}
      onSaved={() => router.replace(`/reviews/${id}`)}
      saveContent={(content) => createReview({ body: { ...content, id, movieId } }).unwrap()}
      submitLabel={t("post")}
      title={t("new_title")}
    />
  );
}
