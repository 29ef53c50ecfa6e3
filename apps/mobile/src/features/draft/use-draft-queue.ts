import type { Draft } from "@draftinee/contract/draft";
import type { MovieSummary } from "@draftinee/contract/movies";
import { MAX_QUEUE_LENGTH } from "@draftinee/domain/draft";
import { reorderItems } from "react-native-reorderable-list";

import { useSaveQueueMutation } from "@/shared/api/generated-api";
import { showToast } from "@/shared/ui/toast";

import { omitDraftedMovies } from "./draft-selectors";
import { t } from "./translator";
import { useDraftSetting } from "./use-draft-setting";

export type DraftQueue = {
  /** The queued movies that are still available. */
  movies: MovieSummary[];
  hasMovie: (movie: MovieSummary) => boolean;
  addMovies: (movies: MovieSummary[]) => void;
  removeMovie: (movie: MovieSummary) => void;
  moveMovie: (fromIndex: number, toIndex: number) => void;
};

export function useDraftQueue(draft: Draft): DraftQueue {
  const [saveQueue] = useSaveQueueMutation();
  const [queue, setQueue] = useDraftSetting(draft, "queue", (movies) =>
    saveQueue({
      id: draft.league.id,
      body: { movieIds: movies.map((movie) => movie.id) },
    }).unwrap(),
  );
  const movies = omitDraftedMovies(queue, draft.picks);
  const hasMovie = (movie: MovieSummary): boolean => queue.some(({ id }) => id === movie.id);
  return {
    movies,
    hasMovie,
    addMovies: (newMovies) => {
      const nextQueue = [...queue, ...newMovies.filter((movie) => !hasMovie(movie))];
      if (nextQueue.length > MAX_QUEUE_LENGTH)
        showToast(t("queue_full", { count: MAX_QUEUE_LENGTH }));
      setQueue(nextQueue.slice(0, MAX_QUEUE_LENGTH));
    },
    removeMovie: (movie) => setQueue(queue.filter(({ id }) => id !== movie.id)),
    moveMovie: (fromIndex, toIndex) => {
      const draftedMovies = queue.filter((movie) => !movies.includes(movie));
      setQueue([...draftedMovies, ...reorderItems(movies, fromIndex, toIndex)]);
    },
  };
}
