import type { MovieDetail } from "@draftinee/contract/movie-detail";
import type { Review } from "@draftinee/contract/reviews";

import { getViewerMovieState } from "#features/journal/viewer-state-queries";
import { isOnWatchlist } from "#features/lists/watchlist-queries";
import { findMovie } from "#features/movies/movies-queries";
import { listMovieReviews } from "#features/reviews/review-read-queries";
import { listMovieOwners } from "#features/season/movie-owner-queries";
import { listThoughts } from "#features/thoughts/thoughts-queries";
import type { Database } from "#shared/database/connection";
import { NotFoundError } from "#shared/http/errors";

import { listFriendRatings } from "./friend-rating-queries";

const PREVIEW_REVIEW_COUNT = 5;
const PREVIEW_THOUGHT_COUNT = 3;

async function listPreviewReviews(
  database: Database,
  movieId: string,
  viewerId: string,
): Promise<Review[]> {
  const limit = PREVIEW_REVIEW_COUNT;
  const [friends, everyone] = await Promise.all([
    listMovieReviews(database, movieId, viewerId, { authors: "friends", limit }),
    listMovieReviews(database, movieId, viewerId, { authors: "everyone", limit }),
  ]);
  const friendReviewIds = new Set(friends.items.map((review) => review.id));
  const otherReviews = everyone.items.filter((review) => !friendReviewIds.has(review.id));
  return [...friends.items, ...otherReviews].slice(0, limit);
}

export async function getMovieDetail(
  database: Database,
  movieId: string,
  viewerId: string,
): Promise<MovieDetail> {
  const movie = await findMovie(database, movieId);
  if (!movie) throw new NotFoundError("Film not found");

  const subject = { type: "movie", id: movieId } as const;
  const [viewerState, isListed, friendRatings, reviews, thoughtPage, owners] = await Promise.all([
    getViewerMovieState(database, viewerId, movieId),
    isOnWatchlist(database, viewerId, movieId),
    listFriendRatings(database, movieId, viewerId),
    listPreviewReviews(database, movieId, viewerId),
    listThoughts(database, subject, viewerId, { limit: PREVIEW_THOUGHT_COUNT }),
    listMovieOwners(database, movieId, viewerId),
  ]);
  return {
    ...movie,
    viewerState,
    isOnWatchlist: isListed,
    friendRatings,
    reviews,
    thoughts: thoughtPage.items,
    owners,
  };
}
