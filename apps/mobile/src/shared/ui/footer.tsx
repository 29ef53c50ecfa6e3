import { gutter, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/shared/theme/theme";

/** Holds a screen's primary action within thumb reach. Render it as the screen's last child. */
export function Footer({
  children,
  onLayout,
}: Pick<ViewProps, "children" | "onLayout">): ReactNode {
  const { surface, divider } = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, { backgroundColor: surface, borderTopColor: divider }]}
    >
      {children}
      <View
        style={[styles.insetFill, { backgroundColor: surface, bottom: -bottom, height: bottom }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: 1,
    gap: space[2],
    marginTop: "auto",
    paddingHorizontal: gutter,
    paddingVertical: space[3],
  },
  insetFill: { left: 0, pointerEvents: "none", position: "absolute", right: 0 },
});
