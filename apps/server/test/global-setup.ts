import { readConfig } from "#shared/config";
import { closeContext, openContext } from "#shared/context";

import { createTemporaryDatabase, dropDatabase } from "./database";
import { createTestEnvironment } from "./environment";

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase({ provide }) {
  const templateUrl = await createTemporaryDatabase();
  await closeContext(await openContext(readConfig(createTestEnvironment(templateUrl)), {}));
  provide("templateUrl", templateUrl);
  return () => dropDatabase(templateUrl);
}
