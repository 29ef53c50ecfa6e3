import type { MovieSummary } from "@draftinee/contract/movies";
import { gutter, radius, space } from "@draftinee/design-tokens";
import { MAX_TOP_MOVIE_COUNT } from "@draftinee/domain/users";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MoviePoster } from "@/features/movies/movie-poster";
import { useColors } from "@/shared/theme/theme";
import { Icon } from "@/shared/ui/icon";
import { POSTER_HEIGHT_RATIO } from "@/shared/ui/poster";
import { Section } from "@/shared/ui/section";
import { Touchable } from "@/shared/ui/touchable";

import { t } from "./translator";

const POSTER_GAP = space[2];

function EmptySlot({ width }: { width: number }): ReactNode {
  return (
    <Touchable
      aria-label={t("top_movies_add")}
      onPress={() => router.push("/profile/top-movies")}
      style={[styles.emptySlot, { borderColor: useColors().outline, width }]}
    >
      <Icon color="textSecondary" name="add" />
    </Touchable>
  );
}

type Props = {
  movies: MovieSummary[];
  /** Shows each unused slot as a button that opens the editor. */
  isEditable: boolean;
};

export function TopMovies({ movies, isEditable }: Props): ReactNode {
  const rowWidth = useWindowDimensions().width - 2 * gutter;
  const posterWidth = (rowWidth + POSTER_GAP) / MAX_TOP_MOVIE_COUNT - POSTER_GAP;
  const emptySlotCount = isEditable ? MAX_TOP_MOVIE_COUNT - movies.length : 0;
  if (movies.length === 0 && !isEditable) return null;

  return (
    <Section title={t("top_movies")}>
      <View style={styles.row}>
        {movies.map((movie) => (
          <Touchable
            aria-label={movie.title}
            key={movie.id}
            onPress={() => router.push(`/movies/${movie.id}`)}
          >
            <MoviePoster movie={movie} width={posterWidth} />
          </Touchable>
        ))}
        {Array.from({ length: emptySlotCount }, (_, index) => (
          <EmptySlot key={index} width={posterWidth} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: POSTER_GAP },
  emptySlot: {
    alignItems: "center",
    aspectRatio: 1 / POSTER_HEIGHT_RATIO,
    borderRadius: radius.poster,
    borderStyle: "dashed",
    borderWidth: 1,
    justifyContent: "center",
  },
});
