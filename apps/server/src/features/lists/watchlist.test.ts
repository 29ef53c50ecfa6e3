import { expect, test } from "vitest";

import { getEditTime } from "#test/edit-times";
import { listMovieTitles } from "#test/factories/lists";
import { createMovies } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

async function createWatchlist() {
  const user = await createUser(server);
  const movies = await createMovies(server, [
    { title: "Short", runtimeMin: 80, aggregate: 60, releaseDate: "2024-01-01" },
    { title: "Acclaimed", runtimeMin: 200, aggregate: 90, releaseDate: "2024-12-31" },
    { title: "Announced", runtimeMin: null, aggregate: null, releaseDate: null },
    { title: "Recent", runtimeMin: 120, aggregate: 75, releaseDate: "2025-01-01" },
  ]);
  for (const [index, movie] of movies.entries()) {
    await user.put(`/watchlist/${movie.id}?editedAt=${getEditTime(index)}`);
  }
  return { user, movies };
}

async function listTitlesOfAllPages(user, sort) {
  const titles = [];
  let cursor = "";
  do {
    const { body } = await user.get(`/watchlist?sort=${sort}&limit=1&cursor=${cursor}`);
    titles.push(...body.items.map((item) => item.movie.title));
    cursor = body.nextCursor;
  } while (cursor);
  return titles;
}

test.each([
  ["added", ["Recent", "Announced", "Acclaimed", "Short"]],
  ["score", ["Acclaimed", "Recent", "Short", "Announced"]],
  ["runtime", ["Short", "Recent", "Acclaimed", "Announced"]],
])("pages through the watchlist sorted by %s", async (sort, expected) => {
  const { user } = await createWatchlist();

  expect(await listTitlesOfAllPages(user, sort)).toEqual(expected);
});

test("counts the movies on all pages", async () => {
  const { user } = await createWatchlist();

  expect((await user.get("/watchlist?limit=1")).body.totalCount).toBe(4);
});

test("filters by release date, both ends included", async () => {
  const { user } = await createWatchlist();

  const titles = await listMovieTitles(
    user,
    "/watchlist?releasedFrom=2024-01-01&releasedTo=2024-12-31",
  );

  expect(titles).toEqual(["Acclaimed", "Short"]);
});

test("does not restore a removed movie for a stale add", async () => {
  const { user, movies } = await createWatchlist();

  await user.delete(`/watchlist/${movies[0].id}?editedAt=${getEditTime(20)}`);
  await user.put(`/watchlist/${movies[0].id}?editedAt=${getEditTime(10)}`);

  expect(await listMovieTitles(user, "/watchlist")).toEqual(["Recent", "Announced", "Acclaimed"]);
});

test("keeps a movie that was added after a stale removal", async () => {
  const { user, movies } = await createWatchlist();

  await user.delete(`/watchlist/${movies[3].id}?editedAt=${getEditTime(2)}`);

  expect(await listMovieTitles(user, "/watchlist")).toContain("Recent");
});

test("shows a watchlist only to its owner", async () => {
  await createWatchlist();

  expect(await listMovieTitles(await createUser(server), "/watchlist")).toEqual([]);
});

test("refuses an unknown movie", async () => {
  const user = await createUser(server);

  expect((await user.put(`/watchlist/${crypto.randomUUID()}`)).status).toBe(404);
});

test("refuses the cursor of another sort", async () => {
  const { user } = await createWatchlist();
  const { body } = await user.get("/watchlist?limit=1");

  expect((await user.get(`/watchlist?sort=score&cursor=${body.nextCursor}`)).status).toBe(400);
});
