import { runEntryPoint } from "@draftinee/server/shared/operator-error";
import { createDatabase, dropDatabase } from "@draftinee/server/test/database";

import { createDevMovieSources, readDevConfig } from "./dev-config";
import { startDevServer } from "./dev-server";

await runEntryPoint(async () => {
  const config = readDevConfig({ PORT: "0" });
  await dropDatabase(config.DATABASE_URL);
  await createDatabase(config.DATABASE_URL);
  const server = await startDevServer(config, () => {}, createDevMovieSources());
  await server.stop();
  console.log("The development database is recreated and seeded.");
});
