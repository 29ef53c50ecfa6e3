import type { LeagueSummary } from "@draftinee/contract/leagues";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { formatDateTime, formatOrdinal } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { ListRow } from "@/shared/ui/list-row";
import { Poster } from "@/shared/ui/poster";

import { PointsFigure } from "./points-figure";
import { t } from "./translator";

function describeStatus(league: LeagueSummary): string {
  return t(league.startFailure ? "status_missed" : `status_${league.state}`, {
    memberCount: league.memberCount,
    teamCount: league.teamCount,
    draftAt: formatDateTime(league.draftAt),
    rank: formatOrdinal(league.rank),
  });
}

export function LeagueRow({ league }: { league: LeagueSummary }): ReactNode {
  const { id, name, state, points, dailyChange } = league;
  const isChampion = useCurrentUser().id === league.championId;
  const hasPoints = state === "active" || state === "complete";
  return (
    <ListRow
      actions={
        state === "drafting" && (
          <Button
            isCompact
            label={t("enter_draft")}
            onPress={() => router.navigate(`/leagues/${id}/draft`)}
          />
        )
      }
      leading={<Poster id={id} imageUrl={null} title={name} width={38} />}
      onPress={() => router.navigate(`/leagues/${id}`)}
      subtitle={isChampion ? t("status_champion") : describeStatus(league)}
      title={name}
      trailing={hasPoints && <PointsFigure dailyChange={dailyChange} points={points} />}
    />
  );
}
