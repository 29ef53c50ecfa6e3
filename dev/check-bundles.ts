// Exports the phone bundles, and fails if one is too large or holds code that it must not load.
import { execFileSync } from "node:child_process";
import { mkdtemp, readFile, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { OperatorError, runEntryPoint } from "@draftinee/server/shared/operator-error";

const PLATFORMS = ["ios", "android"];
const MAX_BUNDLE_MEGABYTES = 10;

type Project = { directory: string; forbiddenSource: RegExp };

const PROJECTS: Project[] = [
  {
    directory: "apps/mobile",
    // Development code.
    forbiddenSource:
      /^\/(dev|e2e|bench|apps\/\w+\/test|apps\/server|node_modules\/react-native-web)\//,
  },
  {
    directory: "dev/phone",
    // Packages whose native code Expo Go lacks.
    forbiddenSource:
      /\/node_modules\/(expo-widgets|expo-app-intents|react-native-android-widget|@sentry)\//,
  },
];

async function checkBundle(
  project: Project,
  outputDirectory: string,
  platform: string,
): Promise<void> {
  const name = `${project.directory} for ${platform}`;
  const metadata = JSON.parse(await readFile(path.join(outputDirectory, "metadata.json"), "utf8"));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(`${bundlePath}.map`, "utf8"),
  );
  const megabytes = (await stat(bundlePath)).size / 1e6;
  console.log(
    `${name}: ${megabytes.toFixed(2)} of ${MAX_BUNDLE_MEGABYTES} MB of Hermes bytecode, ${sources.length} modules`,
  );

  // Proves that the source paths have the form that forbiddenSource expects.
  if (!sources.includes(`/${project.directory}/index.ts`))
    throw new Error(`${bundlePath}.map does not list the entry file`);
  const forbiddenSources = sources.filter(
    (source) =>
      project.forbiddenSource.test(source) ||
      // Android links no expo-widgets code, so importing it would crash the launch.
      (platform === "android" && source.includes("/expo-widgets/")),
  );
  if (forbiddenSources.length > 0)
    throw new OperatorError(`${name} contains ${forbiddenSources.join(", ")}`);
  if (megabytes > MAX_BUNDLE_MEGABYTES)
    throw new OperatorError(`${name} exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
}

async function checkProject(project: Project): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "draftinee-bundles-"));
  try {
    execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", outputDirectory], {
      cwd: project.directory,
      env: { API_URL: "https://draftinee.example", EXPO_OFFLINE: "1", ...process.env },
    });
    for (const platform of PLATFORMS) await checkBundle(project, outputDirectory, platform);
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

await runEntryPoint(async () => {
  for (const project of PROJECTS) await checkProject(project);
});
