import type { RowKind, RowWarning, SkipReason } from "@draftinee/contract/imports";
import type { Location } from "@draftinee/contract/journal";
import type { ReviewContent } from "@draftinee/contract/reviews";
import { MAX_IMPORT_ROW_COUNT } from "@draftinee/domain/imports";

import { PayloadTooLargeError } from "#shared/http/errors";

const MAX_PATH_LENGTH = 255;

export type SourceFile = { path: string; bytes: Buffer };

/** What a row says about its film. */
export type FilmReference = {
  title: string;
  year?: number;
  /** A movie's id, in a Draftinee export. */
  catalogId?: string;
  tmdbId?: number;
  imdbId?: string;
};

/** One row of an upload, in the same form for every format. */
export type ParsedRow = FilmReference & {
  kind: RowKind;
  filePath: string;
  /** As a spreadsheet numbers it. For a JSON record or a favorite, the 1-based index. */
  rowNumber: number;
  skipReason?: SkipReason;
  warning?: RowWarning;
  /** Identifies the same entry, film or list in another file or a later export. */
  sourceKey?: string;
  /** When the user created the record at its source. */
  recordedAt?: string;
  watchedOn?: string;
  rating?: number;
  rewatch?: boolean;
  location?: Location;
  review?: Partial<ReviewContent> & { id?: string; body: string };
  list?: { description: string; ranked: boolean };
  /** `listKey` is the `sourceKey` of the list's own row. */
  listItem?: { listKey: string; position: number };
};

/** Keeps only the end of a very long path, since every row stores it. */
export function createSourceFile(path: string, bytes: Buffer): SourceFile {
  return { path: Array.from(path).slice(-MAX_PATH_LENGTH).join(""), bytes };
}

export function requireRowCountWithinLimit(rowCount: number): void {
  if (rowCount <= MAX_IMPORT_ROW_COUNT) return;
  throw new PayloadTooLargeError(
    `An import can have up to ${MAX_IMPORT_ROW_COUNT.toLocaleString("en-US")} rows. Split the file and import each part.`,
  );
}
