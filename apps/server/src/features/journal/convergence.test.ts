import { randomUUID } from "node:crypto";

import * as fc from "fast-check";
import { expect, test } from "vitest";

import { assertConvergence } from "#test/convergence";
import { getEditTime } from "#test/edit-times";
import { postEntry } from "#test/factories/journal";
import { createMovie } from "#test/factories/movies";
import { createDevices } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

/** Few entries and few edit times, so that edits often conflict and tie. */
const editArbitrary = fc.record({
  kind: fc.constantFrom("save", "save", "save", "delete", "rating", "watched"),
  deviceIndex: fc.nat(1),
  entryIndex: fc.nat(1),
  editedAt: fc.nat(4).map(getEditTime),
  watchedOn: fc.constantFrom("2024-01-01", "2024-02-02"),
  rating: fc.constantFrom(null, 0.5, 3, 4.5),
  location: fc.constantFrom(null, { label: "Home" }),
  review: fc.constantFrom(undefined, null, { body: "Good" }, { body: "Bad" }),
  watched: fc.boolean(),
});

function sendEdit(device, movie, id, { kind, editedAt, watched, ...fields }) {
  if (kind === "save") return postEntry(device, movie, { id, editedAt, ...fields });
  if (kind === "delete") return device.delete(`/journal/${id}?editedAt=${editedAt}`);
  return device.put(`/movies/${movie.id}/${kind}`, { editedAt, watched, rating: fields.rating });
}

/** Sends `edits` for a new user, and returns the result without its ids and creation times. */
async function deliverEdits(movie, edits) {
  const devices = await createDevices(server);
  const entryIds = [randomUUID(), randomUUID()];
  for (const { deviceIndex, entryIndex, ...edit } of edits) {
    const { status } = await sendEdit(devices[deviceIndex], movie, entryIds[entryIndex], edit);
    expect(status).toBeLessThan(300);
  }
  const { body: state } = await devices[0].get(`/journal/movies/${movie.id}`);
  const entries = entryIds.map((id) => {
    const { watchedOn, rating, location, review } =
      state.entries.find((entry) => entry.id === id) ?? {};
    return { watchedOn, rating, location, review };
  });
  return { ...state, entries };
}

test("two devices' journal edits give one result in any order, with repeats", async () => {
  const movie = await createMovie(server);

  await assertConvergence(editArbitrary, (edits) => deliverEdits(movie, edits));
});
