import type { FilmmakerDetail, FilmographyItem } from "@draftinee/contract/filmmakers";
import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatRelease } from "@/features/movies/format-movie";
import { MovieRow } from "@/features/movies/movie-row";
import { SubjectThoughts } from "@/features/thoughts/subject-thoughts";
import { useGetFilmmakerQuery } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { joinDetails } from "@/shared/i18n/format";
import { Button } from "@/shared/ui/button";
import { EmptyState } from "@/shared/ui/empty-state";
import { Footer } from "@/shared/ui/footer";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { SegmentedControl } from "@/shared/ui/segmented-control";
import { TmdbNotice } from "@/shared/ui/tmdb-notice";
import { VirtualList } from "@/shared/ui/virtual-list";

import { FilmmakerHeading } from "./filmmaker-heading";
import { t } from "./translator";

const VIEWS = ["films", "thoughts"] as const;

function FilmographyRow({ movie }: { movie: FilmographyItem }): ReactNode {
  const roleNames = movie.roles.map((role) => t(role)).join(", ");
  return (
    <MovieRow
      movie={movie}
      subtitle={joinDetails(formatRelease(movie), roleNames, movie.isWatched && t("watched"))}
    />
  );
}

function FilmmakerLists({
  filmmaker,
  onRefresh,
}: {
  filmmaker: FilmmakerDetail;
  onRefresh: () => unknown;
}): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]>("films");
  const header = (
    <View style={styles.header}>
      <FilmmakerHeading filmmaker={filmmaker} />
      <SegmentedControl
        onChange={setView}
        segments={VIEWS.map((value) => ({ value, label: t(value) }))}
        value={view}
      />
    </View>
  );
  if (view === "thoughts") {
    return <SubjectThoughts header={header} subjectId={filmmaker.id} subjectType="filmmaker" />;
  }
  return (
    <VirtualList
      data={filmmaker.filmography}
      keyExtractor={(movie) => movie.id}
      ListEmptyComponent={
        <EmptyState
          illustration="projector"
          message={t("no_films_message")}
          title={t("no_films_title")}
        />
      }
      ListFooterComponent={<TmdbNotice />}
      ListFooterComponentStyle={styles.notice}
      ListHeaderComponent={header}
      onRefresh={onRefresh}
      renderItem={({ item }) => <FilmographyRow movie={item} />}
    />
  );
}

export function FilmmakerScreen(): ReactNode {
  const filmmakerQuery = useGetFilmmakerQuery({ id: useRouteId() });
  return (
    <Screen>
      <QueryView query={filmmakerQuery}>
        {(filmmaker) => (
          <>
            <FilmmakerLists filmmaker={filmmaker} onRefresh={filmmakerQuery.refetch} />
            <Footer>
              <Button
                label={t("post_thought")}
                onPress={() =>
                  router.push(`/thoughts/new?subjectType=filmmaker&subjectId=${filmmaker.id}`)
                }
              />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space[3], paddingBottom: space[2] },
  notice: { paddingTop: space[4] },
});
