import type { MovieSummary } from "@draftinee/contract/movies";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { formatScore, joinDetails } from "@/shared/i18n/format";
import { ListRow, type ListRowProps } from "@/shared/ui/list-row";
import { Text } from "@/shared/ui/text";

import { formatRelease } from "./format-movie";
import { MoviePoster } from "./movie-poster";
import { t } from "./translator";

/** By default it shows the year, the director and the score, and opens Movie detail. */
export function MovieRow({
  movie,
  ...overrides
}: { movie: MovieSummary } & Partial<ListRowProps>): ReactNode {
  return (
    <ListRow
      leading={<MoviePoster movie={movie} />}
      onPress={() => router.navigate(`/movies/${movie.id}`)}
      subtitle={joinDetails(formatRelease(movie), movie.directorNames[0])}
      title={movie.title}
      trailing={
        <Text
          accessibilityLabel={movie.aggregate === null ? t("no_score") : undefined}
          variant="figure"
        >
          {formatScore(movie.aggregate)}
        </Text>
      }
      {...overrides}
    />
  );
}
