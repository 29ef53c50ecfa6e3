// A config plugin for the launcher's shortcuts and their assistant capability.
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { buildAppUrl } from "@draftinee/domain/links";
import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withStringsXml,
} from "expo/config-plugins";

import shortcuts from "../src/features/shortcuts/shortcuts.json" with { type: "json" };

const CAPABILITY = "actions.intent.OPEN_APP_FEATURE";

function buildShortcutsXml(packageName: string | undefined): string {
  const intentAttributes = `android:action="android.intent.action.VIEW"
      android:targetPackage="${packageName}" android:targetClass="${packageName}.MainActivity"`;
  const shortcutElements = shortcuts.map(
    ({ id, path: routePath }) => `
  <shortcut android:shortcutId="${id}" android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/shortcut_${id}_short"
    android:shortcutLongLabel="@string/shortcut_${id}_long">
    <intent ${intentAttributes} android:data="${buildAppUrl(routePath)}" />
    <capability-binding android:key="${CAPABILITY}">
      <parameter-binding android:key="feature" android:value="@string/shortcut_${id}_short" />
    </capability-binding>
  </shortcut>`,
  );
  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="${CAPABILITY}">
    <shortcut-fulfillment><parameter android:name="feature" /></shortcut-fulfillment>
    <intent ${intentAttributes} />
  </capability>${shortcutElements.join("")}
</shortcuts>
`;
}

function withShortcutsFile(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      const xmlDirectory = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(
        path.join(xmlDirectory, "shortcuts.xml"),
        buildShortcutsXml(mod.android?.package),
      );
      return mod;
    },
  ]);
}

function withShortcutLabels(config: ExpoConfig): ExpoConfig {
  return withStringsXml(config, (mod) => {
    const labels = shortcuts.flatMap(({ id, shortLabel, phrase }) => [
      { $: { name: `shortcut_${id}_short` }, _: shortLabel },
      { $: { name: `shortcut_${id}_long` }, _: phrase },
    ]);
    mod.modResults = AndroidConfig.Strings.setStringItem(labels, mod.modResults);
    return mod;
  });
}

function withShortcutsMetadata(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const attributes = {
      "android:name": "android.app.shortcuts",
      "android:resource": "@xml/shortcuts",
    };
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    Object.assign(mainActivity, { "meta-data": [{ $: attributes }] });
    return mod;
  });
}

export function withAndroidShortcuts(config: ExpoConfig): ExpoConfig {
  return withShortcutsMetadata(withShortcutLabels(withShortcutsFile(config)));
}
