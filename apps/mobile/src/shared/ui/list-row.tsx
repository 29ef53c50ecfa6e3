import { gutter, space, type ColorName } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAction } from "@/shared/hooks/use-action";
import { useColors } from "@/shared/theme/theme";

import { Text } from "./text";
import { Touchable } from "./touchable";

export type ListRowProps = {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Part of the pressable area, such as a score. */
  trailing?: ReactNode;
  /** Controls beside the pressable area, which a screen reader reaches separately. */
  actions?: ReactNode;
  isSelected?: boolean;
  /** A returned promise blocks further presses until it settles. A rejection shows a toast. */
  onPress?: () => unknown;
};

export function ListRow(props: ListRowProps): ReactNode {
  const { title, titleColor, subtitle, leading, trailing, actions, isSelected, onPress } = props;
  const colors = useColors();
  const [runAction] = useAction(() => onPress?.());
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text color={isSelected ? "accent" : titleColor} numberOfLines={2} variant="bodyStrong">
          {title}
        </Text>
        {subtitle ? (
          <Text color="textSecondary" numberOfLines={2} variant="caption">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={[styles.row, { borderBottomColor: colors.divider }]}>
      {isSelected && <View style={[styles.selectionMark, { backgroundColor: colors.accent }]} />}
      {onPress ? (
        <Touchable
          accessibilityState={{ selected: isSelected }}
          onPress={runAction}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", borderBottomWidth: 1, flexDirection: "row" },
  content: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: space[3],
    minHeight: 56,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  selectionMark: {
    borderRadius: 2,
    bottom: 10,
    left: -gutter / 2,
    position: "absolute",
    top: 10,
    width: 3,
  },
});
