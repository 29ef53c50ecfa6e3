import { useState, type ReactNode } from "react";

import { MovieSearchResults } from "@/features/movies/movie-search-results";
import { Screen } from "@/shared/ui/screen";
import { SearchField } from "@/shared/ui/search-field";
import { Toolbar } from "@/shared/ui/toolbar";

import { t } from "./translator";

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState("");
  return (
    <Screen title={t("title")}>
      <Toolbar>
        <SearchField autoFocus label={t("movies_label")} onSearch={setQuery} />
      </Toolbar>
      <MovieSearchResults query={query} />
    </Screen>
  );
}
