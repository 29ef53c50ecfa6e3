import type { TradeDetail } from "@draftinee/contract/trades";
import { VETO_PERIOD_HOURS } from "@draftinee/domain/trades";
import { router } from "expo-router";
import type { ReactNode } from "react";

import {
  useAcceptTradeMutation,
  useCancelTradeMutation,
  useDeclineTradeMutation,
  useVetoTradeMutation,
} from "@/shared/api/generated-api";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { ButtonRow } from "@/shared/ui/button-row";
import { useConfirmation } from "@/shared/ui/confirmation";
import { Footer } from "@/shared/ui/footer";

import { isAwaitingAnswer } from "./format-trade";
import { t } from "./translator";

function RecipientActions({ id }: { id: string }): ReactNode {
  const confirmAction = useConfirmation();
  const [acceptTrade] = useAcceptTradeMutation();
  const [declineTrade] = useDeclineTradeMutation();

  async function confirmAcceptance(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("accept_title"),
      message: t("accept_message", { hours: VETO_PERIOD_HOURS }),
      confirmLabel: t("accept_confirm"),
    });
    if (isConfirmed) await acceptTrade({ id }).unwrap();
  }

  return (
    <Footer>
      <ButtonRow>
        <Button
          isCompact
          label={t("decline")}
          onPress={() => declineTrade({ id }).unwrap()}
          variant="secondary"
        />
        <Button
          isCompact
          label={t("counter")}
          onPress={() => router.navigate(`/trades/${id}/counter`)}
          variant="secondary"
        />
      </ButtonRow>
      <Button label={t("accept")} onPress={confirmAcceptance} />
    </Footer>
  );
}

function SenderActions({ id }: { id: string }): ReactNode {
  const [cancelTrade] = useCancelTradeMutation();
  return (
    <Footer>
      <Button
        label={t("cancel_offer")}
        onPress={() => cancelTrade({ id }).unwrap()}
        variant="destructive"
      />
    </Footer>
  );
}

function CommissionerActions({ id }: { id: string }): ReactNode {
  const confirmAction = useConfirmation();
  const [vetoTrade] = useVetoTradeMutation();

  async function confirmVeto(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("veto_title"),
      message: t("veto_message"),
      confirmLabel: t("veto_confirm"),
    });
    if (isConfirmed) await vetoTrade({ id }).unwrap();
  }

  return (
    <Footer>
      <Button label={t("veto")} onPress={confirmVeto} variant="destructive" />
    </Footer>
  );
}

type Props = { trade: TradeDetail; isVetoable: boolean };

export function TradeActions({ trade, isVetoable }: Props): ReactNode {
  const userId = useCurrentUser().id;
  if (isAwaitingAnswer(trade, userId)) return <RecipientActions id={trade.id} />;
  if (trade.state === "pending") return <SenderActions id={trade.id} />;
  if (isVetoable && trade.league.commissionerId === userId)
    return <CommissionerActions id={trade.id} />;
  return null;
}
