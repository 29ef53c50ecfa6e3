import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

export function exportWatchlist(database: Queryable, userId: string): Promise<unknown[]> {
  return queryRows(
    database,
    `select movie_id, title, year, tmdb_id, imdb_id, added_at
     from watchlist join movies on movies.id = movie_id where user_id = $1 order by added_at`,
    [userId],
  );
}

export function exportLists(database: Queryable, userId: string): Promise<unknown[]> {
  return queryRows(
    database,
    `select id, title, description, ranked, collaborative, visibility, created_at,
       array(select json_build_object(
               'movieId', movie_id, 'title', movies.title, 'year', year, 'tmdbId', tmdb_id,
               'imdbId', imdb_id, 'addedAt', added_at)
             from list_items join movies on movies.id = movie_id
             where list_id = lists.id order by sort_key, movie_id) as items
     from lists where owner_id = $1 order by created_at`,
    [userId],
  );
}

/** Returns the movies that the user added to other members' lists. */
export function exportListContributions(database: Queryable, userId: string): Promise<unknown[]> {
  return queryRows(
    database,
    `select list_id, movie_id, movies.title, year, added_at
     from list_items join lists on lists.id = list_id join movies on movies.id = movie_id
     where added_by = $1 and owner_id <> $1 order by added_at`,
    [userId],
  );
}

export async function listOwnedListIds(database: Queryable, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    "select id from lists where owner_id = $1",
    [userId],
  );
  return rows.map((row) => row.id);
}

export async function deleteWatchlistAndCollaborations(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await executeStatement(transaction, "delete from watchlist where user_id = $1", [userId]);
  await executeStatement(transaction, "delete from list_collaborators where user_id = $1", [
    userId,
  ]);
}
