import { open, stat, type FileHandle } from "node:fs/promises";

import type { Database } from "#shared/database/connection";
import type { AdminCommand } from "#shared/feature";
import { OperatorError } from "#shared/operator-error";

import { parseCatalogLine } from "./catalog-line";
import { analyzeCatalog } from "./catalog-queries";
import { saveCatalogMovies, type CatalogMovie } from "./catalog-service";

const BATCH_SIZE = 1000;

type ImportResult = { importedCount: number; lineErrors: string[] };

async function openFile(filePath: string): Promise<FileHandle> {
  if ((await stat(filePath)).isDirectory()) throw new Error(`${filePath} is a directory`);
  return open(filePath);
}

/** Saves every valid line. When a TMDB id repeats, its last line wins. */
async function importLines(
  database: Database,
  lines: AsyncIterable<string>,
): Promise<ImportResult> {
  const lineErrors: string[] = [];
  const importedTmdbIds = new Set<number>();
  const batch = new Map<number, CatalogMovie>();
  let lineNumber = 0;

  for await (const line of lines) {
    lineNumber++;
    const text = line.trim();
    if (!text) continue;

    const result = parseCatalogLine(text);
    if ("error" in result) {
      lineErrors.push(`line ${lineNumber}: ${result.error}`);
      continue;
    }
    importedTmdbIds.add(result.movie.tmdbId);
    batch.set(result.movie.tmdbId, result.movie);
    if (batch.size === BATCH_SIZE) {
      await saveCatalogMovies(database, [...batch.values()]);
      batch.clear();
    }
  }
  await saveCatalogMovies(database, [...batch.values()]);
  return { importedCount: importedTmdbIds.size, lineErrors };
}

export const importCatalogCommand: AdminCommand = {
  name: "import-catalog",
  parameterNames: ["file"],
  description: "Insert or update movies from a JSON Lines file",
  async run({ database }, filePath) {
    const file = await openFile(filePath).catch((error: Error) => {
      throw new OperatorError(`Cannot open the catalog file: ${error.message}`);
    });
    const { importedCount, lineErrors } = await importLines(database, file.readLines());
    await analyzeCatalog(database);

    const summary = `Movies imported: ${importedCount}. Lines skipped: ${lineErrors.length}.`;
    if (lineErrors.length > 0) throw new OperatorError([...lineErrors, summary].join("\n"));
    return summary;
  },
};
