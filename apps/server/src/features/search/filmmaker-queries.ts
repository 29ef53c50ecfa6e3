import type { FilmmakerResult, FilmographyItem } from "@draftinee/contract/filmmakers";
import type { Filmmaker } from "@draftinee/contract/movies";

import { WATCHED_EVER_SQL } from "#features/journal/stats-queries";
import { buildPrefixQuery } from "#features/movies/movie-search-queries";
import { MOVIE_SUMMARY_COLUMNS } from "#features/movies/movies-queries";
import type { Queryable } from "#shared/database/connection";
import { queryOptionalRow, queryRows } from "#shared/database/query";

/** Ranking reads each candidate's credits, so a short prefix ranks only this many matches. */
const MAX_CANDIDATE_COUNT = 1000;
const BROWSED_MOVIE_COUNT = 1000;
const KNOWN_FOR_COUNT = 2;

const FILMMAKER_COLUMNS = "filmmakers.id, filmmakers.name, filmmakers.role, filmmakers.photo_url";

/** `rankingSql` selects a page of `id` and `position`. */
function listRankedFilmmakers(
  database: Queryable,
  rankingSql: string,
  values: unknown[],
): Promise<FilmmakerResult[]> {
  return queryRows(
    database,
    `select ${FILMMAKER_COLUMNS},
       array(select title from movies
             where id in (select movie_id from movie_credits where filmmaker_id = filmmakers.id)
             order by vote_count desc, id limit ${KNOWN_FOR_COUNT}) as known_for
     from (${rankingSql}) ranking join filmmakers using (id)
     order by ranking.position`,
    values,
    { prepare: false },
  );
}

/** Lists the directors of the most popular movies. */
export function listPopularDirectors(
  database: Queryable,
  offset: number,
  limit: number,
): Promise<FilmmakerResult[]> {
  return listRankedFilmmakers(
    database,
    `select filmmaker_id as id,
       row_number() over (order by sum(popularity) desc, filmmaker_id) as position
     from (select id, popularity from movies order by popularity desc, id limit $3) popular
     join movie_credits credits on credits.movie_id = popular.id and credits.role = 'director'
     group by filmmaker_id order by position offset $1 limit $2`,
    [offset, limit, BROWSED_MOVIE_COUNT],
  );
}

/** Lists exact names, then prefix matches by the total votes of their movies. */
export function listMatchingFilmmakers(
  database: Queryable,
  searchText: string,
  offset: number,
  limit: number,
): Promise<FilmmakerResult[]> {
  return listRankedFilmmakers(
    database,
    `select id, row_number() over (order by is_exact desc, vote_count desc, id) as position
     from (select id, search_name = $3 as is_exact from filmmakers
           where to_tsvector('simple', search_name) @@ to_tsquery('simple', $4)
           order by is_exact desc, role = 'director' desc, id limit $5) candidates,
       lateral (select coalesce(sum(movies.vote_count), 0) as vote_count
                from movie_credits credits join movies on movies.id = credits.movie_id
                where credits.filmmaker_id = candidates.id) votes
     order by position offset $1 limit $2`,
    [offset, limit, searchText, buildPrefixQuery(searchText), MAX_CANDIDATE_COUNT],
  );
}

export function findFilmmaker(
  database: Queryable,
  filmmakerId: string,
): Promise<Filmmaker | undefined> {
  return queryOptionalRow(database, `select ${FILMMAKER_COLUMNS} from filmmakers where id = $1`, [
    filmmakerId,
  ]);
}

/** Lists the newest movies first. */
export function listFilmography(
  database: Queryable,
  filmmakerId: string,
  viewerId: string,
): Promise<FilmographyItem[]> {
  return queryRows(
    database,
    `select ${MOVIE_SUMMARY_COLUMNS}, array_agg(credits.role order by credits.role desc) as roles,
       movies.id in (select movie_id from (${WATCHED_EVER_SQL}) watched) as is_watched
     from movie_credits credits join movies on movies.id = credits.movie_id
     where credits.filmmaker_id = $2
     group by movies.id
     order by movies.release_date desc nulls last, movies.id`,
    [viewerId, filmmakerId],
  );
}
