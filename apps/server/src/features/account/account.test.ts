import { beforeAll, describe, expect, test } from "vitest";

import { usersFeature } from "#features/users/users-feature";
import { runAdminCommand } from "#test/admin-command";
import { listItems } from "#test/collections";
import { listMessageBodies } from "#test/factories/conversations";
import { createFullAccount, TEXT_MARKER } from "#test/factories/full-account";
import { createMovie } from "#test/factories/movies";
import { createFollowPair, postReply, postReview, postThought } from "#test/factories/social";
import { createUser, createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

import { deleteAccount } from "./account-service";

const server = setUpTestServer({ environment: { CONTACT_EMAIL: "operator@example.test" } });

/** Searches every column of every table, those of the job queue included. */
async function listTablesContaining(text) {
  const { rows: tables } = await server.database.query(
    "select relid::regclass::text as name from pg_stat_user_tables",
  );
  const scans = tables.map(
    ({ name }) => `select '${name}' as name from ${name} record where strpos(record::text, $1) > 0`,
  );
  const { rows } = await server.database.query(scans.join(" union "), [text]);
  return rows.map((row) => row.name).toSorted();
}

describe("deletion of an account that used every feature", () => {
  let account;
  let tablesWithTextBefore;
  let leagueBefore;

  async function getBodyAsFriend(path) {
    return (await account.friend.get(path)).body;
  }

  beforeAll(async () => {
    account = await createFullAccount(server);
    tablesWithTextBefore = await listTablesContaining(TEXT_MARKER);
    leagueBefore = await getBodyAsFriend(`/leagues/${account.league.id}`);
    await account.user.delete("/me");
  });

  test("leaves its text in no table", async () => {
    expect(tablesWithTextBefore).toEqual(
      expect.arrayContaining(["journal_entries", "messages", "notifications", "reviews", "users"]),
    );
    expect(await listTablesContaining(TEXT_MARKER)).toEqual([]);
  });

  test.each(["email", "handle"])("leaves its %s in no table", async (field) => {
    expect(await listTablesContaining(account.user[field])).toEqual([]);
  });

  test("leaves no image", async () => {
    expect((await server.database.query("select from images")).rowCount).toBe(0);
  });

  test("leaves its id only in records that it shared with others", async () => {
    expect(await listTablesContaining(account.user.id)).toEqual([
      "conversations",
      "draft_picks",
      "league_activity",
      "league_members",
      "list_item_edits",
      "list_items",
      "pool_picks",
      "pool_players",
      "roster_entries",
      "trades",
      "users",
    ]);
  });

  test("removes it from other members' follow counts", async () => {
    const profile = await getBodyAsFriend(`/users/${account.friend.id}`);

    expect(profile).toMatchObject({ followerCount: 0, followingCount: 0 });
  });

  test("removes its like and its reply from a review's counts", async () => {
    expect(await getBodyAsFriend(account.friendReview.path)).toMatchObject({
      likeCount: 0,
      replyCount: 1,
    });
  });

  test("shows its picks as those of Former member", async () => {
    const { members } = await getBodyAsFriend(`/leagues/${account.league.id}`);
    const { picks } = await getBodyAsFriend(`/leagues/${account.league.id}/draft`);
    const isOwn = ({ userId }) => userId === account.user.id;

    expect(picks.filter(isOwn)).toHaveLength(5);
    expect(members.find(isOwn).user).toMatchObject({ displayName: "Former member", handle: null });
  });

  test("changes no team's points", async () => {
    const listPoints = ({ members }) =>
      Object.fromEntries(members.map(({ userId, points }) => [userId, points]));

    const league = await getBodyAsFriend(`/leagues/${account.league.id}`);

    expect(listPoints(league)).toEqual(listPoints(leagueBefore));
  });

  test("keeps its locked ballot on the leaderboard", async () => {
    expect(await listItems(account.friend, `/pools/${account.pool.id}/leaderboard`)).toMatchObject([
      { rank: 1, score: 8, user: { displayName: "Former member" } },
      { rank: 2, score: 5, userId: account.friend.id },
    ]);
  });

  test("keeps the movie that it added to another member's list", async () => {
    expect(await listItems(account.friend, `/lists/${account.friendList.id}`)).toHaveLength(1);
  });

  test("keeps other members' messages", async () => {
    expect(await listMessageBodies(account.friend, account.groupChat)).toEqual(["Hello"]);
  });

  test("passes its league, pool and group to the longest-standing member", async () => {
    const { friend, league, pool, groupChat } = account;

    expect((await getBodyAsFriend(`/leagues/${league.id}`)).commissionerId).toBe(friend.id);
    expect((await getBodyAsFriend(`/pools/${pool.id}`)).hostId).toBe(friend.id);
    expect((await getBodyAsFriend(groupChat.path)).ownerId).toBe(friend.id);
  });
});

describe("account deletion", () => {
  test("revokes the session", async () => {
    const user = await createUser(server);

    await user.delete("/me");

    expect((await user.get("/me")).status).toBe(401);
  });

  test("closes the socket", async () => {
    const user = await createUser(server);
    const socket = await openSocket(server, user);

    await user.delete("/me");

    expect(await socket.closeCode).toBe(4401);
  });

  test("keeps reported text in the report alone", async () => {
    const user = await createUser(server, { bio: "Reported words" });
    const reporter = await createUser(server);
    await reporter.post("/reports", { targetType: "user", targetId: user.id, reason: "hate" });

    await user.delete("/me");

    expect(await listTablesContaining("Reported words")).toEqual(["reports"]);
  });

  test("frees the address and the handle for a new account", async () => {
    const user = await createUser(server, { handle: "returning" });

    await user.delete("/me");

    expect((await createUser(server, { handle: "returning" })).id).not.toBe(user.id);
  });

  test("deletes nothing when one feature fails", async () => {
    const user = await createUser(server);
    const failingFeature = { deleteUserData: () => Promise.reject(new Error("disk full")) };

    const deletion = deleteAccount(server.context, [failingFeature, usersFeature], user.id);

    await expect(deletion).rejects.toThrow("disk full");
    expect((await user.get("/me")).body.handle).toBe(user.handle);
  });

  test.each([
    ["review", (user, review) => postReview(user, review.movie)],
    ["reply", postReply],
    ["Thought", (user, review) => postThought(user, review.movie)],
    ["like", async (user, { id }) => (await user.put(`/likes/reviewed/${id}`)).body],
  ])("refuses a %s whose request was already authenticated", async (_, postContent) => {
    const { author, reader, movie } = await createFollowPair(server);
    const review = await postReview(author, movie);
    await server.database.query("update users set deleted_at = now() where id = $1", [reader.id]);

    expect((await postContent(reader, review)).error).toBe("This account has been deleted");
  });

  test("succeeds for members who replied to each other and leave at once", async () => {
    const users = await createUsers(server, 4);
    const movie = await createMovie(server);
    for (const author of users) {
      const review = await postReview(author, movie);
      await Promise.all(users.map((user) => postReply(user, review)));
    }

    const responses = await Promise.all(users.map((user) => user.delete("/me")));

    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
  });

  test("runs from the delete-account command", async () => {
    const user = await createUser(server);

    await runAdminCommand(server, "delete-account", user.email.toUpperCase());

    expect(await listTablesContaining(user.email)).toEqual([]);
  });
});

test.each(["/terms", "/privacy", "/delete-account"])(
  "%s shows the contact address without a session",
  async (path) => {
    const response = await fetch(server.url + path);

    expect(await response.text()).toContain('href="mailto:operator@example.test"');
  },
);
