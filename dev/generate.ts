import { readFile, writeFile } from "node:fs/promises";

import { features } from "@draftinee/server/features";
import { OperatorError, runEntryPoint } from "@draftinee/server/shared/operator-error";
import { format, resolveConfig } from "prettier";

import { buildClientSource } from "./codegen/client-source";
import { buildOpenApiDocument } from "./codegen/openapi-document";

const DOCUMENT_PATH = "packages/contract/openapi.json";
const CLIENT_PATH = "apps/mobile/src/shared/api/generated-api.ts";

/** Writes the formatted `source`, or with --check fails if the file differs from it. */
async function emitFile(filepath: string, source: string): Promise<void> {
  const expected = await format(source, { ...(await resolveConfig(filepath)), filepath });
  if (!process.argv.includes("--check")) return writeFile(filepath, expected);
  if ((await readFile(filepath, "utf8")) !== expected) {
    throw new OperatorError(`${filepath} is out of date. Run: npm run generate`);
  }
}

await runEntryPoint(async () => {
  const routes = features.flatMap((feature) => feature.routes ?? []);
  await emitFile(DOCUMENT_PATH, JSON.stringify(buildOpenApiDocument(routes)));
  await emitFile(CLIENT_PATH, await buildClientSource(DOCUMENT_PATH, routes));
});
