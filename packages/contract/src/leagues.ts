import {
  MAX_LEAGUE_NAME_LENGTH,
  PICK_TIMER_SEC,
  ROUNDS,
  TEAM_COUNT,
} from "@draftinee/domain/leagues";
import { z } from "zod";

import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from "./common";
import { handleSchema, userSummarySchema } from "./users";

export const PAST_DRAFT_TIME_MESSAGE = "Choose a draft time in the future";

function createRangeSchema(range: { min: number; max: number }, unit: string): z.ZodInt {
  const message = `Choose ${range.min} to ${range.max} ${unit}`;
  return z.int(message).min(range.min, message).max(range.max, message);
}

export const seasonWindowSchema = z.object({ windowStart: dateSchema, windowEnd: dateSchema });
export type SeasonWindow = z.infer<typeof seasonWindowSchema>;

const setupFields = {
  name: createTextSchema(MAX_LEAGUE_NAME_LENGTH, "Name your league"),
  teamCount: createRangeSchema(TEAM_COUNT, "teams"),
  rounds: createRangeSchema(ROUNDS, "rounds"),
  pickTimerSec: createRangeSchema(PICK_TIMER_SEC, "seconds"),
  ...seasonWindowSchema.shape,
  draftAt: timestampSchema,
};

export const leagueSetupSchema = z
  .object({
    ...setupFields,
    pickTimerSec: setupFields.pickTimerSec.default(PICK_TIMER_SEC.default),
  })
  .refine((setup) => setup.windowStart <= setup.windowEnd, {
    path: ["windowEnd"],
    error: "The season can't end before it starts",
  });
export type LeagueSetup = z.infer<typeof leagueSetupSchema>;

export const newLeagueSchema = leagueSetupSchema.safeExtend({
  id: idSchema.optional(),
  evenTradesOnly: z.boolean().default(false),
});
export type NewLeague = z.infer<typeof newLeagueSchema>;

export const leagueUpdateSchema = z
  .object({ ...setupFields, evenTradesOnly: z.boolean() })
  .partial();
export type LeagueUpdate = z.infer<typeof leagueUpdateSchema>;

export const leagueInviteRequestSchema = z.object({ handle: handleSchema });
export const eligibleCountSchema = z.object({ eligibleCount: z.int() });

const leagueStateSchema = z.enum(["setup", "drafting", "active", "complete"]);
export type LeagueState = z.infer<typeof leagueStateSchema>;

const startFailureSchema = z.enum(["missing_teams", "too_few_movies"]);
export type StartFailure = z.infer<typeof startFailureSchema>;

/** A league's own columns, without its members. */
const leagueRecordSchema = z.object({
  id: idSchema,
  ...setupFields,
  evenTradesOnly: z.boolean(),
  commissionerId: idSchema,
  inviteCode: z.string(),
  state: leagueStateSchema,
  /** Why the draft did not start at `draftAt`. */
  startFailure: startFailureSchema.nullable(),
  championId: idSchema.nullable(),
});
export type LeagueRecord = z.infer<typeof leagueRecordSchema>;

const leagueMemberSchema = z
  .object({
    userId: idSchema,
    user: userSummarySchema,
    draftSlot: z.int().nullable(),
    isFormer: z.boolean(),
    points: z.number(),
    /** How far the scores of the current roster moved in the last 24 hours. */
    dailyChange: z.number(),
    rank: z.int(),
  })
  .meta({ id: "LeagueMember" });
export type LeagueMember = z.infer<typeof leagueMemberSchema>;

export const leagueSchema = leagueRecordSchema
  .extend({ members: z.array(leagueMemberSchema), invitees: z.array(userSummarySchema) })
  .meta({ id: "League" });
export type League = z.infer<typeof leagueSchema>;

/** A league with the requesting user's standing in it. */
const leagueSummarySchema = leagueRecordSchema
  .extend({ memberCount: z.int(), points: z.number(), dailyChange: z.number(), rank: z.int() })
  .meta({ id: "LeagueSummary" });
export type LeagueSummary = z.infer<typeof leagueSummarySchema>;

const leagueInviteSchema = z
  .object({
    leagueId: idSchema,
    leagueName: z.string(),
    draftAt: timestampSchema,
    invitedBy: userSummarySchema,
  })
  .meta({ id: "LeagueInvite" });
export type LeagueInvite = z.infer<typeof leagueInviteSchema>;

export const leaguePageSchema = createPageSchema(leagueSummarySchema).extend({
  invites: z.array(leagueInviteSchema),
});
export type LeaguePage = z.infer<typeof leaguePageSchema>;
