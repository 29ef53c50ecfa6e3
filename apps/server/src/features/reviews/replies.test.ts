import { beforeEach, describe, expect, test } from "vitest";

import { listItems, listNotifications } from "#test/collections";
import { createFollowPair, postReply, postReview } from "#test/factories/social";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();
let author, reader, movie;

beforeEach(async () => {
  ({ author, reader, movie } = await createFollowPair(server));
});

describe("reply policy", () => {
  test("acceptance 11: refuses a direct reply when nobody may reply", async () => {
    const { path } = await postReview(author, movie, { replyPolicy: "nobody" });

    expect(await reader.post(`${path}/replies`, { body: "Hello" })).toEqual({
      status: 403,
      body: { error: "Replies to this review are turned off" },
    });
  });

  test("tells another user that nobody may reply", async () => {
    const { path } = await postReview(author, movie, { replyPolicy: "nobody" });

    expect((await reader.get(`${path}/replies`)).body.canReply).toBe(false);
  });

  test("accepts the author's reply when nobody may reply", async () => {
    const review = await postReview(author, movie, { replyPolicy: "nobody" });

    expect(await postReply(author, review)).toMatchObject({ body: "Agreed." });
  });

  test("accepts a follower's reply under the followers policy", async () => {
    const review = await postReview(author, movie, { replyPolicy: "followers" });

    expect(await postReply(reader, review)).toMatchObject({ body: "Agreed." });
  });

  test("refuses a followee who does not follow back under the followers policy", async () => {
    const review = await postReview(author, movie, { replyPolicy: "followers" });
    const followee = await createUser(server);
    await author.put(`/users/${followee.id}/follow`);

    expect(await postReply(followee, review)).toEqual({
      error: "Only followers can reply to this review",
    });
  });
});

describe("replies", () => {
  let review;

  beforeEach(async () => {
    review = await postReview(author, movie);
  });

  test("pages replies, oldest first", async () => {
    for (const body of ["First", "Second", "Third"]) await postReply(reader, review, body);
    const path = `${review.path}/replies?limit=2`;

    const { items, nextCursor } = (await author.get(path)).body;
    const replies = [...items, ...(await listItems(author, `${path}&cursor=${nextCursor}`))];

    expect(replies.map((reply) => reply.body)).toEqual(["First", "Second", "Third"]);
  });

  test("refuses a reply of 1,001 characters", async () => {
    expect(await postReply(reader, review, "x".repeat(1001))).toEqual({
      error: "Use 1000 characters or fewer",
    });
  });

  test("creates one reply for a repeated id", async () => {
    const { id, body } = await postReply(reader, review);
    await reader.post(`${review.path}/replies`, { id, body });

    expect((await author.get(review.path)).body.replyCount).toBe(1);
  });

  test("refuses the id of another user's reply", async () => {
    const { id, body } = await postReply(reader, review);

    expect((await author.post(`${review.path}/replies`, { id, body })).status).toBe(409);
  });

  test.each([
    ["reply", () => reader],
    ["review", () => author],
  ])("lets the author of the %s delete a reply", async (_, getUser) => {
    const { id } = await postReply(reader, review);

    await getUser().delete(`/replies/${id}`);

    expect(await listItems(author, `${review.path}/replies`)).toEqual([]);
  });

  test("refuses a third user's deletion of a reply", async () => {
    const { id } = await postReply(reader, review);
    const stranger = await createUser(server);

    expect((await stranger.delete(`/replies/${id}`)).status).toBe(403);
  });

  test.each([
    ["the replier blocks the author", () => reader.put(`/users/${author.id}/block`)],
    ["the author blocks the replier", () => author.put(`/users/${reader.id}/block`)],
  ])("hides a reply from a third user when %s", async (_, blockUser) => {
    await postReply(reader, review);
    await blockUser();

    const { body } = await (await createUser(server)).get(`${review.path}/replies`);

    expect(body).toMatchObject({ items: [], review: { replyCount: 0 } });
  });

  test("notifies the review's author", async () => {
    await postReply(reader, review);

    expect(await listNotifications(author, "reply")).toMatchObject([
      { title: "Sam replied to your review", body: "Night Ferry: Agreed.", path: review.path },
    ]);
  });

  test("notifies earlier repliers of the author's reply", async () => {
    await postReply(reader, review);
    await postReply(author, review, "Thanks!");

    expect(await listNotifications(reader, "reply")).toMatchObject([
      { body: "Night Ferry: Thanks!" },
    ]);
  });

  test("keeps a reply to a spoiler review out of its notification", async () => {
    await author.patch(review.path, { spoiler: true });
    await postReply(reader, review, "The captain did it!");

    expect(await listNotifications(author, "reply")).toMatchObject([{ body: "Night Ferry" }]);
  });

  test("deletes the notification with its reply", async () => {
    const { id } = await postReply(reader, review);

    await reader.delete(`/replies/${id}`);

    expect(await listNotifications(author, "reply")).toEqual([]);
  });

  test("deletes the notification with its review", async () => {
    await postReply(reader, review);

    await author.delete(review.path);

    expect(await listNotifications(author, "reply")).toEqual([]);
  });
});
