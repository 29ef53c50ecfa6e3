import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/chromium";

export default defineConfig({
  globalSetup: "./support/global-setup.ts",
  outputDir: "../test-results",
  reporter: "list",
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    locale: "en-US",
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-gpu", "--disable-quic", "--disable-background-networking"],
    },
  },
  projects: [
    { name: "flows", testDir: "flows" },
    { name: "screens", testDir: "screens", testMatch: "*.screens.ts", fullyParallel: true },
  ],
});
