import { describe, expect, test } from "vitest";

import { createActiveLeague, createDraftingLeague, createLeague } from "#test/factories/leagues";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

function getFutureTime(minutes) {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

async function getPendingAction(user) {
  return (await user.get("/me/pending-action")).body.pendingAction;
}

async function createPool(host, lockAt = getFutureTime(600)) {
  const nominees = [{ name: "Anora" }, { name: "Conclave" }];
  const categories = [{ name: "Best Picture", points: 1, nominees }];
  return (await host.post("/pools", { name: "Oscar Night", lockAt, categories })).body;
}

async function inviteToLeague(user) {
  const { commissioner, path } = await createLeague(server, { memberCount: 1, movieCount: 0 });
  await commissioner.post(`${path}/invites`, { handle: user.handle });
}

describe("pending action", () => {
  test("is a draft that starts within a day", async () => {
    const { commissioner, league } = await createLeague(server, { draftAt: getFutureTime(1400) });

    expect(await getPendingAction(commissioner)).toEqual({
      kind: "draft",
      targetId: league.id,
      name: "Back Row Society",
      dueAt: league.draftAt,
    });
  });

  test("is absent for a draft more than a day away", async () => {
    const { commissioner } = await createLeague(server, { draftAt: getFutureTime(1500) });

    expect(await getPendingAction(commissioner)).toBeNull();
  });

  test("is a live draft before a ballot that is about to lock", async () => {
    const { commissioner } = await createDraftingLeague(server);
    await createPool(commissioner, getFutureTime(5));

    expect((await getPendingAction(commissioner)).kind).toBe("draft_live");
  });

  test("is a trade offer for its recipient only", async () => {
    const {
      league,
      managers: [sender, recipient],
      movies,
    } = await createActiveLeague(server);
    const { body: trade } = await sender.post("/trades", {
      leagueId: league.id,
      toId: recipient.id,
      give: [movies[0].id],
      get: [movies[1].id],
    });

    expect([await getPendingAction(recipient), await getPendingAction(sender)]).toMatchObject([
      { kind: "trade", targetId: trade.id },
      null,
    ]);
  });

  test("is a draft that did not start, for its commissioner only", async () => {
    const { league, members } = await createLeague(server, { memberCount: 2 });
    await server.database.query(
      "update leagues set start_failure = 'missing_teams', draft_at = now() where id = $1",
      [league.id],
    );

    expect(await Promise.all(members.map(getPendingAction))).toMatchObject([
      { kind: "draft_missed", targetId: league.id },
      null,
    ]);
  });

  test.each([
    [600, "invite"],
    [30, "ballot"],
  ])("of an invite and a ballot that locks in %i minutes is the %s", async (minutes, expected) => {
    const user = await createUser(server);
    await inviteToLeague(user);
    await createPool(user, getFutureTime(minutes));

    expect((await getPendingAction(user)).kind).toBe(expected);
  });

  test("is absent for a finished ballot", async () => {
    const user = await createUser(server);
    const {
      id,
      categories: [category],
    } = await createPool(user);
    await user.post(`/pools/${id}/ballot`, { picks: { [category.id]: category.nominees[0].id } });

    expect(await getPendingAction(user)).toBeNull();
  });

  test("is absent for a locked ballot", async () => {
    const user = await createUser(server);
    const { id } = await createPool(user);
    await server.database.query("update pools set lock_at = '2020-01-01' where id = $1", [id]);

    expect(await getPendingAction(user)).toBeNull();
  });
});
