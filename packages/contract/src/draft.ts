import { MAX_QUEUE_LENGTH } from "@draftinee/domain/draft";
import { z } from "zod";

import { createPageSchema, idSchema, timestampSchema } from "./common";
import { leagueSchema } from "./leagues";
import { movieSummarySchema } from "./movies";

const overallSchema = z.int32().min(1);

export const pickRequestSchema = z.object({ overall: overallSchema, movieId: idSchema });
export type PickRequest = z.infer<typeof pickRequestSchema>;

export const undoRequestSchema = z.object({ overall: overallSchema });
export const autoPickRequestSchema = z.object({ autoPick: z.boolean() });
export const queueRequestSchema = z.object({
  movieIds: z
    .array(idSchema)
    .max(MAX_QUEUE_LENGTH, `A queue holds up to ${MAX_QUEUE_LENGTH} films`),
});

export const draftPickSchema = z
  .object({
    leagueId: idSchema,
    overall: z.int(),
    round: z.int(),
    userId: idSchema,
    movieId: idSchema,
    movie: movieSummarySchema,
    auto: z.boolean(),
    pickedAt: timestampSchema,
  })
  .meta({ id: "DraftPick" });
export type DraftPick = z.infer<typeof draftPickSchema>;

/** A running clock has `deadlineAt`; a paused clock has `pausedRemainingMs`. */
const draftClockSchema = z.object({
  overall: z.int(),
  userId: idSchema,
  deadlineAt: timestampSchema.nullable(),
  pausedRemainingMs: z.int().nullable(),
});
export type DraftClock = z.infer<typeof draftClockSchema>;

export const draftSchema = z
  .object({
    league: leagueSchema,
    version: z.int(),
    picks: z.array(draftPickSchema),
    clock: draftClockSchema.nullable(),
    eligibleCount: z.int(),
    /** The first page of undrafted movies, in auto-pick order. */
    available: createPageSchema(movieSummarySchema),
    /** The requesting user's queue. It keeps drafted movies, so that an undo restores them. */
    queue: z.array(movieSummarySchema),
    autoPick: z.boolean(),
  })
  .meta({ id: "Draft" });
export type Draft = z.infer<typeof draftSchema>;

/** Events of the topic `draft:<leagueId>`. Each raises the draft's version by 1. */
export type DraftEvent =
  | { type: "pick"; version: number; pick: DraftPick; clock: DraftClock | null }
  | { type: "clock"; version: number; clock: DraftClock | null }
  | { type: "board"; version: number };
