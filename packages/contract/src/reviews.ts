import { MAX_REPLY_LENGTH, MAX_REVIEW_LENGTH, REPLY_POLICIES } from "@draftinee/domain/social";
import { z } from "zod";

import { likeStateSchema } from "./activity";
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from "./common";
import { movieSummarySchema } from "./movies";
import { userSummarySchema } from "./users";

const contentFields = {
  body: createTextSchema(MAX_REVIEW_LENGTH, "Write your review"),
  spoiler: z.boolean(),
  replyPolicy: z.enum(REPLY_POLICIES),
};

export const reviewContentSchema = z.object({
  ...contentFields,
  spoiler: contentFields.spoiler.default(false),
  replyPolicy: contentFields.replyPolicy.default("everyone"),
});
export type ReviewContent = z.infer<typeof reviewContentSchema>;

export const newReviewSchema = reviewContentSchema.extend({
  id: idSchema.optional(),
  movieId: idSchema,
});
export type NewReview = z.infer<typeof newReviewSchema>;

export const reviewUpdateSchema = z.object(contentFields).partial();

/** `friends` are the requesting user and the members whom that user follows. */
export const movieReviewsQuerySchema = pageQuerySchema.extend({
  authors: z.enum(["friends", "everyone"]).default("everyone"),
});
export type MovieReviewsQuery = z.infer<typeof movieReviewsQuerySchema>;

export const reviewSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    user: userSummarySchema,
    movieId: idSchema,
    movie: movieSummarySchema,
    ...contentFields,
    // An imported review can be longer than MAX_REVIEW_LENGTH.
    body: z.string(),
    /** The rating of the review's journal entry, or else the author's rating of the movie. */
    rating: z.number().nullable(),
    ...likeStateSchema.shape,
    replyCount: z.int(),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: "Review" });
export type Review = z.infer<typeof reviewSchema>;

export const newReplySchema = z.object({
  id: idSchema.optional(),
  body: createTextSchema(MAX_REPLY_LENGTH, "Write your reply"),
});
export type NewReply = z.infer<typeof newReplySchema>;

export const replySchema = z
  .object({
    id: idSchema,
    reviewId: idSchema,
    userId: idSchema,
    user: userSummarySchema,
    body: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Reply" });
export type Reply = z.infer<typeof replySchema>;

/** Replies, oldest first, with their review, so that the review's screen needs one request. */
export const replyPageSchema = createPageSchema(replySchema).extend({
  review: reviewSchema,
  canReply: z.boolean(),
});
export type ReplyPage = z.infer<typeof replyPageSchema>;
