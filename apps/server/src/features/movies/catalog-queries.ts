import type { SourceScores } from "@draftinee/domain/scores";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

export type MovieFacts = {
  tmdbId: number;
  imdbId: string | null;
  lbId: string | null;
  title: string;
  year: number | null;
  releaseDate: string | null;
  runtimeMin: number | null;
  synopsis: string | null;
  posterUrl: string | null;
  genres: string[];
  popularity: number;
  voteCount: number;
  scoresNote: string | null;
};

export type MovieRow = MovieFacts &
  SourceScores & {
    aggregate: number | null;
    directorNames: string[];
    searchTitle: string;
    searchOriginalTitle: string;
  };

export type StoredDetails = Pick<
  MovieRow,
  "tmdbId" | "runtimeMin" | "genres" | "directorNames" | "voteCount" | "lb" | "imdb"
>;

/** Blocks other catalog writers until `transaction` ends. Readers do not wait. */
export async function lockCatalog(transaction: Transaction): Promise<void> {
  await executeStatement(
    transaction,
    "select pg_advisory_xact_lock(hashtextextended('catalog', 0))",
  );
}

export async function listStoredDetails(
  transaction: Transaction,
  tmdbIds: number[],
): Promise<Map<number, StoredDetails>> {
  const rows = await queryRows<StoredDetails>(
    transaction,
    `select tmdb_id, runtime_min, genres, director_names, vote_count,
       lb_score as lb, imdb_score as imdb
     from movies where tmdb_id = any($1)`,
    [tmdbIds],
  );
  return new Map(rows.map((row) => [row.tmdbId, row]));
}

export async function upsertMovies(
  transaction: Transaction,
  movies: MovieRow[],
): Promise<Map<number, string>> {
  const rows = await queryRows<{ id: string; tmdbId: number }>(
    transaction,
    `insert into movies (
       tmdb_id, imdb_id, lb_id, title, year, release_date, runtime_min, synopsis, poster_url,
       genres, director_names, popularity, vote_count, lb_score, imdb_score, tmdb_score,
       aggregate, scores_note, search_title, search_original_title)
     select * from json_to_recordset($1) as input (
       "tmdbId" integer, "imdbId" text, "lbId" text, title text, year integer, "releaseDate" date,
       "runtimeMin" integer, synopsis text, "posterUrl" text, genres text[], "directorNames" text[],
       popularity float8, "voteCount" integer, lb numeric, imdb numeric, tmdb numeric,
       aggregate numeric, "scoresNote" text, "searchTitle" text, "searchOriginalTitle" text)
     order by "tmdbId"
     on conflict (tmdb_id) do update set
       imdb_id = coalesce(excluded.imdb_id, movies.imdb_id),
       lb_id = coalesce(excluded.lb_id, movies.lb_id),
       synopsis = coalesce(excluded.synopsis, movies.synopsis),
       title = excluded.title, year = excluded.year, release_date = excluded.release_date,
       runtime_min = excluded.runtime_min, poster_url = excluded.poster_url,
       genres = excluded.genres, director_names = excluded.director_names,
       popularity = excluded.popularity, vote_count = excluded.vote_count,
       lb_score = excluded.lb_score, imdb_score = excluded.imdb_score,
       tmdb_score = excluded.tmdb_score, aggregate = excluded.aggregate,
       scores_note = excluded.scores_note, scores_updated_at = now(),
       search_title = excluded.search_title, search_original_title = excluded.search_original_title
     returning id, tmdb_id`,
    [JSON.stringify(movies)],
  );
  return new Map(rows.map((row) => [row.tmdbId, row.id]));
}

/** Updates planner statistics and merges the GIN indexes' pending lists after a bulk load. */
export async function analyzeCatalog(database: Queryable): Promise<void> {
  await executeStatement(database, "vacuum analyze movies, filmmakers, movie_credits");
}
