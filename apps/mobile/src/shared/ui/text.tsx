import { textStyles, type ColorName, type TextVariant } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { Platform, type TextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";

import { useColors } from "@/shared/theme/theme";

type Props = TextProps & {
  children: ReactNode;
  "aria-live"?: "polite";
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
};

export function Text({
  variant = "body",
  color = "textPrimary",
  align,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  return (
    <PaperText
      // Only Android has live regions, and React Native maps `aria-live` on a View but not on a Text.
      accessibilityLiveRegion={Platform.select({ android: props["aria-live"] })}
      maxFontSizeMultiplier={2}
      {...props}
      style={[textStyles[variant], { color: colors[color] }, align && { textAlign: align }, style]}
    />
  );
}
