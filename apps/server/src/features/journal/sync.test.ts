import { randomUUID } from "node:crypto";

import * as fc from "fast-check";
import { expect, test } from "vitest";

import { createEntry, getEditTime, listEntries, postEntry } from "#test/factories/journal";
import { createMovie } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

import { getViewerMovieState } from "./viewer-state-queries";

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

const ratingArbitrary = fc.constantFrom(null, 0.5, 3, 4.5);
const entryIndexArbitrary = fc.constantFrom(0, 1);
const saveArbitrary = fc.record({
  kind: fc.constant("save"),
  entryIndex: entryIndexArbitrary,
  fields: fc.record({
    watchedOn: fc.constantFrom("2024-01-01", "2024-02-02"),
    rating: ratingArbitrary,
    location: fc.constantFrom(null, { label: "Home" }),
    review: fc.constantFrom(undefined, null, { body: "Good" }, { body: "Bad" }),
  }),
});
const editArbitrary = fc.oneof(
  { arbitrary: saveArbitrary, weight: 4 },
  fc.record({ kind: fc.constant("delete"), entryIndex: entryIndexArbitrary }),
  fc.record({ kind: fc.constant("rating"), fields: fc.record({ rating: ratingArbitrary }) }),
  fc.record({ kind: fc.constant("watched"), fields: fc.record({ watched: fc.boolean() }) }),
);

/** Each device edits once a minute, so the two devices' edit times collide. */
const deviceArbitrary = fc
  .array(editArbitrary, { minLength: 2, maxLength: 4 })
  .map((edits) => edits.map((edit, minute) => ({ ...edit, editedAt: getEditTime(minute) })));

const scenarioArbitrary = fc.tuple(deviceArbitrary, deviceArbitrary).chain((devices) => {
  const edits = devices.flat();
  const deliveries = fc
    .subarray(edits)
    .chain((repeats) =>
      fc.shuffledSubarray([...edits, ...repeats], { minLength: edits.length + repeats.length }),
    );
  return fc.record({ edits: fc.constant(edits), deliveries });
});

function sendEdit(user, movie, entryIds, { kind, entryIndex, fields, editedAt }) {
  const id = entryIds[entryIndex];
  if (kind === "save") return postEntry(user, movie, { id, editedAt, ...fields });
  if (kind === "delete") return user.delete(`/journal/${id}?editedAt=${editedAt}`);
  return user.put(`/movies/${movie.id}/${kind}`, { editedAt, ...fields });
}

/** Sends `edits` for a new user, and returns the result without its ids and creation times. */
async function deliverEdits(movie, edits) {
  const user = await createUser(server);
  const entryIds = [randomUUID(), randomUUID()];
  for (const edit of edits) {
    expect((await sendEdit(user, movie, entryIds, edit)).status).toBeLessThan(300);
  }
  const state = await getViewerMovieState(server.database, user.id, movie.id);
  const entries = entryIds.map((id) => {
    const { watchedOn, rating, location, review } =
      state.entries.find((entry) => entry.id === id) ?? {};
    return { watchedOn, rating, location, review };
  });
  return { ...state, entries };
}

test(
  "two devices' edits give the same result in any order and with repeats",
  { timeout: 120_000 },
  async () => {
    const movie = await createMovie(server);

    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async ({ edits, deliveries }) => {
        expect(await deliverEdits(movie, deliveries)).toEqual(await deliverEdits(movie, edits));
      }),
      { seed: 20_270_108, numRuns: 40 },
    );
  },
);
