import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { listNotifications } from "#test/collections";
import { createMovie } from "#test/factories/movies";
import { buildPoolSetup, createLockedPool, createPool, submitBallot } from "#test/factories/pools";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();
const LAST_YEAR = new Date().getFullYear() - 1;

function buildSoundCategory(nomineeNames, overrides = {}) {
  return {
    name: "Sound",
    points: 1,
    nominees: nomineeNames.map((name) => ({ name })),
    ...overrides,
  };
}

async function listNotificationBodies(user) {
  return (await listNotifications(user)).map(({ body }) => body);
}

describe("creating", () => {
  test("returns an open pool with the host as its player", async () => {
    const { pool, host } = await createPool(server);

    expect(pool).toMatchObject({
      state: "open",
      hostId: host.id,
      inviteCode: expect.stringMatching(/^[A-Z2-9]{6}$/),
      players: [{ userId: host.id, ballotStatus: "empty" }],
      categories: [
        { name: "Best Picture", points: 5, winnerIds: [] },
        { name: "Animated Feature", nominees: [{ name: "Flow" }, { name: "The Wild Robot" }] },
      ],
    });
  });

  test("creates one pool for a repeated id", async () => {
    const { pool, host } = await createPool(server, { id: randomUUID() });

    const { body } = await host.post("/pools", buildPoolSetup({ id: pool.id }));

    expect(body.inviteCode).toBe(pool.inviteCode);
  });

  test("refuses the id of another user's pool", async () => {
    const { pool, guest } = await createPool(server);

    expect((await guest.post("/pools", buildPoolSetup({ id: pool.id }))).status).toBe(403);
  });

  test.each([
    ["Choose a lock time in the future", { lockAt: "2020-01-01T00:00:00Z" }],
    ["Add at least one category", { categories: [] }],
    ["A category needs at least 2 nominees", { categories: [buildSoundCategory(["Wicked"])] }],
    ["wicked is listed twice", { categories: [buildSoundCategory(["Wicked", "wicked"])] }],
    [
      "Choose 1 to 100 points",
      { categories: [buildSoundCategory(["Wicked", "Flow"], { points: 0 })] },
    ],
  ])("refuses an invalid setup with: %s", async (error, overrides) => {
    const host = await createUser(server);

    expect(await host.post("/pools", buildPoolSetup(overrides))).toEqual({
      status: 400,
      body: { error },
    });
  });

  test("links typed nominees to a recent movie by title", async () => {
    await createMovie(server, { title: "Salt Road", releaseDate: "1990-01-01", popularity: 99 });
    const movie = await createMovie(server, {
      title: "Salt Road",
      releaseDate: `${LAST_YEAR}-05-01`,
    });
    const names = ["salt road", "Ada Lind – Salt Road", "Salt Road (Norway)", "Unknown Title"];

    const { pool } = await createPool(server, { categories: [buildSoundCategory(names)] });

    expect(pool.categories[0].nominees.map(({ movieId }) => movieId)).toEqual([
      movie.id,
      movie.id,
      movie.id,
      null,
    ]);
  });
});

describe("editing", () => {
  /** The guest picked Anora and Flow. */
  async function createPoolWithBallot() {
    const fixture = await createPool(server);
    await submitBallot(fixture, fixture.guest, [0, 0]);
    const [picture, animation] = fixture.pool.categories;
    const getGuestPicks = async () => (await fixture.guest.get(fixture.path)).body.ballot.picks;
    return { ...fixture, picture, animation, getGuestPicks };
  }

  test("keeps a pick whose nominee is renamed", async () => {
    const { host, path, picture, getGuestPicks } = await createPoolWithBallot();
    picture.nominees[0].name = "Anora (corrected)";

    const { body } = await host.patch(path, { categories: [picture] });

    const pickedId = (await getGuestPicks())[picture.id];
    expect(body.categories[0].nominees[0]).toMatchObject({
      id: pickedId,
      name: "Anora (corrected)",
    });
  });

  test("reorders categories", async () => {
    const { host, path, picture, animation } = await createPoolWithBallot();

    const { body } = await host.patch(path, { categories: [animation, picture] });

    expect(body.categories.map(({ id }) => id)).toEqual([animation.id, picture.id]);
  });

  test("drops only the pick of a removed nominee", async () => {
    const { host, path, picture, animation, getGuestPicks } = await createPoolWithBallot();
    picture.nominees.shift();

    await host.patch(path, { categories: [picture, animation] });

    expect(await getGuestPicks()).toEqual({ [animation.id]: animation.nominees[0].id });
  });

  test("notifies a player whose complete ballot lost a pick", async () => {
    const { host, guest, path, picture, animation } = await createPoolWithBallot();
    picture.nominees.shift();

    await host.patch(path, { categories: [picture, animation] });

    expect(await listNotificationBodies(guest)).toEqual([
      "The ballot changed, and you have a pick to make",
    ]);
  });

  test("notifies nobody of an edit that keeps lockAt and their picks", async () => {
    const { host, guest, path, pool, picture, animation } = await createPoolWithBallot();
    picture.nominees.pop();

    await host.patch(path, { lockAt: pool.lockAt, categories: [picture, animation] });

    expect(await listNotificationBodies(guest)).toEqual([]);
  });

  test("notifies the players of a new lockAt", async () => {
    const { host, guest, path } = await createPool(server);

    await host.patch(path, { lockAt: "2100-01-01T00:00:00Z" });

    expect(await listNotificationBodies(guest)).toEqual(["The host changed when ballots lock"]);
  });

  test("leaves another pool unchanged when its ids are sent", async () => {
    const [other, { host, path }] = [await createPool(server), await createPool(server)];

    await host.patch(path, { categories: [{ ...other.pool.categories[0], name: "Renamed" }] });

    expect((await other.host.get(other.path)).body.categories).toEqual(other.pool.categories);
  });

  test("refuses a category id that is sent twice", async () => {
    const { host, path, picture } = await createPoolWithBallot();

    const response = await host.patch(path, {
      categories: [picture, { ...picture, name: "Copy" }],
    });

    expect(response.status).toBe(400);
  });

  test("refuses to move lockAt once it has passed", async () => {
    const { host, path } = await createLockedPool(server);

    expect((await host.patch(path, { lockAt: "2100-01-01T00:00:00Z" })).status).toBe(409);
  });
});

test("deletes a pool for every player", async () => {
  const { host, guest, path } = await createLockedPool(server);

  await host.delete(path);

  expect((await guest.get("/pools")).body.items).toEqual([]);
});

test.each([
  ["is deleted", ({ host, path }) => host.delete(path)],
  ["loses that player", ({ guest, path }) => guest.post(`${path}/leave`)],
])("deletes a player's notification when its pool %s", async (_cause, sendRequest) => {
  const fixture = await createPool(server);
  await fixture.host.patch(fixture.path, { lockAt: "2100-01-01T00:00:00Z" });

  await sendRequest(fixture);

  expect(await listNotificationBodies(fixture.guest)).toEqual([]);
});
