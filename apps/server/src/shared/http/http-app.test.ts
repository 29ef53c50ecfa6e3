import { expect, test } from "vitest";
import { z } from "zod";

import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

import { definePublicRoute } from "./route";

const routes = [
  definePublicRoute({
    method: "get",
    path: "/filtered",
    response: z.object({ name: z.string() }),
    handle: async () => ({ name: "Sam", secret: "hidden" }),
  }),
  definePublicRoute({
    method: "get",
    path: "/failing",
    handle: () => Promise.reject(new Error("internal detail")),
  }),
  definePublicRoute({
    method: "get",
    path: "/limited",
    rateLimit: { name: "test", maxCount: 1, windowSec: 60 },
    handle: async () => {},
  }),
];

const server = setUpTestServer({
  extraFeatures: [{ routes }],
  environment: { LOG_LEVEL: "silent", TRUSTED_PROXY_COUNT: "1", WRITE_LIMIT_PER_MINUTE: "5" },
});

async function getLimitedStatus(forwardedFor) {
  return (await fetch(`${server.url}/limited`, { headers: { "x-forwarded-for": forwardedFor } }))
    .status;
}

test("reports health when the database answers", async () => {
  expect(await server.anonymous.get("/health")).toEqual({ status: 200, body: { status: "ok" } });
});

test("omits a field that is not in the response schema", async () => {
  expect((await server.anonymous.get("/filtered")).body).toEqual({ name: "Sam" });
});

test("forbids caches to store a response", async () => {
  expect((await fetch(`${server.url}/filtered`)).headers.get("cache-control")).toBe("no-store");
});

test("hides the message of an internal error", async () => {
  expect(await server.anonymous.get("/failing")).toEqual({
    status: 500,
    body: { error: "Something went wrong on our side. Try again." },
  });
});

test("refuses malformed JSON in JSON", async () => {
  const response = await fetch(`${server.url}/auth/email`, { method: "POST", body: "{" });

  expect(await response.json()).toEqual({ error: "The request body is not valid json" });
});

test("refuses a body over the size limit", async () => {
  expect((await server.anonymous.post("/auth/email", { email: "x".repeat(300_000) })).status).toBe(
    413,
  );
});

test("refuses a body over the size limit that declares no length", async () => {
  const body = new Blob([JSON.stringify({ email: "x".repeat(300_000) })]).stream();

  const response = await fetch(`${server.url}/auth/email`, {
    method: "POST",
    body,
    duplex: "half",
  });

  expect(response.status).toBe(413);
});

test("refuses text with a NUL character", async () => {
  const user = await createUser(server);

  expect((await user.patch("/me", { displayName: "a\0b" })).status).toBe(400);
});

test("refuses a user's write past the limit per minute", async () => {
  const user = await createUser(server);
  for (let count = 0; count < 5; count++) await user.patch("/me", {});

  expect((await user.patch("/me", {})).status).toBe(429);
});

test("counts clients behind the trusted proxy separately", async () => {
  expect([await getLimitedStatus("client-a"), await getLimitedStatus("client-b")]).toEqual([
    204, 204,
  ]);
});

test("ignores an X-Forwarded-For entry that the client added", async () => {
  await getLimitedStatus("client-c");

  expect(await getLimitedStatus("other, client-c")).toBe(429);
});
