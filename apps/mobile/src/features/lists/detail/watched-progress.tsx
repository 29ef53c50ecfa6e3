import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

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

const styles = StyleSheet.create({
  progress: { gap: space[1], paddingBottom: space[2] },
});
