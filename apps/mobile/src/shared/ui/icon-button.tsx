import { minTouchSize, radius, type ColorName } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAction } from "@/shared/hooks/use-action";
import { useColors } from "@/shared/theme/theme";

import { Icon } from "./icon";
import type { IconName } from "./icon-symbols";
import { Touchable } from "./touchable";

type Props = {
  icon: IconName;
  label: string;
  /** A returned promise blocks further presses until it settles. A rejection shows a toast. */
  onPress: () => unknown;
  color?: ColorName;
  /** Omits the circle, for use inside a row. */
  isPlain?: boolean;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, color, isPlain, isDisabled }: Props): ReactNode {
  const colors = useColors();
  const [runAction] = useAction(onPress);
  const circleStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
  };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => runAction()}
      style={[styles.button, !isPlain && circleStyle, isDisabled && styles.disabled]}
    >
      <Icon color={color} name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radius.pill,
    height: minTouchSize,
    justifyContent: "center",
    width: minTouchSize,
  },
  disabled: { opacity: 0.35 },
});
