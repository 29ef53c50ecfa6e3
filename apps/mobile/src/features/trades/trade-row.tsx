import type { League } from "@draftinee/contract/leagues";
import type { Trade } from "@draftinee/contract/trades";
import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MoviePoster } from "@/features/movies/movie-poster";
import { formatMonthDay, joinDetails } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { LinkRow } from "@/shared/ui/link-row";

import { formatParties, formatTerms, formatTradeState, isAwaitingAnswer } from "./format-trade";
import { useVetoTimeLeft } from "./use-veto-time-left";

export function TradeRow({ trade, league }: { trade: Trade; league: League }): ReactNode {
  const userId = useCurrentUser().id;
  const vetoTimeLeft = useVetoTimeLeft(trade);
  const { giveMovies, getMovies } = trade;
  return (
    <LinkRow
      leading={
        <View style={styles.posters}>
          {[...giveMovies.slice(0, 1), ...getMovies.slice(0, 1)].map((movie) => (
            <MoviePoster key={movie.id} movie={movie} width={30} />
          ))}
        </View>
      }
      onPress={() => router.navigate(`/trades/${trade.id}`)}
      subtitle={joinDetails(
        formatTradeState(trade, userId),
        vetoTimeLeft ?? formatMonthDay(trade.resolvedAt ?? trade.createdAt),
        formatParties(trade, league, userId),
      )}
      title={formatTerms(
        giveMovies.map((movie) => movie.title),
        getMovies.map((movie) => movie.title),
      )}
      titleColor={isAwaitingAnswer(trade, userId) ? "accent" : undefined}
    />
  );
}

const styles = StyleSheet.create({
  posters: { flexDirection: "row", gap: space[1] },
});
