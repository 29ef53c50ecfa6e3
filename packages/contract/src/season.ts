import { z } from "zod";

import { createPageSchema, dateSchema, idSchema, timestampSchema } from "./common";
import { leagueSchema, leagueUpdateSchema } from "./leagues";
import { movieSchema, movieSummarySchema } from "./movies";
import { tradeSchema } from "./trades";
import { userSummarySchema } from "./users";

export const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });
export const commissionerRequestSchema = z.object({ userId: idSchema });

export const replacementRequestSchema = z.object({ movieId: idSchema, replacementId: idSchema });
export type ReplacementRequest = z.infer<typeof replacementRequestSchema>;

/** An omitted field follows from the finished season. */
export const nextSeasonRequestSchema = leagueUpdateSchema.extend({ id: idSchema.optional() });
export type NextSeasonRequest = z.infer<typeof nextSeasonRequestSchema>;

/** In a complete league, `movie.aggregate` is the frozen score. */
const rosterEntrySchema = z
  .object({
    userId: idSchema,
    movie: movieSummarySchema,
    dailyChange: z.number(),
    isDelayed: z.boolean(),
  })
  .meta({ id: "RosterEntry" });
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

const eventMovieSchema = z.object({
  id: idSchema,
  title: z.string(),
  posterUrl: z.string().nullable(),
});

const leagueEventSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("score"),
    movie: eventMovieSchema,
    pointsChange: z.number(),
    scores: movieSchema.shape.srcScores,
    previousScores: movieSchema.shape.srcScores,
  }),
  z.object({
    kind: z.enum(["trade", "veto"]),
    tradeId: idSchema,
    fromId: idSchema,
    toId: idSchema,
    giveTitles: z.array(z.string()),
    getTitles: z.array(z.string()),
  }),
  z.object({ kind: z.literal("delay"), userId: idSchema, movie: eventMovieSchema }),
  z.object({
    kind: z.literal("replacement"),
    userId: idSchema,
    movie: eventMovieSchema,
    replacedTitle: z.string(),
  }),
  z.object({ kind: z.literal("champion"), userId: idSchema, points: z.number() }),
]);
export type LeagueEvent = z.infer<typeof leagueEventSchema>;

export const leagueActivitySchema = z
  .object({ id: idSchema, createdAt: timestampSchema, event: leagueEventSchema })
  .meta({ id: "LeagueActivity" });
export type LeagueActivity = z.infer<typeof leagueActivitySchema>;

/** Each team's total on `date`, in draft slot order. */
const standingsSampleSchema = z.object({ date: dateSchema, points: z.array(z.number()) });
export type StandingsSample = z.infer<typeof standingsSampleSchema>;

export const leagueHomeSchema = z
  .object({
    league: leagueSchema,
    /** 0 once the season can be closed. */
    daysLeft: z.int(),
    rosterEntries: z.array(rosterEntrySchema),
    history: z.array(standingsSampleSchema),
    activity: createPageSchema(leagueActivitySchema),
    /** The pending offers that the requesting user sent or received. */
    openOffers: z.array(tradeSchema),
    tradeHistory: createPageSchema(tradeSchema),
    nextSeason: z.object({ leagueId: idSchema, isJoined: z.boolean() }).nullable(),
  })
  .meta({ id: "LeagueHome" });
export type LeagueHome = z.infer<typeof leagueHomeSchema>;

export const movieOwnerSchema = z
  .object({ leagueId: idSchema, leagueName: z.string(), user: userSummarySchema })
  .meta({ id: "MovieOwner" });
export type MovieOwner = z.infer<typeof movieOwnerSchema>;
