import type { MovieSummary } from "@draftinee/contract/movies";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { MovieRow } from "@/features/movies/movie-row";
import { MovieSearchResults } from "@/features/movies/movie-search-results";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { useConfirmation } from "@/shared/ui/confirmation";
import { Screen } from "@/shared/ui/screen";
import { SearchField } from "@/shared/ui/search-field";
import { Text } from "@/shared/ui/text";
import { Toolbar } from "@/shared/ui/toolbar";

import { formatFilm } from "./format-film";
import { t } from "./translator";
import { useMatchFilm } from "./use-match-film";

type Params = { filmKey: string; title: string; year?: string };

/** Until the user types, it searches for the title in their file. */
export function MatchSearchScreen(): ReactNode {
  const { filmKey, title, year } = useLocalSearchParams<Params>();
  const [query, setQuery] = useState("");
  const confirmAction = useConfirmation();
  const matchFilm = useMatchFilm();
  const source = formatFilm({ title, year: Number(year) || null });

  async function chooseMovie(movie: MovieSummary): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("confirm_match_title"),
      message: t("confirm_match_message", { source, target: formatFilm(movie) }),
      confirmLabel: t("match"),
    });
    if (!isConfirmed) return;
    await matchFilm(filmKey, movie);
    navigateBack();
  }

  return (
    <Screen title={t("search_title")}>
      <Toolbar>
        <Text color="textSecondary" numberOfLines={2}>
          {t("search_hint", { film: source })}
        </Text>
        <SearchField label={t("search_films")} onSearch={setQuery} />
      </Toolbar>
      <MovieSearchResults
        query={query || title}
        renderMovie={(movie) => (
          <MovieRow movie={movie} onPress={() => chooseMovie(movie)} trailing={null} />
        )}
      />
    </Screen>
  );
}
