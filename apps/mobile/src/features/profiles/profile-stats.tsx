import type { Profile } from "@draftinee/contract/profiles";
import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatScore } from "@/shared/i18n/format";
import { useColors } from "@/shared/theme/theme";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

export function ProfileStats({ stats }: Pick<Profile, "stats">): ReactNode {
  const figures = [
    { label: t("films"), value: stats.filmCount.toLocaleString() },
    { label: t("hours"), value: Math.round(stats.hours).toLocaleString() },
    { label: t("average_rating"), value: formatScore(stats.averageRating) },
  ];
  return (
    <View style={[styles.row, { borderColor: useColors().divider }]}>
      {figures.map(({ label, value }) => (
        <View accessible key={label} style={styles.figure}>
          <Text variant="figureLarge">{value}</Text>
          <Text color="textSecondary" variant="caption">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    borderBottomWidth: 1,
    borderTopWidth: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    paddingVertical: space[2],
  },
  figure: { alignItems: "center", flexGrow: 1 },
});
