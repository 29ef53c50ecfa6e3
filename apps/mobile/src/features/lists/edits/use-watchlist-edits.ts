import type { MovieSummary } from "@draftinee/contract/movies";

import { pickMovieSummary } from "@/features/movies/pick-movie-summary";
import { useQueueEdit } from "@/shared/outbox/use-queue-edit";

import { t } from "../translator";

type WatchlistEdits = {
  addMovies: (movies: MovieSummary[]) => void;
  removeMovie: (movie: MovieSummary) => void;
};

const LABEL_KEYS_BY_ENDPOINT = {
  addToWatchlist: "edit_add_to_watchlist",
  removeFromWatchlist: "edit_remove_from_watchlist",
} as const;

export function useWatchlistEdits(): WatchlistEdits {
  const queueEdit = useQueueEdit();

  function queueWatchlistEdit(
    endpointName: keyof typeof LABEL_KEYS_BY_ENDPOINT,
    movie: MovieSummary,
  ): void {
    queueEdit((editedAt) => ({
      endpointName,
      arg: { movieId: movie.id, editedAt },
      kind: "replace",
      label: t(LABEL_KEYS_BY_ENDPOINT[endpointName], { title: movie.title }),
      recordKey: `watchlist:${movie.id}`,
      movie: pickMovieSummary(movie),
    }));
  }

  return {
    addMovies: (movies) => movies.forEach((movie) => queueWatchlistEdit("addToWatchlist", movie)),
    removeMovie: (movie) => queueWatchlistEdit("removeFromWatchlist", movie),
  };
}
