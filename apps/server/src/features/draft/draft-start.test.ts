import { expect, test, vi } from "vitest";

import { createLeague } from "#test/factories/leagues";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

async function getLeague({ commissioner, path }) {
  return (await commissioner.get(path)).body;
}

/** Moves `draftAt` to now, and returns the league once the poller has handled it. */
async function reachDraftTime(fixture) {
  await server.database.query("update leagues set draft_at = now() where id = $1", [
    fixture.league.id,
  ]);
  return vi.waitUntil(async () => {
    const league = await getLeague(fixture);
    return (league.state !== "setup" || league.startFailure) && league;
  }, 15_000);
}

test("starts a full league at its draft time", async () => {
  expect((await reachDraftTime(await createLeague(server))).state).toBe("drafting");
});

test("gives each member a different slot", async () => {
  const { members } = await reachDraftTime(await createLeague(server));

  expect(members.map((member) => member.draftSlot)).toEqual([1, 2, 3, 4]);
});

test.each([
  [{ memberCount: 3 }, "missing_teams"],
  [{ movieCount: 19 }, "too_few_movies"],
])("records why a league with %j missed its draft time", async (options, startFailure) => {
  expect(await reachDraftTime(await createLeague(server, options))).toMatchObject({
    state: "setup",
    startFailure,
  });
});

test.each([
  [{ memberCount: 3 }, "The draft needs 4 teams and has 3"],
  [{ movieCount: 19 }, "The draft needs 20 films and the season has 19"],
])("refuses Start now for a league with %j", async (options, error) => {
  const { commissioner, path } = await createLeague(server, options);

  expect(await commissioner.post(`${path}/draft/start`)).toEqual({ status: 409, body: { error } });
});

test("does not start a league that missed its time when the last member joins", async () => {
  const fixture = await createLeague(server, { memberCount: 3 });
  await reachDraftTime(fixture);

  await (await createUser(server)).post("/leagues/join", { inviteCode: fixture.league.inviteCode });
  // Another league's start proves that a poll has run since the join.
  await reachDraftTime(await createLeague(server));

  expect((await getLeague(fixture)).state).toBe("setup");
});

test("starts a league that missed its time at the commissioner's new time", async () => {
  const fixture = await createLeague(server, { teamCount: 5, memberCount: 4 });
  await reachDraftTime(fixture);

  await fixture.commissioner.patch(fixture.path, { teamCount: 4, draftAt: "2999-01-01T00:00:00Z" });

  expect((await reachDraftTime(fixture)).state).toBe("drafting");
});

test("lets only the commissioner start the draft", async () => {
  const { members, path } = await createLeague(server);

  expect((await members[1].post(`${path}/draft/start`)).status).toBe(403);
});
