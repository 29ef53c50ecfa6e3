import { once } from "node:events";
import { request } from "node:http";

import { expect, onTestFinished, test } from "vitest";

import { createUser } from "#test/factories/users";
import { spawnServer } from "#test/server-process";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

const server = setUpTestServer();

async function startProductionEntry() {
  const entry = await spawnServer(server.databaseUrl);
  onTestFinished(() => entry.stop("SIGKILL"));
  return entry;
}

test("finishes a request that is in progress at SIGTERM", async () => {
  const entry = await startProductionEntry();
  const user = await createUser(server);
  const socket = await openSocket(entry, user);
  const update = request(`${entry.url}/me`, {
    method: "PATCH",
    headers: { authorization: `Bearer ${user.token}`, expect: "100-continue" },
  });
  await once(update, "continue");

  entry.process.kill("SIGTERM");
  await socket.closeCode;
  const [response] = await once(update.end('{"bio":"Sent during shutdown"}'), "response");

  expect(response.statusCode).toBe(200);
});

test("exits with code 0 on SIGTERM while a socket is open", async () => {
  const entry = await startProductionEntry();
  await openSocket(entry, await createUser(server));

  await entry.stop("SIGTERM");

  expect(entry.process.exitCode).toBe(0);
});

test("logs a request's id and route pattern, and neither its token nor its URL", async () => {
  const entry = await startProductionEntry();
  const user = await createUser(server);
  const logOutput = once(entry.process.stdout, "data");

  const response = await fetch(`${entry.url}/movies?query=private`, {
    headers: { authorization: `Bearer ${user.token}` },
  });

  expect(JSON.parse(String(await logOutput))).toEqual({
    level: 30,
    time: expect.any(Number),
    pid: entry.process.pid,
    hostname: expect.any(String),
    requestId: response.headers.get("x-request-id"),
    method: "GET",
    route: "/movies",
    status: 200,
    userId: user.id,
    durationMs: expect.any(Number),
  });
});
