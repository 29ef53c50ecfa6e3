import type { SourceScores } from "@draftinee/domain/scores";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

export type MovieIds = { id: string; tmdbId: number; imdbId: string | null };
type MovieScores = SourceScores & { id: string };

export function listMovieIds(database: Queryable, movieIds: string[]): Promise<MovieIds[]> {
  return queryRows(database, "select id, tmdb_id, imdb_id from movies where id = any($1)", [
    movieIds,
  ]);
}

/** Lists the movies that have an IMDb id: those among `movieIds`, or all when it is omitted. */
export function listImdbScores(
  database: Queryable,
  movieIds?: string[],
): Promise<{ id: string; imdbId: string; imdbScore: number | null }[]> {
  return queryRows(
    database,
    `select id, imdb_id, imdb_score from movies
     where imdb_id is not null and ($1::uuid[] is null or id = any($1))`,
    [movieIds],
    { prepare: false },
  );
}

export function listScores(transaction: Transaction, movieIds: string[]): Promise<MovieScores[]> {
  return queryRows(
    transaction,
    `select id, lb_score as lb, imdb_score as imdb, tmdb_score as tmdb
     from movies where id = any($1)`,
    [movieIds],
  );
}

export async function updateScores(
  transaction: Transaction,
  rows: (MovieScores & { aggregate: number | null })[],
): Promise<void> {
  await executeStatement(
    transaction,
    `update movies
     set lb_score = lb, imdb_score = imdb, tmdb_score = tmdb, aggregate = input.aggregate,
         scores_updated_at = now()
     from json_to_recordset($1) as input (
       id uuid, lb numeric, imdb numeric, tmdb numeric, aggregate numeric)
     where movies.id = input.id`,
    [JSON.stringify(rows)],
  );
}

/** Changes nothing when another movie already has `tmdbId`. */
export async function updateTmdbId(
  transaction: Transaction,
  movieId: string,
  tmdbId: number,
): Promise<void> {
  await executeStatement(
    transaction,
    `update movies set tmdb_id = $2
     where id = $1 and not exists (select from movies where tmdb_id = $2)`,
    [movieId, tmdbId],
  );
}
