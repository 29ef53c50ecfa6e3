import { useState, type ReactNode } from "react";

import { MovieSearchResults } from "@/features/movies/movie-search-results";
import { FollowableUserRow } from "@/features/relationships/followable-user-row";
import { UserSearchResults } from "@/features/users/user-search-results";
import { useRouteOption } from "@/shared/hooks/use-route-option";
import { Screen } from "@/shared/ui/screen";
import { SearchField } from "@/shared/ui/search-field";
import { Section } from "@/shared/ui/section";
import { SegmentedControl } from "@/shared/ui/segmented-control";
import { Toolbar } from "@/shared/ui/toolbar";

import { FilmmakerSearchResults } from "./filmmaker-search-results";
import { t } from "./translator";

const VIEWS = ["movies", "members", "filmmakers"] as const;

export function SearchScreen(): ReactNode {
  const [view, selectView] = useRouteOption("view", VIEWS);
  const [query, setQuery] = useState("");
  return (
    <Screen title={t("title")}>
      <Toolbar>
        <SearchField autoFocus label={t(`${view}_label`)} onSearch={setQuery} />
        <SegmentedControl
          onChange={selectView}
          segments={VIEWS.map((value) => ({ value, label: t(value) }))}
          value={view}
        />
        {!query && <Section title={t(`${view}_browse`)} />}
      </Toolbar>
      {view === "movies" && <MovieSearchResults query={query} />}
      {view === "members" && (
        <UserSearchResults query={query} renderUser={(user) => <FollowableUserRow user={user} />} />
      )}
      {view === "filmmakers" && <FilmmakerSearchResults query={query} />}
    </Screen>
  );
}
