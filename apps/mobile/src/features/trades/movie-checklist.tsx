import { radius } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MoviePoster } from "@/features/movies/movie-poster";
import { MovieRow } from "@/features/movies/movie-row";
import { useColors } from "@/shared/theme/theme";
import { Icon } from "@/shared/ui/icon";

import type { MovieSelection } from "./use-movie-selection";

function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { action, outline } = useColors();
  const colorStyle = isChecked
    ? { backgroundColor: action, borderColor: action }
    : { borderColor: outline };
  return (
    <View style={[styles.mark, colorStyle]}>
      {isChecked && <Icon color="onAction" name="check" size={16} />}
    </View>
  );
}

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

const styles = StyleSheet.create({
  mark: {
    alignItems: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    height: 22,
    justifyContent: "center",
    width: 22,
  },
});
