import type { MovieSummary } from "@draftinee/contract/movies";
import { useState, type ReactElement, type ReactNode } from "react";

import { MovieRow } from "@/features/movies/movie-row";
import { MovieSearchResults } from "@/features/movies/movie-search-results";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Button } from "@/shared/ui/button";
import { Footer } from "@/shared/ui/footer";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { SearchField } from "@/shared/ui/search-field";
import { Toolbar } from "@/shared/ui/toolbar";

import { useListEdits } from "../edits/use-list-edits";
import { useWatchlistEdits } from "../edits/use-watchlist-edits";
import { t } from "../translator";
import { useList } from "../use-list";
import { useWatchlist } from "../watchlist/use-watchlist";
import { AddedMark } from "./added-mark";

type Props = {
  loadedItems: { movieId: string }[];
  onAdd: (movie: MovieSummary) => void;
  onRemove: (movie: MovieSummary) => void;
};

/** A second press undoes an add. A press on any other of `loadedItems` does nothing. */
function MoviePicker({ loadedItems, onAdd, onRemove }: Props): ReactNode {
  const [query, setQuery] = useState("");
  // An added movie can belong on a page that is not loaded, so `loadedItems` may never include it.
  const [pickedMovieIds, setPickedMovieIds] = useState<string[]>([]);

  function toggleMovie(movie: MovieSummary): void {
    if (pickedMovieIds.includes(movie.id)) {
      setPickedMovieIds(pickedMovieIds.filter((id) => id !== movie.id));
      onRemove(movie);
    } else {
      setPickedMovieIds([...pickedMovieIds, movie.id]);
      onAdd(movie);
    }
  }

  function renderMovie(movie: MovieSummary): ReactElement {
    const isPicked = pickedMovieIds.includes(movie.id);
    const isAdded = isPicked || loadedItems.some((item) => item.movieId === movie.id);
    return (
      <MovieRow
        movie={movie}
        onPress={isAdded && !isPicked ? undefined : () => toggleMovie(movie)}
        trailing={<AddedMark isAdded={isAdded} />}
      />
    );
  }

  return (
    <>
      <Toolbar>
        <SearchField label={t("search_films")} onSearch={setQuery} />
      </Toolbar>
      <MovieSearchResults query={query} renderMovie={renderMovie} />
      <Footer>
        <Button label={t("done")} onPress={navigateBack} />
      </Footer>
    </>
  );
}

export function AddWatchlistMoviesScreen(): ReactNode {
  const { items } = useWatchlist();
  const { addMovies, removeMovie } = useWatchlistEdits();
  return (
    <Screen title={t("add_to_watchlist")}>
      <MoviePicker
        loadedItems={items}
        onAdd={(movie) => addMovies([movie])}
        onRemove={removeMovie}
      />
    </Screen>
  );
}

export function AddListMoviesScreen(): ReactNode {
  const { listQuery } = useList(useRouteId());
  const { addItem, removeItem } = useListEdits();
  return (
    <Screen title={t("add_films")}>
      <QueryView query={listQuery}>
        {(list) => (
          <MoviePicker
            loadedItems={list.items}
            onAdd={(movie) => addItem(list, movie)}
            onRemove={(movie) => removeItem(list, movie)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
