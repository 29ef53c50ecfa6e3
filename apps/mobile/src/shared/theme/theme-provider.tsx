import { themeColors } from "@draftinee/design-tokens";
import { ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { Appearance, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useSelector } from "react-redux";

import { buildNavigationTheme, buildPaperTheme } from "./library-themes";
import { ThemeNameContext } from "./theme";
import { selectThemePreference } from "./theme-slice";

type Props = {
  children: ReactNode;
  /** Rendered above Paper's portal, and so above dialogs. */
  overlay?: ReactNode;
};

export function ThemeProvider({ children, overlay }: Props): ReactNode {
  const preference = useSelector(selectThemePreference);
  const systemThemeName = useColorScheme() === "light" ? "light" : "dark";
  const themeName = preference === "system" ? systemThemeName : preference;

  // The keyboard, the tab bar, the pickers and the share sheet follow the native color scheme.
  useEffect(() => {
    Appearance.setColorScheme(preference === "system" ? "auto" : preference);
  }, [preference]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(themeColors[themeName].background);
  }, [themeName]);

  return (
    <ThemeNameContext value={themeName}>
      <StatusBar style={themeName === "dark" ? "light" : "dark"} />
      <PaperProvider theme={buildPaperTheme(themeName)}>
        <NavigationThemeProvider value={buildNavigationTheme(themeName)}>
          {children}
        </NavigationThemeProvider>
      </PaperProvider>
      {overlay}
    </ThemeNameContext>
  );
}
