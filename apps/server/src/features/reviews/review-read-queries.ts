import type { Page, PageQuery } from "@draftinee/contract/common";
import type { MovieReviewsQuery, Review } from "@draftinee/contract/reviews";

import { buildLikeStateSql } from "#features/activity/like-queries";
import { buildAuthorVisibleSql } from "#features/activity/visibility-queries";
import { buildMovieSummarySql } from "#features/movies/movies-queries";
import { buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable } from "#shared/database/connection";
import { queryOptionalRow, queryRows } from "#shared/database/query";
import { createPage, decodeTimeCursor } from "#shared/http/pagination";

import { IS_REPLY_VISIBLE_SQL } from "./replies-queries";

/** Selects each `Review` that the viewer $1 may see. A query appends its own conditions. */
const VISIBLE_REVIEWS_SQL = `
  select reviews.id, reviews.user_id, reviews.movie_id, reviews.body, reviews.spoiler,
    reviews.reply_policy, reviews.created_at, reviews.edited_at,
    ${buildUserSummarySql("users")} as user,
    (select ${buildMovieSummarySql("movies")} from movies where id = reviews.movie_id) as movie,
    coalesce(
      (select rating from journal_entries where review_id = reviews.id),
      (select rating from ratings where user_id = reviews.user_id and movie_id = reviews.movie_id)
    ) as rating,
    ${buildLikeStateSql("'reviewed'", "reviews.id", "$1")},
    (select count(*) from replies join users repliers on repliers.id = replies.user_id
     where review_id = reviews.id and ${IS_REPLY_VISIBLE_SQL}) as reply_count
  from reviews join users on users.id = reviews.user_id
  where ${buildAuthorVisibleSql("users", "$1")}`;

const CONDITIONS_BY_AUTHORS = {
  everyone: "reviews.movie_id = $2",
  friends: `reviews.movie_id = $2 and reviews.user_id in (
    select followee_id from follows where follower_id = $1 union all select $1)`,
};

async function listReviewPage(
  database: Queryable,
  condition: string,
  values: [viewerId: string, filterId: string],
  { cursor, limit }: PageQuery,
): Promise<Page<Review>> {
  const rows = await queryRows<Review>(
    database,
    `${VISIBLE_REVIEWS_SQL} and ${condition} and (reviews.created_at, reviews.id) < ($3, $4)
     order by reviews.created_at desc, reviews.id desc
     limit $5`,
    [...values, ...decodeTimeCursor(cursor), limit + 1],
  );
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export function listMovieReviews(
  database: Queryable,
  movieId: string,
  viewerId: string,
  query: MovieReviewsQuery,
): Promise<Page<Review>> {
  return listReviewPage(database, CONDITIONS_BY_AUTHORS[query.authors], [viewerId, movieId], query);
}

export function listMemberReviews(
  database: Queryable,
  authorId: string,
  viewerId: string,
  query: PageQuery,
): Promise<Page<Review>> {
  return listReviewPage(database, "reviews.user_id = $2", [viewerId, authorId], query);
}

export function listReviewsByIds(
  database: Queryable,
  reviewIds: string[],
  viewerId: string,
): Promise<Review[]> {
  return queryRows(database, `${VISIBLE_REVIEWS_SQL} and reviews.id = any($2)`, [
    viewerId,
    reviewIds,
  ]);
}

export function findReview(
  database: Queryable,
  reviewId: string,
  viewerId: string,
): Promise<Review | undefined> {
  return queryOptionalRow(database, `${VISIBLE_REVIEWS_SQL} and reviews.id = $2`, [
    viewerId,
    reviewId,
  ]);
}
