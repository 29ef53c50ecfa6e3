import { isUtf8 } from "node:buffer";
import path from "node:path/posix";

import type { RowKind, SkipReason } from "@draftinee/contract/imports";

import { BadRequestError } from "#shared/http/errors";

import { mapWithoutBlocking } from "../collections";
import { truncateText } from "./cell-values";
import { getCell, readCsvTable, type Column, type CsvTable } from "./csv-table";
import { MAX_KEY_LENGTH, parseFilmReference, parseFilmRows } from "./film-rows";
import { parseListRows } from "./list-rows";
import type { ParsedRow, SourceFile } from "./parsed-row";

/** These files have the same names and headers as the ones with live data. */
const SKIPPED_PATHS: [RegExp, SkipReason][] = [
  [/(^|\/)deleted\/(lists\/)?[^/]+$/i, "deleted_at_source"],
  [/(^|\/)orphaned\/[^/]+$/i, "orphaned_at_source"],
  [/(^|\/)likes\/[^/]+$/i, "like"],
];

/** Refuses a single CSV. In a zip, the file is reported as skipped. */
export class UnrecognizedFileError extends BadRequestError {}

function hasAnyColumn(table: CsvTable, ...columns: Column[]): boolean {
  return columns.some((column) => table.columns.includes(column));
}

function findFileSkipReason(table: CsvTable): SkipReason | undefined {
  const skipReason = SKIPPED_PATHS.find(([pattern]) => pattern.test(table.path))?.[1];
  if (skipReason || hasAnyColumn(table, "title") || !hasAnyColumn(table, "content")) {
    return skipReason;
  }
  return hasAnyColumn(table, "comment") ? "comment" : "like";
}

/** The first header of a list file is that of its preamble, unless the preamble was removed. */
function isListTable(table: CsvTable): boolean {
  if (hasAnyColumn(table, "imdbId", "watchedDate") || !hasAnyColumn(table, "title")) return false;
  const isPreamble = hasAnyColumn(table, "description") && !hasAnyColumn(table, "year");
  return isPreamble || hasAnyColumn(table, "position");
}

/** The last keyword decides, because Google Sheets names a download "<workbook> - <sheet>.csv". */
function findFileNameKeyword(table: CsvTable): string | undefined {
  const fileName = path.basename(table.path).toLowerCase();
  return fileName.match(/diary|review|rating|watchlist|watched/g)?.at(-1);
}

function getFileKind(table: CsvTable): RowKind {
  const keyword = findFileNameKeyword(table);
  if (!hasAnyColumn(table, "title", "imdbId", "tmdbId")) {
    throw new UnrecognizedFileError(`${table.path} has no Name or Title column`);
  }
  if (hasAnyColumn(table, "review") && keyword === "review") return "review";
  if (hasAnyColumn(table, "watchedDate")) return "entry";
  if (
    hasAnyColumn(table, "rewatch") ||
    (keyword === "diary" && !hasAnyColumn(table, "ratedDate"))
  ) {
    throw new UnrecognizedFileError(`${table.path} has no Watched Date column`);
  }
  if (hasAnyColumn(table, "imdbId") && hasAnyColumn(table, "position")) {
    // Until 2017, IMDb's ratings had the same columns as its watchlist.
    return keyword === "rating" ? "rating" : "watchlist";
  }
  if (keyword === "watchlist") return "watchlist";
  if (hasAnyColumn(table, "rating", "rating10", "review")) return "rating";
  if (keyword === "watched") return "watched";
  throw new UnrecognizedFileError(
    `${table.path} could be films that you watched, liked or want to watch. Rename it watched.csv or watchlist.csv and try again.`,
  );
}

/** A favorite has only a URI, which is its title until another file names the film. */
function parseFavoriteRows(table: CsvTable): ParsedRow[] {
  const [record] = table.records;
  const uris = record ? getCell(table, record, "favoriteFilms").match(/[^,\s]+/g) : null;
  return (uris ?? []).map((uri, index) => ({
    kind: "favorite",
    filePath: table.path,
    rowNumber: index + 1,
    title: truncateText(uri, MAX_KEY_LENGTH),
    sourceKey: truncateText(uri, MAX_KEY_LENGTH),
  }));
}

/** Refuses text that would be stored garbled. IMDb's rows need only their ids, which are ASCII. */
function requireUnicodeText(table: CsvTable, bytes: Buffer): void {
  if (isUtf8(bytes) || (hasAnyColumn(table, "imdbId") && !hasAnyColumn(table, "review"))) return;
  const record = table.records.find(({ cells }) => cells.some((cell) => cell.includes("\uFFFD")));
  if (!record) return;
  throw new BadRequestError(
    `${table.path} isn't saved as UTF-8, so some letters in row ${record.rowNumber} are unreadable. Save it as “CSV UTF-8” and try again.`,
  );
}

async function parseSkippedRows(table: CsvTable, skipReason: SkipReason): Promise<ParsedRow[]> {
  const rows = isListTable(table)
    ? await parseListRows(table)
    : await mapWithoutBlocking(table.records, (record) => ({
        rowNumber: record.rowNumber,
        ...parseFilmReference(table, record),
      }));
  const fileValues = { kind: "other", filePath: table.path, skipReason } as const;
  return rows.map(({ rowNumber, title, year }) => ({ rowNumber, title, year, ...fileValues }));
}

export async function parseCsvFile(file: SourceFile): Promise<ParsedRow[]> {
  const table = await readCsvTable(file);
  if (!table) {
    throw new UnrecognizedFileError(
      `${file.path} isn't a Letterboxd or IMDb export: it has no header row with columns such as Name and Year`,
    );
  }

  const skipReason = findFileSkipReason(table);
  if (skipReason) return parseSkippedRows(table, skipReason);
  if (hasAnyColumn(table, "favoriteFilms")) return parseFavoriteRows(table);

  requireUnicodeText(table, file.bytes);
  return isListTable(table) ? parseListRows(table) : parseFilmRows(table, getFileKind(table));
}
