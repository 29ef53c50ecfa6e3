import { radius } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/theme";

/** `fraction` is clamped to the range 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const colors = useColors();
  const percent = 100 * Math.min(1, Math.max(0, fraction));
  return (
    <View
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={Math.round(percent)}
      role="progressbar"
      style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}
    >
      <View style={[styles.bar, { backgroundColor: colors.accent, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.pill, height: 4 },
});
