import { expect, test } from "vitest";

import {
  createDraftingLeague,
  createLeague,
  expirePick,
  getDraft,
  startDraft,
} from "#test/factories/leagues";
import { createMovie, createMovies } from "#test/factories/movies";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

async function listPicks(fixture) {
  return (await getDraft(fixture)).picks;
}

test("acceptance 6: auto-pick takes B from the queue [A, B] the moment A is taken", async () => {
  const fixture = await createDraftingLeague(server);
  const { managers, movies, path } = fixture;
  await managers[1].put(`${path}/queue`, { movieIds: [movies[7].id, movies[9].id] });
  await managers[1].put(`${path}/auto-pick`, { autoPick: true });

  await managers[0].post(`${path}/picks`, { overall: 1, movieId: movies[7].id });

  expect((await listPicks(fixture))[1]).toMatchObject({
    userId: managers[1].id,
    movieId: movies[9].id,
  });
});

test("acceptance 7: an expired timer with an empty queue takes the highest aggregate", async () => {
  const fixture = await createDraftingLeague(server);

  await expirePick(server, fixture);

  await expect
    .poll(() => listPicks(fixture))
    .toMatchObject([{ auto: true, movie: { aggregate: 90 } }]);
});

test("picks at once when auto-pick is turned on while on the clock", async () => {
  const fixture = await createDraftingLeague(server);

  await fixture.managers[0].put(`${fixture.path}/auto-pick`, { autoPick: true });

  expect(await listPicks(fixture)).toHaveLength(1);
});

test("picks a movie whose list of directors would not fit in a NOTIFY payload", async () => {
  const fixture = await createDraftingLeague(server);
  const credits = Array.from({ length: 500 }, (_, index) => ({
    name: `Segment director ${index}`,
    role: "director",
  }));
  const releaseDate = fixture.league.windowStart;
  const movie = await createMovie(server, { releaseDate, aggregate: 99, credits });

  await fixture.managers[0].put(`${fixture.path}/auto-pick`, { autoPick: true });

  expect(await listPicks(fixture)).toMatchObject([{ movieId: movie.id }]);
});

test("takes scored movies first, then unscored ones by popularity", async () => {
  const fixture = await createLeague(server, { movieCount: 0 });
  const releaseDate = fixture.league.windowStart;
  await createMovie(server, { releaseDate, title: "Scored", aggregate: 12, popularity: 0 });
  await createMovies(
    server,
    Array.from({ length: 20 }, (_, popularity) => ({
      releaseDate,
      title: `Popularity ${popularity}`,
      aggregate: null,
      popularity,
    })),
  );
  const { managers } = await startDraft(fixture);

  for (const manager of managers.slice(0, 3))
    await manager.put(`${fixture.path}/auto-pick`, { autoPick: true });

  expect((await listPicks(fixture)).map((pick) => pick.movie.title)).toEqual([
    "Scored",
    "Popularity 19",
    "Popularity 18",
  ]);
});

test("makes the league active when the last pick is automatic", async () => {
  const fixture = await createDraftingLeague(server);

  for (const manager of fixture.managers)
    await manager.put(`${fixture.path}/auto-pick`, { autoPick: true });

  expect(await getDraft(fixture)).toMatchObject({ league: { state: "active" }, clock: null });
});

test("ends a draft that has run out of eligible movies", async () => {
  const fixture = await createDraftingLeague(server);
  await server.database.query("update movies set release_date = null where release_date = $1", [
    fixture.league.windowStart,
  ]);

  await expirePick(server, fixture);

  await expect.poll(async () => (await getDraft(fixture)).league.state).toBe("active");
});
