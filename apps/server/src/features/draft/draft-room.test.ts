import { expect, test } from "vitest";

import { createDraftingLeague, createLeague } from "#test/factories/leagues";
import { createMovie, createMovies } from "#test/factories/movies";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

const server = setUpTestServer();

function getPresentUserIds(socket) {
  return new Set(socket.frames.findLast((frame) => frame.type === "presence")?.userIds);
}

test("reports who has connected", async () => {
  const { league, members } = await createLeague(server);
  const socket = await openSocket(server, members[0], `draft:${league.id}`);

  await openSocket(server, members[1], `draft:${league.id}`);

  await expect
    .poll(() => getPresentUserIds(socket))
    .toEqual(new Set([members[0].id, members[1].id]));
});

test("reports who has disconnected", async () => {
  const { league, members } = await createLeague(server);
  const leavingSocket = await openSocket(server, members[1], `draft:${league.id}`);
  const socket = await openSocket(server, members[0], `draft:${league.id}`);
  await socket.waitForFrame("presence", (frame) => frame.userIds.length === 2);

  leavingSocket.close();

  await expect.poll(() => getPresentUserIds(socket)).toEqual(new Set([members[0].id]));
});

test("skips no available movie when one is picked between two pages", async () => {
  const { managers, movies, path } = await createDraftingLeague(server);
  const { nextCursor } = (await managers[0].get(`${path}/available-movies?limit=3`)).body;

  await managers[0].post(`${path}/picks`, { overall: 1, movieId: movies[0].id });

  const { items } = (await managers[0].get(`${path}/available-movies?limit=1&cursor=${nextCursor}`))
    .body;
  expect(items).toMatchObject([{ id: movies[3].id }]);
});

test("pages through unscored movies of equal popularity without a repeat", async () => {
  const { commissioner, league, path } = await createLeague(server, { movieCount: 0 });
  const movie = { releaseDate: league.windowStart, aggregate: null, popularity: 0.1 };
  await createMovies(server, [movie, movie, movie]);

  const firstPage = (await commissioner.get(`${path}/available-movies?limit=2`)).body;
  const secondPage = (
    await commissioner.get(`${path}/available-movies?cursor=${firstPage.nextCursor}`)
  ).body;

  expect(secondPage.items).toHaveLength(1);
});

test("searches only the season's movies, and allows a typo", async () => {
  const { commissioner, league, path } = await createLeague(server);
  await createMovie(server, { title: "Conclave" });
  const movie = await createMovie(server, { title: "Conclave", releaseDate: league.windowStart });

  expect(
    (await commissioner.get(`${path}/available-movies?query=conclav3`)).body.items,
  ).toMatchObject([{ id: movie.id }]);
});
