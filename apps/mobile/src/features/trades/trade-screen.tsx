import type { MovieSummary } from "@draftinee/contract/movies";
import type { TradeDetail } from "@draftinee/contract/trades";
import { getMemberName } from "@draftinee/domain/season";
import type { ReactNode } from "react";

import { MovieRow } from "@/features/movies/movie-row";
import { useGetTradeQuery } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { formatDateTime, joinDetails } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Card } from "@/shared/ui/card";
import { Notice } from "@/shared/ui/notice";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";

import { formatParties, formatTradeState, isAwaitingAnswer } from "./format-trade";
import { TradeActions } from "./trade-actions";
import { TradeImpact } from "./trade-impact";
import { t } from "./translator";
import { useVetoTimeLeft } from "./use-veto-time-left";

type Side = [title: string, movies: MovieSummary[]];

function listSides(trade: TradeDetail, userId: string): Side[] {
  const { fromId, toId, giveMovies, getMovies, league } = trade;
  if (userId === fromId || userId === toId) {
    return [
      [t("you_give"), userId === fromId ? giveMovies : getMovies],
      [t("you_get"), userId === fromId ? getMovies : giveMovies],
    ];
  }
  return [
    [t("member_gives", { name: getMemberName(league.members, fromId) }), giveMovies],
    [t("member_gives", { name: getMemberName(league.members, toId) }), getMovies],
  ];
}

function TradeView({
  trade,
  onRefresh,
}: {
  trade: TradeDetail;
  onRefresh: () => unknown;
}): ReactNode {
  const userId = useCurrentUser().id;
  const vetoTimeLeft = useVetoTimeLeft(trade);
  const { league } = trade;
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <Card isHighlighted={isAwaitingAnswer(trade, userId)}>
          <Text color="textSecondary" variant="label">
            {formatParties(trade, league, userId)}
          </Text>
          <Text aria-live="polite" role="heading" variant="title">
            {formatTradeState(trade, userId)}
          </Text>
          <TradeImpact league={league} trade={trade} />
          <Text color="textSecondary" variant="caption">
            {t("impact_hint")}
          </Text>
        </Card>
        {vetoTimeLeft ? (
          <Notice icon="clock" message={t("veto_hint")} title={vetoTimeLeft} />
        ) : null}
        {listSides(trade, userId).map(([title, movies], index) => (
          <Section key={index} title={title}>
            {movies.map((movie) => (
              <MovieRow key={movie.id} movie={movie} />
            ))}
          </Section>
        ))}
        <Text color="textSecondary" variant="caption">
          {joinDetails(league.name, formatDateTime(trade.resolvedAt ?? trade.createdAt))}
        </Text>
      </ScrollContent>
      <TradeActions isVetoable={Boolean(vetoTimeLeft)} trade={trade} />
    </>
  );
}

export function TradeScreen(): ReactNode {
  const tradeQuery = useGetTradeQuery({ id: useRouteId() });
  return (
    <Screen title={t("title")}>
      <QueryView query={tradeQuery}>
        {(trade) => <TradeView onRefresh={tradeQuery.refetch} trade={trade} />}
      </QueryView>
    </Screen>
  );
}
