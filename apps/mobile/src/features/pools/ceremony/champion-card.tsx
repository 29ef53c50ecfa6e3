import type { PoolStanding } from "@draftinee/contract/pools";
import { isChampion } from "@draftinee/domain/pool-scoring";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatOrdinal } from "@/shared/i18n/format";
import { Card } from "@/shared/ui/card";
import { Illustration } from "@/shared/ui/illustration";
import { Text } from "@/shared/ui/text";

import { formatPlayers } from "../format-pool";
import { t } from "../translator";

const MAX_NAME_COUNT = 3;

type Props = { standings: PoolStanding[]; viewer: PoolStanding };

export function ChampionCard({ standings, viewer }: Props): ReactNode {
  const champions = standings.filter(isChampion);
  return (
    <Card isHighlighted={isChampion(viewer)} style={styles.card}>
      <Illustration name="trophy" width={96} />
      <View style={styles.text}>
        <Text color="rating" maxFontSizeMultiplier={1.3} variant="label">
          {t("champion", { count: champions.length })}
        </Text>
        <Text maxFontSizeMultiplier={1.3} numberOfLines={2} variant="title">
          {formatPlayers(champions, viewer.userId, MAX_NAME_COUNT) || t("no_champion")}
        </Text>
        <Text color="textSecondary" maxFontSizeMultiplier={1.3} variant="caption">
          {t("you_finished", { rank: formatOrdinal(viewer.rank), playerCount: standings.length })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row" },
  text: { flex: 1 },
});
