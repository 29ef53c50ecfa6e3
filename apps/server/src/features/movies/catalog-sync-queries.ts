import type { Queryable } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRows } from "#shared/database/query";

import type { MovieIds } from "./score-refresh-queries";

/** A claim postpones its row by this long, so that a row that keeps failing delays no other. */
const RETRY_DELAY = "interval '30 minutes'";
const CURRENT_YEAR = "date_part('year', now())::integer";

/** Adds the current year, the next, and the years in the window of each unfinished league. */
export async function insertReleaseYears(database: Queryable): Promise<void> {
  await executeStatement(
    database,
    `insert into release_years (year, sync_due_at)
     select distinct year, timestamptz 'epoch'
     from (
       select date_part('year', window_start)::integer, date_part('year', window_end)::integer
       from leagues where state <> 'complete'
       union select ${CURRENT_YEAR}, ${CURRENT_YEAR} + 1
     ) ranges (first_year, last_year),
       generate_series(greatest(first_year, 1870), least(last_year, ${CURRENT_YEAR} + 10)) year
     on conflict do nothing`,
  );
}

export async function claimDueReleaseYear(database: Queryable): Promise<number | undefined> {
  const row = await queryOptionalRow<{ year: number }>(
    database,
    `update release_years set sync_due_at = now() + ${RETRY_DELAY}
     where year = (
       select year from release_years where sync_due_at <= now()
       order by abs(year - ${CURRENT_YEAR}), year desc limit 1)
     returning year`,
  );
  return row?.year;
}

export async function scheduleReleaseYear(database: Queryable, year: number): Promise<void> {
  await executeStatement(
    database,
    `update release_years set sync_due_at = now() +
       case when year >= ${CURRENT_YEAR} - 1 then interval '1 day' else interval '90 days' end
     where year = $1`,
    [year],
  );
}

/** Claims the movies that have been due longest: among `movieIds`, or all when it is omitted. */
export function claimDueMovies(
  database: Queryable,
  limit: number,
  movieIds?: string[],
): Promise<MovieIds[]> {
  return queryRows(
    database,
    `update movies set sync_due_at = now() + ${RETRY_DELAY}
     where id = any(array(
       select id from movies where sync_due_at <= now() and ($2::uuid[] is null or id = any($2))
       order by sync_due_at, popularity desc limit $1 for no key update skip locked))
     returning id, tmdb_id, imdb_id`,
    [limit, movieIds],
    { prepare: false },
  );
}

/** Scores move around a release. The longer period is within TMDB's six-month limit on caching. */
export async function scheduleMovies(database: Queryable, movieIds: string[]): Promise<void> {
  await executeStatement(
    database,
    `update movies set sync_due_at = now() + case
       when is_popular and release_date > current_date - 365 then interval '1 day'
       when is_popular then interval '7 days'
       else interval '90 days' end
     where id = any($1)`,
    [movieIds],
  );
}
