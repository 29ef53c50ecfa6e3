import { expect, test, vi } from "vitest";

import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";
import { openRawSocket, openSocket } from "#test/test-socket";

import { invalidateUserCaches } from "./publish";

const server = setUpTestServer();

test.each([
  ["an unknown token", { type: "auth", token: "unknown" }, 4401],
  ["a frame before the token", { type: "ping", sentAt: 1 }, 4401],
  ["a malformed frame", "text", 1008],
  ["an oversized frame", { type: "auth", token: "x".repeat(5000) }, 1009],
])("closes a socket that sends %s", async (_name, frame, expected) => {
  const socket = await openRawSocket(server);

  socket.sendFrame(frame);

  expect(await socket.closeCode).toBe(expected);
});

test("closes a socket that exceeds the frame rate limit", async () => {
  const socket = await openSocket(server, await createUser(server));

  for (let count = 0; count < 500; count++) socket.sendFrame({ type: "ping", sentAt: count });

  expect(await socket.closeCode).toBe(1008);
});

test("answers a ping with the server's time", async () => {
  const socket = await openSocket(server, await createUser(server));

  socket.sendFrame({ type: "ping", sentAt: 5 });

  expect(await socket.waitForFrame("pong")).toEqual({
    type: "pong",
    sentAt: 5,
    serverTime: expect.any(Number),
  });
});

test("closes a socket when its session signs out", async () => {
  const user = await createUser(server);
  const socket = await openSocket(server, user);

  await user.post("/auth/sign-out");

  expect(await socket.closeCode).toBe(4401);
});

test("makes clients reconnect after the LISTEN connection drops, and delivers again", async () => {
  const user = await createUser(server);
  const firstSocket = await openSocket(server, user);

  await server.database.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'draftinee-listener'`,
  );
  await firstSocket.closeCode;
  const secondSocket = await vi.waitFor(() => openSocket(server, user), 15_000);
  await invalidateUserCaches(server.database, [user.id], ["leagues"]);

  expect(await secondSocket.waitForFrame("invalidate")).toMatchObject({ cacheTags: ["leagues"] });
});
