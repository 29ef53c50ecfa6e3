import { minTouchSize, radius } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useColors } from "@/shared/theme/theme";

import { FieldRow } from "./field-row";
import { Touchable } from "./touchable";

const THUMB_SIZE = 18;

type Props = { label: string; value: boolean; onChange: (value: boolean) => void };

function SwitchTrack({ value }: { value: boolean }): ReactNode {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_SIZE : 0, { duration: 150 }) }],
  }));
  const trackColors = value
    ? { backgroundColor: colors.action, borderColor: colors.action }
    : { borderColor: colors.outline };
  const thumbColor = { backgroundColor: value ? colors.onAction : colors.outline };
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, thumbColor, thumbPosition]} />
    </View>
  );
}

/** Only screen readers get its `label`. Forms use `SwitchField`. */
export function Switch({ label, value, onChange }: Props): ReactNode {
  return (
    <Touchable
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      role="switch"
      style={styles.target}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

/** A labelled row that toggles wherever it is pressed. */
export function SwitchField({
  label,
  hint,
  value,
  onChange,
}: Props & { hint?: string }): ReactNode {
  return (
    <Touchable
      accessibilityHint={hint}
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      role="switch"
    >
      <FieldRow hint={hint} label={label}>
        <SwitchTrack value={value} />
      </FieldRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: minTouchSize, justifyContent: "center" },
  track: { borderRadius: radius.pill, borderWidth: 1, padding: 3, width: minTouchSize },
  thumb: { borderRadius: radius.pill, height: THUMB_SIZE, width: THUMB_SIZE },
});
