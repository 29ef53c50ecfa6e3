import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n/translator";

import { IconButton } from "./icon-button";
import { Text } from "./text";

type Props = {
  label: string;
  value: number;
  range: { min: number; max: number };
  step?: number;
  onChange: (value: number) => void;
};

export function Stepper({ label, value, range, step = 1, onChange }: Props): ReactNode {
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="subtract"
        isDisabled={value <= range.min}
        label={t("decrease", { label })}
        onPress={() => changeValue(Math.max(range.min, value - step))}
      />
      <Text align="center" style={styles.value} variant="figure">
        {value}
      </Text>
      <IconButton
        icon="add"
        isDisabled={value >= range.max}
        label={t("increase", { label })}
        onPress={() => changeValue(Math.min(range.max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: "center", flexDirection: "row" },
  value: { minWidth: 48 },
});
