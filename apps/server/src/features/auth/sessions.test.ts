import { UNAUTHORIZED_CLOSE_CODE } from "@draftinee/contract/socket";
import { expect, test } from "vitest";

import { createApiClient } from "#test/api-client";
import { createDevices, createUser, createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

const server = setUpTestServer();

test("stores only the hash of a token", async () => {
  const user = await createUser(server);

  const { rows } = await server.database.query(
    "select * from sessions where token_hash = sha256($1)",
    [Buffer.from(user.token)],
  );

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(user.token);
});

test("refuses an unknown token", async () => {
  expect(await createApiClient(server.url, "unknown").get("/me")).toEqual({
    status: 401,
    body: { error: "Sign in to continue" },
  });
});

test("refuses a member route before Profile setup", async () => {
  const user = await createUser(server);
  await server.database.query("update users set handle = null where id = $1", [user.id]);

  expect((await user.get("/movies")).body).toEqual({
    error: "Finish setting up your profile first",
  });
});

test("sign-out ends only its own session", async () => {
  const [phone, tablet] = await createDevices(server);

  await phone.post("/auth/sign-out");

  expect([await phone.get("/me"), await tablet.get("/me")]).toMatchObject([
    { status: 401 },
    { status: 200 },
  ]);
});

test("sign-out everywhere ends each of the user's sessions", async () => {
  const [phone, tablet] = await createDevices(server);

  await phone.post("/auth/sign-out-everywhere");

  expect([await phone.get("/me"), await tablet.get("/me")]).toMatchObject([
    { status: 401 },
    { status: 401 },
  ]);
});

test("sign-out everywhere closes another session's socket", async () => {
  const [phone, tablet] = await createDevices(server);
  const socket = await openSocket(server, tablet);

  await phone.post("/auth/sign-out-everywhere");

  expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test("sign-out everywhere leaves other users signed in", async () => {
  const [user, otherUser] = await createUsers(server, 2);

  await user.post("/auth/sign-out-everywhere");

  expect((await otherUser.get("/me")).status).toBe(200);
});

test("offers no provider when none is configured", async () => {
  expect((await server.anonymous.get("/auth/options")).body).toEqual({ providers: [] });
});

test("refuses to start with a provider that is not configured", async () => {
  const start = { provider: "apple", codeChallenge: "A".repeat(43) };

  expect((await server.anonymous.post("/auth/social/start", start)).status).toBe(404);
});
