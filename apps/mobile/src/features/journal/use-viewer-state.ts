import type { ViewerMovieState } from "@draftinee/contract/journal";

import type { Edit } from "@/shared/outbox/edit";

import { applyViewerEdits, type ViewerState } from "./edits/apply-edits";
import { listEntries, useRecentEntries } from "./use-recent-entries";

/** Applies `edits` to `serverState`. With no `serverState`, the saved diary supplies the entries. */
export function useViewerState(
  movieId: string,
  serverState: ViewerMovieState | undefined,
  edits: Edit[],
): ViewerState {
  const recentQuery = useRecentEntries();
  if (serverState) return applyViewerEdits(movieId, serverState, edits);

  const entries = listEntries(recentQuery);
  return applyViewerEdits(movieId, { entries, rateAction: null, isMarkedWatched: false }, edits);
}
