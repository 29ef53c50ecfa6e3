import type { Draft } from "@draftinee/contract/draft";
import type { League } from "@draftinee/contract/leagues";
import type { MovieSummary } from "@draftinee/contract/movies";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { StartFailureNotice } from "@/features/leagues/start-failure-notice";
import { formatDateTime } from "@/shared/i18n/format";
import { useServices } from "@/shared/runtime/runtime";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Card } from "@/shared/ui/card";
import { Text } from "@/shared/ui/text";

import { useConnectedUserIds } from "../presence";
import { t } from "../translator";
import type { AutoPickSetting } from "../use-auto-pick";
import { CompactClockCard, OwnTurnCard } from "./clock-cards";

type Props = {
  draft: Draft;
  isLive: boolean;
  isCompact: boolean;
  autoPick: AutoPickSetting;
  timeoutMovie: MovieSummary | undefined;
};

function useTurnAlert(ownOverall: number | undefined): void {
  const { playHaptic } = useServices();
  useEffect(() => {
    if (ownOverall === undefined) return;
    playHaptic("warning");
    AccessibilityInfo.announceForAccessibility(t("own_turn"));
  }, [ownOverall, playHaptic]);
}

function WaitingCard({ league }: { league: League }): ReactNode {
  const count = useConnectedUserIds().length;
  if (league.startFailure) return <StartFailureNotice league={league} />;
  return (
    <Card style={{ gap: 0 }}>
      <Text color="accent" variant="label">
        {t("starts_label")}
      </Text>
      <Text variant="title">{formatDateTime(league.draftAt)}</Text>
      <Text color="textSecondary" variant="caption">
        {t("connected_count", { count, teamCount: league.teamCount })}
      </Text>
    </Card>
  );
}

export function DraftStatusCard({
  draft,
  isCompact,
  timeoutMovie,
  ...cardProps
}: Props): ReactNode {
  const { league, clock } = draft;
  const isOwnTurn = useCurrentUser().id === clock?.userId;
  useTurnAlert(isOwnTurn ? clock.overall : undefined);

  if (clock && isOwnTurn && !isCompact) {
    return <OwnTurnCard {...cardProps} clock={clock} league={league} timeoutMovie={timeoutMovie} />;
  }
  if (clock) return <CompactClockCard {...cardProps} clock={clock} league={league} />;
  if (league.state === "setup") return <WaitingCard league={league} />;
  return (
    <Card style={{ gap: 0 }}>
      <Text color="accent" variant="label">
        {t("complete_label")}
      </Text>
      <Text variant="title">{t("complete_title")}</Text>
    </Card>
  );
}
