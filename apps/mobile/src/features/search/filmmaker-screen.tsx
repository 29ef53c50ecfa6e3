import type { FilmmakerDetail, FilmographyItem } from "@draftinee/contract/filmmakers";
import { space } from "@draftinee/design-tokens";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatRelease } from "@/features/movies/format-movie";
import { MovieRow } from "@/features/movies/movie-row";
import { PostThoughtFooter } from "@/features/thoughts/post-thought-footer";
import { SubjectThoughts } from "@/features/thoughts/subject-thoughts";
import {
  useGetFilmmakerQuery,
  useListSubjectThoughtsPagesInfiniteQuery,
} from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { joinDetails } from "@/shared/i18n/format";
import { EmptyState } from "@/shared/ui/empty-state";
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

type ListsProps = { filmmaker: FilmmakerDetail; onRefresh: () => unknown };

function FilmmakerLists({ filmmaker, onRefresh }: ListsProps): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]>("films");
  const subjectKey = { subjectType: "filmmaker", subjectId: filmmaker.id } as const;
  // Loaded in advance, because a list that is still loading would hide the header.
  useListSubjectThoughtsPagesInfiniteQuery(subjectKey);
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
  if (view === "thoughts") return <SubjectThoughts {...subjectKey} header={header} />;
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
            <PostThoughtFooter subjectId={filmmaker.id} subjectType="filmmaker" />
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
