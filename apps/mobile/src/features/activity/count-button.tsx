import { minTouchSize, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

export const COUNT_ICON_SIZE = 19;

type Props = { label: string; icon: ReactNode; count: number; onPress: () => void };

/** An icon and its count, under a post. */
export function CountButton({ label, icon, count, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {icon}
      {count > 0 && (
        <Text color="textSecondary" variant="caption">
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    flexDirection: "row",
    gap: space[1] + 2,
    minHeight: minTouchSize,
    minWidth: minTouchSize + space[3],
    paddingRight: space[2],
  },
});
