import { radius, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/theme";

import { Icon } from "./icon";

/** It is decorative: its row states the selection to a screen reader. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { action, outline } = useColors();
  const markColors = isChecked
    ? { backgroundColor: action, borderColor: action }
    : { borderColor: outline };

  return (
    <View style={[styles.mark, markColors]}>
      {isChecked && <Icon color="onAction" name="check" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: "center",
    borderRadius: radius.pill,
    borderWidth: 1.5,
    height: space[6],
    justifyContent: "center",
    width: space[6],
  },
});
