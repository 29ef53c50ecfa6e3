import type { ReactNode } from "react";

import {
  useGetLeagueHomeQuery,
  useListTradeHistoryPagesInfiniteQuery,
} from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { PagedList } from "@/shared/ui/paged-list";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";

import { NoTrades } from "./no-trades";
import { TradeRow } from "./trade-row";
import { t } from "./translator";

export function TradeHistoryScreen(): ReactNode {
  const id = useRouteId();
  const homeQuery = useGetLeagueHomeQuery({ id });
  const historyQuery = useListTradeHistoryPagesInfiniteQuery({ id });
  return (
    <Screen title={t("history_title")}>
      <QueryView query={homeQuery}>
        {({ league }) => (
          <PagedList
            keyExtractor={(trade) => trade.id}
            ListEmptyComponent={<NoTrades isSeasonOver={league.state === "complete"} />}
            query={historyQuery}
            renderItem={({ item }) => <TradeRow league={league} trade={item} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
