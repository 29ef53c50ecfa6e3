import { once } from "node:events";

import { serve } from "@hono/node-server";
import { afterAll, beforeAll } from "vitest";

/** Serves a Hono app for the test file. The returned object has its `url` before the first test. */
export function setUpLoopbackServer(app) {
  const loopback = {};
  let httpServer;
  beforeAll(async () => {
    httpServer = serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 });
    await once(httpServer, "listening");
    loopback.url = `http://127.0.0.1:${httpServer.address().port}`;
  });
  afterAll(() => httpServer.close().closeAllConnections());
  return loopback;
}
