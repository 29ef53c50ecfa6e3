import { radius, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useColors } from "@/shared/theme/theme";

type Props = ViewProps & { isHighlighted?: boolean };

/** For the one element that matters most on a screen. Lists use `ListRow`. */
export function Card({ isHighlighted, style, ...props }: Props): ReactNode {
  const colors = useColors();
  const borderColor = isHighlighted ? colors.accent : colors.divider;
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: colors.surface, borderColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, gap: space[2], padding: space[4] },
});
