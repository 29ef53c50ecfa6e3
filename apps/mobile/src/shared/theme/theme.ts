import { themeColors, type Colors, type ThemeName } from "@draftinee/design-tokens";
import { createContext, use } from "react";

export const ThemeNameContext = createContext<ThemeName>("dark");

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

export function useColors(): Colors {
  return themeColors[useThemeName()];
}
