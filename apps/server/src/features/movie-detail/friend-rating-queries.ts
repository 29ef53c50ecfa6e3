import type { FriendRating } from "@draftinee/contract/movie-detail";

import { buildAuthorVisibleSql } from "#features/activity/visibility-queries";
import { buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable } from "#shared/database/connection";
import { queryRows } from "#shared/database/query";

const MAX_FRIEND_RATINGS = 50;

/** Lists the movie's ratings by the members whom the viewer follows, latest first. */
export function listFriendRatings(
  database: Queryable,
  movieId: string,
  viewerId: string,
): Promise<FriendRating[]> {
  return queryRows(
    database,
    `select ${buildUserSummarySql("users")} as user, ratings.rating
     from follows
     join ratings on ratings.user_id = follows.followee_id and ratings.movie_id = $1
     join users on users.id = ratings.user_id
     where follows.follower_id = $2 and ${buildAuthorVisibleSql("users", "$2")}
     order by ratings.rated_at desc, ratings.id
     limit $3`,
    [movieId, viewerId, MAX_FRIEND_RATINGS],
  );
}
