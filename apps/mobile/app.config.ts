import { themeColors } from "@draftinee/design-tokens";
import { APP_SCHEME, SHARE_PATH_PREFIX } from "@draftinee/domain/links";
import appIntents from "expo-app-intents/plugin";
import notifications from "expo-notifications/plugin";
import router from "expo-router/plugin";
import splashScreen from "expo-splash-screen/plugin";
import type { ExpoConfig } from "expo/config";

import { withAndroidKeepRules } from "./config/android-keep-rules.mts";
import { withAndroidShortcuts } from "./config/android-shortcuts.mts";
import { readBuildSettings } from "./config/build-settings.mts";
import { ANDROID_PERMISSIONS, PERMISSION_PLUGINS } from "./config/permissions.mts";
import { PRIVACY_MANIFEST } from "./config/privacy-manifest.mts";
import { createWidgetPlugins } from "./config/widgets.mts";

const { environment, appName, appId, apiUrl, sentryDsn } = readBuildSettings(process.env);
const linkHost = new URL(apiUrl).hostname;
const { action, background } = themeColors.dark;

const accentColors = { light: themeColors.light.accent, dark: themeColors.dark.accent };
const androidPickerColors = {
  datePicker: { colorAccent: accentColors },
  timePicker: { numbersSelectorColor: accentColors },
};

const config: ExpoConfig = {
  name: appName,
  slug: "draftinee",
  scheme: APP_SCHEME,
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  backgroundColor: background,
  primaryColor: action,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    buildNumber: "1",
    icon: {
      light: "./assets/icon.png",
      dark: "./assets/icon-dark.png",
      tinted: "./assets/icon-tinted.png",
    },
    associatedDomains: [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    ...ANDROID_PERMISSIONS,
    package: appId,
    versionCode: 1,
    // The stored diary has locations, and is of no use without the keystore's token.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: action,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
    },
    intentFilters: [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [{ scheme: "https", host: linkHost, pathPrefix: SHARE_PATH_PREFIX }],
      },
    ],
  },
  plugins: [
    router({ sitemap: false }),
    splashScreen({
      image: "./assets/splash-icon.png",
      imageWidth: 160,
      backgroundColor: background,
    }),
    notifications({ icon: "./assets/notification-icon.png", color: action }),
    appIntents(),
    ["@react-native-community/datetimepicker", { android: androidPickerColors }],
    ...PERMISSION_PLUGINS,
    ...createWidgetPlugins(appId),
    // The plugin uploads source maps, and fails a release build that has no Sentry project.
    ...(sentryDsn ? ["@sentry/react-native/expo"] : []),
  ],
  experiments: { reactCompiler: true, inlineModules: { watchedDirectories: ["app-intents"] } },
  extra: { apiUrl, environment, sentryDsn },
};

export default withAndroidKeepRules(withAndroidShortcuts(config));
