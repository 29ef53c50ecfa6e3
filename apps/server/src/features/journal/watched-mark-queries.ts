import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

export async function insertWatchedMark(
  transaction: Transaction,
  userId: string,
  movieId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "insert into watched_marks (user_id, movie_id) values ($1, $2) on conflict do nothing",
    [userId, movieId],
  );
}

export async function deleteWatchedMark(
  transaction: Transaction,
  userId: string,
  movieId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "delete from watched_marks where user_id = $1 and movie_id = $2",
    [userId, movieId],
  );
}

export function listAllWatchedMarks(database: Queryable, userId: string): Promise<unknown[]> {
  return queryRows(
    database,
    `select movie_id, title, year, marked_at
     from watched_marks join movies on movies.id = movie_id where user_id = $1 order by marked_at`,
    [userId],
  );
}
