import { createPageSchema, idParamsSchema, pageQuerySchema } from "@draftinee/contract/common";
import {
  newTradeSchema,
  tradeDetailSchema,
  tradeSchema,
  tradeTermsSchema,
  type Trade,
} from "@draftinee/contract/trades";

import { requireLeague } from "#features/leagues/league-access";
import { getLeague } from "#features/leagues/leagues-service";
import type { Database } from "#shared/database/connection";
import { defineRoute, type Route } from "#shared/http/route";

import { cancelTrade, counterTrade, declineTrade, proposeTrade } from "./offer-service";
import { acceptTrade, vetoTrade } from "./roster-swap-service";
import { requireTrade } from "./trade-access";
import { listResolvedTrades } from "./trade-read-queries";

type ResolveTrade = (database: Database, tradeId: string, userId: string) => Promise<Trade>;

function defineResolutionRoute(
  operationId: string,
  path: string,
  resolveTrade: ResolveTrade,
): Route {
  return defineRoute({
    operationId,
    method: "post",
    path,
    cacheTags: ["leagues"],
    params: idParamsSchema,
    response: tradeSchema,
    handle: ({ database }, { userId, params }) => resolveTrade(database, params.id, userId),
  });
}

export const tradesRoutes: Route[] = [
  defineRoute({
    operationId: "proposeTrade",
    method: "post",
    path: "/trades",
    cacheTags: ["leagues"],
    body: newTradeSchema,
    response: tradeSchema,
    handle: ({ database }, { userId, body }) => proposeTrade(database, userId, body),
  }),
  defineRoute({
    operationId: "getTrade",
    method: "get",
    path: "/trades/:id",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    response: tradeDetailSchema,
    handle: async ({ database }, { userId, params }) => {
      const trade = await requireTrade(database, params.id, userId);
      return { ...trade, league: await getLeague(database, trade.leagueId, userId) };
    },
  }),
  defineRoute({
    operationId: "counterTrade",
    method: "post",
    path: "/trades/:id/counter",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    body: tradeTermsSchema,
    response: tradeSchema,
    handle: ({ database }, { userId, params, body }) =>
      counterTrade(database, params.id, userId, body),
  }),
  defineResolutionRoute("acceptTrade", "/trades/:id/accept", acceptTrade),
  defineResolutionRoute("declineTrade", "/trades/:id/decline", declineTrade),
  defineResolutionRoute("cancelTrade", "/trades/:id/cancel", cancelTrade),
  defineResolutionRoute("vetoTrade", "/trades/:id/veto", vetoTrade),
  defineRoute({
    operationId: "listTradeHistory",
    method: "get",
    path: "/leagues/:id/trade-history",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(tradeSchema),
    handle: async ({ database }, { userId, params, query }) => {
      await requireLeague(database, params.id, userId);
      return listResolvedTrades(database, params.id, userId, query);
    },
  }),
];
