import { radius } from "@draftinee/design-tokens";
import { LIST_PREVIEW_MOVIE_COUNT } from "@draftinee/domain/lists";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MoviePoster } from "@/features/movies/movie-poster";
import { joinDetails } from "@/shared/i18n/format";
import { useRowDetails } from "@/shared/outbox/use-row-details";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { useColors } from "@/shared/theme/theme";
import { LinkRow } from "@/shared/ui/link-row";
import type { ListRowProps } from "@/shared/ui/list-row";
import { POSTER_HEIGHT_RATIO } from "@/shared/ui/poster";

import type { LocalListSummary } from "./edits/apply-summary-edits";
import { t } from "./translator";

const POSTER_WIDTH = 44;
const POSTER_OFFSET = 18;

/** The list's first posters, overlapping, with a blank one for each that it lacks. */
function PosterStack({ movies }: { movies: LocalListSummary["previewMovies"] }): ReactNode {
  const { surfaceRaised, background } = useColors();
  const slots = Array.from({ length: LIST_PREVIEW_MOVIE_COUNT }, (_, index) => (
    <View
      key={index}
      style={[
        styles.slot,
        { backgroundColor: surfaceRaised, outlineColor: background, left: index * POSTER_OFFSET },
      ]}
    >
      {movies[index] && <MoviePoster movie={movies[index]} width={POSTER_WIDTH} />}
    </View>
  ));
  return <View style={styles.stack}>{slots.reverse()}</View>;
}

/** By default it opens the list. */
export function ListSummaryRow({
  list,
  ...overrides
}: { list: LocalListSummary } & Partial<ListRowProps>): ReactNode {
  const isOwner = useCurrentUser().id === list.ownerId;
  const details = joinDetails(
    t("film_count", { count: list.itemCount }),
    list.ranked && t("ranked"),
    isOwner ? t(`visibility_${list.visibility}`) : t("by_owner", { name: list.owner.displayName }),
  );
  return (
    <LinkRow
      leading={<PosterStack movies={list.previewMovies} />}
      onPress={() => router.navigate(`/lists/${list.id}`)}
      subtitle={useRowDetails(details, list.syncState)}
      title={list.title}
      {...overrides}
    />
  );
}

const styles = StyleSheet.create({
  stack: {
    height: POSTER_WIDTH * POSTER_HEIGHT_RATIO,
    width: POSTER_WIDTH + POSTER_OFFSET * (LIST_PREVIEW_MOVIE_COUNT - 1),
  },
  slot: {
    borderRadius: radius.poster,
    height: "100%",
    outlineStyle: "solid",
    outlineWidth: 1,
    position: "absolute",
    width: POSTER_WIDTH,
  },
});
