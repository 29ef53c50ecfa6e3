import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps/server,packages/*}/{src,test}/**/*.test.ts"],
    globalSetup: "apps/server/test/global-setup.ts",
    // Each file has its own server and database, so files can share a worker's loaded modules.
    isolate: false,
    // Four workers stay within PostgreSQL's default of 100 connections.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 25 } },
  },
});
