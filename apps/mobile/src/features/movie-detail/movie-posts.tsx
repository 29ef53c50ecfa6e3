import type { MovieDetail } from "@draftinee/contract/movie-detail";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ReviewRow } from "@/features/reviews/review-row";
import { ThoughtRow } from "@/features/thoughts/thought-row";
import { Button } from "@/shared/ui/button";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

export function MoviePosts({
  movie: { id, reviews, thoughts },
}: {
  movie: MovieDetail;
}): ReactNode {
  return (
    <>
      <Section title={t("reviews")}>
        {reviews.map((review) => (
          <ReviewRow isMovieHidden key={review.id} review={review} />
        ))}
        {reviews.length > 0 ? (
          <Button
            label={t("all_reviews")}
            onPress={() => router.navigate(`/movies/${id}/reviews`)}
            variant="text"
          />
        ) : (
          <Text color="textSecondary">{t("no_reviews")}</Text>
        )}
      </Section>
      {thoughts.length > 0 && (
        <Section title={t("thoughts")}>
          {thoughts.map((thought) => (
            <ThoughtRow isSubjectHidden key={thought.id} thought={thought} />
          ))}
          <Button
            label={t("all_thoughts")}
            onPress={() => router.navigate(`/movies/${id}/thoughts`)}
            variant="text"
          />
        </Section>
      )}
    </>
  );
}
