import { minTouchSize, radius, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/theme";

import { Text } from "./text";
import { Touchable } from "./touchable";

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
};

/** One choice among a few short options. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const colors = useColors();
  return (
    <View aria-label={label} role="radiogroup" style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const borderColor = isSelected ? colors.accent : colors.divider;
        return (
          <Touchable
            aria-checked={isSelected}
            key={option.value}
            onPress={() => onChange(option.value)}
            role="radio"
            style={styles.target}
          >
            <View style={[styles.chip, { backgroundColor: colors.surface, borderColor }]}>
              <Text
                color={isSelected ? "accent" : "textSecondary"}
                variant={isSelected ? "captionStrong" : "caption"}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: space[2], flexDirection: "row", flexWrap: "wrap" },
  target: { justifyContent: "center", maxWidth: "100%", minHeight: minTouchSize },
  chip: {
    borderRadius: radius.pill,
    borderWidth: 1,
    paddingHorizontal: space[4],
    paddingVertical: space[2],
  },
});
