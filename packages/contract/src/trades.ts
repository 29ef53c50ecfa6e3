import { MAX_MOVIES_PER_SIDE } from "@draftinee/domain/trades";
import { z } from "zod";

import { idSchema, timestampSchema } from "./common";
import { leagueSchema } from "./leagues";
import { movieSummarySchema } from "./movies";

export const UNEVEN_TRADE_MESSAGE = "In this league, both sides trade the same number of films";

function createSideSchema(emptyMessage: string): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .min(1, emptyMessage)
    .max(MAX_MOVIES_PER_SIDE, `Trade up to ${MAX_MOVIES_PER_SIDE} films a side`)
    .refine((movieIds) => new Set(movieIds).size === movieIds.length, "List each film once");
}

/** `give` and `get` are from the sender's side, in a counteroffer too. */
export const tradeTermsSchema = z.object({
  id: idSchema.optional(),
  give: createSideSchema("Choose at least one film to give"),
  get: createSideSchema("Choose at least one film to get"),
});
export type TradeTerms = z.infer<typeof tradeTermsSchema>;

export const newTradeSchema = tradeTermsSchema.extend({ leagueId: idSchema, toId: idSchema });
export type NewTrade = z.infer<typeof newTradeSchema>;

export const tradeSchema = z
  .object({
    id: idSchema,
    leagueId: idSchema,
    fromId: idSchema,
    toId: idSchema,
    give: z.array(idSchema),
    get: z.array(idSchema),
    giveMovies: z.array(movieSummarySchema),
    getMovies: z.array(movieSummarySchema),
    state: z.enum(["pending", "accepted", "declined", "countered", "cancelled", "vetoed"]),
    createdAt: timestampSchema,
    resolvedAt: timestampSchema.nullable(),
    /** Null unless the commissioner can still veto the trade. */
    vetoDeadlineAt: timestampSchema.nullable(),
  })
  .meta({ id: "Trade" });
export type Trade = z.infer<typeof tradeSchema>;

export const tradeDetailSchema = z.object({ ...tradeSchema.shape, league: leagueSchema });
export type TradeDetail = z.infer<typeof tradeDetailSchema>;
