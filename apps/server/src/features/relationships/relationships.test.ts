import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { listNotifications } from "#test/collections";
import { createUser, createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

async function listIds(viewer, path) {
  return (await viewer.get(path)).body.items.map((user) => user.id);
}

function listFolloweeIds(user) {
  return listIds(user, `/users/${user.id}/following`);
}

describe("follow", () => {
  test("counts a repeated follow once", async () => {
    const [follower, followee] = await createUsers(server, 2);

    await follower.put(`/users/${followee.id}/follow`);
    await follower.put(`/users/${followee.id}/follow`);

    const { body } = await follower.get(`/users/${followee.id}`);
    expect(body).toMatchObject({
      followerCount: 1,
      followingCount: 0,
      isFollowing: true,
      isFollower: false,
    });
  });

  test("removes the follow on unfollow", async () => {
    const [follower, followee] = await createUsers(server, 2);
    await follower.put(`/users/${followee.id}/follow`);

    await follower.delete(`/users/${followee.id}/follow`);

    expect(await listFolloweeIds(follower)).toEqual([]);
  });

  test("deletes the notification on unfollow", async () => {
    const [follower, followee] = await createUsers(server, 2);
    await follower.put(`/users/${followee.id}/follow`);

    await follower.delete(`/users/${followee.id}/follow`);

    expect(await listNotifications(followee)).toEqual([]);
  });

  test("notifies the followee", async () => {
    const follower = await createUser(server, { displayName: "Nora" });
    const followee = await createUser(server);

    await follower.put(`/users/${followee.id}/follow`);

    const { body } = await followee.get("/notifications");
    expect(body.items).toMatchObject([{ kind: "follow", title: "Nora followed you" }]);
  });

  test("marks the followers whom the viewer follows", async () => {
    const [viewer, friend, owner] = await createUsers(server, 3);
    await friend.put(`/users/${owner.id}/follow`);
    await viewer.put(`/users/${friend.id}/follow`);

    const { body } = await viewer.get(`/users/${owner.id}/followers`);

    expect(body.items).toMatchObject([{ id: friend.id, isFollowing: true }]);
  });

  test("continues the followers from the cursor, newest first", async () => {
    const [owner, earlier, later] = await createUsers(server, 3);
    await earlier.put(`/users/${owner.id}/follow`);
    await later.put(`/users/${owner.id}/follow`);
    const path = `/users/${owner.id}/followers?limit=1`;

    const { body: firstPage } = await owner.get(path);

    expect(await listIds(owner, `${path}&cursor=${firstPage.nextCursor}`)).toEqual([earlier.id]);
  });
});

describe.each(["follow", "block"])("%s target", (action) => {
  test("refuses the caller's own id", async () => {
    const user = await createUser(server);

    expect((await user.put(`/users/${user.id}/${action}`)).status).toBe(400);
  });

  test("refuses an unknown id", async () => {
    const user = await createUser(server);

    expect((await user.put(`/users/${randomUUID()}/${action}`)).status).toBe(404);
  });
});

describe("block", () => {
  async function createBlockedPair() {
    const [blocker, blocked] = await createUsers(server, 2);
    await blocker.put(`/users/${blocked.id}/block`);
    return { blocker, blocked };
  }

  test("removes the follows in both directions", async () => {
    const [blocker, blocked] = await createUsers(server, 2);
    await blocker.put(`/users/${blocked.id}/follow`);
    await blocked.put(`/users/${blocker.id}/follow`);

    await blocker.put(`/users/${blocked.id}/block`);

    expect(await listFolloweeIds(blocker)).toEqual([]);
    expect(await listFolloweeIds(blocked)).toEqual([]);
  });

  test("refuses a follow in both directions", async () => {
    const { blocker, blocked } = await createBlockedPair();

    expect((await blocked.put(`/users/${blocker.id}/follow`)).status).toBe(403);
    expect((await blocker.put(`/users/${blocked.id}/follow`)).status).toBe(403);
  });

  test("leaves no follow that was sent concurrently", async () => {
    const [blocker, ...followers] = await createUsers(server, 11);

    await Promise.all(
      followers.flatMap((follower) => [
        blocker.put(`/users/${follower.id}/block`),
        follower.put(`/users/${blocker.id}/follow`),
      ]),
    );

    expect((await blocker.get(`/users/${blocker.id}`)).body.followerCount).toBe(0);
  });

  test.each(["", "/followers", "/following"])(
    "hides /users/:id%s from the blocked member",
    async (suffix) => {
      const { blocker, blocked } = await createBlockedPair();

      expect(await blocked.get(`/users/${blocker.id}${suffix}`)).toEqual({
        status: 404,
        body: { error: "This member isn't available" },
      });
    },
  );

  test("tells the blocker why a profile is hidden", async () => {
    const { blocker, blocked } = await createBlockedPair();

    expect(await blocker.get(`/users/${blocked.id}`)).toEqual({
      status: 403,
      body: { error: "You blocked this member" },
    });
  });

  test("omits the blocker from a third member's followers", async () => {
    const { blocker, blocked } = await createBlockedPair();
    const owner = await createUser(server);
    await blocker.put(`/users/${owner.id}/follow`);

    expect(await listIds(blocked, `/users/${owner.id}/followers`)).toEqual([]);
  });

  test("lists a block only for the blocker", async () => {
    const { blocker, blocked } = await createBlockedPair();

    expect(await listIds(blocker, "/me/blocks")).toEqual([blocked.id]);
    expect(await listIds(blocked, "/me/blocks")).toEqual([]);
  });

  test("cannot be removed by the blocked member", async () => {
    const { blocker, blocked } = await createBlockedPair();

    await blocked.delete(`/users/${blocker.id}/block`);

    expect(await listIds(blocker, "/me/blocks")).toEqual([blocked.id]);
  });

  test("allows a follow after an unblock", async () => {
    const { blocker, blocked } = await createBlockedPair();

    await blocker.delete(`/users/${blocked.id}/block`);

    expect((await blocked.put(`/users/${blocker.id}/follow`)).status).toBe(204);
  });
});
