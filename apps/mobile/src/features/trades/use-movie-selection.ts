import type { MovieSummary } from "@draftinee/contract/movies";
import type { RosterEntry } from "@draftinee/contract/season";
import { useState } from "react";

export type MovieSelection = {
  roster: MovieSummary[];
  selectedMovies: MovieSummary[];
  isChanged: boolean;
  toggleMovie: (movieId: string) => void;
};

/** One side of an offer. A movie that leaves the manager's roster also leaves the selection. */
export function useMovieSelection(
  entries: RosterEntry[],
  managerId: string,
  initialMovieIds: string[] = [],
): MovieSelection {
  const [editedMovieIds, setEditedMovieIds] = useState<string[]>();
  const movieIds = editedMovieIds ?? initialMovieIds;
  const roster = entries.filter((entry) => entry.userId === managerId).map((entry) => entry.movie);
  return {
    roster,
    selectedMovies: roster.filter((movie) => movieIds.includes(movie.id)),
    isChanged: editedMovieIds !== undefined && editedMovieIds.length > 0,
    toggleMovie: (movieId) =>
      setEditedMovieIds(
        movieIds.includes(movieId)
          ? movieIds.filter((id) => id !== movieId)
          : [...movieIds, movieId],
      ),
  };
}
