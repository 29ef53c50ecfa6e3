import type { PoolSummary } from "@draftinee/contract/pools";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { formatDateTime, formatOrdinal, joinDetails } from "@/shared/i18n/format";
import { ListRow } from "@/shared/ui/list-row";
import { Poster } from "@/shared/ui/poster";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

export function PoolRow({ pool }: { pool: PoolSummary }): ReactNode {
  const { id, name, state, finalRank } = pool;
  const isLive = state === "locked" || state === "scoring";
  const isBallotDue = state === "open" && pool.ballotStatus !== "complete";
  return (
    <ListRow
      leading={<Poster id={id} imageUrl={null} title={name} width={38} />}
      onPress={() => router.navigate(`/pools/${id}`)}
      subtitle={joinDetails(
        state === "open"
          ? t("locks_at", { lockAt: formatDateTime(pool.lockAt) })
          : t("player_count", { count: pool.playerCount }),
        finalRank && t("finished_rank", { rank: formatOrdinal(finalRank) }),
      )}
      title={name}
      trailing={
        (isLive || isBallotDue) && (
          <Text color="accent" maxFontSizeMultiplier={1.3} variant="label">
            {t(isLive ? "live" : "ballot_due")}
          </Text>
        )
      }
    />
  );
}
