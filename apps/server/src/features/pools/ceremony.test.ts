import { describe, expect, test } from "vitest";

import { listBadges } from "#features/badges/badges-queries";
import { listNotifications } from "#test/collections";
import { createLockedPool, createPool, getPool, markWinners } from "#test/factories/pools";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

const server = setUpTestServer();

/** Returns the scores in the order of `players`. */
async function listScores({ host, path, players }) {
  const { items } = (await host.get(`${path}/leaderboard`)).body;
  return players.map((player) => items.find(({ userId }) => userId === player.id).score);
}

describe("winners", () => {
  test("refuses a winner before the lock", async () => {
    expect((await markWinners(await createPool(server), 0, [0])).status).toBe(409);
  });

  test("acceptance 10: sends a marked winner to a subscribed player", async () => {
    const fixture = await createLockedPool(server);
    const { version, categories } = await getPool(fixture);
    const socket = await openSocket(server, fixture.guest, `pool:${fixture.pool.id}`);

    await markWinners(fixture, 0, [1]);

    expect(await socket.waitForFrame("scores")).toMatchObject({
      version: version + 1,
      state: "scoring",
      categoryId: categories[0].id,
      winnerIds: [categories[0].nominees[1].id],
    });
  });

  test("scores both winners of a tie", async () => {
    const fixture = await createLockedPool(server, [[0], [1], [2]]);

    await markWinners(fixture, 0, [0, 2]);

    expect(await listScores(fixture)).toEqual([5, 0, 5]);
  });

  test("moves the points when a winner is changed", async () => {
    const fixture = await createLockedPool(server);
    await markWinners(fixture, 0, [0]);

    await markWinners(fixture, 0, [1]);

    expect(await listScores(fixture)).toEqual([0, 5]);
  });

  test("returns to locked when the only winner is cleared", async () => {
    const fixture = await createLockedPool(server);
    await markWinners(fixture, 0, [0]);

    await markWinners(fixture, 0, []);

    expect(await getPool(fixture)).toMatchObject({
      state: "locked",
      categories: [{ winnerIds: [], announcedAt: null }, { winnerIds: [] }],
    });
  });

  test("refuses a winner from another category", async () => {
    const { host, path, pool } = await createLockedPool(server);
    const [picture, animation] = pool.categories;

    const response = await host.put(`${path}/categories/${picture.id}/winners`, {
      nomineeIds: [animation.nominees[0].id],
    });

    expect(response.status).toBe(400);
  });

  test("keeps a shared rank across leaderboard pages", async () => {
    const fixture = await createLockedPool(server, [[0], [0], [1]]);
    await markWinners(fixture, 0, [0]);
    const { nextCursor } = (await fixture.host.get(`${fixture.path}/leaderboard?limit=1`)).body;

    const { body } = await fixture.host.get(`${fixture.path}/leaderboard?cursor=${nextCursor}`);

    expect(body.items.map(({ rank }) => rank)).toEqual([1, 3]);
  });
});

describe("finalizing", () => {
  /** The first nominee wins each category. */
  async function createScoredPool(ballots) {
    const fixture = await createLockedPool(server, ballots);
    await markWinners(fixture, 0, [0]);
    await markWinners(fixture, 1, [0]);
    return fixture;
  }

  const finalizePool = ({ host, path }) => host.post(`${path}/finalize`);

  async function listBadgeKinds(player) {
    return (await listBadges(server.database, player.id)).map(({ kind }) => kind);
  }

  test("awards no badge before the host finalizes", async () => {
    const { host } = await createScoredPool([[0, 0]]);

    expect(await listBadgeKinds(host)).toEqual([]);
  });

  test("awards a perfect ballot each badge once, even when finalized twice", async () => {
    const fixture = await createScoredPool([
      [0, 0],
      [1, 1],
    ]);

    await Promise.all([finalizePool(fixture), finalizePool(fixture)]);

    expect(await listBadgeKinds(fixture.host)).toEqual([
      "perfect_ballot",
      "pool_champion",
      "sharp_eye",
    ]);
  });

  test("awards Pool Champion to both leaders", async () => {
    const fixture = await createScoredPool([
      [0, 1],
      [0, 1],
      [1, 0],
    ]);

    await finalizePool(fixture);

    expect(await Promise.all(fixture.players.map(listBadgeKinds))).toEqual([
      ["pool_champion"],
      ["pool_champion"],
      [],
    ]);
  });

  test("notifies a player of their badge", async () => {
    const fixture = await createScoredPool([
      [1, 1],
      [0, 1],
    ]);

    await finalizePool(fixture);

    expect(await listNotifications(fixture.guest)).toContainEqual(
      expect.objectContaining({ title: "You earned Pool Champion", body: "Oscar Night, 1 of 2" }),
    );
  });

  test("notifies a player with no badge that the results are final", async () => {
    const fixture = await createScoredPool([[0], [1]]);

    await finalizePool(fixture);

    expect(await listNotifications(fixture.guest)).toMatchObject([
      { title: "Oscar Night", body: "The final results are in", path: fixture.path },
    ]);
  });

  test("lists the player's final rank", async () => {
    const fixture = await createScoredPool([
      [0, 0],
      [1, 1],
    ]);

    await finalizePool(fixture);

    expect((await fixture.guest.get("/pools")).body.items).toMatchObject([
      { state: "final", finalRank: 2 },
    ]);
  });

  test("refuses to change a winner afterwards", async () => {
    const fixture = await createScoredPool([[0, 0]]);
    await finalizePool(fixture);

    expect((await markWinners(fixture, 0, [1])).status).toBe(409);
  });

  test("refuses a pool with no winner", async () => {
    const { body } = await finalizePool(await createLockedPool(server));

    expect(body).toEqual({ error: "Mark the winners first" });
  });
});
