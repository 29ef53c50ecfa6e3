import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { expect, inject, test } from "vitest";
import { parseStringPromise } from "xml2js";

import { WIDGET_NAMES } from "../../apps/mobile/src/shared/services/widget-snapshot";

const projectDirectory = inject("projectDirectory");
const mainDirectory = path.join(projectDirectory, "android/app/src/main");

const readText = (file) => readFileSync(path.resolve(mainDirectory, file), "utf8");
const readXml = (file) => parseStringPromise(readText(file));
const getName = (element) => element.$["android:name"];

const { manifest } = await readXml("AndroidManifest.xml");
const { shortcuts } = await readXml("res/xml/shortcuts.xml");
const [application] = manifest.application;
const [mainActivity] = application.activity;

function runAutolinking(command) {
  const parameters = ["expo-modules-autolinking", command, "--platform", "android", "--json"];
  return JSON.parse(execFileSync("npx", parameters, { cwd: projectDirectory, encoding: "utf8" }));
}

const libraryDirectories = [
  ...runAutolinking("resolve").modules.flatMap((module) => module.projects),
  ...Object.values(runAutolinking("react-native-config").dependencies).map(
    (dependency) => dependency.platforms.android,
  ),
].map((project) => project.sourceDir);

/** Merges the app's permissions with those of the linked npm packages, as Gradle does. */
async function listPermissions() {
  const libraryFiles = libraryDirectories
    .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
    .filter(existsSync);
  const documents = await Promise.all(["AndroidManifest.xml", ...libraryFiles].map(readXml));
  const elements = documents.flatMap((document) => document.manifest["uses-permission"] ?? []);
  const removedNames = elements
    .filter((element) => element.$["tools:node"] === "remove")
    .map(getName);
  return [...new Set(elements.map(getName)).difference(new Set(removedNames))];
}

test("requests exactly these permissions", async () => {
  expect(new Set(await listPermissions())).toEqual(
    new Set([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.VIBRATE",
    ]),
  );
});

test("has a receiver for each widget", () => {
  expect(application.receiver.map(getName)).toEqual(WIDGET_NAMES.map((name) => `.widget.${name}`));
});

test("links only the Android widget library", () => {
  const packageNames = libraryDirectories.map((directory) =>
    path.basename(path.dirname(directory)),
  );

  expect(packageNames.filter((name) => name.includes("widget"))).toEqual([
    "react-native-android-widget",
  ]);
});

test.each(["androidx.room.RoomDatabase", "androidx.work.InputMerger"])(
  "keeps the constructor of each %s in a release build",
  (className) => {
    expect(readText("../../proguard-rules.pro")).toContain(
      `\n-keep class * extends ${className} { <init>(); }\n`,
    );
  },
);

test("opens the scheme, and verified share links on the server's host", () => {
  expect(mainActivity["intent-filter"].filter((filter) => filter.data)).toMatchObject([
    { data: [{ $: { "android:scheme": "draftinee" } }] },
    {
      $: { "android:autoVerify": "true" },
      data: [
        {
          $: {
            "android:scheme": "https",
            "android:host": "draftinee.example",
            "android:pathPrefix": "/s/",
          },
        },
      ],
    },
  ]);
});

test("registers the shortcuts on the main activity", () => {
  expect(mainActivity["meta-data"]).toEqual([
    { $: { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" } },
  ]);
});

test("gives each shortcut its link", () => {
  expect(shortcuts.shortcut.map(({ intent }) => intent[0].$["android:data"])).toEqual([
    "draftinee://log",
    "draftinee://shortcuts/standings",
    "draftinee://shortcuts/draft",
    "draftinee://journal?view=watchlist",
  ]);
});

test("binds each shortcut to the assistant's capability", () => {
  const boundNames = shortcuts.shortcut.map(
    (shortcut) => shortcut["capability-binding"][0].$["android:key"],
  );

  expect(new Set([...shortcuts.capability.map(getName), ...boundNames])).toEqual(
    new Set(["actions.intent.OPEN_APP_FEATURE"]),
  );
});

test("defines every label that the shortcuts reference", async () => {
  const shortcutsXml = readText("res/xml/shortcuts.xml");
  const { resources } = await readXml("res/values/strings.xml");

  expect(resources.string.map((element) => element.$.name)).toEqual(
    expect.arrayContaining(shortcutsXml.match(/(?<=@string\/)\w+/g)),
  );
});
