import { radius, space, textStyles } from "@draftinee/design-tokens";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";

import { useColors } from "@/shared/theme/theme";

import { FieldMessage } from "./field-message";
import { Text } from "./text";

export type TextFieldProps = Omit<ComponentProps<typeof TextInput>, "label" | "error" | "mode"> & {
  label: string;
  error?: string;
  hint?: string;
  /** Large, spaced, monospaced characters, for a sign-in or invite code. */
  isCode?: boolean;
};

export function TextField({
  label,
  error,
  hint,
  isCode,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Text aria-hidden color="textSecondary" variant="label">
        {label}
      </Text>
      <TextInput
        {...props}
        aria-label={label}
        contentStyle={isCode && styles.code}
        error={Boolean(error)}
        maxFontSizeMultiplier={2}
        mode="outlined"
        outlineStyle={styles.outline}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { backgroundColor: colors.surface },
          style,
        ]}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space[1] + 2 },
  input: { fontSize: textStyles.body.fontSize },
  // A line height moves the text of a single-line input off center on iOS.
  code: { ...textStyles.figureLarge, letterSpacing: 8, lineHeight: undefined },
  multiline: { minHeight: 112 },
  outline: { borderRadius: radius.input },
});
