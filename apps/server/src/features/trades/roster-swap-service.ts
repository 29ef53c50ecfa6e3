import { UNEVEN_TRADE_MESSAGE, type Trade } from "@draftinee/contract/trades";
import { getMemberName } from "@draftinee/domain/season";
import { VETO_PERIOD_HOURS, violatesEvenTrades } from "@draftinee/domain/trades";

import { listTeams } from "#features/leagues/team-queries";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ConflictError, ForbiddenError } from "#shared/http/errors";

import {
  lockTrade,
  requireOpenOffer,
  requireRecipient,
  ROSTER_CHANGED_MESSAGE,
} from "./trade-access";
import { describeTrade, logTrade, publishTradeChange } from "./trade-events";
import { findLatestVetoableTrade } from "./trade-read-queries";
import { areOfferedMoviesOwned, swapRosterEntries, updateTradeState } from "./trade-write-queries";

/** Swaps the movies. If one has left its roster, it cancels the offer and refuses. */
export async function acceptTrade(
  database: Database,
  tradeId: string,
  userId: string,
): Promise<Trade> {
  const resolvedTrade = await runTransaction(database, async (transaction) => {
    const { league, trade } = await lockTrade(transaction, tradeId, userId);
    requireRecipient(trade, userId);
    requireOpenOffer(trade);
    if (violatesEvenTrades(league, trade)) throw new ConflictError(UNEVEN_TRADE_MESSAGE);

    if (!(await areOfferedMoviesOwned(transaction, trade))) {
      await updateTradeState(transaction, tradeId, "cancelled");
      return publishTradeChange(transaction, {
        tradeId,
        actorId: userId,
        recipientIds: [trade.fromId],
        action: "couldn't accept your offer: a roster changed",
      });
    }

    await swapRosterEntries(transaction, trade);
    await updateTradeState(transaction, tradeId, "accepted");
    await logTrade(transaction, trade, "trade");
    return publishTradeChange(transaction, {
      tradeId,
      actorId: userId,
      recipientIds: [trade.fromId, league.commissionerId],
      action: "accepted a trade",
    });
  });
  // Thrown after the commit, so that the cancellation is not rolled back.
  if (resolvedTrade.state === "cancelled") throw new ConflictError(ROSTER_CHANGED_MESSAGE);
  return resolvedTrade;
}

async function requireNoLaterTrade(transaction: Transaction, trade: Trade): Promise<void> {
  const movieIds = [...trade.give, ...trade.get];
  const latestTrade = await findLatestVetoableTrade(transaction, trade.leagueId, movieIds);
  if (!latestTrade || latestTrade.id === trade.id) return;

  const teams = await listTeams(transaction, [trade.leagueId]);
  const names = [latestTrade.fromId, latestTrade.toId].map((userId) =>
    getMemberName(teams, userId),
  );
  throw new ConflictError(
    `First veto the later trade between ${names.join(" and ")}: ${describeTrade(latestTrade)}`,
  );
}

export function vetoTrade(database: Database, tradeId: string, userId: string): Promise<Trade> {
  return runTransaction(database, async (transaction) => {
    const { league, trade } = await lockTrade(transaction, tradeId, userId);
    if (league.commissionerId !== userId) {
      throw new ForbiddenError("Only the commissioner can veto a trade");
    }
    if (trade.state !== "accepted") throw new ConflictError("Only an accepted trade can be vetoed");
    if (!trade.vetoDeadlineAt) {
      throw new ConflictError(`The ${VETO_PERIOD_HOURS} hours for a veto have passed`);
    }
    await requireNoLaterTrade(transaction, trade);

    await swapRosterEntries(transaction, { ...trade, give: trade.get, get: trade.give });
    await updateTradeState(transaction, tradeId, "vetoed");
    await logTrade(transaction, trade, "veto");
    return publishTradeChange(transaction, {
      tradeId,
      actorId: userId,
      recipientIds: [trade.fromId, trade.toId],
      action: "vetoed your trade",
    });
  });
}
