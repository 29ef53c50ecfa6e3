import type { Movie, MovieSummary } from "@draftinee/contract/movies";
import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { formatRelease, formatRuntime } from "@/features/movies/format-movie";
import { MoviePoster } from "@/features/movies/movie-poster";
import { joinDetails } from "@/shared/i18n/format";
import { PosterHeading } from "@/shared/ui/poster-heading";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

type Props = { movie: MovieSummary & Partial<Pick<Movie, "genres" | "credits">> };

export function MovieHeading({ movie }: Props): ReactNode {
  const { title, runtimeMin, genres, directorNames, credits = [] } = movie;
  const directors = credits.filter(({ role }) => role === "director");
  return (
    <PosterHeading poster={<MoviePoster movie={movie} width={116} />} title={title}>
      <Text color="textSecondary" variant="caption">
        {joinDetails(formatRelease(movie), runtimeMin && formatRuntime(runtimeMin), genres?.[0])}
      </Text>
      {directors.map(({ id, name }) => (
        <Touchable
          hitSlop={space[3]}
          key={id}
          onPress={() => router.navigate(`/filmmakers/${id}`)}
          role="link"
        >
          <Text color="accent">{name}</Text>
        </Touchable>
      ))}
      {directors.length === 0 && <Text>{directorNames.join(", ")}</Text>}
    </PosterHeading>
  );
}
