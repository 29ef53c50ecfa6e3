import { describe, expect, test } from "vitest";

import { listNotificationTitles } from "#test/collections";
import { createDraftingLeague, createLeague } from "#test/factories/leagues";
import { createOffer, createSeason } from "#test/factories/seasons";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

const server = setUpTestServer();

function removeMember({ commissioner, path }, member) {
  return commissioner.delete(`${path}/members/${member.id}`);
}

function joinByCode({ league }, user) {
  return user.post("/leagues/join", { inviteCode: league.inviteCode });
}

test.each([
  ["change a setting", (member, { path }) => member.patch(path, { evenTradesOnly: true })],
  [
    "remove a member",
    (member, { path, members }) => member.delete(`${path}/members/${members[2].id}`),
  ],
  [
    "transfer the role",
    (member, { path }) => member.put(`${path}/commissioner`, { userId: member.id }),
  ],
  ["close the season", (member, { path }) => member.post(`${path}/close`)],
  ["start the next season", (member, { path }) => member.post(`${path}/next-season`, {})],
  ["delete the league", (member, { path }) => member.delete(path)],
])("lets only the commissioner %s", async (_action, sendRequest) => {
  const fixture = await createLeague(server, { movieCount: 0 });

  expect((await sendRequest(fixture.members[1], fixture)).status).toBe(403);
});

describe("removing a member", () => {
  test("lets another user join in setup", async () => {
    const fixture = await createLeague(server);

    await removeMember(fixture, fixture.members[1]);

    expect((await joinByCode(fixture, await createUser(server))).status).toBe(200);
  });

  test("tells them", async () => {
    const { commissioner, members, path } = await createLeague(server);

    await commissioner.delete(`${path}/members/${members[1].id}`);

    expect(await listNotificationTitles(members[1], "season")).toEqual([
      "The commissioner removed you from a league",
    ]);
  });

  test("keeps them from rejoining by code", async () => {
    const fixture = await createLeague(server);

    await removeMember(fixture, fixture.members[1]);

    expect((await joinByCode(fixture, fixture.members[1])).body.error).toBe(
      "The commissioner removed you from this league",
    );
  });

  test("keeps another member from inviting them back", async () => {
    const fixture = await createLeague(server);
    const [, removedMember, otherMember] = fixture.members;
    await removeMember(fixture, removedMember);

    const response = await otherMember.post(`${fixture.path}/invites`, {
      handle: removedMember.handle,
    });

    expect(response.status).toBe(403);
  });

  test("lets the commissioner invite them back", async () => {
    const fixture = await createLeague(server);
    const [commissioner, removedMember] = fixture.members;
    await removeMember(fixture, removedMember);

    await commissioner.post(`${fixture.path}/invites`, { handle: removedMember.handle });

    expect((await removedMember.post(`${fixture.path}/invites/accept`)).status).toBe(200);
  });

  test("ends their subscription to the draft", async () => {
    const fixture = await createDraftingLeague(server);
    const topic = `draft:${fixture.league.id}`;
    const socket = await openSocket(server, fixture.members[1], topic);

    await removeMember(fixture, fixture.members[1]);

    expect(await socket.waitForFrame("unsubscribed")).toEqual({ type: "unsubscribed", topic });
  });

  test.each(["/leagues/:id", "/conversations/:id/messages"])(
    "ends their access to %s",
    async (template) => {
      const season = await createSeason(server);
      const [removedMember, otherMember] = season.guests;
      const path = template.replace(":id", season.league.id);

      await removeMember(season, removedMember);

      expect([await removedMember.get(path), await otherMember.get(path)]).toMatchObject([
        { status: 404 },
        { status: 200 },
      ]);
    },
  );

  test("keeps their team in the standings as a former member", async () => {
    const season = await createSeason(server);

    await removeMember(season, season.guests[0]);

    expect((await season.commissioner.get(season.path)).body.members[3]).toMatchObject({
      userId: season.guests[0].id,
      isFormer: true,
      user: { displayName: "Former member", handle: null },
    });
  });

  test("cancels their open offers and no others", async () => {
    const season = await createSeason(server);
    const [removedMember, recipient, otherSender] = season.guests;
    const removedOffer = await createOffer(season, removedMember, recipient);
    const otherOffer = await createOffer(season, otherSender, recipient);

    await removeMember(season, removedMember);

    expect((await recipient.get(removedOffer.path)).body.state).toBe("cancelled");
    expect((await recipient.get(otherOffer.path)).body.state).toBe("pending");
  });
});

describe("leaving", () => {
  test("allows rejoining in setup", async () => {
    const fixture = await createLeague(server);

    expect((await fixture.members[1].post(`${fixture.path}/leave`)).status).toBe(204);
    expect((await joinByCode(fixture, fixture.members[1])).status).toBe(200);
  });

  test("picks at once for a manager on the clock", async () => {
    const { path, managers } = await createDraftingLeague(server);

    await managers[0].post(`${path}/leave`);

    expect((await managers[1].get(`${path}/draft`)).body).toMatchObject({
      picks: [{ userId: managers[0].id, auto: true }],
      clock: { overall: 2 },
    });
  });

  test("deletes the league of the last member", async () => {
    const fixture = await createLeague(server, { memberCount: 1 });

    await fixture.commissioner.post(`${fixture.path}/leave`);

    expect((await joinByCode(fixture, fixture.commissioner)).body.error).toBe(
      "No league has that code",
    );
  });
});

test("transfers the commissioner role to a member", async () => {
  const { commissioner, members, path } = await createLeague(server);

  await commissioner.put(`${path}/commissioner`, { userId: members[2].id });

  expect((await commissioner.get(path)).body.commissionerId).toBe(members[2].id);
});

test("refuses to transfer the commissioner role to an outsider", async () => {
  const { commissioner, path } = await createLeague(server, { memberCount: 1 });
  const outsider = await createUser(server);

  expect((await commissioner.put(`${path}/commissioner`, { userId: outsider.id })).status).toBe(
    404,
  );
});

test("deletes a league in setup", async () => {
  const { commissioner, members, path } = await createLeague(server);

  await commissioner.delete(path);

  expect((await members[1].get("/leagues")).body.items).toEqual([]);
});

test("tells the members of a deleted league", async () => {
  const { commissioner, members, path } = await createLeague(server);

  await commissioner.delete(path);

  expect(await listNotificationTitles(members[1], "season")).toEqual([
    "The commissioner deleted your league",
  ]);
});

test("refuses to delete a league whose draft has started", async () => {
  const { commissioner, path } = await createDraftingLeague(server);

  expect((await commissioner.delete(path)).status).toBe(409);
});
