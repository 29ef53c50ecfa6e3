import { describe, expect, test } from "vitest";

import { createLeague } from "#test/factories/leagues";
import { createFollowPair, postThought } from "#test/factories/social";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

async function getFeed(user) {
  return (await user.get("/feed")).body;
}

describe("suggestions", () => {
  test("put a league mate before a follower", async () => {
    const {
      members: [user, leagueMate],
    } = await createLeague(server, { memberCount: 2 });
    const follower = await createUser(server);
    await follower.put(`/users/${user.id}/follow`);

    expect((await getFeed(user)).suggestions.slice(0, 2)).toMatchObject([
      { user: { id: leagueMate.id }, reason: "league" },
      { user: { id: follower.id }, reason: "follower" },
    ]);
  });

  test("offer recently active members to a new user", async () => {
    const { author, movie } = await createFollowPair(server);
    await postThought(author, movie);

    const { suggestions } = await getFeed(await createUser(server));

    expect(suggestions.find(({ user }) => user.id === author.id).reason).toBe("active");
  });

  test.each([
    ["follows", (user, mate) => user.put(`/users/${mate.id}/follow`)],
    ["has blocked", (user, mate) => user.put(`/users/${mate.id}/block`)],
    ["is blocked by", (user, mate) => mate.put(`/users/${user.id}/block`)],
  ])("omit a league mate whom the user %s", async (_, changeRelationship) => {
    const {
      members: [user, leagueMate],
    } = await createLeague(server, { memberCount: 2 });
    await changeRelationship(user, leagueMate);

    const { suggestions } = await getFeed(user);

    expect(suggestions.map((suggestion) => suggestion.user.id)).not.toContain(leagueMate.id);
  });
});
