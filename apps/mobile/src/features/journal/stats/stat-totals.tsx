import type { ProfileStats } from "@draftinee/contract/journal-stats";
import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatScore } from "@/shared/i18n/format";
import { useColors } from "@/shared/theme/theme";
import { Text } from "@/shared/ui/text";

import { t } from "../translator";

export function StatTotals({ stats }: { stats: ProfileStats }): ReactNode {
  const totals = [
    { label: t("films"), value: stats.filmCount.toLocaleString() },
    { label: t("hours"), value: stats.hours.toLocaleString() },
    { label: t("average_rating"), value: formatScore(stats.averageRating) },
  ];
  return (
    <View style={[styles.totals, { borderColor: useColors().divider }]}>
      {totals.map(({ label, value }) => (
        <View
          accessible
          aria-label={`${label}: ${value}`}
          key={label}
          role="group"
          style={styles.total}
        >
          <Text maxFontSizeMultiplier={1.3} variant="figureLarge">
            {value}
          </Text>
          <Text align="center" color="textSecondary" variant="caption">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    borderBottomWidth: 1,
    borderTopWidth: 1,
    flexDirection: "row",
    paddingVertical: space[3],
  },
  total: { alignItems: "center", flex: 1 },
});
