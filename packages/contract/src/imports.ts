import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES } from "@draftinee/domain/imports";
import { z } from "zod";

import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from "./common";
import { movieSummarySchema } from "./movies";

export const UPLOAD_TOO_LARGE_MESSAGE = `Choose a file of ${MAX_UPLOAD_MEGABYTES} MB or less`;

/** In the order that an import writes them. A row of kind `other` is always skipped. */
export const rowKindSchema = z.enum([
  "other",
  "entry",
  "rating",
  "review",
  "watched",
  "watchlist",
  "list",
  "list_item",
  "favorite",
]);
export type RowKind = z.infer<typeof rowKindSchema>;

const skipReasonSchema = z.enum([
  "deleted_at_source",
  "orphaned_at_source",
  "like",
  "comment",
  "unrecognized_file",
  "not_a_film",
  "missing_title",
  "extra_cells",
  "altered_by_spreadsheet",
  "invalid_date",
  "future_date",
  "removed_by_user",
  "top4_not_empty",
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

const rowWarningSchema = z.enum([
  "invalid_rating",
  "missing_watch_date",
  "different_rating",
  "truncated_text",
  "omitted_note",
]);
export type RowWarning = z.infer<typeof rowWarningSchema>;

export const importUploadSchema = z.object({
  id: idSchema.optional(),
  file: z
    .file("Choose a file")
    .max(MAX_UPLOAD_BYTES, UPLOAD_TOO_LARGE_MESSAGE)
    .meta({ type: "string", format: "binary" }),
});

export const importSchema = z
  .object({
    id: idSchema,
    state: z.enum(["running", "complete", "failed"]),
    fileName: z.string(),
    createdAt: timestampSchema,
    rowCount: z.int(),
    processedCount: z.int(),
    /** They add up to `processedCount`. */
    counts: z.object({
      imported: z.int(),
      present: z.int(),
      unmatched: z.int(),
      skipped: z.int(),
    }),
    warningCount: z.int(),
    unmatchedFilmCount: z.int(),
    importedKinds: z.array(z.object({ kind: rowKindSchema, count: z.int() })),
  })
  .meta({ id: "ImportSummary" });
export type ImportSummary = z.infer<typeof importSchema>;
export type RowStatus = keyof ImportSummary["counts"];
export const importPageSchema = createPageSchema(importSchema);

export const rowFilterSchema = z.enum(["imported", "present", "skipped", "warning"]);
export const importRowsQuerySchema = pageQuerySchema.extend({ filter: rowFilterSchema });
export type ImportRowsQuery = z.infer<typeof importRowsQuerySchema>;

const importRowSchema = z
  .object({
    filePath: z.string(),
    rowNumber: z.int(),
    title: z.string(),
    year: z.int().nullable(),
    skipReason: skipReasonSchema.nullable(),
    warning: rowWarningSchema.nullable(),
  })
  .meta({ id: "ImportRow" });
export type ImportRow = z.infer<typeof importRowSchema>;
export const importRowPageSchema = createPageSchema(importRowSchema);

const unmatchedFilmSchema = z
  .object({
    filmKey: z.string(),
    title: z.string(),
    year: z.int().nullable(),
    rowCount: z.int(),
    candidates: z.array(movieSummarySchema),
  })
  .meta({ id: "UnmatchedFilm" });
export type UnmatchedFilm = z.infer<typeof unmatchedFilmSchema>;
export const unmatchedFilmPageSchema = createPageSchema(unmatchedFilmSchema);

export const filmMatchParamsSchema = z.object({ id: idSchema, filmKey: z.string().max(100) });
export const filmMatchSchema = z.object({ movieId: idSchema });
