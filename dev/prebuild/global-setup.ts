import { execFileSync } from "node:child_process";
import { cp, mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import type { TestProject } from "vitest/node";

declare module "vitest" {
  interface ProvidedContext {
    projectDirectory: string;
  }
}

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

const BUILD_VARIABLES = {
  APP_ENV: "production",
  API_URL: "https://draftinee.example",
  SENTRY_DSN: "https://key@sentry.example/1",
  EXPO_OFFLINE: "1",
};

/** Generates the iOS and Android projects in a temporary copy of the app. It needs neither SDK. */
export default async function generateProjects({
  provide,
}: TestProject): Promise<() => Promise<void>> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "draftinee-prebuild-"));
  const projectDirectory = path.join(temporaryDirectory, "mobile");
  await cp(path.join(ROOT_DIRECTORY, "apps/mobile"), projectDirectory, { recursive: true });
  await symlink(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(temporaryDirectory, "node_modules"),
  );

  execFileSync("npx", ["expo", "prebuild", "--clean", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, ...BUILD_VARIABLES },
    stdio: "pipe",
  });
  provide("projectDirectory", projectDirectory);
  return () => rm(temporaryDirectory, { recursive: true });
}
