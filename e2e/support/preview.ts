import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo, type Server } from "node:net";

import type { Database } from "@draftinee/server/shared/database/connection";
import { createTemporaryDatabase, dropDatabase } from "@draftinee/server/test/database";
import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

import { readDevConfig } from "../../dev/dev-config";
import { startDevServer } from "../../dev/dev-server";

const PREVIEW_DIRECTORY = "dev/preview/dist";

export type Preview = {
  previewUrl: string;
  apiUrl: string;
  databaseUrl: string;
  database: Database;
  stop: () => Promise<void>;
};

function exportPreview(): void {
  execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
    cwd: "dev/preview",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

function servePreview(): Server {
  const app = new Hono()
    .use(serveStatic({ root: PREVIEW_DIRECTORY }))
    .use(serveStatic({ root: PREVIEW_DIRECTORY, path: "index.html" }));
  return serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 });
}

async function waitForPort(server: Server): Promise<number> {
  await once(server, "listening");
  return (server.address() as AddressInfo).port;
}

/** The server needs its port before it starts, since PUBLIC_URL contains it. */
async function findFreePort(): Promise<number> {
  const server = createServer().listen(0);
  const port = await waitForPort(server);
  await once(server.close(), "close");
  return port;
}

/** Serves the exported preview and a seeded dev server on a new database, both on free ports. */
export async function startPreview(): Promise<Preview> {
  if (!process.env.REUSE_PREVIEW) exportPreview();
  const previewServer = servePreview();
  const previewPort = await waitForPort(previewServer);
  const databaseUrl = await createTemporaryDatabase();
  const config = readDevConfig({ DATABASE_URL: databaseUrl, PORT: String(await findFreePort()) });
  const server = await startDevServer(config, () => {});

  return {
    previewUrl: `http://127.0.0.1:${previewPort}`,
    apiUrl: `http://localhost:${server.port}`,
    databaseUrl,
    database: server.context.database,
    async stop() {
      previewServer.close();
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
