import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

import { createTemporaryDatabase, dropDatabase } from "@draftinee/server/test/database";
import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

import { readDevConfig } from "../../dev/dev-config";
import { startDevServer } from "../../dev/dev-server";

const PREVIEW_DIRECTORY = "dev/preview/dist";

function exportPreview() {
  execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
    cwd: "dev/preview",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

async function servePreview() {
  const app = new Hono()
    .use(serveStatic({ root: PREVIEW_DIRECTORY }))
    .use(serveStatic({ root: PREVIEW_DIRECTORY, path: "index.html" }));
  const server = serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 });
  await once(server, "listening");
  return server;
}

/** The server needs its port before it starts, since PUBLIC_URL contains it. */
async function findFreePort() {
  const server = createServer().listen(0);
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Serves the exported preview and a seeded dev server on a new database, both on free ports. */
export default async function startApp() {
  if (!process.env.REUSE_PREVIEW) exportPreview();
  const previewServer = await servePreview();
  const databaseUrl = await createTemporaryDatabase();
  const config = readDevConfig({ DATABASE_URL: databaseUrl, PORT: String(await findFreePort()) });
  const server = await startDevServer(config, () => {});

  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${previewServer.address().port}`;
  process.env.E2E_API_URL = `http://localhost:${server.port}`;
  process.env.E2E_DATABASE_URL = databaseUrl;

  return async () => {
    previewServer.close();
    await server.stop();
    await dropDatabase(databaseUrl);
  };
}
