import type { ReactNode } from "react";

import { MovieRow } from "@/features/movies/movie-row";
import { useListWatchedMoviesPagesInfiniteQuery } from "@/shared/api/generated-api";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";
import { Screen } from "@/shared/ui/screen";
import { StarRating } from "@/shared/ui/star-rating";

import { t } from "../translator";

/** Unlike the diary, this includes the movies that were only rated or marked watched. */
export function WatchedMoviesScreen(): ReactNode {
  const moviesQuery = useListWatchedMoviesPagesInfiniteQuery({});
  return (
    <Screen title={t("watched_films_title")}>
      <PagedList
        keyExtractor={({ movie }) => movie.id}
        ListEmptyComponent={
          <EmptyState
            illustration="ticket"
            message={t("member_empty_message")}
            title={t("member_empty_title")}
          />
        }
        query={moviesQuery}
        renderItem={({ item: { movie, rating } }) => (
          <MovieRow movie={movie} trailing={rating !== null && <StarRating rating={rating} />} />
        )}
      />
    </Screen>
  );
}
