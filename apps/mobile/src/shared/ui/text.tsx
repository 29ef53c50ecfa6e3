import { textStyles, type ColorName, type TextVariant } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";

import { useColors } from "@/shared/theme/theme";

type Props = TextProps & {
  children: ReactNode;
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
      maxFontSizeMultiplier={2}
      {...props}
      style={[textStyles[variant], { color: colors[color] }, align && { textAlign: align }, style]}
    />
  );
}
