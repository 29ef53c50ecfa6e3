import type { RatingEvent } from "@draftinee/domain/journal";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRows } from "#shared/database/query";

type MovieRating = RatingEvent & { movieId: string };
type RatingSources = {
  movieId: string;
  entries: (RatingEvent & { watchedOn: string })[];
  rateAction: RatingEvent | null;
};

/**
 * A plan that was cached while a table was small scans all of it for each movie. That is too slow
 * for the batches of an import, which grows the table before PostgreSQL analyzes it again.
 */
function getQueryOptions(movieIds: string[]): { prepare: boolean } {
  return { prepare: new Set(movieIds).size <= 1 };
}

export function listRatingSources(
  database: Queryable,
  userId: string,
  movieIds: string[],
): Promise<RatingSources[]> {
  return queryRows(
    database,
    `select movie_id,
       (select coalesce(json_agg(json_build_object(
          'rating', rating, 'ratedAt', rated_at, 'watchedOn', watched_on)), '[]')
        from journal_entries where user_id = $1 and movie_id = requested.movie_id) as entries,
       (select json_build_object('rating', rating, 'ratedAt', rated_at)
        from rate_actions where user_id = $1 and movie_id = requested.movie_id) as rate_action
     from (select distinct unnest($2::uuid[]) as movie_id) requested`,
    [userId, movieIds],
    getQueryOptions(movieIds),
  );
}

export async function upsertRatings(
  transaction: Transaction,
  userId: string,
  ratings: MovieRating[],
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into ratings (user_id, movie_id, rating, rated_at)
     select $1, * from unnest($2::uuid[], $3::numeric[], $4::timestamptz[])
     on conflict (user_id, movie_id) do update
     set rating = excluded.rating, rated_at = excluded.rated_at`,
    [
      userId,
      ratings.map(({ movieId }) => movieId),
      ratings.map(({ rating }) => rating),
      ratings.map(({ ratedAt }) => ratedAt),
    ],
  );
}

export function deleteRatings(
  transaction: Transaction,
  userId: string,
  movieIds: string[],
): Promise<{ id: string }[]> {
  return queryRows(
    transaction,
    "delete from ratings where user_id = $1 and movie_id = any($2) returning id",
    [userId, movieIds],
    getQueryOptions(movieIds),
  );
}

export function findRating(
  database: Queryable,
  userId: string,
  movieId: string,
): Promise<{ id: string; ratedAt: string } | undefined> {
  return queryOptionalRow(
    database,
    "select id, rated_at from ratings where user_id = $1 and movie_id = $2",
    [userId, movieId],
  );
}

export async function upsertRateAction(
  transaction: Transaction,
  userId: string,
  { movieId, rating, ratedAt }: MovieRating,
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into rate_actions (user_id, movie_id, rating, rated_at) values ($1, $2, $3, $4)
     on conflict (user_id, movie_id) do update set rating = $3, rated_at = $4`,
    [userId, movieId, rating, ratedAt],
  );
}

export function listAllRatings(database: Queryable, userId: string): Promise<unknown[]> {
  return queryRows(
    database,
    `select movie_id, title, year, rating, rated_at
     from ratings join movies on movies.id = movie_id where user_id = $1 order by rated_at`,
    [userId],
  );
}
