import path from "node:path/posix";

import { idSchema, timestampSchema } from "@draftinee/contract/common";
import { locationSchema, ratingSchema, watchDateSchema } from "@draftinee/contract/journal";
import { reviewContentSchema } from "@draftinee/contract/reviews";
import { MAX_LIST_DESCRIPTION_LENGTH, MAX_LIST_TITLE_LENGTH } from "@draftinee/domain/lists";
import { z } from "zod";

import { BadRequestError } from "#shared/http/errors";

import { mapWithoutBlocking } from "../collections";
import { requireRowCountWithinLimit, type ParsedRow, type SourceFile } from "./parsed-row";

const MAX_UTC_OFFSET_MS = 14 * 3_600_000;

type RowValues = Omit<ParsedRow, "filePath" | "rowNumber">;

/** Reads null as undefined. */
function makeOptional<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.nullable().transform((value) => value ?? undefined);
}

const pastTimestampSchema = timestampSchema.refine((time) => Date.parse(time) <= Date.now());
const reviewSchema = reviewContentSchema.extend({ body: z.string().min(1) });
const titleSchema = z.object({ title: z.string(), year: makeOptional(z.int32()) });
const filmSchema = titleSchema
  .extend({ movieId: idSchema })
  .transform(({ movieId, ...film }) => ({ ...film, catalogId: movieId }));

const entrySchema = z.object({
  id: idSchema,
  movieId: idSchema,
  movie: titleSchema,
  watchedOn: watchDateSchema.refine((date) => Date.parse(date) <= Date.now() + MAX_UTC_OFFSET_MS),
  rating: makeOptional(ratingSchema),
  rewatch: z.boolean(),
  location: makeOptional(locationSchema),
  reviewId: makeOptional(idSchema),
  review: makeOptional(reviewSchema),
  createdAt: pastTimestampSchema,
});

const listSchema = z.object({
  id: idSchema,
  title: z.string().min(1).max(MAX_LIST_TITLE_LENGTH),
  description: z.string().max(MAX_LIST_DESCRIPTION_LENGTH),
  ranked: z.boolean(),
  items: z.array(filmSchema),
});

const reviewRecordSchema = reviewSchema.extend({ id: idSchema, createdAt: pastTimestampSchema });
const ratingRecordSchema = z.object({ rating: ratingSchema, ratedAt: pastTimestampSchema });
const watchedRecordSchema = z.object({ markedAt: pastTimestampSchema });
const watchlistRecordSchema = z.object({ addedAt: pastTimestampSchema });
const profileSchema = z.object({ top4: z.array(idSchema) });

/** Converts one record of each file that holds film history. The other files are not imported. */
const PARSERS_BY_FILE_NAME: Record<string, (record: unknown) => RowValues[]> = {
  "journal.json"(record) {
    const { id, movieId, movie, review, reviewId, createdAt, ...entry } = entrySchema.parse(record);
    const source = { catalogId: movieId, sourceKey: id, recordedAt: createdAt };
    const values = { ...entry, review: review && { ...review, id: reviewId } };
    return [{ kind: "entry", ...movie, ...source, ...values }];
  },
  "reviews.json"(record) {
    const { createdAt: recordedAt, ...review } = reviewRecordSchema.parse(record);
    const film = filmSchema.parse(record);
    return [{ kind: "review", ...film, sourceKey: review.id, recordedAt, review }];
  },
  "ratings.json"(record) {
    const { rating, ratedAt } = ratingRecordSchema.parse(record);
    return [{ kind: "rating", ...filmSchema.parse(record), rating, recordedAt: ratedAt }];
  },
  "watched.json"(record) {
    const { markedAt } = watchedRecordSchema.parse(record);
    return [{ kind: "watched", ...filmSchema.parse(record), recordedAt: markedAt }];
  },
  "watchlist.json"(record) {
    const { addedAt } = watchlistRecordSchema.parse(record);
    return [{ kind: "watchlist", ...filmSchema.parse(record), recordedAt: addedAt }];
  },
  "lists.json"(record) {
    const { id, title, items, ...list } = listSchema.parse(record);
    const itemRows = items.map((film, index): RowValues => ({
      kind: "list_item",
      ...film,
      listItem: { listKey: id, position: index + 1 },
    }));
    return [{ kind: "list", title, sourceKey: id, list }, ...itemRows];
  },
  "profile.json"(record) {
    const { top4 } = profileSchema.parse(record);
    return top4.map((movieId) => ({ kind: "favorite", title: "", catalogId: movieId }));
  },
};

export function isDraftineeExport(files: SourceFile[]): boolean {
  return files.some((file) => path.basename(file.path) === "journal.json");
}

async function parseJsonFile(file: SourceFile): Promise<ParsedRow[]> {
  const parseRecord = PARSERS_BY_FILE_NAME[path.basename(file.path)];
  if (!parseRecord) return [];

  try {
    const records: unknown[] = [JSON.parse(file.bytes.toString())].flat();
    requireRowCountWithinLimit(records.length);
    const rows = (await mapWithoutBlocking(records, parseRecord)).flat();
    return await mapWithoutBlocking(rows, (row, index) => ({
      filePath: file.path,
      rowNumber: index + 1,
      ...row,
    }));
  } catch (error) {
    if (!(error instanceof SyntaxError || error instanceof z.ZodError)) throw error;
    throw new BadRequestError(`${file.path} was changed or damaged. Export your data again.`);
  }
}

export async function parseDraftineeExport(files: SourceFile[]): Promise<ParsedRow[]> {
  const rows = (await Promise.all(files.map(parseJsonFile))).flat();
  requireRowCountWithinLimit(rows.length);

  // reviews.json repeats the reviews that journal.json has.
  const entryRows = rows.filter((row) => row.kind === "entry");
  const entryReviewIds = new Set(entryRows.map((row) => row.review?.id));
  return rows.filter((row) => row.kind !== "review" || !entryReviewIds.has(row.review?.id));
}
