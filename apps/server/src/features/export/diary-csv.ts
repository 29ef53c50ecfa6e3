import { setImmediate } from "node:timers/promises";

import { stringify } from "csv-stringify/sync";

import { splitIntoBatches } from "#shared/split-into-batches";

import type { DiaryRecord } from "./export-queries";

const HEADER = "tmdbID,imdbID,Title,Year,WatchedDate,Rating,Rewatch,Review\n";
/** Letterboxd's importer refuses a larger file. */
const MAX_FILE_BYTES = 1_000_000;
const RECORDS_PER_CHUNK = 20;

/**
 * The Review column is HTML. A character reference also keeps a leading "=" from starting a
 * formula, with no apostrophe that an importer would take for part of the text.
 */
function encodeReview(text: string): string {
  return text.replace(/[&<>\r]|^[=+\-@＝＋－＠]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function listCells(record: DiaryRecord): unknown[] {
  const { tmdbId, imdbId, title, year, watchedOn, rating, rewatch, review } = record;
  const reviewHtml = review && encodeReview(review);
  return [tmdbId, imdbId, title, year, watchedOn, rating, String(rewatch), reviewHtml];
}

/** Returns the diary in Letterboxd's import format, as one file or as several parts. */
export async function formatDiaryCsvFiles(records: DiaryRecord[]): Promise<string[]> {
  const files = [];
  let file = { text: HEADER, byteCount: HEADER.length };
  for (const batch of splitIntoBatches(records, RECORDS_PER_CHUNK)) {
    await setImmediate();
    const chunk = stringify(batch.map(listCells), { escape_formulas: true, quoted_string: true });
    const byteCount = Buffer.byteLength(chunk);
    if (file.byteCount + byteCount > MAX_FILE_BYTES) {
      files.push(file.text);
      file = { text: HEADER, byteCount: HEADER.length };
    }
    file = { text: file.text + chunk, byteCount: file.byteCount + byteCount };
  }
  return [...files, file.text];
}
