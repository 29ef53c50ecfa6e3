import type { UnmatchedFilm } from "@draftinee/contract/imports";
import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MovieRow } from "@/features/movies/movie-row";
import { useListUnmatchedFilmsPagesInfiniteQuery } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { joinDetails } from "@/shared/i18n/format";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { useColors } from "@/shared/theme/theme";
import { Button } from "@/shared/ui/button";
import { EmptyState } from "@/shared/ui/empty-state";
import { IconButton } from "@/shared/ui/icon-button";
import { PagedList } from "@/shared/ui/paged-list";
import { Screen } from "@/shared/ui/screen";
import { Text } from "@/shared/ui/text";

import { formatFilm } from "./format-film";
import { t } from "./translator";
import { useMatchFilm } from "./use-match-film";

function FilmHeading({ film }: { film: UnmatchedFilm }): ReactNode {
  const { filmKey, title, year, rowCount, candidates } = film;
  const pathname = `/imports/${useRouteId()}/search`;
  const divider = { borderBottomColor: useColors().divider, borderBottomWidth: 1 };
  return (
    <View style={[styles.heading, candidates.length === 0 && divider]}>
      <View style={styles.headingText}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary" variant="caption">
          {joinDetails(
            year ?? t("no_year"),
            t("row_count", { count: rowCount }),
            candidates.length === 0 && t("no_candidates"),
          )}
        </Text>
      </View>
      <IconButton
        icon="search"
        label={t("search_for", { title })}
        onPress={() => router.navigate({ pathname, params: { filmKey, title, year } })}
      />
    </View>
  );
}

function FilmCandidates({ film }: { film: UnmatchedFilm }): ReactNode {
  const matchFilm = useMatchFilm();
  return (
    <View>
      <FilmHeading film={film} />
      {film.candidates.map((movie) => (
        <MovieRow
          actions={
            <Button
              accessibilityLabel={t("match_movie", { film: formatFilm(movie) })}
              isCompact
              label={t("match")}
              onPress={() => matchFilm(film.filmKey, movie)}
              variant="secondary"
            />
          }
          key={movie.id}
          movie={movie}
          trailing={null}
        />
      ))}
    </View>
  );
}

export function UnmatchedFilmsScreen(): ReactNode {
  const filmsQuery = useListUnmatchedFilmsPagesInfiniteQuery({ id: useRouteId() });
  const hasFilms = Boolean(filmsQuery.data?.pages[0]?.items.length);
  return (
    <Screen title={t("matches_title")}>
      <PagedList
        keyExtractor={(film) => film.filmKey}
        ListEmptyComponent={
          <EmptyState
            action={{ label: t("done"), onPress: navigateBack }}
            illustration="projector"
            message={t("all_matched_message")}
            title={t("all_matched_title")}
          />
        }
        ListHeaderComponent={
          hasFilms ? <Text color="textSecondary">{t("matches_intro")}</Text> : null
        }
        query={filmsQuery}
        renderItem={({ item }) => <FilmCandidates film={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", flexDirection: "row", gap: space[3], paddingVertical: space[3] },
  headingText: { flex: 1 },
});
