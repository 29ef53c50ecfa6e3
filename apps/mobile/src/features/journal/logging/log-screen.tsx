import { watchDateSchema } from "@draftinee/contract/journal";
import type { MovieSummary } from "@draftinee/contract/movies";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { MovieRow } from "@/features/movies/movie-row";
import { MovieSearchResults } from "@/features/movies/movie-search-results";
import { useGetViewerMovieStateQuery } from "@/shared/api/generated-api";
import { useQueryWithEdits } from "@/shared/outbox/use-offline-query";
import { Screen } from "@/shared/ui/screen";
import { SearchField } from "@/shared/ui/search-field";
import { Toolbar } from "@/shared/ui/toolbar";

import { t } from "../translator";
import { useViewerState } from "../use-viewer-state";
import { EntrySheet } from "./entry-sheet";

type SheetProps = { movie: MovieSummary; date: string | undefined; onDismiss: () => void };

function NewEntrySheet(props: SheetProps): ReactNode {
  const { id } = props.movie;
  const { currentData, edits } = useQueryWithEdits(useGetViewerMovieStateQuery({ id }));
  const viewerState = useViewerState(id, currentData, edits);

  function openDiary(): void {
    props.onDismiss();
    router.dismissTo("/journal?view=diary");
  }

  return <EntrySheet {...props} onSaved={openDiary} viewerState={viewerState} />;
}

export function LogScreen(): ReactNode {
  const date = watchDateSchema.safeParse(useLocalSearchParams().date).data;
  const [query, setQuery] = useState("");
  const [chosenMovie, setChosenMovie] = useState<MovieSummary>();
  return (
    <Screen title={t("log_film")}>
      <Toolbar>
        <SearchField autoFocus label={t("search_films")} onSearch={setQuery} />
      </Toolbar>
      <MovieSearchResults
        query={query}
        renderMovie={(movie) => <MovieRow movie={movie} onPress={() => setChosenMovie(movie)} />}
      />
      {chosenMovie && (
        <NewEntrySheet
          date={date}
          movie={chosenMovie}
          onDismiss={() => setChosenMovie(undefined)}
        />
      )}
    </Screen>
  );
}
