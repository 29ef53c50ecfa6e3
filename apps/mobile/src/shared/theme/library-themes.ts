import { fontFamilies, themeColors, type ThemeName } from "@draftinee/design-tokens";
import { DarkTheme, DefaultTheme, type Theme } from "expo-router";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

export function buildPaperTheme(themeName: ThemeName): MD3Theme {
  const colors = themeColors[themeName];
  const baseTheme = themeName === "dark" ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.body, fontWeight: "normal", letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.background,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceRaised,
      surfaceDisabled: colors.surfaceRaised,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
      backdrop: colors.backdrop,
      elevation: { ...baseTheme.colors.elevation, level2: colors.surface, level3: colors.surface },
    },
  };
}

export function buildNavigationTheme(themeName: ThemeName): Theme {
  const colors = themeColors[themeName];
  return {
    ...(themeName === "dark" ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.action,
    },
  };
}
