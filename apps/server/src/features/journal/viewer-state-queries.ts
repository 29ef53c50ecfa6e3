import type { ViewerMovieState } from "@draftinee/contract/journal";

import type { Queryable } from "#shared/database/connection";
import { queryRow } from "#shared/database/query";

import { listOwnMovieEntries } from "./journal-queries";

/** The result includes locations, so `userId` must be the signed-in user. */
export async function getViewerMovieState(
  database: Queryable,
  userId: string,
  movieId: string,
): Promise<ViewerMovieState> {
  const state = await queryRow<Omit<ViewerMovieState, "entries">>(
    database,
    `select
       (select rating from ratings where user_id = $1 and movie_id = $2) as rating,
       (select json_build_object('rating', rating, 'ratedAt', rated_at)
        from rate_actions where user_id = $1 and movie_id = $2) as rate_action,
       exists (select from watched_marks where user_id = $1 and movie_id = $2) as is_marked_watched`,
    [userId, movieId],
  );
  return { ...state, entries: await listOwnMovieEntries(database, userId, movieId) };
}
