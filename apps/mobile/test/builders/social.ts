import { randomUUID } from "node:crypto";

import type { FeedItem, FeedPage } from "@draftinee/contract/feed";
import type { MovieDetail } from "@draftinee/contract/movie-detail";
import type { Reply, ReplyPage, Review } from "@draftinee/contract/reviews";
import type { Thought } from "@draftinee/contract/thoughts";

import { buildPage } from "./common";
import { buildMovie } from "./movies";
import { buildUser } from "./users";

export function buildReview({
  user = buildUser("Priya"),
  movie = buildMovie(),
  ...overrides
}: Partial<Review> = {}): Review {
  return {
    id: randomUUID(),
    userId: user.id,
    user,
    movieId: movie.id,
    movie,
    body: "Quietly devastating.",
    spoiler: false,
    replyPolicy: "everyone",
    rating: 4.5,
    likeCount: 14,
    isLiked: false,
    replyCount: 0,
    createdAt: "2027-01-08T10:00:00.000Z",
    editedAt: null,
    ...overrides,
  };
}

export function buildReply({ id: reviewId, createdAt }: Review, body: string): Reply {
  const user = buildUser("Theo");
  return { id: randomUUID(), reviewId, userId: user.id, user, body, createdAt };
}

export function buildReplyPage(review: Review, replies: Reply[] = []): ReplyPage {
  return {
    ...buildPage(replies),
    review: { ...review, replyCount: replies.length },
    canReply: true,
  };
}

export function buildThought(user = buildUser("Priya")): Thought {
  return {
    id: randomUUID(),
    userId: user.id,
    user,
    subjectType: "movie",
    subjectId: "anora",
    subject: { name: "Anora", imageUrl: null },
    body: "Igor deserved a coat.",
    likeCount: 0,
    isLiked: false,
    createdAt: "2027-01-08T10:00:00.000Z",
  };
}

function buildFeedItem(review: Review): FeedItem {
  const { id: objectId, user: actor, createdAt, likeCount, isLiked } = review;
  const item = { id: randomUUID(), actorId: actor.id, actor, objectId, createdAt, heat: 1 };
  return { ...item, verb: "reviewed", review, likeCount, isLiked };
}

export function buildFeedPage(reviews: Review[] = [], overrides: Partial<FeedPage> = {}): FeedPage {
  const page = buildPage(reviews.map(buildFeedItem));
  return { ...page, suggestions: [], ...overrides };
}

export function buildMovieDetail(overrides: Partial<MovieDetail> = {}): MovieDetail {
  return {
    ...buildMovie(),
    viewerState: { rating: null, rateAction: null, isMarkedWatched: false, entries: [] },
    isOnWatchlist: false,
    friendRatings: [],
    reviews: [],
    thoughts: [],
    owners: [],
    ...overrides,
  };
}
