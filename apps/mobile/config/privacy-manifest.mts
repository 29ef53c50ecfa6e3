import type { ExpoConfig } from "expo/config";

const ACCOUNT_DATA_TYPES = [
  "EmailAddress",
  "Name",
  "UserID",
  // The push token.
  "DeviceID",
  // Apple counts a social graph as contacts.
  "Contacts",
  "PhotosorVideos",
  "PreciseLocation",
  "EmailsOrTextMessages",
  "GameplayContent",
  "OtherUserContent",
];
const CRASH_REPORT_DATA_TYPES = ["CrashData", "PerformanceData", "OtherDiagnosticData"];

/** Apple's reason codes for the APIs that React Native and the libraries call. */
const REASONS_BY_API_CATEGORY = {
  // The app's own defaults, and those of the App Group that it shares with the widgets.
  UserDefaults: ["CA92.1", "1C8F.1"],
  // Files in the app's container, and a file that the user picks to import.
  FileTimestamp: ["C617.1", "3B52.1"],
  SystemBootTime: ["35F9.1"],
  DiskSpace: ["E174.1"],
};

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig["ios"]>["privacyManifests"] = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [...ACCOUNT_DATA_TYPES, ...CRASH_REPORT_DATA_TYPES].map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: ACCOUNT_DATA_TYPES.includes(type),
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
