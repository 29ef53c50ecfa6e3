import { expect, test } from "vitest";

import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

async function searchHandles(viewer, query) {
  const { body } = await viewer.get(`/users?query=${encodeURIComponent(query)}`);
  return body.items.map((user) => user.handle);
}

test("matches a prefix of a name without its accents", async () => {
  await createUser(server, { handle: "left_bank", displayName: "Agnès Varda" });

  expect(await searchHandles(await createUser(server), "agnes va")).toEqual(["left_bank"]);
});

test("matches a prefix of a handle typed with an at sign", async () => {
  await createUser(server, { handle: "third_row" });

  expect(await searchHandles(await createUser(server), "@third_r")).toEqual(["third_row"]);
});

test("lists the exact handle, then followed members, then the rest", async () => {
  const viewer = await createUser(server);
  await createUser(server, { handle: "ozu" });
  const followee = await createUser(server, { handle: "ozu_friend" });
  await createUser(server, { handle: "ozu_stranger" });
  await viewer.put(`/users/${followee.id}/follow`);

  expect(await searchHandles(viewer, "ozu")).toEqual(["ozu", "ozu_friend", "ozu_stranger"]);
});

test("lists followed members first for an empty query", async () => {
  const followee = await createUser(server, { handle: "old_friend" });
  await createUser(server, { handle: "newest" });
  const viewer = await createUser(server);
  await viewer.put(`/users/${followee.id}/follow`);

  expect((await searchHandles(viewer, "")).slice(0, 2)).toEqual(["old_friend", "newest"]);
});

test("hides a blocked pair from each other", async () => {
  const blocker = await createUser(server, { handle: "pair_blocker" });
  const blocked = await createUser(server, { handle: "pair_blocked" });
  await blocker.put(`/users/${blocked.id}/block`);

  expect(await searchHandles(blocker, "pair_blocked")).toEqual([]);
  expect(await searchHandles(blocked, "pair")).toEqual([]);
});

test("treats punctuation as text", async () => {
  expect(await searchHandles(await createUser(server), "%' | !")).toEqual([]);
});

test("continues from the cursor", async () => {
  await createUser(server, { handle: "paged" });
  await createUser(server, { handle: "paged_two" });
  const viewer = await createUser(server);

  const { body: firstPage } = await viewer.get("/users?query=paged&limit=1");
  const { body } = await viewer.get(`/users?query=paged&limit=1&cursor=${firstPage.nextCursor}`);

  expect(body).toMatchObject({ items: [{ handle: "paged_two" }], nextCursor: null });
});
