import { createRequire } from "node:module";

import type { ExpoConfig } from "expo/config";

const WIDGETS = [
  {
    name: "LeagueWidget",
    label: "League",
    description: "Your rank and points, or your next draft.",
  },
  {
    name: "DiaryWidget",
    label: "Diary",
    description: "Your recent films, and a button to log one.",
  },
];

const FONT_FILES = [
  "@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf",
  "@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf",
  "@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf",
  "@expo-google-fonts/ibm-plex-mono/600SemiBold/IBMPlexMono_600SemiBold.ttf",
];

export function createWidgetPlugins(appId: string): NonNullable<ExpoConfig["plugins"]> {
  const iosOptions = {
    bundleIdentifier: `${appId}.widgets`,
    groupIdentifier: `group.${appId}`,
    widgets: WIDGETS.map(({ label, ...widget }) => ({
      ...widget,
      displayName: label,
      ios: { supportedFamilies: ["systemSmall", "systemMedium"] },
    })),
  };
  const androidOptions = {
    fonts: FONT_FILES.map((file) => createRequire(import.meta.url).resolve(file)),
    // A widget starts small, and the user stretches it to medium.
    widgets: WIDGETS.map((widget) => ({
      ...widget,
      minWidth: "110dp",
      minHeight: "110dp",
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: "horizontal|vertical",
    })),
  };
  return [
    ["expo-widgets", iosOptions],
    ["react-native-android-widget", androidOptions],
  ];
}
