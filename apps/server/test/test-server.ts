import { afterAll, beforeAll, inject } from "vitest";

import { readConfig } from "#shared/config";

import { startServer } from "../src/server";
import { createApiClient } from "./api-client";
import { createTemporaryDatabase, dropDatabase } from "./database";
import { createTestEnvironment } from "./environment";

/** Starts the real server in this process on a free port. `sentMail` records its mail. */
export async function startTestServer(databaseUrl, { environment, ...adapters } = {}) {
  const sentMail = [];
  const { port, context, stop } = await startServer({
    config: readConfig({ ...createTestEnvironment(databaseUrl), ...environment }),
    mailer: { send: async (mail) => void sentMail.push(mail) },
    ...adapters,
  });
  // A scheduled job would make a test's result depend on the time of day.
  for (const { name } of await context.jobQueue.getSchedules()) {
    await context.jobQueue.unschedule(name);
  }
  const url = `http://127.0.0.1:${port}`;
  const { database } = context;
  return { url, databaseUrl, context, database, sentMail, stop, anonymous: createApiClient(url) };
}

/**
 * Gives the test file its own database and server. The returned object is filled before the first
 * test. `options` holds adapters and `environment` overrides, or is a function that returns them.
 */
export function setUpTestServer(options = {}) {
  const server = {};
  beforeAll(async () => {
    const databaseUrl = await createTemporaryDatabase(inject("templateUrl"));
    const resolvedOptions = typeof options === "function" ? await options() : options;
    Object.assign(server, await startTestServer(databaseUrl, resolvedOptions));
  });
  afterAll(async () => {
    await server.stop();
    await dropDatabase(server.databaseUrl);
  });
  return server;
}
