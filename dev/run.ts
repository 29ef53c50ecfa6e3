import { runEntryPoint } from "@draftinee/server/shared/operator-error";
import { createDatabase, hasDatabase } from "@draftinee/server/test/database";
import { concurrently } from "concurrently";

import { readDevConfig } from "./dev-config";
import { getLanAddress } from "./lan-address";

await runEntryPoint(async () => {
  const { DATABASE_URL, PORT } = readDevConfig();
  const { METRO_PORT = "8081", PREVIEW_PORT = "8082" } = process.env;
  if (!(await hasDatabase(DATABASE_URL))) await createDatabase(DATABASE_URL);

  console.log(`Preview: http://localhost:${PREVIEW_PORT}`);
  console.log(`Phone:   exp://${getLanAddress()}:${METRO_PORT} (open it in Expo Go)`);

  const env = {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_API_PORT: String(PORT),
    NODE_OPTIONS: `--import=${new URL("node-20-polyfill.js", import.meta.url).href}`,
  };
  // A phone must reach shared links and the fake identity provider.
  const { PUBLIC_URL = `http://${getLanAddress()}:${PORT}` } = process.env;
  const { result } = concurrently(
    [
      { name: "api", command: "tsx watch --clear-screen=false dev/server.ts", env: { PUBLIC_URL } },
      { name: "phone", command: `expo start dev/phone --go --port ${METRO_PORT}`, env },
      { name: "preview", command: `expo start dev/preview --port ${PREVIEW_PORT}`, env },
    ],
    { killOthersOn: ["failure", "success"] },
  );
  // concurrently has already printed which command failed.
  await result.catch(() => process.exit(1));
});
