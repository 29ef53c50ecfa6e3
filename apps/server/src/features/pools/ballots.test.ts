import { expect, test } from "vitest";

import { runTransaction } from "#shared/database/transaction";
import { createMovies } from "#test/factories/movies";
import {
  createLockedPool,
  createPool,
  expireLockTime,
  getPool,
  submitBallot,
} from "#test/factories/pools";
import { setUpTestServer } from "#test/test-server";

import { upsertPicks } from "./ballot-queries";
import { lockPoolRow } from "./pools-queries";

const server = setUpTestServer();

test("changes one pick and keeps the omitted ones", async () => {
  const fixture = await createPool(server);
  const [picture, animation] = fixture.pool.categories;
  await submitBallot(fixture, fixture.guest, [0, 0]);

  const { body } = await submitBallot(fixture, fixture.guest, [2]);

  expect(body.picks).toEqual({
    [picture.id]: picture.nominees[2].id,
    [animation.id]: animation.nominees[0].id,
  });
});

test("saves nothing when one nominee is from another category", async () => {
  const fixture = await createPool(server);
  const [picture, animation] = fixture.pool.categories;
  const picks = { [picture.id]: picture.nominees[0].id, [animation.id]: picture.nominees[1].id };

  const { status } = await fixture.host.post(`${fixture.path}/ballot`, { picks });

  expect([status, (await getPool(fixture)).ballot.picks]).toEqual([400, {}]);
});

test("acceptance 9: refuses an edit after lockAt with Ballot locked", async () => {
  const fixture = await createLockedPool(server);

  const response = await submitBallot(fixture, fixture.guest, [2]);

  expect(response).toEqual({ status: 409, body: { error: "Ballot locked" } });
});

test("shows the host who has finished, and no pick, before the lock", async () => {
  const fixture = await createPool(server, { playerCount: 3 });
  await submitBallot(fixture, fixture.players[1], [1]);
  await submitBallot(fixture, fixture.players[2], [1, 1]);

  expect((await getPool(fixture)).players).toMatchObject([
    { ballotStatus: "empty", pickedPositions: [] },
    { ballotStatus: "partial", pickedPositions: [] },
    { ballotStatus: "complete", pickedPositions: [] },
  ]);
});

test("shows everyone's picks after the lock", async () => {
  const pool = await getPool(await createLockedPool(server, [[0], [2]]));

  expect(pool.players).toMatchObject([{ pickedPositions: [0] }, { pickedPositions: [2] }]);
});

test("shows a pick that was being saved as lockAt passed", async () => {
  const fixture = await createPool(server);
  const { id, categories } = fixture.pool;
  await expireLockTime(server, fixture);
  const waiterSql =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

  const { pendingPool } = await runTransaction(server.database, async (transaction) => {
    await lockPoolRow(transaction, id);
    await upsertPicks(transaction, id, fixture.guest.id, {
      [categories[0].id]: categories[0].nominees[2].id,
    });
    const request = { pendingPool: getPool(fixture) };
    await expect.poll(async () => (await server.database.query(waiterSql)).rowCount).toBe(1);
    return request;
  });

  expect((await pendingPool).players[1].pickedPositions).toEqual([2]);
});

test("locks ballots at once at the host's request", async () => {
  const fixture = await createPool(server);

  await fixture.host.post(`${fixture.path}/lock`);

  expect((await submitBallot(fixture, fixture.guest, [0])).status).toBe(409);
});

test("lists a pool as locked once lockAt has passed", async () => {
  const { guest } = await createLockedPool(server);

  expect((await guest.get("/pools")).body.items).toMatchObject([
    { state: "locked", playerCount: 2, ballotStatus: "complete" },
  ]);
});

test("marks the nominated movies that the player has logged or listed", async () => {
  const movies = await createMovies(server, [{ title: "Logged" }, { title: "Queued" }]);
  const nominees = movies.map(({ id, title }) => ({ name: title, movieId: id }));
  const fixture = await createPool(server, {
    categories: [{ name: "Sound", points: 1, nominees }],
  });
  await server.database.query(
    `with entry as (insert into journal_entries (user_id, movie_id, watched_on) values ($1, $2, now()))
       insert into watchlist (user_id, movie_id) values ($1, $3)`,
    [fixture.host.id, movies[0].id, movies[1].id],
  );

  expect((await getPool(fixture)).movies).toMatchObject([
    { title: "Logged", isWatched: true, isOnWatchlist: false },
    { title: "Queued", isWatched: false, isOnWatchlist: true },
  ]);
});
