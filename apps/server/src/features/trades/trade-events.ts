import type { MovieSummary } from "@draftinee/contract/movies";
import type { Trade } from "@draftinee/contract/trades";

import { insertLeagueActivity } from "#features/leagues/league-activity-queries";
import { publishLeagueChange } from "#features/leagues/league-events";
import { createNotifications } from "#features/notifications/notifications-service";
import { getCurrentUser } from "#features/users/users-queries";
import type { Transaction } from "#shared/database/connection";

import { getTrade } from "./trade-read-queries";

type TradeChange = {
  tradeId: string;
  actorId: string;
  recipientIds: string[];
  /** Follows the actor's name in the notification: "declined your offer". */
  action: string;
};

function listTitles(movies: MovieSummary[]): string[] {
  return movies.map((movie) => movie.title);
}

function describeSide(movies: MovieSummary[]): string {
  const titles = listTitles(movies);
  return titles.length > 2 ? `${titles[0]} and ${titles.length - 1} more` : titles.join(" and ");
}

/** "Flow for Anora and Conclave" */
export function describeTrade(trade: Trade): string {
  return `${describeSide(trade.giveMovies)} for ${describeSide(trade.getMovies)}`;
}

export function logTrade(
  transaction: Transaction,
  trade: Trade,
  kind: "trade" | "veto",
): Promise<void> {
  return insertLeagueActivity(transaction, trade.leagueId, {
    kind,
    tradeId: trade.id,
    fromId: trade.fromId,
    toId: trade.toId,
    giveTitles: listTitles(trade.giveMovies),
    getTitles: listTitles(trade.getMovies),
  });
}

/** Notifies the recipients and reloads the league's screens. Returns the changed trade. */
export async function publishTradeChange(
  transaction: Transaction,
  { tradeId, actorId, recipientIds, action }: TradeChange,
): Promise<Trade> {
  const trade = await getTrade(transaction, tradeId);
  const actor = await getCurrentUser(transaction, actorId);
  await createNotifications(transaction, {
    userIds: [...new Set(recipientIds)],
    kind: "trade",
    actorId,
    title: `${actor.displayName} ${action}`,
    body: describeTrade(trade),
    path: `/trades/${tradeId}`,
    subjectId: tradeId,
  });
  await publishLeagueChange(transaction, trade.leagueId);
  return trade;
}
