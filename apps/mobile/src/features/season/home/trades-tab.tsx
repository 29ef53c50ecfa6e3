import type { League } from "@draftinee/contract/leagues";
import type { LeagueHome } from "@draftinee/contract/season";
import type { Trade } from "@draftinee/contract/trades";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { NoTrades } from "@/features/trades/no-trades";
import { TradeRow } from "@/features/trades/trade-row";
import { Button } from "@/shared/ui/button";
import { Section } from "@/shared/ui/section";

import { t } from "../translator";

function TradeSection({
  title,
  trades,
  league,
}: {
  title: string;
  trades: Trade[];
  league: League;
}): ReactNode {
  if (trades.length === 0) return null;
  return (
    <Section title={title}>
      {trades.map((trade) => (
        <TradeRow key={trade.id} league={league} trade={trade} />
      ))}
    </Section>
  );
}

export function TradesTab({
  home: { league, openOffers, tradeHistory },
}: {
  home: LeagueHome;
}): ReactNode {
  if (openOffers.length === 0 && tradeHistory.items.length === 0) {
    return <NoTrades isSeasonOver={league.state === "complete"} />;
  }
  return (
    <>
      <TradeSection league={league} title={t("open_offers")} trades={openOffers} />
      <TradeSection league={league} title={t("trade_history")} trades={tradeHistory.items} />
      {tradeHistory.nextCursor !== null && (
        <Button
          label={t("see_all_trades")}
          onPress={() => router.navigate(`/leagues/${league.id}/trade-history`)}
          variant="text"
        />
      )}
    </>
  );
}
