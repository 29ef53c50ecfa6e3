import { MAX_PAGE_SIZE } from "@draftinee/contract/common";
import type { Draft } from "@draftinee/contract/draft";
import type { MovieSummary } from "@draftinee/contract/movies";
import { MAX_QUEUE_LENGTH } from "@draftinee/domain/draft";
import type { ReactNode } from "react";

import { api } from "@/shared/api/generated-api";
import { useAppDispatch } from "@/shared/runtime/runtime";
import { Button } from "@/shared/ui/button";
import { showToast } from "@/shared/ui/toast";

import { omitDraftedMovies } from "../draft-selectors";
import { t } from "../translator";
import type { DraftQueue } from "../use-draft-queue";

export function QueueWatchlistButton({
  draft,
  queue,
}: {
  draft: Draft;
  queue: DraftQueue;
}): ReactNode {
  const dispatch = useAppDispatch();

  async function loadEligibleMovies(): Promise<MovieSummary[]> {
    const { windowStart: releasedFrom, windowEnd: releasedTo } = draft.league;
    const movies: MovieSummary[] = [];
    let cursor: string | undefined;
    do {
      const request = api.endpoints.listWatchlist.initiate(
        { releasedFrom, releasedTo, cursor, sort: "score", limit: MAX_PAGE_SIZE },
        { forceRefetch: true, subscribe: false },
      );
      const page = await dispatch(request).unwrap();
      movies.push(...page.items.map((item) => item.movie));
      cursor = page.nextCursor ?? undefined;
    } while (cursor && movies.length < MAX_QUEUE_LENGTH);
    return movies;
  }

  async function queueWatchlist(): Promise<void> {
    const availableMovies = omitDraftedMovies(await loadEligibleMovies(), draft.picks);
    if (availableMovies.every(queue.hasMovie)) showToast(t("watchlist_has_none"));
    else queue.addMovies(availableMovies);
  }

  return (
    <Button
      icon="bookmark"
      isCompact
      label={t("queue_watchlist")}
      onPress={queueWatchlist}
      variant="text"
    />
  );
}
