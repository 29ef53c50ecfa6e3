import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { useSavedMovie } from "@/features/movies/use-saved-movies";
import { useListMovieReviewsPagesInfiniteQuery } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { joinDetails } from "@/shared/i18n/format";
import { Button } from "@/shared/ui/button";
import { EmptyState } from "@/shared/ui/empty-state";
import { Footer } from "@/shared/ui/footer";
import { PagedList } from "@/shared/ui/paged-list";
import { Screen } from "@/shared/ui/screen";
import { SegmentedControl } from "@/shared/ui/segmented-control";
import { Toolbar } from "@/shared/ui/toolbar";

import { ReviewRow } from "./review-row";
import { t } from "./translator";

const AUTHOR_FILTERS = ["everyone", "friends"] as const;

export function MovieReviewsScreen(): ReactNode {
  const movieId = useRouteId();
  const movie = useSavedMovie(movieId);
  const [authors, setAuthors] = useState<(typeof AUTHOR_FILTERS)[number]>("everyone");
  const reviewsQuery = useListMovieReviewsPagesInfiniteQuery({ id: movieId, authors });
  return (
    <Screen title={joinDetails(t("movie_title"), movie?.title)}>
      <Toolbar>
        <SegmentedControl
          onChange={setAuthors}
          segments={AUTHOR_FILTERS.map((value) => ({ value, label: t(`authors_${value}`) }))}
          value={authors}
        />
      </Toolbar>
      <PagedList
        key={authors}
        keyExtractor={(review) => review.id}
        ListEmptyComponent={
          <EmptyState
            illustration="speech"
            message={t(`empty_${authors}`)}
            title={t("empty_title")}
          />
        }
        query={reviewsQuery}
        renderItem={({ item }) => <ReviewRow isMovieHidden review={item} />}
      />
      <Footer>
        <Button
          label={t("new_title")}
          onPress={() => router.navigate(`/reviews/new?movieId=${movieId}`)}
        />
      </Footer>
    </Screen>
  );
}
