import { gutter, radius, space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useColors } from "@/shared/theme/theme";
import { Icon } from "@/shared/ui/icon";
import { Touchable } from "@/shared/ui/touchable";

import { t } from "./translator";

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * space[3];

export function FloatingLogButton(): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={t("log_film")}
      onPress={() => router.push("/log")}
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
