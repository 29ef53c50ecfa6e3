import { beforeEach, expect, test } from "vitest";

import { listNotificationTitles } from "#test/collections";
import { buildLeagueSetup, createLeague } from "#test/factories/leagues";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();
let commissioner, league, path, user;

beforeEach(async () => {
  ({ commissioner, league, path } = await createLeague(server, { memberCount: 1, movieCount: 0 }));
  user = await createUser(server);
});

function postInvite() {
  return commissioner.post(`${path}/invites`, { handle: user.handle });
}

test("notifies an invited user", async () => {
  await postInvite();

  expect(await listNotificationTitles(user, "invite")).toEqual([
    `${commissioner.displayName} invited you to a league`,
  ]);
});

test("refuses an invite to a user who blocked the inviter", async () => {
  await user.put(`/users/${commissioner.id}/block`);

  expect((await postInvite()).status).toBe(403);
});

test("refuses an invite to a user whom the inviter blocked", async () => {
  await commissioner.put(`/users/${user.id}/block`);

  expect((await postInvite()).status).toBe(403);
});

test("hides an earlier invite after a block", async () => {
  await postInvite();

  await user.put(`/users/${commissioner.id}/block`);

  expect((await user.get("/leagues")).body.invites).toEqual([]);
});

test("adds a new member to the league's chat", async () => {
  await user.post("/leagues/join", { inviteCode: league.inviteCode });

  expect((await user.get(`/conversations/${league.id}/messages`)).status).toBe(200);
});

test("renames the chat with the league", async () => {
  await commissioner.patch(path, { name: "Matinee Club" });

  const { rows } = await server.database.query("select title from conversations where id = $1", [
    league.id,
  ]);
  expect(rows).toEqual([{ title: "Matinee Club" }]);
});

test("refuses a league whose id is that of another conversation", async () => {
  const { body: conversation } = await commissioner.post("/conversations", {
    type: "dm",
    memberIds: [user.id],
  });
  const outsider = await createUser(server);

  expect((await outsider.post("/leagues", buildLeagueSetup({ id: conversation.id }))).status).toBe(
    409,
  );
});
