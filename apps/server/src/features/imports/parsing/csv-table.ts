import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";

import { normalizeSearchText } from "@draftinee/domain/search-text";
import { CsvError, parse, type Info, type Options } from "csv-parse";
import { parse as parseSync } from "csv-parse/sync";

import { BadRequestError } from "#shared/http/errors";

import { requireRowCountWithinLimit, type SourceFile } from "./parsed-row";

const DELIMITERS = [",", ";", "\t"];
const HEADER_SEARCH_BYTES = 8 * 1024;
const CHUNK_BYTES = 16 * 1024;
const MAX_RECORD_BYTES = 256 * 1024;

const CSV_OPTIONS = {
  bom: true,
  ltrim: true,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  max_record_size: MAX_RECORD_BYTES,
} satisfies Options;

/** Each column's headers in Letterboxd's and IMDb's formats, without case, spaces or punctuation. */
const HEADERS_BY_COLUMN = {
  title: ["name", "title"],
  year: ["year"],
  imdbId: ["const", "imdbid"],
  tmdbId: ["tmdbid"],
  uri: ["letterboxduri", "url"],
  titleType: ["titletype"],
  watchedDate: ["watcheddate", "watchdate", "datewatched"],
  recordedDate: ["date", "created"],
  ratedDate: ["daterated"],
  releaseDate: ["releasedate"],
  rating: ["rating"],
  rating10: ["rating10", "yourrating", "yourated"],
  rewatch: ["rewatch"],
  review: ["review"],
  position: ["position"],
  description: ["description"],
  favoriteFilms: ["favoritefilms"],
  content: ["content"],
  comment: ["comment"],
};
export type Column = keyof typeof HEADERS_BY_COLUMN;

const COLUMNS = Object.keys(HEADERS_BY_COLUMN) as Column[];
/** One of these marks a header. Other names also occur in titles, so a header needs two of them. */
const DISTINCTIVE_COLUMNS: Column[] = ["imdbId", "tmdbId", "favoriteFilms"];

export type CsvRecord = { rowNumber: number; cells: string[] };
export type CsvTable = { path: string; columns: (Column | undefined)[]; records: CsvRecord[] };

/** Returns the column of each cell, or undefined when `cells` is not a header. */
export function parseHeader(cells: string[]): CsvTable["columns"] | undefined {
  const columns = cells
    .map((cell) => normalizeSearchText(cell).replaceAll(" ", ""))
    .map((header) => COLUMNS.find((column) => HEADERS_BY_COLUMN[column].includes(header)));
  const isHeader =
    columns.filter(Boolean).length >= 2 ||
    DISTINCTIVE_COLUMNS.some((column) => columns.includes(column));
  return isHeader ? columns : undefined;
}

/** Returns "" when the table has no such column. */
export function getCell(table: CsvTable, record: CsvRecord, column: Column): string {
  return record.cells[table.columns.indexOf(column)] ?? "";
}

/** The delimiter is the one that splits one of the first lines into a header. */
function findDelimiter(bytes: Buffer): string | undefined {
  const firstBytes = bytes.subarray(0, HEADER_SEARCH_BYTES);
  return DELIMITERS.find((delimiter) =>
    parseSync(firstBytes, { ...CSV_OPTIONS, delimiter, quote: false }).some(parseHeader),
  );
}

/** A spreadsheet that expects another delimiter keeps each row in one cell, and may quote it. */
function splitSingleCellRecord(record: string[], delimiter: string, columnCount = 1): string[] {
  if (record.length > 1 || columnCount === 1) return record;
  const [cells = []] = parseSync(record.join(), { ...CSV_OPTIONS, delimiter });
  return cells.length === columnCount ? cells : record;
}

async function* generateChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await setImmediate();
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
  }
}

/** Returns the non-blank records below the first header, or undefined when there is no header. */
export async function readCsvTable({ path, bytes }: SourceFile): Promise<CsvTable | undefined> {
  const delimiter = findDelimiter(bytes);
  if (!delimiter) return undefined;

  const parser: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(
    generateChunks(bytes),
  ).pipe(parse({ ...CSV_OPTIONS, delimiter, info: true }));
  let columns: CsvTable["columns"] | undefined;
  const records = [];
  try {
    for await (const { record, info } of parser) {
      const rawCells = splitSingleCellRecord(record, delimiter, columns?.length);
      // PostgreSQL cannot store NUL.
      const cells = rawCells.map((cell) => cell.replaceAll("\0", "").trim());
      const rowNumber = info.records + info.empty_lines;
      if (!columns) columns = parseHeader(cells);
      else if (cells.some(Boolean)) records.push({ rowNumber, cells });
      requireRowCountWithinLimit(records.length);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + Number(error.empty_lines) + 1;
    throw new BadRequestError(
      `Row ${rowNumber} of ${path} is too long or has a quotation mark that never closes`,
    );
  }
  return columns && { path, columns, records };
}
