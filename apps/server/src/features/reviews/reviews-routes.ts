import { createPageSchema, idParamsSchema, pageQuerySchema } from "@draftinee/contract/common";
import {
  movieReviewsQuerySchema,
  newReviewSchema,
  reviewSchema,
  reviewUpdateSchema,
} from "@draftinee/contract/reviews";

import { defineRoute, type Route } from "#shared/http/route";

import { listMemberReviews, listMovieReviews } from "./review-read-queries";
import { createReview, editReview, removeOwnReview, requireReview } from "./reviews-service";

// A review shows its journal entry's rating, and a journal entry shows its review.
const WRITE_TAGS = ["reviews", "journal"];
const READ_TAGS = [...WRITE_TAGS, "relationships"];

export const reviewsRoutes: Route[] = [
  defineRoute({
    operationId: "createReview",
    method: "post",
    path: "/reviews",
    cacheTags: ["reviews"],
    body: newReviewSchema,
    response: reviewSchema,
    handle: ({ database }, { userId, body }) => createReview(database, userId, body),
  }),
  defineRoute({
    operationId: "getReview",
    method: "get",
    path: "/reviews/:id",
    cacheTags: READ_TAGS,
    params: idParamsSchema,
    response: reviewSchema,
    handle: ({ database }, { userId, params }) => requireReview(database, params.id, userId),
  }),
  defineRoute({
    operationId: "updateReview",
    method: "patch",
    path: "/reviews/:id",
    cacheTags: WRITE_TAGS,
    params: idParamsSchema,
    body: reviewUpdateSchema,
    response: reviewSchema,
    handle: ({ database }, { userId, params, body }) =>
      editReview(database, params.id, userId, body),
  }),
  defineRoute({
    operationId: "deleteReview",
    method: "delete",
    path: "/reviews/:id",
    cacheTags: WRITE_TAGS,
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => removeOwnReview(database, params.id, userId),
  }),
  defineRoute({
    operationId: "listMovieReviews",
    method: "get",
    path: "/movies/:id/reviews",
    cacheTags: READ_TAGS,
    params: idParamsSchema,
    query: movieReviewsQuerySchema,
    response: createPageSchema(reviewSchema),
    handle: ({ database }, { userId, params, query }) =>
      listMovieReviews(database, params.id, userId, query),
  }),
  defineRoute({
    operationId: "listMemberReviews",
    method: "get",
    path: "/users/:id/reviews",
    cacheTags: READ_TAGS,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
    handle: ({ database }, { userId, params, query }) =>
      listMemberReviews(database, params.id, userId, query),
  }),
];
