import { createProductionAdapters } from "#adapters/production-adapters";
import { readConfig } from "#shared/config";
import { runEntryPoint } from "#shared/operator-error";

import { startServer, stopOnSignal } from "./server";

await runEntryPoint(async () => {
  const config = readConfig(process.env);
  const server = await startServer({ config, ...createProductionAdapters(config, process.env) });
  stopOnSignal(server);
  server.context.logger.info({ port: server.port }, "server is listening");
});
