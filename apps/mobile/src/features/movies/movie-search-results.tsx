import type { MovieSummary } from "@draftinee/contract/movies";
import type { ReactElement, ReactNode } from "react";
import { useSelector } from "react-redux";

import { selectIsOffline } from "@/shared/api/connectivity-slice";
import { useSearchMoviesPagesInfiniteQuery } from "@/shared/api/generated-api";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";
import { Section } from "@/shared/ui/section";
import { VirtualList } from "@/shared/ui/virtual-list";

import { matchesTitle } from "./matches-title";
import { MovieRow } from "./movie-row";
import { t } from "./translator";
import { useSavedMovies } from "./use-saved-movies";

type Props = { query: string; renderMovie?: (movie: MovieSummary) => ReactElement };

function renderMovieRow(movie: MovieSummary): ReactElement {
  return <MovieRow movie={movie} />;
}

function SavedMovieResults({ query, renderMovie }: Required<Props>): ReactNode {
  const movies = useSavedMovies().filter((movie) => matchesTitle(movie, query));
  return (
    <VirtualList
      data={movies}
      keyExtractor={(movie) => movie.id}
      ListEmptyComponent={
        <EmptyState
          illustration="search"
          message={t("no_saved_match_message")}
          title={t("no_match_title")}
        />
      }
      ListHeaderComponent={movies.length > 0 ? <Section title={t("saved_films")} /> : null}
      renderItem={({ item }) => renderMovie(item)}
    />
  );
}

/** An empty `query` lists popular movies. Offline, it searches the movies on the phone. */
export function MovieSearchResults({ query, renderMovie = renderMovieRow }: Props): ReactNode {
  const moviesQuery = useSearchMoviesPagesInfiniteQuery({ query });
  const isOffline = useSelector(selectIsOffline);
  if (isOffline && !moviesQuery.currentData) {
    return <SavedMovieResults query={query} renderMovie={renderMovie} />;
  }
  return (
    <PagedList
      key={query}
      keyExtractor={(movie) => movie.id}
      ListEmptyComponent={
        <EmptyState
          illustration="search"
          message={t("no_match_message")}
          title={t("no_match_title")}
        />
      }
      query={moviesQuery}
      renderItem={({ item }) => renderMovie(item)}
    />
  );
}
