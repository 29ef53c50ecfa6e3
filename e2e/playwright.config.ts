import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./support/chromium";

export default defineConfig({
  globalSetup: "./support/global-setup.ts",
  outputDir: "../test-results",
  reporter: "list",
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000, launchOptions: getLaunchOptions() },
  projects: [
    { name: "flows", testDir: "flows" },
    { name: "screens", testDir: "screens", testMatch: "*.screens.ts", fullyParallel: true },
  ],
});
