import { BadRequestError } from "#shared/http/errors";

import { parseCsvFile, UnrecognizedFileError } from "./csv-file";
import { isDraftineeExport, parseDraftineeExport } from "./draftinee-export";
import { requireRowCountWithinLimit, type ParsedRow, type SourceFile } from "./parsed-row";
import { isZipArchive, readZipArchive } from "./zip-archive";

async function parseArchivedCsv(file: SourceFile): Promise<ParsedRow[]> {
  try {
    return await parseCsvFile(file);
  } catch (error) {
    if (!(error instanceof UnrecognizedFileError)) throw error;
    const skipReason = "unrecognized_file";
    return [{ kind: "other", filePath: file.path, rowNumber: 1, title: "", skipReason }];
  }
}

/** Gives each favorite the title and year of another row with its movie id or URI. */
function resolveFavorites(rows: ParsedRow[]): ParsedRow[] {
  const getKey = (row: ParsedRow): string | undefined => row.catalogId ?? row.sourceKey;
  const favoriteKeys = new Set(rows.filter((row) => row.kind === "favorite").map(getKey));
  const filmsByKey = new Map(
    rows
      .filter((row) => row.kind !== "favorite" && favoriteKeys.has(getKey(row)))
      .map((row) => [getKey(row), { title: row.title, year: row.year }]),
  );
  return rows.map((row) =>
    row.kind === "favorite" ? { ...row, ...filmsByKey.get(getKey(row)) } : row,
  );
}

async function parseArchive({ path, bytes }: SourceFile): Promise<ParsedRow[]> {
  const files = await readZipArchive(bytes);
  if (files.length === 0) {
    throw new BadRequestError(`${path} has no CSV files. If it's a spreadsheet, save it as CSV.`);
  }
  if (isDraftineeExport(files)) return resolveFavorites(await parseDraftineeExport(files));

  let rows: ParsedRow[] = [];
  for (const file of files) {
    rows = rows.concat(await parseArchivedCsv(file));
    requireRowCountWithinLimit(rows.length);
  }
  return resolveFavorites(rows);
}

/** Returns every row of a zip or CSV upload, or refuses it with a message that names the cause. */
export async function parseUpload(file: SourceFile): Promise<ParsedRow[]> {
  if (file.bytes.length === 0) throw new BadRequestError(`${file.path} is empty`);
  const rows = await (isZipArchive(file.bytes) ? parseArchive(file) : parseCsvFile(file));
  if (rows.length === 0) throw new BadRequestError(`${file.path} has no rows to import`);
  return rows;
}
