import type { ExpoConfig } from "expo/config";

/** `false` removes a permission that the plugin adds by default. */
export const PERMISSION_PLUGINS: NonNullable<ExpoConfig["plugins"]> = [
  [
    "expo-image-picker",
    {
      photosPermission:
        "Draftinee uses the photo that you choose as your profile picture or banner.",
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
  [
    "expo-location",
    {
      locationWhenInUsePermission:
        "Draftinee saves where you watched a film in your diary. Only you can see it.",
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      locationFullAccuracyPermission: false,
      motionUsagePermission: false,
    },
  ],
  ["expo-secure-store", { faceIDPermission: false }],
];

/** Changes to the permissions that Expo's template and the libraries declare. */
export const ANDROID_PERMISSIONS = {
  // Without it, Android can deliver a draft reminder after the draft has started.
  permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
  blockedPermissions: [
    "android.permission.ACCESS_WIFI_STATE",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ],
};
