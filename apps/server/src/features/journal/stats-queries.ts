import type { Page, PageQuery } from "@draftinee/contract/common";
import type { JournalStats, ProfileStats, WatchedMovie } from "@draftinee/contract/journal-stats";
import { convertToHours } from "@draftinee/domain/journal";

import { buildMovieSummarySql } from "#features/movies/movies-queries";
import type { Queryable } from "#shared/database/connection";
import { queryRow, queryRows } from "#shared/database/query";
import { createPage, decodeOffsetCursor } from "#shared/http/pagination";

const TOP_COUNT = 5;

type WithMinutes<Stats> = Omit<Stats, "hours"> & { minutes: number };

/** One row per movie that user $1 has watched. A rating or a mark with no entry is one viewing. */
export const WATCHED_EVER_SQL = `
  select movie_id, coalesce(viewing_count, 1) as viewing_count, rating
  from (select movie_id, count(*)::integer as viewing_count from journal_entries
        where user_id = $1 group by movie_id) logged
  full join (select movie_id, rating from ratings where user_id = $1) rated using (movie_id)
  full join (select movie_id from watched_marks where user_id = $1) marked using (movie_id)`;

/** One row per movie that user $1 logged in year $2. */
const WATCHED_IN_YEAR_SQL = `
  select movie_id, count(*)::integer as viewing_count,
    (select rating from ratings where user_id = $1 and movie_id = entries.movie_id) as rating
  from journal_entries entries
  where user_id = $1 and watched_on between make_date($2, 1, 1) and make_date($2, 12, 31)
  group by movie_id`;

const TOTALS_COLUMNS = `count(*) as film_count, round(avg(rating), 2) as average_rating,
  coalesce(sum(viewing_count * runtime_min), 0) as minutes`;

/** `limit 1` forces a primary key lookup; otherwise a long journal's plan scans the whole catalog. */
function buildFilmsSql(watchedSql: string): string {
  return `select viewing_count, rating, movie.* from (${watchedSql}) watched,
    lateral (select runtime_min, year, genres, director_names from movies
             where id = movie_id limit 1) movie`;
}

function buildJsonArraySql(rowsSql: string): string {
  return `(select coalesce(json_agg(item), '[]') from (${rowsSql}) item)`;
}

function buildTopNamesSql(arrayColumn: string): string {
  return buildJsonArraySql(
    `select name, count(*) from (select unnest(${arrayColumn}) as name from films) names
     group by name order by count desc, name limit ${TOP_COUNT}`,
  );
}

const MONTHS_SQL = buildJsonArraySql(
  `select to_char(month, 'YYYY-MM') as month, count
   from (select date_trunc('month', watched_on::timestamp) as month, count(*)
         from journal_entries where user_id = $1 group by 1 order by 1) months`,
);
const RATINGS_SQL = buildJsonArraySql(
  "select rating, count(*) from films where rating is not null group by rating order by rating",
);
const DECADES_SQL = buildJsonArraySql(
  `select year / 10 * 10 as decade, count(*) from films where year is not null
   group by decade order by count desc, decade desc limit ${TOP_COUNT}`,
);

export async function getProfileStats(database: Queryable, userId: string): Promise<ProfileStats> {
  const { minutes, ...totals } = await queryRow<WithMinutes<ProfileStats>>(
    database,
    `select ${TOTALS_COLUMNS} from (${buildFilmsSql(WATCHED_EVER_SQL)}) films`,
    [userId],
  );
  return { ...totals, hours: convertToHours(minutes) };
}

/** With no `year`, covers all time, which includes the movies watched with no date. */
export async function getJournalStats(
  database: Queryable,
  userId: string,
  year: number | undefined,
): Promise<JournalStats> {
  const { minutes, ...stats } = await queryRow<WithMinutes<JournalStats>>(
    database,
    `with films as (${buildFilmsSql(year ? WATCHED_IN_YEAR_SQL : WATCHED_EVER_SQL)})
     select ${TOTALS_COLUMNS}, ${MONTHS_SQL} as months, ${RATINGS_SQL} as ratings,
       ${DECADES_SQL} as decades, ${buildTopNamesSql("genres")} as genres,
       ${buildTopNamesSql("director_names")} as directors
     from films`,
    year ? [userId, year] : [userId],
  );
  return { ...stats, hours: convertToHours(minutes) };
}

/** Lists every watched movie, the best rated first. */
export async function listWatchedMovies(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<WatchedMovie>> {
  const offset = decodeOffsetCursor(cursor);
  const rows = await queryRows<WatchedMovie>(
    database,
    `select ${buildMovieSummarySql("page")} as movie, rating
     from (select * from (${WATCHED_EVER_SQL}) watched join movies on id = movie_id
           order by rating desc nulls last, search_title, id offset $2 limit $3) page`,
    [userId, offset, limit + 1],
  );
  return createPage(rows, limit, () => offset + limit);
}
