import { minTouchSize, radius, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAction } from "@/shared/hooks/use-action";
import { useColors } from "@/shared/theme/theme";

import { Icon } from "./icon";
import type { IconName } from "./icon-symbols";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = {
  icon: IconName;
  label: string;
  /** A returned promise blocks further presses until it settles. A rejection shows a toast. */
  onPress: () => unknown;
  isActive?: boolean;
  /** Replaces `label` for a screen reader, for example to state what an active action does. */
  accessibilityLabel?: string;
};

/** A round button above its label, for a row of actions. */
export function RoundAction(props: Props): ReactNode {
  const { icon, label, onPress, isActive, accessibilityLabel = label } = props;
  const colors = useColors();
  const [runAction] = useAction(onPress);
  const borderColor = isActive ? colors.accent : colors.divider;
  return (
    <Touchable
      accessibilityState={{ selected: isActive }}
      aria-label={accessibilityLabel}
      onPress={() => runAction()}
      style={styles.action}
    >
      <View style={[styles.circle, { backgroundColor: colors.surface, borderColor }]}>
        <Icon color={isActive ? "accent" : "textPrimary"} name={icon} />
      </View>
      <Text
        color={isActive ? "accent" : "textSecondary"}
        maxFontSizeMultiplier={1.5}
        variant={isActive ? "captionStrong" : "caption"}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: "center", gap: space[1] },
  circle: {
    alignItems: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    height: minTouchSize,
    justifyContent: "center",
    width: minTouchSize,
  },
});
