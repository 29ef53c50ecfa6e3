import type { LeagueSummary } from "@draftinee/contract/leagues";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { formatDateTime, formatOrdinal, formatScore } from "@/shared/i18n/format";
import { Button } from "@/shared/ui/button";
import { ListRow } from "@/shared/ui/list-row";
import { Poster } from "@/shared/ui/poster";
import { Text } from "@/shared/ui/text";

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
  const { id, name, state, points } = league;
  const hasPoints = state === "active" || state === "complete";
  return (
    <ListRow
      actions={
        state === "drafting" && (
          <Button
            isCompact
            label={t("enter_draft")}
            onPress={() => router.push(`/leagues/${id}/draft`)}
          />
        )
      }
      leading={<Poster id={id} imageUrl={null} title={name} width={38} />}
      onPress={() => router.push(`/leagues/${id}`)}
      subtitle={describeStatus(league)}
      title={name}
      trailing={hasPoints && <Text variant="figure">{formatScore(points)}</Text>}
    />
  );
}
