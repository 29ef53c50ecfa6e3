import { describe, expect, test } from "vitest";

import { createLockedPool, createPool, markWinners } from "#test/factories/pools";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

import { poolsFeature } from "./pools-feature";

const server = setUpTestServer();

function joinPool({ pool }, user) {
  return user.post("/pools/join", { inviteCode: pool.inviteCode });
}

describe("joining", () => {
  test("adds a player once, however often they join", async () => {
    const fixture = await createPool(server);

    expect((await joinPool(fixture, fixture.guest)).body.players).toHaveLength(2);
  });

  test("sends the new player to subscribers", async () => {
    const [fixture, user] = [await createPool(server), await createUser(server)];
    const socket = await openSocket(server, fixture.host, `pool:${fixture.pool.id}`);

    await joinPool(fixture, user);

    expect(await socket.waitForFrame("player")).toMatchObject({
      version: 2,
      player: { userId: user.id },
    });
  });

  test("refuses an unknown code", async () => {
    const response = await (await createUser(server)).post("/pools/join", { inviteCode: "000000" });

    expect(response).toEqual({ status: 404, body: { error: "No pool has that code" } });
  });

  test("gives a guest who joins after the lock an empty ballot", async () => {
    const { body } = await joinPool(await createLockedPool(server), await createUser(server));

    expect([body.state, body.ballot.picks]).toEqual(["locked", {}]);
  });

  test("refuses a final pool", async () => {
    const fixture = await createLockedPool(server);
    await markWinners(fixture, 0, [0]);
    await fixture.host.post(`${fixture.path}/finalize`);

    const { body } = await joinPool(fixture, await createUser(server));

    expect(body).toEqual({ error: "This pool has finished" });
  });
});

describe("access", () => {
  test.each([
    ["edit", ({ guest, path }) => guest.patch(path, { name: "Mine" })],
    ["delete", ({ guest, path }) => guest.delete(path)],
    ["lock", ({ guest, path }) => guest.post(`${path}/lock`)],
    ["finalize", ({ guest, path }) => guest.post(`${path}/finalize`)],
    ["remove a player", ({ guest, host, path }) => guest.delete(`${path}/players/${host.id}`)],
    ["mark a winner", (fixture) => markWinners({ ...fixture, host: fixture.guest }, 0, [0])],
  ])("lets only the host %s", async (_action, sendRequest) => {
    const response = await sendRequest(await createLockedPool(server));

    expect(response).toEqual({ status: 403, body: { error: "Only the host can do that" } });
  });

  test("keeps a blocked player's result on the leaderboard", async () => {
    const fixture = await createLockedPool(server);
    const { host, guest, path } = fixture;
    await markWinners(fixture, 0, [1]);

    await host.put(`/users/${guest.id}/block`);

    expect((await host.get(`${path}/leaderboard`)).body.items[0]).toMatchObject({
      userId: guest.id,
      score: 5,
    });
  });

  test("gives a report the pool's text", async () => {
    const { pool, host, guest } = await createPool(server);

    expect(
      await poolsFeature.reportableContent[0].find(server.database, pool.id, guest.id),
    ).toEqual({
      authorId: host.id,
      text: expect.stringMatching(/^Oscar Night\nBest Picture\nAnora\n/),
    });
  });
});

describe("removing", () => {
  test("ends a removed player's subscription", async () => {
    const { pool, path, host, guest } = await createPool(server);
    const socket = await openSocket(server, guest, `pool:${pool.id}`);

    await host.delete(`${path}/players/${guest.id}`);

    expect((await socket.waitForFrame("unsubscribed")).topic).toBe(`pool:${pool.id}`);
  });

  test("refuses a removed player's code", async () => {
    const fixture = await createPool(server);
    await fixture.host.delete(`${fixture.path}/players/${fixture.guest.id}`);

    const { body } = await joinPool(fixture, fixture.guest);

    expect(body).toEqual({ error: "The host removed you from this pool" });
  });

  test("takes a player who leaves off the leaderboard", async () => {
    const { path, host, guest } = await createLockedPool(server);

    await guest.post(`${path}/leave`);

    expect((await host.get(`${path}/leaderboard`)).body.items).toMatchObject([{ userId: host.id }]);
  });

  test("refuses the host's leaving", async () => {
    const { path, host } = await createPool(server);

    expect((await host.post(`${path}/leave`)).status).toBe(409);
  });
});

describe("account data", () => {
  test("passes a deleted host's open pool to its longest-standing player", async () => {
    const { path, players } = await createPool(server, { playerCount: 3 });

    await players[0].delete("/me");

    expect((await players[2].get(path)).body).toMatchObject({
      hostId: players[1].id,
      players: [{ userId: players[1].id }, { userId: players[2].id }],
    });
  });

  test("deletes a pool with its last player", async () => {
    const fixture = await createPool(server, { playerCount: 1 });

    await fixture.host.delete("/me");

    expect((await joinPool(fixture, await createUser(server))).status).toBe(404);
  });

  test("exports the user's own picks", async () => {
    const { guest } = await createLockedPool(server, [[0, 0], [1]]);

    expect(await poolsFeature.exportUserData(server.database, guest.id)).toMatchObject({
      ballots: [
        { poolName: "Oscar Night", picks: [{ category: "Best Picture", nominee: "Conclave" }] },
      ],
    });
  });
});
