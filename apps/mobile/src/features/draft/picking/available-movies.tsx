import type { Draft } from "@draftinee/contract/draft";
import type { MovieSummary } from "@draftinee/contract/movies";
import { useState, type ReactNode } from "react";

import { EmptyState } from "@/shared/ui/empty-state";
import { IconButton } from "@/shared/ui/icon-button";
import { PagedList } from "@/shared/ui/paged-list";
import { SearchField } from "@/shared/ui/search-field";
import { Toolbar } from "@/shared/ui/toolbar";

import { t } from "../translator";
import type { DraftQueue } from "../use-draft-queue";
import { DraftMovieRow, type MovieSelection } from "./draft-movie-row";
import { useAvailableMovies } from "./use-available-movies";

type Props = { draft: Draft; queue: DraftQueue; selection: MovieSelection | undefined };

function QueueToggle({ movie, queue }: { movie: MovieSummary; queue: DraftQueue }): ReactNode {
  const isQueued = queue.hasMovie(movie);
  return (
    <IconButton
      color={isQueued ? "accent" : "textSecondary"}
      icon={isQueued ? "listAdded" : "listAdd"}
      isPlain
      label={t(isQueued ? "remove_from_queue" : "add_to_queue", { title: movie.title })}
      onPress={() => (isQueued ? queue.removeMovie(movie) : queue.addMovies([movie]))}
    />
  );
}

export function AvailableMovies({ draft, queue, selection }: Props): ReactNode {
  const [query, setQuery] = useState("");
  const moviesQuery = useAvailableMovies(draft, query);
  const count = Math.max(0, draft.eligibleCount - draft.picks.length);
  return (
    <>
      <Toolbar>
        <SearchField label={t("search", { count })} onSearch={setQuery} />
      </Toolbar>
      <PagedList
        key={query}
        keyExtractor={(movie) => movie.id}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            message={t("no_match_message")}
            title={t("no_match_title")}
          />
        }
        query={moviesQuery}
        renderItem={({ item }) => (
          <DraftMovieRow
            actions={<QueueToggle movie={item} queue={queue} />}
            isSelected={item.id === selection?.movieId}
            movie={item}
            onSelect={selection?.onSelect}
          />
        )}
      />
    </>
  );
}
