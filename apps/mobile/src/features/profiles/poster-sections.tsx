import type { MovieSummary } from "@draftinee/contract/movies";
import type { Profile } from "@draftinee/contract/profiles";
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
import { StarRating } from "@/shared/ui/star-rating";
import { Touchable } from "@/shared/ui/touchable";

import { t } from "./translator";

const POSTER_GAP = space[2];

function usePosterWidth(): number {
  const rowWidth = useWindowDimensions().width - 2 * gutter;
  return (rowWidth + POSTER_GAP) / MAX_TOP_MOVIE_COUNT - POSTER_GAP;
}

function PosterLink({ movie }: { movie: MovieSummary }): ReactNode {
  return (
    <Touchable aria-label={movie.title} onPress={() => router.navigate(`/movies/${movie.id}`)}>
      <MoviePoster movie={movie} width={usePosterWidth()} />
    </Touchable>
  );
}

function EmptySlot(): ReactNode {
  return (
    <Touchable
      aria-label={t("top_movies_add")}
      onPress={() => router.navigate("/profile/top-movies")}
      style={[styles.emptySlot, { borderColor: useColors().outline, width: usePosterWidth() }]}
    >
      <Icon color="textSecondary" name="add" />
    </Touchable>
  );
}

type TopMoviesProps = {
  movies: MovieSummary[];
  /** Shows each unused slot as a button that opens the editor. */
  isEditable: boolean;
};

export function TopMovies({ movies, isEditable }: TopMoviesProps): ReactNode {
  const emptySlotCount = isEditable ? MAX_TOP_MOVIE_COUNT - movies.length : 0;
  if (movies.length === 0 && !isEditable) return null;

  return (
    <Section title={t("top_movies")}>
      <View style={styles.row}>
        {movies.map((movie) => (
          <PosterLink key={movie.id} movie={movie} />
        ))}
        {Array.from({ length: emptySlotCount }, (_, index) => (
          <EmptySlot key={index} />
        ))}
      </View>
    </Section>
  );
}

export function RecentViewings({ viewings }: { viewings: Profile["recentViewings"] }): ReactNode {
  if (viewings.length === 0) return null;
  return (
    <Section title={t("recent_viewings")}>
      <View style={styles.row}>
        {viewings.map(({ id, movie, rating }) => (
          <View key={id} style={styles.viewing}>
            <PosterLink movie={movie} />
            {rating ? <StarRating rating={rating} size={12} /> : null}
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: POSTER_GAP },
  viewing: { gap: space[1] },
  emptySlot: {
    alignItems: "center",
    aspectRatio: 1 / POSTER_HEIGHT_RATIO,
    borderRadius: radius.poster,
    borderStyle: "dashed",
    borderWidth: 1,
    justifyContent: "center",
  },
});
