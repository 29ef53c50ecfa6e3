import type { Page, PageQuery } from "@draftinee/contract/common";
import type { UnmatchedFilm } from "@draftinee/contract/imports";

import { buildMovieSummarySql } from "#features/movies/movies-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";
import { createPage, decodeOffsetCursor } from "#shared/http/pagination";

import type { FilmReference } from "../parsing/parsed-row";
import type { FilmIdentity } from "./film-key";

const MAX_CANDIDATE_COUNT = 5;

export type Film = FilmReference & FilmIdentity & { sourceKey?: string };

/** Compares `movies` with `film`. A title with no letter or digit must be identical. */
const HAS_SAME_TITLE = `
  (replace(movies.search_title, ' ', '') = replace(film.search_title, ' ', '')
   or nullif(replace(movies.search_original_title, ' ', ''), '') = replace(film.search_title, ' ', ''))
  and (film.search_title <> '' or movies.title = film.title)`;

/** A candidate's title may add a subtitle, and its year may differ by one or be unknown. */
const IS_CANDIDATE = `
  (${HAS_SAME_TITLE} or lower(split_part(movies.title, ':', 1)) = lower(film.title))
  and coalesce(abs(movies.year - film.year) <= 1, true)`;

/**
 * Returns movie ids by film key. It tries the film's ids, the user's earlier choice, the only movie
 * with that title and year, and the movie that the same URI had before a change of title or year.
 */
export async function findMatches(
  database: Queryable,
  userId: string,
  films: Film[],
): Promise<Map<string, string | undefined>> {
  const rows = await queryRows<{ filmKey: string; movieId: string | null }>(
    database,
    `select film_key, coalesce(
       (select id from movies where id = film.catalog_id),
       (select id from movies where tmdb_id = film.tmdb_id),
       (select id from movies where imdb_id = film.imdb_id limit 1),
       (select movie_id from import_matches where user_id = $1 and film_key = film.film_key),
       (select (array_agg(id))[1] from movies
        where ${HAS_SAME_TITLE} and movies.year = film.year
          and film.tmdb_id is null and (film.imdb_id is null or movies.imdb_id is null)
        having count(*) = 1),
       (select movie_id from import_rows earlier
        where user_id = $1 and source_key = film.source_key and movie_id is not null
          and (earlier.year = film.year or film.title in (earlier.title, earlier.source_key))
        limit 1)) as movie_id
     from rows from (json_to_recordset($2) as (
         "filmKey" text, "catalogId" uuid, "tmdbId" integer, "imdbId" text, title text,
         "searchTitle" text, year integer, "sourceKey" text))
       as film (film_key, catalog_id, tmdb_id, imdb_id, title, search_title, year, source_key)`,
    [userId, JSON.stringify(films)],
    { prepare: false },
  );
  return new Map(rows.map((row) => [row.filmKey, row.movieId ?? undefined]));
}

/** Lists first the films that have a candidate. With `exists`, the plan would scan the catalog. */
export async function listUnmatchedFilms(
  database: Queryable,
  importId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<UnmatchedFilm>> {
  const offset = decodeOffsetCursor(cursor);
  const rows = await queryRows<UnmatchedFilm>(
    database,
    `with films as (
       select film_key, min(title) as title, min(search_title) as search_title, min(year) as year,
         count(*) as row_count, min(id) as first_row_id
       from import_rows where import_id = $1 and status = 'unmatched' group by film_key
     ), page as (
       select * from films film
       order by (select count(*) > 0 from movies where ${IS_CANDIDATE}) desc, first_row_id
       offset $2 limit $3)
     select film_key, title, year, row_count,
       array(select ${buildMovieSummarySql("movies")} from movies where ${IS_CANDIDATE}
             order by abs(movies.year - film.year), vote_count desc, id
             limit ${MAX_CANDIDATE_COUNT}) as candidates
     from page film`,
    [importId, offset, limit + 1],
    { prepare: false },
  );
  return createPage(rows, limit, () => offset + limit);
}

export async function upsertMatch(
  transaction: Transaction,
  userId: string,
  filmKey: string,
  movieId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into import_matches (user_id, film_key, movie_id) values ($1, $2, $3)
     on conflict (user_id, film_key) do update set movie_id = $3`,
    [userId, filmKey, movieId],
  );
}
