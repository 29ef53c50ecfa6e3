import { expect, onTestFinished, test } from "vitest";

import { createApiClient } from "#test/api-client";
import { createDraftingLeague, expirePick, getDraft } from "#test/factories/leagues";
import { createMovie } from "#test/factories/movies";
import { spawnServer } from "#test/server-process";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

const server = setUpTestServer();

function postPick(client, { path }, overall, movie) {
  return client.post(`${path}/picks`, { overall, movieId: movie.id });
}

test("records a pick and moves the clock to the next slot", async () => {
  const fixture = await createDraftingLeague(server);
  const { managers, movies } = fixture;

  await postPick(managers[0], fixture, 1, movies[3]);

  expect(await getDraft(fixture)).toMatchObject({
    picks: [{ overall: 1, round: 1, userId: managers[0].id, movieId: movies[3].id, auto: false }],
    clock: { overall: 2, userId: managers[1].id },
  });
});

test("sends a pick to a subscribed member", async () => {
  const fixture = await createDraftingLeague(server);
  const socket = await openSocket(server, fixture.managers[2], `draft:${fixture.league.id}`);

  await postPick(fixture.managers[0], fixture, 1, fixture.movies[0]);

  expect(await socket.waitForFrame("pick")).toMatchObject({
    version: 2,
    pick: { overall: 1, movie: { title: fixture.movies[0].title } },
    clock: { overall: 2 },
  });
});

test("refuses a pick out of turn", async () => {
  const fixture = await createDraftingLeague(server);

  const response = await postPick(fixture.managers[1], fixture, 1, fixture.movies[0]);

  expect(response).toEqual({ status: 409, body: { error: "It's not your turn" } });
});

test("refuses a movie that is already drafted", async () => {
  const fixture = await createDraftingLeague(server);
  await postPick(fixture.managers[0], fixture, 1, fixture.movies[0]);

  const response = await postPick(fixture.managers[1], fixture, 2, fixture.movies[0]);

  expect(response.body).toEqual({ error: "That film has already been drafted" });
});

test.each([
  ["2050-02-28", 409],
  ["2050-03-01", 200],
  ["2050-03-31", 200],
  ["2050-04-01", 409],
  [null, 409],
])("answers a pick released on %s in a March window with %i", async (releaseDate, expected) => {
  const window = { windowStart: "2050-03-01", windowEnd: "2050-03-31" };
  const fixture = await createDraftingLeague(server, window);
  const movie = await createMovie(server, { releaseDate });

  expect((await postPick(fixture.managers[0], fixture, 1, movie)).status).toBe(expected);
});

test("answers a repeated request with the pick that it recorded", async () => {
  const fixture = await createDraftingLeague(server);
  const first = await postPick(fixture.managers[0], fixture, 1, fixture.movies[0]);

  const second = await postPick(fixture.managers[0], fixture, 1, fixture.movies[0]);

  expect(second).toEqual({ status: 200, body: first.body });
});

test("refuses a late tap for pick 4 and keeps the same manager's pick 5 open", async () => {
  const fixture = await createDraftingLeague(server);
  const { managers, movies } = fixture;
  for (const index of [0, 1, 2]) await postPick(managers[index], fixture, index + 1, movies[index]);
  await expirePick(server, fixture, 200);

  const response = await postPick(managers[3], fixture, 4, movies[10]);

  expect(response.status).toBe(409);
  await expect
    .poll(async () => (await getDraft(fixture)).clock)
    .toMatchObject({ overall: 5, userId: managers[3].id });
});

async function raceTwoPicks(fixture, secondUrl) {
  const [manager] = fixture.managers;
  const responses = await Promise.all([
    postPick(manager, fixture, 1, fixture.movies[0]),
    postPick(createApiClient(secondUrl, manager.token), fixture, 1, fixture.movies[1]),
  ]);
  return {
    statuses: responses.map(({ status }) => status).toSorted((first, second) => first - second),
    pickCount: (await getDraft(fixture)).picks.length,
  };
}

test("records exactly one of two simultaneous picks", async () => {
  const result = await raceTwoPicks(await createDraftingLeague(server), server.url);

  expect(result).toEqual({ statuses: [200, 409], pickCount: 1 });
});

test("records exactly one of two simultaneous picks on two processes", async () => {
  const secondProcess = await spawnServer(server.databaseUrl);
  onTestFinished(() => secondProcess.stop());

  const result = await raceTwoPicks(await createDraftingLeague(server), secondProcess.url);

  expect(result).toEqual({ statuses: [200, 409], pickCount: 1 });
});
