import type { Movie, MovieSummary } from "@draftinee/contract/movies";

import type { Queryable } from "#shared/database/connection";
import { queryOptionalRow, queryRows } from "#shared/database/query";

/** The columns of a `MovieSummary`, for a query whose rows are movies. */
export const MOVIE_SUMMARY_COLUMNS = `
  movies.id, movies.title, movies.year, movies.release_date, movies.runtime_min,
  movies.poster_url, movies.director_names, movies.aggregate`;

/** Returns the SQL expression of a nested `MovieSummary` for the `movies` row named `alias`. */
export function buildMovieSummarySql(alias: string): string {
  return `json_build_object(
    'id', ${alias}.id, 'title', ${alias}.title, 'year', ${alias}.year,
    'releaseDate', ${alias}.release_date, 'runtimeMin', ${alias}.runtime_min,
    'posterUrl', ${alias}.poster_url, 'directorNames', ${alias}.director_names,
    'aggregate', ${alias}.aggregate)`;
}

export function listMovieSummaries(
  database: Queryable,
  movieIds: string[],
): Promise<MovieSummary[]> {
  return queryRows(
    database,
    `select ${MOVIE_SUMMARY_COLUMNS} from movies where id = any($1) order by vote_count desc, id`,
    [movieIds],
  );
}

export function findMovie(database: Queryable, movieId: string): Promise<Movie | undefined> {
  return queryOptionalRow(
    database,
    `select ${MOVIE_SUMMARY_COLUMNS}, synopsis, genres, scores_updated_at, scores_note,
       json_build_object('imdb', imdb_id, 'tmdb', tmdb_id, 'lb', lb_id) as external_ids,
       json_build_object('lb', lb_score, 'imdb', imdb_score, 'tmdb', tmdb_score) as src_scores,
       (select coalesce(json_agg(json_build_object(
            'id', filmmakers.id, 'name', name, 'role', credits.role, 'photoUrl', photo_url
          ) order by position), '[]')
        from movie_credits credits join filmmakers on filmmakers.id = credits.filmmaker_id
        where credits.movie_id = movies.id) as credits
     from movies where id = $1`,
    [movieId],
  );
}
