// Exports the iOS and Android bundles, and fails if one is too large or holds development code.
import { execFileSync } from "node:child_process";
import { mkdtemp, readFile, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { OperatorError, runEntryPoint } from "@draftinee/server/shared/operator-error";

const PLATFORMS = ["ios", "android"];
const MAX_BUNDLE_MEGABYTES = 10;
const DEVELOPMENT_SOURCE =
  /^\/?(dev|e2e|bench|apps\/\w+\/test|apps\/server|node_modules\/react-native-web)\//;

async function checkBundle(outputDirectory: string, platform: string): Promise<void> {
  const metadata = JSON.parse(await readFile(path.join(outputDirectory, "metadata.json"), "utf8"));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(`${bundlePath}.map`, "utf8"),
  );
  const megabytes = (await stat(bundlePath)).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`,
  );

  // Proves that the source paths have the form that DEVELOPMENT_SOURCE expects.
  if (!sources.includes("/apps/mobile/index.ts"))
    throw new Error(`${bundlePath}.map does not list the entry file`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new OperatorError(`The ${platform} bundle contains ${developmentSources.join(", ")}`);
  }
  if (megabytes > MAX_BUNDLE_MEGABYTES)
    throw new OperatorError(`The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
}

await runEntryPoint(async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "draftinee-bundles-"));
  try {
    execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", outputDirectory], {
      cwd: "apps/mobile",
      env: { API_URL: "https://draftinee.example", EXPO_OFFLINE: "1", ...process.env },
    });
    for (const platform of PLATFORMS) await checkBundle(outputDirectory, platform);
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
});
