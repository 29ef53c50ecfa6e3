import { z } from "zod";

import { createPageSchema, idSchema, timestampSchema } from "./common";
import { movieSummarySchema } from "./movies";
import { userSummarySchema } from "./users";

export const categoryParamsSchema = z.object({ id: idSchema, categoryId: idSchema });
export const playerParamsSchema = z.object({ id: idSchema, userId: idSchema });

/** Nominee ids by category id. */
const picksSchema = z.record(idSchema, idSchema);
export type Picks = z.infer<typeof picksSchema>;

/** An omitted category keeps its pick. */
export const ballotRequestSchema = z.object({ picks: picksSchema });

/** Several ids mark a tie, and none clears the category. */
export const winnersRequestSchema = z.object({ nomineeIds: z.array(idSchema) });

export const ballotSchema = z
  .object({
    poolId: idSchema,
    userId: idSchema,
    picks: picksSchema,
    submittedAt: timestampSchema.nullable(),
  })
  .meta({ id: "Ballot" });
export type Ballot = z.infer<typeof ballotSchema>;

const ballotStatusSchema = z.enum(["empty", "partial", "complete"]);

const poolNomineeSchema = z.object({
  id: idSchema,
  /** The nominee's index among all the nominees of the pool. */
  position: z.int(),
  name: z.string(),
  movieId: idSchema.nullable(),
});
export type PoolNominee = z.infer<typeof poolNomineeSchema>;

const poolCategorySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    points: z.int(),
    nominees: z.array(poolNomineeSchema),
    winnerIds: z.array(idSchema),
    announcedAt: timestampSchema.nullable(),
  })
  .meta({ id: "PoolCategory" });
export type PoolCategory = z.infer<typeof poolCategorySchema>;

const poolPlayerSchema = z.object({
  userId: idSchema,
  user: userSummarySchema,
  ballotStatus: ballotStatusSchema,
  /** The picked nominees' positions, which are a tenth the size of ids. Empty until the lock. */
  pickedPositions: z.array(z.int()),
});
export type PoolPlayer = z.infer<typeof poolPlayerSchema>;

/** A nominated movie, with the requesting user's own marks. */
const poolMovieSchema = z.object({
  ...movieSummarySchema.shape,
  isWatched: z.boolean(),
  isOnWatchlist: z.boolean(),
});
export type PoolMovie = z.infer<typeof poolMovieSchema>;

/** A pool's own columns. */
const poolRecordSchema = z.object({
  id: idSchema,
  hostId: idSchema,
  name: z.string(),
  inviteCode: z.string(),
  lockAt: timestampSchema,
  state: z.enum(["open", "locked", "scoring", "final"]),
  version: z.int(),
});
export type PoolRecord = z.infer<typeof poolRecordSchema>;
type PoolState = PoolRecord["state"];

export const poolSchema = poolRecordSchema
  .extend({
    categories: z.array(poolCategorySchema),
    movies: z.array(poolMovieSchema),
    /** In joining order. */
    players: z.array(poolPlayerSchema),
    /** The requesting user's. */
    ballot: ballotSchema,
  })
  .meta({ id: "Pool" });
export type Pool = z.infer<typeof poolSchema>;

/** A pool with the requesting user's status in it. */
const poolSummarySchema = poolRecordSchema
  .extend({ playerCount: z.int(), ballotStatus: ballotStatusSchema, finalRank: z.int().nullable() })
  .meta({ id: "PoolSummary" });
export type PoolSummary = z.infer<typeof poolSummarySchema>;

export const poolPageSchema = createPageSchema(poolSummarySchema);

const poolStandingSchema = poolPlayerSchema
  .extend({ score: z.int(), rank: z.int(), correctCount: z.int(), maxScore: z.int() })
  .meta({ id: "PoolStanding" });
export type PoolStanding = z.infer<typeof poolStandingSchema>;

export const leaderboardSchema = createPageSchema(poolStandingSchema);

export type PoolChange =
  /** A category's winners changed. The app holds every locked ballot, and rescores them. */
  | {
      type: "scores";
      state: PoolState;
      categoryId: string;
      winnerIds: string[];
      announcedAt: string | null;
    }
  /** A player joined, or their `ballotStatus` changed. */
  | { type: "player"; player: PoolPlayer }
  | { type: "playerRemoved"; userId: string }
  /** The host moved `lockAt` to the present. */
  | { type: "lock"; lockAt: string }
  | { type: "final" }
  /** Any other change. The app reloads the pool. */
  | { type: "pool" };

/** Events of the topic `pool:<poolId>`. Each raises the pool's version by 1. */
export type PoolEvent = PoolChange & { version: number };
