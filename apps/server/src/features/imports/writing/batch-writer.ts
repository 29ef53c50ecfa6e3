import { rowKindSchema } from "@draftinee/contract/imports";

import type { Transaction } from "#shared/database/connection";
import { splitIntoBatches } from "#shared/split-into-batches";

import { groupBy, groupWithoutBlocking } from "../collections";
import type { ImportKey } from "../import-queries";
import { insertImportRows, type ImportRowRecord } from "../import-row-queries";
import { identifyFilm } from "../matching/film-key";
import { needsMovie, type MatchedRow } from "../matching/match-service";
import type { ParsedRow } from "../parsing/parsed-row";
import { writeEntries } from "./entry-writer";
import { writeListItems, writeLists } from "./list-writers";
import { writeFavorites, writeMarks, writeRatings } from "./movie-record-writers";
import { writeReviews } from "./review-writer";
import type { RowResult } from "./row-result";

const BATCH_SIZE = 500;

/** The app's caches that hold what an import writes. */
export const IMPORTED_DATA_TAGS = ["imports", "journal", "reviews", "watchlist", "lists", "users"];

type Writer = {
  accepts: (row: RowResult) => unknown;
  write: (transaction: Transaction, key: ImportKey, rows: RowResult[]) => Promise<void>;
};

/** One row can reach several writers, such as a viewing with a review. */
const WRITERS: Writer[] = [
  { accepts: (row) => row.watchedOn, write: writeEntries },
  { accepts: (row) => row.review, write: writeReviews },
  { accepts: (row) => row.rating && !row.watchedOn, write: writeRatings },
  { accepts: (row) => row.kind === "watched", write: writeMarks.bind(null, "watched") },
  { accepts: (row) => row.kind === "watchlist", write: writeMarks.bind(null, "watchlist") },
  { accepts: (row) => row.kind === "list", write: writeLists },
  { accepts: (row) => row.kind === "list_item", write: writeListItems },
  { accepts: (row) => row.kind === "favorite", write: writeFavorites },
];

/**
 * Yields batches in writing order, each of one kind and one file. A film's rows are adjacent, so
 * that its stored entries are read once however many viewings it has.
 */
export async function* generateBatches<Row extends ParsedRow>(rows: Row[]): AsyncGenerator<Row[]> {
  const rowsByKind = groupBy(rows, (row) => row.kind);
  for (const kind of rowKindSchema.options) {
    for (const fileRows of groupBy(rowsByKind.get(kind) ?? [], (row) => row.filePath).values()) {
      const rowsByTitle = await groupWithoutBlocking(fileRows, (row) => row.title);
      yield* splitIntoBatches([...rowsByTitle.values()].flat(), BATCH_SIZE);
    }
  }
}

function buildRowRecord(row: RowResult): ImportRowRecord {
  if (row.createdKinds.length > 0) return { ...row, status: "imported", skipReason: undefined };
  if (row.skipReason) return { ...row, status: "skipped", warning: undefined };
  if (row.movieId || !needsMovie(row)) return { ...row, status: "present" };
  return { ...row, ...identifyFilm(row), status: "unmatched", warning: undefined, parsedRow: row };
}

/**
 * Writes one batch from `generateBatches`, and each row's result. Call it under the user's lock,
 * which serializes it with journal edits, other imports and account deletion.
 */
export async function writeBatch(
  transaction: Transaction,
  key: ImportKey,
  rows: MatchedRow[],
): Promise<void> {
  const results = rows.map((row): RowResult => ({ ...row, createdKinds: [] }));
  for (const { accepts, write } of WRITERS) {
    const acceptedRows = results.filter(
      (row) => accepts(row) && !row.skipReason && (row.movieId || !needsMovie(row)),
    );
    if (acceptedRows.length > 0) await write(transaction, key, acceptedRows);
  }
  await insertImportRows(transaction, key, results.map(buildRowRecord));
}
