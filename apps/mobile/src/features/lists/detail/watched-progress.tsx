import { radius, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/theme";
import { Icon } from "@/shared/ui/icon";
import { ProgressBar } from "@/shared/ui/progress-bar";
import { Text } from "@/shared/ui/text";

import type { LocalList } from "../edits/apply-list-edits";
import { t } from "../translator";

export function WatchedProgress({
  list: { watchedCount, itemCount },
}: {
  list: LocalList;
}): ReactNode {
  if (watchedCount === 0) return null;
  const label = t("watched_progress", { watchedCount, itemCount });
  return (
    <View style={styles.progress}>
      <Text color="textSecondary" variant="caption">
        {label}
      </Text>
      <ProgressBar fraction={watchedCount / itemCount} label={label} />
    </View>
  );
}

/** Sits on the corner of a poster. */
export function WatchedBadge(): ReactNode {
  return (
    <View
      aria-label={t("watched")}
      role="img"
      style={[styles.badge, { backgroundColor: useColors().success }]}
    >
      <Icon color="background" name="check" size={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space[1], paddingBottom: space[2] },
  badge: {
    borderRadius: radius.pill,
    padding: 2,
    position: "absolute",
    right: -space[1],
    top: -space[1],
  },
});
