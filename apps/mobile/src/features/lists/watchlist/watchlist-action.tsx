import type { MovieSummary } from "@draftinee/contract/movies";
import type { ReactNode } from "react";

import type { Edit } from "@/shared/outbox/edit";
import { RoundAction } from "@/shared/ui/round-action";

import { isOnWatchlistAfterEdits } from "../edits/apply-watchlist-edits";
import { useWatchlistEdits } from "../edits/use-watchlist-edits";
import { t } from "../translator";
import { useWatchlist } from "./use-watchlist";

type Props = {
  movie: MovieSummary;
  /** The server's answer, or undefined while there is none. */
  isOnWatchlist: boolean | undefined;
  /** The edits that the answer may not include. */
  edits: Edit[];
};

export function WatchlistAction({ movie, isOnWatchlist, edits }: Props): ReactNode {
  const { addMovies, removeMovie } = useWatchlistEdits();
  const savedItems = useWatchlist().items;
  const isActive =
    isOnWatchlist === undefined
      ? savedItems.some((item) => item.movieId === movie.id)
      : isOnWatchlistAfterEdits(movie.id, isOnWatchlist, edits);
  return (
    <RoundAction
      accessibilityLabel={t(isActive ? "remove_from_watchlist" : "add_to_watchlist")}
      icon={isActive ? "bookmarked" : "bookmark"}
      isActive={isActive}
      label={t("watchlist")}
      onPress={() => (isActive ? removeMovie(movie) : addMovies([movie]))}
    />
  );
}
