import type { RowKind, RowWarning, SkipReason } from "@draftinee/contract/imports";
import { getDateInTimeZone } from "@draftinee/domain/journal";

import { groupWithoutBlocking, mapWithoutBlocking } from "../collections";
import {
  convertHtmlToText,
  isFilmType,
  isFormulaError,
  isRatingSavedAsDate,
  parseBoolean,
  parseImdbId,
  parseInteger,
  parseRating,
  parseYear,
  truncateText,
  unescapeFormula,
} from "./cell-values";
import { getCell, type Column, type CsvRecord, type CsvTable } from "./csv-table";
import { convertToTimestamp, createDateReader, type DateReader } from "./dates";
import type { FilmReference, ParsedRow } from "./parsed-row";

export const MAX_KEY_LENGTH = 300;
/** A file has no time zone, so a date is in the future only if it is in the future at UTC+14. */
const EARLIEST_TIME_ZONE = "Pacific/Kiritimati";

export function parseFilmReference(table: CsvTable, record: CsvRecord): FilmReference {
  const imdbId = parseImdbId(getCell(table, record, "imdbId"));
  const tmdbId = parseInteger(getCell(table, record, "tmdbId"));
  const title = unescapeFormula(getCell(table, record, "title")) || String(imdbId ?? tmdbId ?? "");
  const year = parseYear(getCell(table, record, "year"));
  return { title: truncateText(title, MAX_KEY_LENGTH), year, imdbId, tmdbId };
}

function parseValues(
  table: CsvTable,
  record: CsvRecord,
  readDate: DateReader,
): Omit<ParsedRow, "kind"> {
  const readCell = (column: Column): string => getCell(table, record, column);
  const watchedOn = readDate(record, "watchedDate");
  const recordedOn = readDate(record, "recordedDate") ?? readDate(record, "ratedDate") ?? watchedOn;
  const body = convertHtmlToText(readCell("review"));
  return {
    filePath: table.path,
    rowNumber: record.rowNumber,
    sourceKey: truncateText(readCell("uri"), MAX_KEY_LENGTH) || undefined,
    recordedAt: recordedOn && convertToTimestamp(recordedOn, record.rowNumber),
    watchedOn,
    rating: parseRating(readCell("rating"), 5) ?? parseRating(readCell("rating10"), 10),
    rewatch: parseBoolean(readCell("rewatch")),
    review: body ? { body } : undefined,
    ...parseFilmReference(table, record),
  };
}

export function findTitleSkipReason(title: string | undefined): SkipReason | undefined {
  if (!title) return "missing_title";
  return isFormulaError(title) ? "altered_by_spreadsheet" : undefined;
}

function findSkipReason(
  table: CsvTable,
  record: CsvRecord,
  { title, watchedOn }: Partial<ParsedRow>,
  today: string,
): SkipReason | undefined {
  const readCell = (column: Column): string => getCell(table, record, column);
  // An unquoted delimiter moves every later value into the wrong column.
  if (record.cells.slice(table.columns.length).some(Boolean)) return "extra_cells";
  if (!isFilmType(readCell("titleType"))) return "not_a_film";
  // Without the value the row would be imported, and the original file could no longer add it.
  if (isRatingSavedAsDate(readCell("rating")) || isFormulaError(readCell("review"))) {
    return "altered_by_spreadsheet";
  }
  if (!watchedOn && readCell("watchedDate")) return "invalid_date";
  if (watchedOn && watchedOn > today) return "future_date";
  return findTitleSkipReason(title);
}

function findWarning(
  table: CsvTable,
  record: CsvRecord,
  { rating, review, watchedOn }: Partial<ParsedRow>,
): RowWarning | undefined {
  const ratingText = getCell(table, record, "rating") || getCell(table, record, "rating10");
  if (ratingText && !rating) return "invalid_rating";
  if (!watchedOn && !review && table.columns.includes("watchedDate")) return "missing_watch_date";
  return undefined;
}

/** A row that lacks the values of its file's kind is imported as what it does have. */
function getRowKind(fileKind: RowKind, { watchedOn, review, rating }: Partial<ParsedRow>): RowKind {
  if (watchedOn || fileKind === "watchlist") return fileKind;
  if (review) return "review";
  return rating ? "rating" : "watched";
}

/** Keys a viewing by its date and its index on that date, unless its URI identifies the entry. */
async function assignViewingKeys(table: CsvTable, rows: ParsedRow[]): Promise<ParsedRow[]> {
  // Letterboxd's import format has no Date column, and its URI can be the film's.
  const isLetterboxdExport = table.columns.includes("recordedDate");
  const rowsByUri = await groupWithoutBlocking(rows, (row) => row.sourceKey);
  const viewingCounts = new Map<string, number>();
  return mapWithoutBlocking(rows, (row) => {
    const hasUniqueUri = row.sourceKey && rowsByUri.get(row.sourceKey)?.length === 1;
    if (!row.watchedOn || (isLetterboxdExport && hasUniqueUri)) return row;

    const viewingKey = `${row.title}:${row.year}:${row.watchedOn}`;
    const viewingIndex = viewingCounts.get(viewingKey) ?? 0;
    viewingCounts.set(viewingKey, viewingIndex + 1);
    return { ...row, sourceKey: `${viewingKey}:${viewingIndex}` };
  });
}

/** Parses a diary, reviews, ratings, watched or watchlist table. */
export async function parseFilmRows(table: CsvTable, fileKind: RowKind): Promise<ParsedRow[]> {
  const readDate = await createDateReader(table);
  const today = getDateInTimeZone(new Date(), EARLIEST_TIME_ZONE);
  const rows = await mapWithoutBlocking(table.records, (record) => {
    const values = parseValues(table, record, readDate);
    return {
      kind: getRowKind(fileKind, values),
      skipReason: findSkipReason(table, record, values, today),
      warning: findWarning(table, record, values),
      ...values,
    };
  });
  return assignViewingKeys(table, rows);
}
