import type { ReactNode } from "react";

import { Screen } from "@/shared/ui/screen";

import { useWatchlistEdits } from "../edits/use-watchlist-edits";
import { t } from "../translator";
import { useWatchlist } from "../watchlist/use-watchlist";
import { MoviePicker } from "./movie-picker";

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
