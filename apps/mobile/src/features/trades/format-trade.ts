import type { League } from "@draftinee/contract/leagues";
import type { Trade } from "@draftinee/contract/trades";
import { getMemberName } from "@draftinee/domain/season";

import { t } from "./translator";

export function isAwaitingAnswer(trade: Trade, userId: string): boolean {
  return trade.state === "pending" && trade.toId === userId;
}

export function formatTradeState(trade: Trade, userId: string): string {
  return t(isAwaitingAnswer(trade, userId) ? "your_answer" : `state_${trade.state}`);
}

/** "Maya to you" */
export function formatParties(
  { fromId, toId }: Trade,
  { members }: League,
  userId: string,
): string {
  const names = { from: getMemberName(members, fromId), to: getMemberName(members, toId) };
  if (fromId === userId) return t("parties_sent", names);
  return t(toId === userId ? "parties_received" : "parties_observed", names);
}

/** "Flow for Anora + Conclave". A comma would be ambiguous, since titles contain commas. */
export function formatTerms(giveTitles: string[], getTitles: string[]): string {
  return t("summary", { give: giveTitles.join(" + "), get: getTitles.join(" + ") });
}
