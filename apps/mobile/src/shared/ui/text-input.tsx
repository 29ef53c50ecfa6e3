import { minTouchSize, textStyles } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps,
} from "react-native";

import { useColors } from "@/shared/theme/theme";

/** A frameless input whose placeholder is its `label`. Forms use `TextField`. */
export function TextInput({
  label,
  style,
  ...props
}: TextInputProps & { label: string }): ReactNode {
  const colors = useColors();
  return (
    <NativeTextInput
      {...props}
      aria-label={label}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      placeholder={label}
      placeholderTextColor={colors.textSecondary}
      // iOS makes the highlight translucent itself. On Android an opaque one would hide the text.
      selectionColor={Platform.OS === "android" ? `${colors.accent}55` : colors.accent}
      selectionHandleColor={colors.accent}
      style={[styles.input, { color: colors.textPrimary }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    minHeight: minTouchSize,
    minWidth: 0,
  },
});
