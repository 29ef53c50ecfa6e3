import { minTouchSize, radius, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/theme";

import { Text } from "./text";
import { Touchable } from "./touchable";

type Props<Value> = {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

/** Switches between the views of one screen. */
export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const colors = useColors();
  return (
    <View
      // iOS has no trait for the tab roles, but announces the children of a tab bar as tabs.
      accessibilityRole={Platform.OS === "ios" ? "tabbar" : "tablist"}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            aria-selected={isSelected}
            key={segment.value}
            onPress={() => onChange(segment.value)}
            role="tab"
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.surfaceRaised }]}>
              <Text
                color={isSelected ? "textPrimary" : "textSecondary"}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
                variant={isSelected ? "captionStrong" : "caption"}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, flexDirection: "row" },
  target: { flexGrow: 1, flexShrink: 1, minHeight: minTouchSize, padding: 3 },
  segment: {
    alignItems: "center",
    borderRadius: radius.pill,
    flexGrow: 1,
    justifyContent: "center",
    overflow: "hidden",
    paddingHorizontal: space[1],
  },
});
