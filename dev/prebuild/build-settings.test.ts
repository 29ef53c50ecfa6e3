import { expect, test } from "vitest";

import { readBuildSettings } from "../../apps/mobile/config/build-settings.mts";

test.each([undefined, "development"])(
  "refuses a build without API_URL when APP_ENV is %s",
  (APP_ENV) => {
    expect(() => readBuildSettings({ APP_ENV })).toThrow("API_URL: must be set");
  },
);

test("refuses a production build with an http:// address", () => {
  expect(() => readBuildSettings({ API_URL: "http://draftinee.example" })).toThrow(
    "API_URL: must be an https:// URL",
  );
});

test.each([
  [undefined, "app.draftinee"],
  ["staging", "app.draftinee.staging"],
  ["development", "app.draftinee.dev"],
])("with APP_ENV %s, identifies the app as %s", (APP_ENV, expectedAppId) => {
  expect(readBuildSettings({ APP_ENV, API_URL: "https://draftinee.example" }).appId).toBe(
    expectedAppId,
  );
});
