import { entryEditSchema } from "@draftinee/contract/journal";
import { expect, test } from "vitest";

import { listItems } from "#test/collections";
import { createEntry, listEntries, postEntry } from "#test/factories/journal";
import { createUser, markSuspended } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

import { features } from "../../features";
import { saveEntry } from "./entry-service";

const server = setUpTestServer();

const location = { label: "Private Screening Room", lat: 51.54973, lng: -0.07531 };
const LOCATION_PATTERN = /Private Screening Room|51\.54973|0\.07531/;

/** Creates a reviewed and an unreviewed entry, and returns every path that could show them. */
async function createLocatedEntries() {
  const {
    user: author,
    movie,
    entry,
  } = await createEntry(server, { location, rating: 4, review: { body: "Superb." } });
  const { body: plainEntry } = await postEntry(author, movie, { location });
  const ids = [author.id, movie.id, entry.id, entry.reviewId, plainEntry.id];
  const routePaths = features
    .flatMap((feature) => feature.routes ?? [])
    .filter((route) => route.method === "get")
    .map((route) => route.path);
  const paths = [...routePaths, "/s/reviews/:id", "/s/users/:id", "/s/movies/:id"].flatMap((path) =>
    ids.map((id) => path.replace(/:\w+/g, id)),
  );
  return { author, paths: [...new Set(paths)] };
}

async function listPathsWithLocation(user, paths) {
  const matchingPaths = [];
  for (const path of paths) {
    const response = await fetch(server.url + path, {
      headers: { authorization: `Bearer ${user.token}` },
      redirect: "manual",
    });
    if (LOCATION_PATTERN.test(await response.text())) matchingPaths.push(path);
  }
  return matchingPaths;
}

test("no GET route or shared page gives a location to a follower", async () => {
  const { author, paths } = await createLocatedEntries();
  const follower = await createUser(server);
  await follower.put(`/users/${author.id}/follow`);

  expect(await listPathsWithLocation(follower, paths)).toEqual([]);
});

test("the same requests give the location to its author", async () => {
  const { author, paths } = await createLocatedEntries();

  expect(await listPathsWithLocation(author, paths)).toEqual(
    expect.arrayContaining(["/journal", "/journal/locations"]),
  );
});

test("another member sees an entry's movie, date and rating", async () => {
  const { user, movie } = await createEntry(server, { location, rating: 4 });

  const { body } = await (await createUser(server)).get(`/users/${user.id}/journal`);

  expect(body.items).toMatchObject([{ movieId: movie.id, watchedOn: "2024-05-30", rating: 4 }]);
});

test("refuses a member's diary to a user whom they blocked", async () => {
  const { user } = await createEntry(server);
  const outsider = await createUser(server);
  await user.put(`/users/${outsider.id}/block`);

  expect((await outsider.get(`/users/${user.id}/journal`)).status).toBe(404);
});

test("refuses a suspended member's diary", async () => {
  const { user } = await createEntry(server);
  await markSuspended(server, user);

  expect((await (await createUser(server)).get(`/users/${user.id}/journal`)).status).toBe(404);
});

test("refuses a save that was authenticated before its account was deleted", async () => {
  const { user, movie } = await createEntry(server);
  const edit = entryEditSchema.parse({ movieId: movie.id, watchedOn: "2024-05-30", location });

  await user.delete("/me");

  await expect(saveEntry(server.database, user.id, edit)).rejects.toThrow(
    "This account has been deleted",
  );
});

test("refuses a save with the id of another user's entry", async () => {
  const { movie, entry } = await createEntry(server, { location });

  const response = await postEntry(await createUser(server), movie, { id: entry.id });

  expect(response).toEqual({ status: 409, body: { error: "That entry belongs to someone else" } });
});

test("another user cannot delete an entry", async () => {
  const { user, entry } = await createEntry(server);

  await (await createUser(server)).delete(`/journal/${entry.id}`);

  expect(await listEntries(user)).toHaveLength(1);
});

test.each(["/journal", "/journal/locations", "/journal/movies"])(
  "GET %s has none of another user's records",
  async (path) => {
    await createEntry(server, { location });

    expect(await listItems(await createUser(server), path)).toEqual([]);
  },
);
