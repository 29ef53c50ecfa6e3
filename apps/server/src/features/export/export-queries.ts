import type { Queryable } from "#shared/database/connection";
import { queryRows } from "#shared/database/query";

export type DiaryRecord = {
  tmdbId: number;
  imdbId: string | null;
  title: string;
  year: number | null;
  watchedOn: string;
  rating: number | null;
  rewatch: boolean;
  review: string | null;
};

export function listDiaryRecords(database: Queryable, userId: string): Promise<DiaryRecord[]> {
  return queryRows(
    database,
    `select tmdb_id, imdb_id, title, year, watched_on, rating, rewatch,
       (select body from reviews where id = review_id) as review
     from journal_entries entries join movies on movies.id = movie_id
     where user_id = $1 order by watched_on, entries.created_at, entries.id`,
    [userId],
  );
}

export function listImages(
  database: Queryable,
  userId: string,
): Promise<{ kind: string; jpeg: Buffer }[]> {
  return queryRows(database, "select kind, jpeg from images where user_id = $1", [userId]);
}
