import type { Movie } from "@draftinee/contract/movies";
import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatRelease, formatRuntime } from "@/features/movies/format-movie";
import { MoviePoster } from "@/features/movies/movie-poster";
import { joinDetails } from "@/shared/i18n/format";
import { Text } from "@/shared/ui/text";

const MAX_DISPLAY_TITLE_LENGTH = 28;

export function MovieHeading({ movie }: { movie: Movie }): ReactNode {
  const { title, runtimeMin, genres, directorNames } = movie;
  return (
    <View style={styles.heading}>
      <MoviePoster movie={movie} width={116} />
      <View style={styles.text}>
        <Text
          role="heading"
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? "title" : "display"}
        >
          {title}
        </Text>
        <Text color="textSecondary" variant="caption">
          {joinDetails(formatRelease(movie), runtimeMin && formatRuntime(runtimeMin), genres[0])}
        </Text>
        <Text color="accent">{directorNames.join(", ")}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "flex-end", flexDirection: "row", gap: space[4], paddingBottom: space[1] },
  text: { flex: 1 },
});
