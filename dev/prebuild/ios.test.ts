import { readFileSync } from "node:fs";
import path from "node:path";

import plist from "@expo/plist";
import { expect, inject, test } from "vitest";

import shortcuts from "../../apps/mobile/src/features/shortcuts/shortcuts.json";
import { WIDGET_NAMES } from "../../apps/mobile/src/shared/services/widget-snapshot";

const readText = (file) => readFileSync(path.join(inject("projectDirectory"), file), "utf8");
const readPlist = (file) => plist.parse(readText(file));
const readXcodeProject = () => readText("ios/Draftinee.xcodeproj/project.pbxproj");

test("has an app target and a widget target", () => {
  const matches = readXcodeProject().matchAll(/PRODUCT_BUNDLE_IDENTIFIER = "(.+)"/g);

  expect(new Set([...matches].map((match) => match[1]))).toEqual(
    new Set(["app.draftinee", "app.draftinee.widgets"]),
  );
});

test.each(WIDGET_NAMES)("offers %s in small and medium", (name) => {
  expect(readText(`ios/ExpoWidgetsTarget/${name}.swift`)).toContain(
    ".supportedFamilies([.systemSmall, .systemMedium])",
  );
});

test("gives the app exactly these entitlements", () => {
  expect(readPlist("ios/Draftinee/Draftinee.entitlements")).toEqual({
    "aps-environment": "development",
    "com.apple.developer.associated-domains": ["applinks:draftinee.example"],
    "com.apple.security.application-groups": ["group.app.draftinee"],
  });
});

test("puts the widgets in the app's App Group", () => {
  expect(readPlist("ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements")).toEqual({
    "com.apple.security.application-groups": ["group.app.draftinee"],
  });
});

test("asks for exactly these permissions", () => {
  const keys = Object.keys(readPlist("ios/Draftinee/Info.plist"));

  expect(keys.filter((key) => key.includes("UsageDescription"))).toEqual([
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("registers the URL scheme", () => {
  const [urlType] = readPlist("ios/Draftinee/Info.plist").CFBundleURLTypes;

  expect(urlType.CFBundleURLSchemes).toContain("draftinee");
});

test("adds the App Intents to the project's sources", () => {
  expect(readXcodeProject()).toMatch(/fileSystemSynchronizedGroups = \(\s+\w+ \/\* app-intents/);
});

test.each(shortcuts)("has a Siri phrase whose intent dispatches $id", ({ id, phrase }) => {
  const phrasePattern = new RegExp(`(\\w+)\\(\\),\\s+phrases: \\["${phrase} in `);
  const [, intentName] = readText("app-intents/AppShortcuts.swift").match(phrasePattern);
  const intentPattern = new RegExp(`struct ${intentName}:.*?dispatch\\(name: "(\\w+)"`, "s");

  expect(readText("app-intents/ShortcutIntents.swift").match(intentPattern)[1]).toBe(id);
});

test("declares the collected data, and no tracking, in the privacy manifest", () => {
  expect(readPlist("ios/Draftinee/PrivacyInfo.xcprivacy")).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: expect.arrayContaining([
      expect.objectContaining({
        NSPrivacyCollectedDataType: "NSPrivacyCollectedDataTypePreciseLocation",
        NSPrivacyCollectedDataTypeLinked: true,
      }),
    ]),
  });
});
