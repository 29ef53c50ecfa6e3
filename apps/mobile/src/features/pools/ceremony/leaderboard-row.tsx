import type { Pool, PoolStanding } from "@draftinee/contract/pools";
import { space } from "@draftinee/design-tokens";
import { isChampion } from "@draftinee/domain/pool-scoring";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/features/users/avatar";
import { formatOrdinal, joinDetails } from "@/shared/i18n/format";
import { ListRow } from "@/shared/ui/list-row";
import { Text } from "@/shared/ui/text";

import { formatPlayer } from "../format-pool";
import { getCeremonyProgress, type LeaderboardEntry } from "../pool-selectors";
import { t } from "../translator";

function describeStanding(pool: Pool, { correctCount, maxScore }: PoolStanding): string {
  const { announcedCount, categoryCount } = getCeremonyProgress(pool);
  if (pool.state === "final") return t("correct_count", { correctCount, categoryCount });
  if (announcedCount === 0) return t("can_reach_only", { maxScore });
  return joinDetails(
    t("correct_count", { correctCount, categoryCount: announcedCount }),
    t("can_reach", { maxScore }),
  );
}

function RankChange({ rankChange }: { rankChange: number }): ReactNode {
  if (rankChange === 0) return null;
  const direction = rankChange > 0 ? "up" : "down";
  const count = Math.abs(rankChange);
  return (
    <Text
      accessibilityLabel={t(`rank_${direction}_label`, { count })}
      color={direction === "up" ? "success" : "error"}
      variant="figureSmall"
    >
      {t(`rank_${direction}`, { count })}
    </Text>
  );
}

type Props = { pool: Pool; entry: LeaderboardEntry; viewerId: string; onPress: () => void };

export function LeaderboardRow({ pool, entry, viewerId, onPress }: Props): ReactNode {
  return (
    <ListRow
      leading={
        <>
          <Text
            accessibilityLabel={formatOrdinal(entry.rank)}
            color={isChampion(entry) ? "rating" : "textSecondary"}
            maxFontSizeMultiplier={1.3}
            style={styles.rank}
            variant="figure"
          >
            {entry.rank}
          </Text>
          <Avatar user={entry.user} />
        </>
      }
      onPress={onPress}
      subtitle={describeStanding(pool, entry)}
      title={formatPlayer(entry, viewerId)}
      titleColor={entry.userId === viewerId ? "accent" : "textPrimary"}
      trailing={
        <View style={styles.figures}>
          <Text
            accessibilityLabel={t("score_label", { count: entry.score })}
            style={styles.score}
            variant="figure"
          >
            {entry.score}
          </Text>
          {pool.state !== "final" && <RankChange rankChange={entry.rankChange} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: space[5] },
  figures: { alignItems: "flex-end" },
  score: { fontSize: 20, lineHeight: 24 },
});
