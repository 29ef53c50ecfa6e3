import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { getEditTime } from "#test/edit-times";
import { createEntry, listEntries, postEntry } from "#test/factories/journal";
import { createMovie } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

test("a request repeated concurrently creates one entry", async () => {
  const [user, movie] = [await createUser(server), await createMovie(server)];
  const fields = { id: randomUUID(), editedAt: getEditTime(0), review: { body: "Once." } };

  const responses = await Promise.all([1, 2, 3].map(() => postEntry(user, movie, fields)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await listEntries(user)).toHaveLength(1);
});

test("a stale edit does not overwrite a newer one", async () => {
  const { editEntry } = await createEntry(server);
  await editEntry(2, { rating: 5 });

  const { body } = await editEntry(1, { rating: 1 });

  expect(body.rating).toBe(5);
});

test("a stale edit does not restore a deleted entry", async () => {
  const { user, editEntry, deleteEntry } = await createEntry(server);
  await deleteEntry(2);

  await editEntry(1, { rating: 1 });

  expect(await listEntries(user)).toEqual([]);
});

test("a stale deletion does not delete an entry that was edited later", async () => {
  const { user, editEntry, deleteEntry } = await createEntry(server);
  await editEntry(2, { rating: 5 });

  await deleteEntry(1);

  expect(await listEntries(user)).toMatchObject([{ rating: 5 }]);
});

test("an edit from a phone with a fast clock does not block later edits", async () => {
  const { user, movie, entry } = await createEntry(server, { editedAt: "2999-01-01T00:00:00Z" });

  const { body } = await postEntry(user, movie, { id: entry.id, rating: 2 });

  expect(body.rating).toBe(2);
});

describe("a creation that the phone merged with a later edit", () => {
  const times = { createdAt: getEditTime(0), editedAt: getEditTime(2) };

  test("keeps its position among the entries of its day", async () => {
    const { user, entry } = await createEntry(server, { editedAt: getEditTime(1) });

    await postEntry(user, await createMovie(server), times);

    expect((await listEntries(user))[0].id).toBe(entry.id);
  });

  test("keeps a movie that was added to the watchlist between the two", async () => {
    const [user, movie] = [await createUser(server), await createMovie(server)];
    await user.put(`/watchlist/${movie.id}?editedAt=${getEditTime(1)}`);

    await postEntry(user, movie, times);

    expect((await user.get("/watchlist")).body.totalCount).toBe(1);
  });
});
