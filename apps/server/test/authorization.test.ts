import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { createUser } from "./factories/users";
import { operations } from "./operations";
import { setUpTestServer } from "./test-server";

const server = setUpTestServer();

/** Calls every operation, and lists those that are not refused with `refusal`. */
async function listAdmittedOperations(client, refusal) {
  const admitted = [];
  for (const { method, path } of operations) {
    const { body } = await client[method](path.replace(/\{\w+\}/g, randomUUID()));
    if (body?.error !== refusal) admitted.push(`${method.toUpperCase()} ${path}`);
  }
  return admitted.toSorted();
}

test("only the public routes admit an anonymous request", async () => {
  expect(await listAdmittedOperations(server.anonymous, "Sign in to continue")).toEqual([
    "GET /auth/options",
    "GET /health",
    "POST /auth/email",
    "POST /auth/social/complete",
    "POST /auth/social/start",
    "POST /auth/verify",
  ]);
});

test("an expired token opens no more routes than no token", async () => {
  const user = await createUser(server);
  await server.database.query(
    "update sessions set expires_at = now() - interval '1s' where user_id = $1",
    [user.id],
  );

  expect(await listAdmittedOperations(user, "Sign in to continue")).toEqual(
    await listAdmittedOperations(server.anonymous, "Sign in to continue"),
  );
});
