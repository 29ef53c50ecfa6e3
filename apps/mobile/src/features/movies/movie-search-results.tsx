import type { MovieSummary } from "@draftinee/contract/movies";
import type { ReactElement, ReactNode } from "react";

import { useSearchMoviesPagesInfiniteQuery } from "@/shared/api/generated-api";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";

import { MovieRow } from "./movie-row";
import { t } from "./translator";

type Props = { query: string; renderMovie?: (movie: MovieSummary) => ReactElement };

/** An empty `query` lists popular movies. */
export function MovieSearchResults({ query, renderMovie }: Props): ReactNode {
  const moviesQuery = useSearchMoviesPagesInfiniteQuery({ query });
  return (
    <PagedList
      keyExtractor={(movie) => movie.id}
      ListEmptyComponent={
        <EmptyState
          illustration="search"
          message={t("no_match_message")}
          title={t("no_match_title")}
        />
      }
      query={moviesQuery}
      renderItem={({ item }) => renderMovie?.(item) ?? <MovieRow movie={item} />}
    />
  );
}
