import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import {
  buildLeagueSetup,
  createActiveLeague,
  createDraftingLeague,
  createLeague,
} from "#test/factories/leagues";
import { createMovies } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

test("creates a league in setup, with its creator as commissioner and a six-character code", async () => {
  const user = await createUser(server);

  const { body } = await user.post("/leagues", buildLeagueSetup());

  expect(body).toMatchObject({
    state: "setup",
    commissionerId: user.id,
    inviteCode: expect.stringMatching(/^[A-Z2-9]{6}$/),
    members: [{ userId: user.id, draftSlot: null, points: 0 }],
  });
});

test("defaults the pick timer to 90 seconds", async () => {
  const user = await createUser(server);

  const { body } = await user.post("/leagues", buildLeagueSetup({ pickTimerSec: undefined }));

  expect(body.pickTimerSec).toBe(90);
});

test.each([
  [{ name: "  " }, "Name your league"],
  [{ teamCount: 3 }, "Choose 4 to 12 teams"],
  [{ teamCount: 13 }, "Choose 4 to 12 teams"],
  [{ rounds: 21 }, "Choose 5 to 20 rounds"],
  [{ pickTimerSec: 29 }, "Choose 30 to 300 seconds"],
  [{ windowEnd: "2000-01-01" }, "The season can't end before it starts"],
  [{ windowStart: "2027-02-30" }, "Choose a date"],
  [{ draftAt: "2020-01-01T00:00:00Z" }, "Choose a draft time in the future"],
])("refuses the setup %j", async (overrides, error) => {
  const user = await createUser(server);

  expect(await user.post("/leagues", buildLeagueSetup(overrides))).toEqual({
    status: 400,
    body: { error },
  });
});

test("creates one league for simultaneous requests with one id", async () => {
  const user = await createUser(server);
  const setup = buildLeagueSetup({ id: randomUUID() });

  await Promise.all([user.post("/leagues", setup), user.post("/leagues", setup)]);

  expect((await user.get("/leagues")).body.items).toMatchObject([{ id: setup.id }]);
});

test("refuses the id of another user's league", async () => {
  const { league } = await createLeague(server);
  const outsider = await createUser(server);

  expect((await outsider.post("/leagues", buildLeagueSetup({ id: league.id }))).status).toBe(404);
});

test("counts the movies of a window, both ends included", async () => {
  const releaseDates = ["1990-04-30", "1990-05-01", "1990-05-31", "1990-06-01"];
  await createMovies(
    server,
    releaseDates.map((releaseDate) => ({ releaseDate })),
  );
  const user = await createUser(server);

  const { body } = await user.get(
    "/leagues/eligible-count?windowStart=1990-05-01&windowEnd=1990-05-31",
  );

  expect(body).toEqual({ eligibleCount: 2 });
});

test("keeps the fields that an edit omits", async () => {
  const { commissioner, path } = await createLeague(server, { pickTimerSec: 45 });

  const { body } = await commissioner.patch(path, { name: "Front Row" });

  expect(body).toMatchObject({ name: "Front Row", pickTimerSec: 45 });
});

test("refuses a team count below the number of members", async () => {
  const { commissioner, path } = await createLeague(server, { teamCount: 5 });

  expect((await commissioner.patch(path, { teamCount: 4 })).body).toEqual({
    error: "This league already has 5 members",
  });
});

test("refuses an edit after the draft has started", async () => {
  const { commissioner, path } = await createDraftingLeague(server);

  expect((await commissioner.patch(path, { rounds: 6 })).status).toBe(409);
});

test("totals each roster in the standings", async () => {
  const { league } = await createActiveLeague(server);

  expect(league.members.map((member) => member.points)).toEqual([445.4, 445.3, 445.2, 445.1]);
});

test("keeps a blocked manager's total in the standings", async () => {
  const { managers, path } = await createActiveLeague(server);

  await managers[1].put(`/users/${managers[0].id}/block`);

  expect((await managers[1].get(path)).body.members[0]).toMatchObject({
    userId: managers[0].id,
    points: 445.4,
  });
});

test("pages through a user's leagues, newest first", async () => {
  const user = await createUser(server);
  for (const name of ["A", "B", "C"]) await user.post("/leagues", buildLeagueSetup({ name }));

  const firstPage = (await user.get("/leagues?limit=2")).body;
  const secondPage = (await user.get(`/leagues?limit=2&cursor=${firstPage.nextCursor}`)).body;

  expect([...firstPage.items, ...secondPage.items].map((league) => league.name)).toEqual([
    "C",
    "B",
    "A",
  ]);
});
