import type { RowKind } from "@draftinee/contract/imports";

import { groupBy } from "../collections";
import type { ParsedRow } from "../parsing/parsed-row";

/** A row while it is written. Each writer records on it what it found, created or skipped. */
export type RowResult = ParsedRow & {
  movieId?: string;
  entryId?: string;
  /** Set only on the row that created the review. */
  reviewId?: string;
  listId?: string;
  createdKinds: RowKind[];
};

/** The state of a record that exists at most once per movie, such as a watchlist item. */
export type RecordState = { movieId: string; isStored: boolean; isEdited: boolean };

/** A missing record is created by its movie's first row, unless it is missing after an edit. */
export function applyRecordStates(rows: RowResult[], kind: RowKind, states: RecordState[]): void {
  const rowsByMovieId = groupBy(rows, (row) => row.movieId);
  for (const { movieId, isEdited } of states.filter((state) => !state.isStored)) {
    const movieRows = rowsByMovieId.get(movieId) ?? [];
    if (isEdited) {
      for (const row of movieRows) row.skipReason = "removed_by_user";
    } else {
      movieRows[0]?.createdKinds.push(kind);
    }
  }
}

export function listMovieIds(rows: RowResult[]): string[] {
  return [...new Set(rows.flatMap((row) => row.movieId ?? []))];
}

export function filterCreated(rows: RowResult[], kind: RowKind): RowResult[] {
  return rows.filter((row) => row.createdKinds.includes(kind));
}
