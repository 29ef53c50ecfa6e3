import type { MovieSummary } from "@draftinee/contract/movies";
import { MAX_TOP_MOVIE_COUNT } from "@draftinee/domain/users";
import { useState, type ReactNode } from "react";
import { reorderItems } from "react-native-reorderable-list";

import { MovieRow } from "@/features/movies/movie-row";
import { MovieSearchResults } from "@/features/movies/movie-search-results";
import { useUpdateCurrentUserMutation } from "@/shared/api/generated-api";
import { useDiscardGuard } from "@/shared/forms/use-discard-guard";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Button } from "@/shared/ui/button";
import { DragList } from "@/shared/ui/drag-list";
import { EmptyState } from "@/shared/ui/empty-state";
import { Footer } from "@/shared/ui/footer";
import { IconButton } from "@/shared/ui/icon-button";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { SearchField } from "@/shared/ui/search-field";
import { Text } from "@/shared/ui/text";
import { Toolbar } from "@/shared/ui/toolbar";

import { t } from "./translator";
import { useOwnProfile } from "./use-own-profile";

type ListProps = { movies: MovieSummary[]; onChange: (movies: MovieSummary[]) => void };

function ChosenMovies({ movies, onChange }: ListProps): ReactNode {
  if (movies.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          illustration="ticket"
          message={t("top_movies_hint")}
          title={t("top_movies_empty")}
        />
      </ScrollContent>
    );
  }
  return (
    <DragList
      getKey={(movie) => movie.id}
      getLabel={(movie) => movie.title}
      items={movies}
      onMove={(fromIndex, toIndex) => onChange(reorderItems(movies, fromIndex, toIndex))}
      renderRow={(movie, _index, dragHandle) => (
        <MovieRow
          actions={
            <>
              <IconButton
                color="textSecondary"
                icon="close"
                isPlain
                label={t("remove_movie", { title: movie.title })}
                onPress={() => onChange(movies.filter(({ id }) => id !== movie.id))}
              />
              {dragHandle}
            </>
          }
          movie={movie}
          onPress={undefined}
          trailing={null}
        />
      )}
    />
  );
}

function MovieCandidates({ query, movies, onChange }: ListProps & { query: string }): ReactNode {
  return (
    <MovieSearchResults
      query={query}
      renderMovie={(movie) =>
        movies.some(({ id }) => id === movie.id) ? (
          <MovieRow movie={movie} onPress={undefined} subtitle={t("top_movies_chosen")} />
        ) : (
          <MovieRow movie={movie} onPress={() => onChange([...movies, movie])} />
        )
      }
    />
  );
}

function TopMoviesEditor({ savedMovies }: { savedMovies: MovieSummary[] }): ReactNode {
  const [editedMovies, setEditedMovies] = useState<MovieSummary[]>();
  const [query, setQuery] = useState("");
  const [updateCurrentUser, { isSuccess: isSaved }] = useUpdateCurrentUserMutation();
  useDiscardGuard({ hasUnsavedInput: editedMovies !== undefined, isSaved, onSaved: navigateBack });
  const movies = editedMovies ?? savedMovies;

  function changeMovies(nextMovies: MovieSummary[]): void {
    setEditedMovies(nextMovies);
    setQuery("");
  }

  return (
    <>
      <Toolbar>
        {movies.length < MAX_TOP_MOVIE_COUNT ? (
          // The key clears the field after each addition.
          <SearchField key={movies.length} label={t("top_movies_search")} onSearch={setQuery} />
        ) : (
          <Text color="textSecondary">{t("top_movies_full")}</Text>
        )}
      </Toolbar>
      {query ? (
        <MovieCandidates movies={movies} onChange={changeMovies} query={query} />
      ) : (
        <ChosenMovies movies={movies} onChange={changeMovies} />
      )}
      <Footer>
        <Button
          label={t("save")}
          onPress={() => updateCurrentUser({ body: { top4: movies.map(({ id }) => id) } }).unwrap()}
        />
      </Footer>
    </>
  );
}

export function TopMoviesScreen(): ReactNode {
  const profileQuery = useOwnProfile();
  return (
    <Screen title={t("top_movies")}>
      <QueryView query={profileQuery}>
        {(profile) => <TopMoviesEditor savedMovies={profile.topMovies} />}
      </QueryView>
    </Screen>
  );
}
