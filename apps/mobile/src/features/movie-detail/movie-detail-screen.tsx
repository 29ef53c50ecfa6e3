import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useGetMovieQuery } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { useColors, useThemeName } from "@/shared/theme/theme";
import { getArtwork } from "@/shared/ui/artwork";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Text } from "@/shared/ui/text";

import { MovieHeading } from "./movie-heading";
import { ScoreCard } from "./score-card";

function MovieBackdrop({ movieId }: { movieId: string }): ReactNode {
  const [topColor] = getArtwork(movieId).gradient;
  const opacity = useThemeName() === "dark" ? 0.6 : 0.3;
  return (
    <LinearGradient
      colors={[topColor, useColors().background]}
      style={[styles.backdrop, { opacity }]}
    />
  );
}

export function MovieDetailScreen(): ReactNode {
  const movieId = useRouteId();
  const movieQuery = useGetMovieQuery({ id: movieId });
  return (
    <Screen backdrop={<MovieBackdrop movieId={movieId} />}>
      <QueryView query={movieQuery}>
        {(movie) => (
          <ScrollContent onRefresh={movieQuery.refetch}>
            <MovieHeading movie={movie} />
            <ScoreCard movie={movie} />
            {movie.synopsis ? <Text>{movie.synopsis}</Text> : null}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { height: 320, left: 0, position: "absolute", right: 0, top: 0 },
});
