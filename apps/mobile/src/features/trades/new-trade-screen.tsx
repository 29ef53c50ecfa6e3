import type { LeagueHome } from "@draftinee/contract/season";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { useGetLeagueHomeQuery, useProposeTradeMutation } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { EmptyState } from "@/shared/ui/empty-state";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { Section } from "@/shared/ui/section";

import { ManagerPicker } from "./manager-picker";
import { OfferForm } from "./offer-form";
import { t } from "./translator";

function NewTradeForm({ home }: { home: LeagueHome }): ReactNode {
  const { league } = home;
  const userId = useCurrentUser().id;
  const [proposeTrade] = useProposeTradeMutation();
  const [partnerId, setPartnerId] = useState(
    useLocalSearchParams<{ partnerId?: string }>().partnerId,
  );

  const partners = league.members.filter((member) => member.userId !== userId && !member.isFormer);
  const partner = partners.find((member) => member.userId === partnerId) ?? partners[0];
  if (!partner) {
    return (
      <EmptyState
        illustration="seats"
        message={t("no_partner_message")}
        title={t("no_partner_title")}
      />
    );
  }
  const toId = partner.userId;
  return (
    <OfferForm
      header={
        <Section title={t("partner")}>
          <ManagerPicker
            label={t("partner")}
            managerId={toId}
            managers={partners}
            onChange={setPartnerId}
          />
        </Section>
      }
      home={home}
      partnerId={toId}
      sendOffer={(terms) =>
        proposeTrade({ body: { ...terms, leagueId: league.id, toId } }).unwrap()
      }
      submitLabel={t("send_offer")}
    />
  );
}

export function NewTradeScreen(): ReactNode {
  const homeQuery = useGetLeagueHomeQuery({ id: useRouteId() });
  return (
    <Screen title={t("new_title")}>
      <QueryView query={homeQuery}>{(home) => <NewTradeForm home={home} />}</QueryView>
    </Screen>
  );
}
