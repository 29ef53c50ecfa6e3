import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatScore } from "@/shared/i18n/format";
import { Text } from "@/shared/ui/text";

import { PointsChange } from "./points-change";
import { t } from "./translator";

type Props = { points: number | null; dailyChange: number };

/** The end of a league's, a team's or a movie's row. */
export function PointsFigure({ points, dailyChange }: Props): ReactNode {
  return (
    <View style={styles.figure}>
      <Text accessibilityLabel={points === null ? t("no_score") : undefined} variant="figure">
        {formatScore(points)}
      </Text>
      {dailyChange !== 0 && <PointsChange change={dailyChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "flex-end" },
});
