import { radius, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/theme";
import { Icon } from "@/shared/ui/icon";

import { t } from "../translator";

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
  badge: {
    borderRadius: radius.pill,
    padding: 2,
    position: "absolute",
    right: -space[1],
    top: -space[1],
  },
});
