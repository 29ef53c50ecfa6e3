import type { ReactNode } from "react";
import { View } from "react-native";

import { MoviePoster } from "@/features/movies/movie-poster";
import { MovieRow } from "@/features/movies/movie-row";
import { CheckMark } from "@/shared/ui/check-mark";

import type { MovieSelection } from "./use-movie-selection";

export function MovieChecklist({ selection }: { selection: MovieSelection }): ReactNode {
  return (
    <View>
      {selection.roster.map((movie) => {
        const isSelected = selection.selectedMovies.includes(movie);
        return (
          <MovieRow
            isSelected={isSelected}
            key={movie.id}
            leading={
              <>
                <CheckMark isChecked={isSelected} />
                <MoviePoster movie={movie} />
              </>
            }
            movie={movie}
            onPress={() => selection.toggleMovie(movie.id)}
          />
        );
      })}
    </View>
  );
}
