import type { MovieSummary } from "@draftinee/contract/movies";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { MovieRow } from "@/features/movies/movie-row";
import { formatDate, formatMonthDay, joinDetails } from "@/shared/i18n/format";

/** The movie that the Pick button takes. It exists only while the draft runs. */
export type MovieSelection = {
  movieId: string | undefined;
  onSelect: (movie: MovieSummary) => void;
};

type Props = {
  movie: MovieSummary;
  actions: ReactNode;
  isSelected: boolean;
  /** Omits the director, for a row whose actions leave no space for it. */
  isCompact?: boolean;
  /** Without it, a press opens Movie detail. */
  onSelect: MovieSelection["onSelect"] | undefined;
};

export function DraftMovieRow({
  movie,
  actions,
  isSelected,
  isCompact,
  onSelect,
}: Props): ReactNode {
  const formatReleaseDate = movie.aggregate === null ? formatDate : formatMonthDay;
  return (
    <MovieRow
      actions={actions}
      isSelected={isSelected}
      movie={movie}
      onPress={() => (onSelect ? onSelect(movie) : router.navigate(`/movies/${movie.id}`))}
      subtitle={joinDetails(
        movie.releaseDate && formatReleaseDate(movie.releaseDate),
        !isCompact && movie.directorNames[0],
      )}
    />
  );
}
