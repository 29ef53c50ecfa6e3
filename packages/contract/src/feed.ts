import { z } from "zod";

import { likeStateSchema } from "./activity";
import { createPageSchema, dateSchema, idSchema, timestampSchema } from "./common";
import { movieSummarySchema } from "./movies";
import { reviewSchema } from "./reviews";
import { thoughtSchema } from "./thoughts";
import { userSummarySchema } from "./users";

const baseItemSchema = z.object({
  id: idSchema,
  actorId: idSchema,
  actor: userSummarySchema,
  objectId: idSchema,
  createdAt: timestampSchema,
  /** At the time of the feed's first page. */
  heat: z.number(),
  ...likeStateSchema.shape,
});
export type BaseFeedItem = z.infer<typeof baseItemSchema>;

const viewingItemSchema = baseItemSchema.extend({
  verb: z.enum(["logged", "rated"]),
  viewing: z.object({
    movie: movieSummarySchema,
    rating: z.number().nullable(),
    rewatch: z.boolean(),
    /** Null for a rating. */
    watchedOn: dateSchema.nullable(),
  }),
});
export type ViewingFeedItem = z.infer<typeof viewingItemSchema>;

const listItemSchema = baseItemSchema.extend({
  verb: z.literal("listed"),
  list: z.object({
    title: z.string(),
    itemCount: z.int(),
    previewMovies: z.array(movieSummarySchema),
  }),
});
export type ListFeedItem = z.infer<typeof listItemSchema>;

const feedItemSchema = z
  .discriminatedUnion("verb", [
    viewingItemSchema,
    listItemSchema,
    baseItemSchema.extend({ verb: z.literal("reviewed"), review: reviewSchema }),
    baseItemSchema.extend({ verb: z.literal("thought"), thought: thoughtSchema }),
  ])
  .meta({ id: "FeedItem" });
export type FeedItem = z.infer<typeof feedItemSchema>;

/** Most important first. */
export const PENDING_ACTION_KINDS = [
  "draft_live",
  "trade",
  "draft",
  "invite",
  "draft_missed",
  "ballot",
] as const;

const pendingActionSchema = z
  .object({
    kind: z.enum(PENDING_ACTION_KINDS),
    /** The id of the league, the trade or the pool. */
    targetId: idSchema,
    /** The name of the league or the pool. */
    name: z.string(),
    /** When the draft starts or the ballot locks. */
    dueAt: timestampSchema.nullable(),
  })
  .meta({ id: "PendingAction" });
export type PendingAction = z.infer<typeof pendingActionSchema>;

export const pendingActionResultSchema = z.object({
  pendingAction: pendingActionSchema.nullable(),
});

/** Strongest first. */
export const SUGGESTION_REASONS = ["league", "pool", "follower", "network", "active"] as const;

const suggestionSchema = z
  .object({ user: userSummarySchema, reason: z.enum(SUGGESTION_REASONS) })
  .meta({ id: "FollowSuggestion" });
export type FollowSuggestion = z.infer<typeof suggestionSchema>;

/** Only the first page of a short feed has `suggestions`. */
export const feedPageSchema = createPageSchema(feedItemSchema).extend({
  suggestions: z.array(suggestionSchema),
});
export type FeedPage = z.infer<typeof feedPageSchema>;
