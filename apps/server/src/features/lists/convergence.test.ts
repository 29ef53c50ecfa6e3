import * as fc from "fast-check";
import { expect, test } from "vitest";

import { assertConvergence } from "#test/convergence";
import { getEditTime } from "#test/edit-times";
import { createMovies } from "#test/factories/movies";
import { createDevices, createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

/** Few movies and few edit times, so that edits often conflict and tie. */
function buildEditArbitrary(...kinds) {
  return fc.record({
    kind: fc.constantFrom(...kinds),
    deviceIndex: fc.nat(1),
    movieIndex: fc.nat(2),
    editedAt: fc.nat(4).map(getEditTime),
    value: fc.nat(3),
  });
}

async function deliverWatchlistEdits(movies, edits) {
  const devices = await createDevices(server);
  for (const { kind, deviceIndex, movieIndex, editedAt } of edits) {
    const path = `/watchlist/${movies[movieIndex].id}?editedAt=${editedAt}`;
    const { status } = await devices[deviceIndex][kind === "add" ? "put" : "delete"](path);
    expect(status).toBe(204);
  }
  return (await devices[0].get("/watchlist")).body.items;
}

function sendListEdit(device, list, movieId, { kind, editedAt, value }) {
  const itemsPath = `/lists/${list.id}/items`;
  if (kind === "add") return device.put(`${itemsPath}/${movieId}?editedAt=${editedAt}`);
  if (kind === "remove") return device.delete(`${itemsPath}/${movieId}?editedAt=${editedAt}`);
  if (kind === "move")
    return device.patch(itemsPath, { moves: [{ movieId, sortKey: value }], editedAt });
  return device.post("/lists", { ...list, title: `Title ${value}`, editedAt });
}

/** Applies `edits` to a new list of `devices[0]` that starts with one movie. */
async function deliverListEdits({ devices, movies, collaborator }, edits) {
  const [owner] = devices;
  const editedAt = getEditTime(-1);
  const { body: list } = await owner.post("/lists", {
    title: "Initial",
    collaborative: true,
    editedAt,
  });
  await sendListEdit(owner, list, movies[0].id, { kind: "add", editedAt });
  if (collaborator) await owner.put(`/lists/${list.id}/collaborators/${collaborator.id}`);

  for (const edit of edits) {
    const { status } = await sendListEdit(
      devices[edit.deviceIndex],
      list,
      movies[edit.movieIndex].id,
      edit,
    );
    expect(status).toBeLessThan(300);
  }
  const { title, items } = (await owner.get(`/lists/${list.id}`)).body;
  return { title, items };
}

test("two devices' watchlist edits give one result in any order, with repeats", async () => {
  const movies = await createMovies(server, [{}, {}, {}]);

  await assertConvergence(buildEditArbitrary("add", "remove"), (edits) =>
    deliverWatchlistEdits(movies, edits),
  );
});

test("two devices' list edits give one result in any order, with repeats", async () => {
  const fixture = {
    devices: await createDevices(server),
    movies: await createMovies(server, [{}, {}, {}]),
  };

  await assertConvergence(buildEditArbitrary("add", "move", "remove", "rename"), (edits) =>
    deliverListEdits(fixture, edits),
  );
});

test("two collaborators' adds and moves give one result in any order, with repeats", async () => {
  const devices = await createUsers(server, 2);
  const movies = await createMovies(server, [{}, {}, {}]);

  await assertConvergence(buildEditArbitrary("add", "move"), (edits) =>
    deliverListEdits({ devices, movies, collaborator: devices[1] }, edits),
  );
});
