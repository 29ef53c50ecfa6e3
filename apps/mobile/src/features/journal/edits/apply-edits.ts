import type { JournalEntry, ViewerMovieState } from "@draftinee/contract/journal";
import type { MovieSummary } from "@draftinee/contract/movies";
import { findCurrentRating } from "@draftinee/domain/journal";

import { getSyncState, type Edit, type Local } from "@/shared/outbox/edit";

/** An entry from the server or from the outbox. */
export type LocalEntry = Local<Omit<JournalEntry, "userId" | "reviewId">>;
export type ViewerState = Omit<ViewerMovieState, "entries"> & { entries: LocalEntry[] };

type SaveEdit = Extract<Edit, { endpointName: "saveJournalEntry" }>;

export const DEFAULT_REVIEW_OPTIONS = { spoiler: false, replyPolicy: "everyone" } as const;

function buildEntry(
  id: string,
  movie: MovieSummary,
  edit: SaveEdit,
  previous: LocalEntry | undefined,
): LocalEntry {
  const { body } = edit.arg;
  const review = body.review === undefined ? previous?.review : body.review;
  return {
    id,
    movie,
    movieId: movie.id,
    watchedOn: body.watchedOn,
    location: body.location ?? null,
    rating: body.rating ?? null,
    ratedAt: body.ratedAt ?? edit.editedAt,
    rewatch: body.rewatch ?? false,
    review: review ? { ...DEFAULT_REVIEW_OPTIONS, ...review } : null,
    createdAt: body.createdAt ?? edit.editedAt,
    syncState: getSyncState(edit),
  };
}

function compareNewestFirst(first: LocalEntry, second: LocalEntry): number {
  const getKey = ({ watchedOn, createdAt, id }: LocalEntry): string => watchedOn + createdAt + id;
  return getKey(first) < getKey(second) ? 1 : -1;
}

/** A refused save still shows, so that its text can be corrected. A refused deletion does not. */
export function applyEntryEdits(entries: LocalEntry[], edits: Edit[]): LocalEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const edit of edits) {
    if (edit.endpointName === "saveJournalEntry") {
      const { id } = edit.arg.body;
      const { movie } = edit;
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
