import type { MovieSummary } from "@draftinee/contract/movies";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { MovieRow } from "@/features/movies/movie-row";
import {
  useReplaceDelayedMovieMutation,
  useSearchReplacementsPagesInfiniteQuery,
} from "@/shared/api/generated-api";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Button } from "@/shared/ui/button";
import { useConfirmation } from "@/shared/ui/confirmation";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";
import { Screen } from "@/shared/ui/screen";
import { SearchField } from "@/shared/ui/search-field";
import { Toolbar } from "@/shared/ui/toolbar";

import { t } from "./translator";

export function ReplaceMovieScreen(): ReactNode {
  const { id, movieId } = useLocalSearchParams<{ id: string; movieId: string }>();
  const [query, setQuery] = useState("");
  const moviesQuery = useSearchReplacementsPagesInfiniteQuery({ id, query });
  const [replaceMovie] = useReplaceDelayedMovieMutation();
  const confirmAction = useConfirmation();

  async function confirmReplacement(replacement: MovieSummary): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("replace_confirm_title", { title: replacement.title }),
      message: t("replace_confirm_message"),
      confirmLabel: t("replace"),
    });
    if (!isConfirmed) return;
    await replaceMovie({ id, body: { movieId, replacementId: replacement.id } }).unwrap();
    navigateBack();
  }

  return (
    <Screen title={t("replace_title")}>
      <Toolbar>
        <SearchField label={t("replace_search")} onSearch={setQuery} />
      </Toolbar>
      <PagedList
        key={query}
        keyExtractor={(movie) => movie.id}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            message={t("replace_empty_message")}
            title={t("replace_empty_title")}
          />
        }
        query={moviesQuery}
        renderItem={({ item }) => (
          <MovieRow
            actions={
              <Button
                accessibilityLabel={t("replace_choose_label", { title: item.title })}
                isCompact
                label={t("replace_choose")}
                onPress={() => confirmReplacement(item)}
                variant="secondary"
              />
            }
            movie={item}
            trailing={null}
          />
        )}
      />
    </Screen>
  );
}
