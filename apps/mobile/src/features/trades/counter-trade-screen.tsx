import type { Trade } from "@draftinee/contract/trades";
import type { ReactNode } from "react";

import {
  useCounterTradeMutation,
  useGetLeagueHomeQuery,
  useGetTradeQuery,
} from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";

import { OfferForm } from "./offer-form";
import { t } from "./translator";

function CounterForm({ trade }: { trade: Trade }): ReactNode {
  const homeQuery = useGetLeagueHomeQuery({ id: trade.leagueId });
  const [counterTrade] = useCounterTradeMutation();
  return (
    <QueryView query={homeQuery}>
      {(home) => (
        <OfferForm
          home={home}
          initialTerms={{ give: trade.get, get: trade.give }}
          partnerId={trade.fromId}
          sendOffer={(body) => counterTrade({ id: trade.id, body }).unwrap()}
          submitLabel={t("send_counter")}
        />
      )}
    </QueryView>
  );
}

export function CounterTradeScreen(): ReactNode {
  const tradeQuery = useGetTradeQuery({ id: useRouteId() });
  return (
    <Screen title={t("counter_title")}>
      <QueryView query={tradeQuery}>{(trade) => <CounterForm trade={trade} />}</QueryView>
    </Screen>
  );
}
