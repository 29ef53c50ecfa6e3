import type { MovieSummary } from "@draftinee/contract/movies";

import { buildMovieSummarySql } from "#features/movies/movies-queries";
import { ACTIVE_MEMBER_CONDITION } from "#features/users/users-queries";
import type { Queryable } from "#shared/database/connection";
import { queryOptionalRow } from "#shared/database/query";

/** `text` is null for a spoiler. */
type PublicReview = { authorName: string; movie: MovieSummary; text: string | null };

type PublicProfile = {
  displayName: string;
  handle: string;
  logline: string;
  topMovies: MovieSummary[];
};

export function findPublicReview(
  database: Queryable,
  reviewId: string,
): Promise<PublicReview | undefined> {
  return queryOptionalRow(
    database,
    `select users.display_name as author_name, ${buildMovieSummarySql("movies")} as movie,
       case when not reviews.spoiler then reviews.body end as text
     from reviews
     join users on users.id = reviews.user_id
     join movies on movies.id = reviews.movie_id
     where reviews.id = $1 and ${ACTIVE_MEMBER_CONDITION}`,
    [reviewId],
  );
}

export function findPublicProfile(
  database: Queryable,
  userId: string,
): Promise<PublicProfile | undefined> {
  return queryOptionalRow(
    database,
    `select users.display_name, users.handle, users.logline,
       array(
         select ${buildMovieSummarySql("movies")} from movies where movies.id = any(users.top4)
         order by array_position(users.top4, movies.id)
       ) as top_movies
     from users where users.id = $1 and ${ACTIVE_MEMBER_CONDITION}`,
    [userId],
  );
}
