import { expect, test } from "vitest";

import { createLeague } from "#test/factories/leagues";
import { createUser, createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

import { joinLeagueByCode } from "./membership-service";

const server = setUpTestServer();

async function createInvite() {
  const fixture = await createLeague(server, { memberCount: 1 });
  const invitee = await createUser(server);
  await fixture.commissioner.post(`${fixture.path}/invites`, {
    handle: ` @${invitee.handle.toUpperCase()} `,
  });
  return { ...fixture, invitee };
}

test("joins by a code in lowercase with stray spaces", async () => {
  const { league } = await createLeague(server, { memberCount: 1 });
  const code = league.inviteCode.toLowerCase();
  const guest = await createUser(server);

  const { body } = await guest.post("/leagues/join", {
    inviteCode: ` ${code.slice(0, 3)} ${code.slice(3)} `,
  });

  expect(body.members).toHaveLength(2);
});

test("refuses a join that was in progress while its account was deleted", async () => {
  const { league } = await createLeague(server, { memberCount: 1 });
  const guest = await createUser(server);
  await guest.delete("/me");

  await expect(joinLeagueByCode(server.database, league.inviteCode, guest.id)).rejects.toThrow(
    "This account has been deleted",
  );
});

test("refuses an unknown code", async () => {
  const guest = await createUser(server);

  expect(await guest.post("/leagues/join", { inviteCode: "000000" })).toEqual({
    status: 404,
    body: { error: "No league has that code" },
  });
});

test("accepts a repeated join of a full league", async () => {
  const { league, members } = await createLeague(server);

  const { body } = await members[3].post("/leagues/join", { inviteCode: league.inviteCode });

  expect(body.members).toHaveLength(4);
});

test("admits one of three simultaneous joins for the last vacancy", async () => {
  const { league } = await createLeague(server, { memberCount: 3 });
  const guests = await createUsers(server, 3);

  const responses = await Promise.all(
    guests.map((guest) => guest.post("/leagues/join", { inviteCode: league.inviteCode })),
  );

  expect(responses.filter((response) => response.status === 200)).toHaveLength(1);
});

test("refuses the 31st join attempt in ten minutes", async () => {
  const guest = await createUser(server);
  for (let count = 0; count < 30; count++)
    await guest.post("/leagues/join", { inviteCode: "000000" });

  expect((await guest.post("/leagues/join", { inviteCode: "000000" })).status).toBe(429);
});

test("tells the members' apps when someone joins", async () => {
  const { commissioner, league } = await createLeague(server, { memberCount: 1 });
  const socket = await openSocket(server, commissioner);

  await (await createUser(server)).post("/leagues/join", { inviteCode: league.inviteCode });

  await expect.poll(() => socket.frames.flatMap((frame) => frame.cacheTags)).toContain("leagues");
});

test("lists an invite that was sent to a handle in any letter case", async () => {
  const { commissioner, invitee, league } = await createInvite();

  expect((await invitee.get("/leagues")).body.invites).toMatchObject([
    { leagueId: league.id, invitedBy: { id: commissioner.id } },
  ]);
});

test("turns an accepted invite into a membership", async () => {
  const { invitee, league, path } = await createInvite();

  await invitee.post(`${path}/invites/accept`);

  expect((await invitee.get("/leagues")).body).toMatchObject({
    items: [{ id: league.id }],
    invites: [],
  });
});

test("removes a declined invite", async () => {
  const { invitee, path } = await createInvite();

  await invitee.post(`${path}/invites/decline`);

  expect((await invitee.get("/leagues")).body).toMatchObject({ items: [], invites: [] });
});

test("refuses acceptance by a user who was not invited", async () => {
  const { path } = await createInvite();

  expect((await (await createUser(server)).post(`${path}/invites/accept`)).status).toBe(404);
});
