import { pipeline } from "node:stream/promises";
import { createGunzip } from "node:zlib";

import { getReliableScore } from "@draftinee/domain/scores";
import { parse } from "csv-parse";
import { z } from "zod";

import type { ImdbProvider } from "#shared/ports/movie-sources";

import { httpUrlSchema } from "./optional-environment";

const DOWNLOAD_TIMEOUT_MS = 300_000;
const NULL_FIELD = "\\N";

/** The URL has no default, since IMDb's licence makes the source opt-in. */
export const imdbConfigSchema = z.object({ IMDB_RATINGS_URL: httpUrlSchema });

const headerSchema = z.tuple(
  [z.literal("tconst"), z.literal("averageRating"), z.literal("numVotes")],
  z.string(),
);
const ratingSchema = z.object({
  averageRating: z.coerce.number().min(0).max(10),
  numVotes: z.coerce.number(),
});

type RatingRow = Record<"tconst" | "averageRating" | "numVotes", string>;

function parseScore(row: RatingRow): number | null {
  if (row.averageRating === NULL_FIELD || row.numVotes === NULL_FIELD) return null;
  const { averageRating, numVotes } = ratingSchema.parse(row);
  return getReliableScore(averageRating, numVotes);
}

async function collectScores(
  rows: AsyncIterable<RatingRow>,
  imdbIds: ReadonlySet<string>,
): Promise<Map<string, number>> {
  const scores = new Map<string, number>();
  let rowCount = 0;
  for await (const row of rows) {
    rowCount++;
    const score = imdbIds.has(row.tconst) ? parseScore(row) : null;
    if (score !== null) scores.set(row.tconst, score);
  }
  // An empty file would otherwise erase every stored score.
  if (rowCount === 0) throw new Error("IMDB_RATINGS_URL returned a file with no rows");
  return scores;
}

export function createImdbProvider(config: z.infer<typeof imdbConfigSchema>): ImdbProvider {
  return {
    async fetchScores(imdbIds) {
      const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
      const response = await fetch(config.IMDB_RATINGS_URL, { signal });
      if (!response.ok || !response.body) {
        throw new Error(`IMDB_RATINGS_URL returned status ${response.status}`);
      }
      return pipeline(
        response.body,
        createGunzip(),
        parse({ delimiter: "\t", quote: false, columns: (header) => headerSchema.parse(header) }),
        (rows: AsyncIterable<RatingRow>) => collectScores(rows, imdbIds),
      );
    },
  };
}
