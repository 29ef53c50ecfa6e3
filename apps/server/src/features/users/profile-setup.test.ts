import { expect, test } from "vitest";

import { createUser, createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

test("accepts a handle in any letter case with stray spaces", async () => {
  const user = await createUser(server);

  expect((await user.patch("/me", { handle: " @Sam_O " })).body.handle).toBe("sam_o");
});

test.each([
  ["ab", "Use 3 to 20 characters"],
  ["a".repeat(21), "Use 3 to 20 characters"],
  ["sam.o", "Use only letters, numbers and underscores"],
])("refuses the handle %s", async (handle, expectedError) => {
  const user = await createUser(server);

  expect((await user.patch("/me", { handle })).body).toEqual({ error: expectedError });
});

test("gives a handle to one of two users who request it at once", async () => {
  const users = await createUsers(server, 2);

  const responses = await Promise.all(users.map((user) => user.patch("/me", { handle: "maya" })));

  expect(responses.flatMap(({ body }) => body.error ?? [])).toEqual(["That handle is taken"]);
});

test("refuses a blocked term in the display name", async () => {
  const user = await createUser(server);
  await server.database.query("insert into blocked_terms (term) values ('nerf')");

  expect((await user.patch("/me", { displayName: "Nerf Herder" })).status).toBe(400);
});
