import type { JournalEntry, ViewerMovieState } from "@draftinee/contract/journal";
import type { MovieSummary } from "@draftinee/contract/movies";
import { findCurrentRating } from "@draftinee/domain/journal";

import { getSyncState, type Edit, type SyncState } from "@/shared/outbox/edit";

/** An entry from the server or from the outbox. */
export type DiaryEntry = Omit<JournalEntry, "userId" | "reviewId"> & { syncState?: SyncState };
export type ViewerState = Omit<ViewerMovieState, "entries"> & { entries: DiaryEntry[] };

type SaveEdit = Extract<Edit, { endpointName: "saveJournalEntry" }>;

export const DEFAULT_REVIEW_OPTIONS = { spoiler: false, replyPolicy: "everyone" } as const;

function buildEntry(
  id: string,
  movie: MovieSummary,
  edit: SaveEdit,
  previous: DiaryEntry | undefined,
): DiaryEntry {
  const {
    watchedOn,
    location,
    rating,
    ratedAt,
    rewatch,
    review = previous?.review,
  } = edit.arg.body;
  return {
    id,
    movie,
    movieId: movie.id,
    watchedOn,
    location: location ?? null,
    rating: rating ?? null,
    ratedAt: ratedAt ?? edit.editedAt,
    rewatch: rewatch ?? false,
    review: review ? { ...DEFAULT_REVIEW_OPTIONS, ...review } : null,
    createdAt: previous?.createdAt ?? edit.editedAt,
    syncState: getSyncState(edit),
  };
}

function compareNewestFirst(first: DiaryEntry, second: DiaryEntry): number {
  const getKey = ({ watchedOn, createdAt, id }: DiaryEntry): string => watchedOn + createdAt + id;
  return getKey(first) < getKey(second) ? 1 : -1;
}

/** A refused save still shows, so that its text can be corrected. A refused deletion does not. */
export function applyEntryEdits(entries: DiaryEntry[], edits: Edit[]): DiaryEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const edit of edits) {
    if (edit.endpointName === "saveJournalEntry") {
      const { id } = edit.arg.body;
      const movie = edit.movies?.[0];
      if (id && movie) entriesById.set(id, buildEntry(id, movie, edit, entriesById.get(id)));
    } else if (edit.endpointName === "deleteJournalEntry" && getSyncState(edit) !== "refused") {
      entriesById.delete(edit.arg.id);
    }
  }
  return [...entriesById.values()].sort(compareNewestFirst);
}

export function applyViewerEdits(
  movieId: string,
  state: Omit<ViewerState, "rating">,
  edits: Edit[],
): ViewerState {
  let { rateAction, isMarkedWatched } = state;
  for (const edit of edits) {
    if (getSyncState(edit) === "refused") continue;
    if (edit.endpointName === "rateMovie" && edit.arg.id === movieId) {
      rateAction = { rating: edit.arg.body.rating, ratedAt: edit.editedAt };
    } else if (edit.endpointName === "markWatched" && edit.arg.id === movieId) {
      isMarkedWatched = edit.arg.body.watched;
    }
  }
  const entries = applyEntryEdits(state.entries, edits).filter(
    (entry) => entry.movieId === movieId,
  );
  const rating = findCurrentRating(entries, rateAction)?.rating ?? null;
  return { entries, rating, rateAction, isMarkedWatched };
}
