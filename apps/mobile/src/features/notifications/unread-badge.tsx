import { radius, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/theme";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

const MAX_BADGE_COUNT = 99;

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  const countText = count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
  return (
    <View
      aria-label={t("unread", { countText })}
      role="img"
      style={[styles.badge, { backgroundColor: colors.action }]}
    >
      <Text color="onAction" maxFontSizeMultiplier={1.3} variant="figureSmall">
        {countText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    borderRadius: radius.pill,
    minWidth: space[5],
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
});
