import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { postEntry } from "#test/factories/journal";
import { createActiveLeague } from "#test/factories/leagues";
import { createMovie, createMovies } from "#test/factories/movies";
import { createUser, createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

async function getOwnProfile(user) {
  return (await user.get(`/users/${user.id}`)).body;
}

describe("profile", () => {
  test("acceptance 1: logging a movie raises the films count to 1", async () => {
    const user = await createUser(server);
    const movie = await createMovie(server, { runtimeMin: 120 });
    const today = new Date().toISOString().slice(0, 10);

    await postEntry(user, movie, { watchedOn: today, rating: 4.5 });

    expect((await getOwnProfile(user)).stats).toEqual({
      filmCount: 1,
      hours: 2,
      averageRating: 4.5,
    });
  });

  test("lists the four latest viewings by watch date", async () => {
    const user = await createUser(server);
    const movie = await createMovie(server);
    for (const day of [3, 5, 1, 4, 2]) {
      await postEntry(user, movie, { watchedOn: `2024-05-0${day}`, rating: day });
    }

    const { recentViewings } = await getOwnProfile(user);

    expect(recentViewings.map((viewing) => viewing.rating)).toEqual([5, 4, 3, 2]);
  });

  test("omits the email address", async () => {
    const [viewer, owner] = await createUsers(server, 2);

    const { body } = await viewer.get(`/users/${owner.id}`);

    expect(body.handle).toBe(owner.handle);
    expect(JSON.stringify(body)).not.toContain(owner.email);
  });

  test("keeps the fields that an edit omits", async () => {
    const user = await createUser(server, { bio: "Third row.", logline: "One projectionist." });

    await user.patch("/me", { bio: "" });

    expect(await getOwnProfile(user)).toMatchObject({ bio: "", logline: "One projectionist." });
  });

  test.each([
    ["bio", 300, 200],
    ["bio", 301, 400],
    ["logline", 100, 200],
    ["logline", 101, 400],
  ])("answers a %s of %i characters with status %i", async (field, length, expectedStatus) => {
    const user = await createUser(server);

    expect((await user.patch("/me", { [field]: "a".repeat(length) })).status).toBe(expectedStatus);
  });

  test("earns an achievement for a finished draft", async () => {
    const { commissioner } = await createActiveLeague(server);

    const { achievements } = await getOwnProfile(commissioner);

    expect(achievements).toContainEqual({ kind: "first_draft", progress: 1, target: 1 });
  });
});

describe("Top 4", () => {
  test("keeps the chosen order", async () => {
    const user = await createUser(server);
    const [alien, heat, jaws] = await createMovies(server, [
      { title: "Alien" },
      { title: "Heat" },
      { title: "Jaws" },
    ]);

    await user.patch("/me", { top4: [heat.id, jaws.id, alien.id] });

    const { topMovies } = await getOwnProfile(user);
    expect(topMovies.map((movie) => movie.title)).toEqual(["Heat", "Jaws", "Alien"]);
  });

  const unknownId = randomUUID();
  test.each([
    ["Choose up to 4 films", Array.from({ length: 5 }, () => randomUUID())],
    ["Choose each film only once", [unknownId, unknownId]],
    ["One of those films isn't in the catalog", [unknownId]],
  ])("refuses with: %s", async (expectedError, top4) => {
    const user = await createUser(server);

    expect((await user.patch("/me", { top4 })).body).toEqual({ error: expectedError });
  });
});
