import type { MovieSummary } from "@draftinee/contract/movies";
import { useState, type ReactElement, type ReactNode } from "react";

import { MovieRow } from "@/features/movies/movie-row";
import { MovieSearchResults } from "@/features/movies/movie-search-results";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Button } from "@/shared/ui/button";
import { Footer } from "@/shared/ui/footer";
import { SearchField } from "@/shared/ui/search-field";
import { Toolbar } from "@/shared/ui/toolbar";

import { t } from "../translator";
import { AddedMark } from "./added-mark";

type Props = {
  loadedItems: { movieId: string }[];
  onAdd: (movie: MovieSummary) => void;
  onRemove: (movie: MovieSummary) => void;
};

/** A second press undoes an add. A press on any other of `loadedItems` does nothing. */
export function MoviePicker({ loadedItems, onAdd, onRemove }: Props): ReactNode {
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
