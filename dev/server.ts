import { stopOnSignal } from "@draftinee/server/server";
import { runEntryPoint } from "@draftinee/server/shared/operator-error";

import { createDevMovieSources, readDevConfig } from "./dev-config";
import { startDevServer } from "./dev-server";
import { getTestEmail, TEST_HANDLES } from "./seed/test-logins";

await runEntryPoint(async () => {
  const server = await startDevServer(readDevConfig(), console.log, createDevMovieSources());
  stopOnSignal(server);
  console.log(`API: http://localhost:${server.port}`);
  console.log(`Test logins: ${TEST_HANDLES.map(getTestEmail).join(", ")}`);
  console.log("Each sign-in code is printed here. Any other address creates a new account.");
});
