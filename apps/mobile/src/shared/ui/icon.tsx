import type { ColorName } from "@draftinee/design-tokens";
import { SymbolView } from "expo-symbols";
import type { ReactNode } from "react";
import { Platform, useWindowDimensions } from "react-native";

import { useColors } from "@/shared/theme/theme";

import { iconSymbols, type IconName } from "./icon-symbols";

type Props = { name: IconName; color?: ColorName; size?: number };

export function Icon({ name, color = "textPrimary", size = 22 }: Props): ReactNode {
  const { sf, material } = iconSymbols[name];
  // On Android the symbol is a text glyph, which the font scale would enlarge past its frame.
  const { fontScale } = useWindowDimensions();
  return (
    <SymbolView
      aria-hidden
      name={{ ios: sf, android: material, web: material }}
      size={Platform.OS === "android" ? size / fontScale : size}
      style={{ alignItems: "center", height: size, justifyContent: "center", width: size }}
      tintColor={useColors()[color]}
    />
  );
}
