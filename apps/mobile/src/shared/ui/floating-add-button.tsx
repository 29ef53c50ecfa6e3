import { gutter, radius, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, type ViewStyle } from "react-native";

import { useColors } from "@/shared/theme/theme";

import { Icon } from "./icon";
import { Touchable } from "./touchable";

const BUTTON_SIZE = 56;

/** A list's `contentContainerStyle`, which lets its last row scroll clear of the button. */
export const floatingButtonListStyle: ViewStyle = {
  paddingBottom: BUTTON_SIZE + 2 * space[3],
  paddingHorizontal: gutter,
};

export function FloatingAddButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.action }]}
    >
      <Icon color="onAction" name="add" size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radius.pill,
    bottom: space[3],
    height: BUTTON_SIZE,
    justifyContent: "center",
    position: "absolute",
    right: gutter,
    width: BUTTON_SIZE,
  },
});
