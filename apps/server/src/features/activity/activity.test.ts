import { beforeEach, describe, expect, test } from "vitest";

import { listItems, listNotifications } from "#test/collections";
import { createFollowPair, postReply, postReview, postThought } from "#test/factories/social";
import { createUser, createUsers, markSuspended } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();
let author, reader, movie, review, likePath;

beforeEach(async () => {
  ({ author, reader, movie } = await createFollowPair(server));
  review = await postReview(author, movie);
  likePath = `/likes/reviewed/${review.id}`;
});

async function getHeatCounts() {
  const { rows } = await server.database.query(
    "select like_count, reply_count from feed_items where object_id = $1",
    [review.id],
  );
  return rows[0];
}

describe("likes", () => {
  test("shows one like on both a review and its feed item", async () => {
    await reader.put(likePath);

    const expected = { likeCount: 1, isLiked: true };
    expect(await listItems(reader, "/feed")).toMatchObject([{ ...expected, review: expected }]);
  });

  test("shows one like on both a Thought and its feed item", async () => {
    const { id } = await postThought(author, movie);
    await reader.put(`/likes/thought/${id}`);

    const [item] = await listItems(reader, "/feed");

    expect(item).toMatchObject({ likeCount: 1, thought: { likeCount: 1 } });
  });

  test("counts a repeated like once", async () => {
    await reader.put(likePath);
    await reader.put(likePath);

    expect((await author.get(review.path)).body).toMatchObject({ likeCount: 1, isLiked: false });
  });

  test("counts every concurrent like towards heat", async () => {
    const users = await createUsers(server, 8);

    await Promise.all(users.map((user) => user.put(likePath)));

    expect((await getHeatCounts()).like_count).toBe(8);
  });

  test("removes a withdrawn like from heat", async () => {
    await reader.put(likePath);
    await reader.delete(likePath);

    expect((await getHeatCounts()).like_count).toBe(0);
  });

  test("accepts an unlike while the author deletes the review", async () => {
    const users = await createUsers(server, 8);
    await Promise.all(users.map((user) => user.put(likePath)));

    const responses = await Promise.all([
      author.delete(review.path),
      ...users.map((user) => user.delete(likePath)),
    ]);

    expect(responses.filter(({ status }) => status !== 204)).toEqual([]);
  });

  test("accepts a like on an imported review, which has no feed item", async () => {
    await server.database.query("delete from feed_items where object_id = $1", [review.id]);

    await reader.put(likePath);

    expect((await reader.get(review.path)).body.likeCount).toBe(1);
  });

  test("refuses a like whose verb does not match its object", async () => {
    expect((await reader.put(`/likes/thought/${review.id}`)).status).toBe(404);
  });

  test("refuses a like on a private list", async () => {
    const { body: list } = await author.post("/lists", { title: "Secret" });

    expect((await reader.put(`/likes/listed/${list.id}`)).status).toBe(404);
  });

  test("notifies the author", async () => {
    await reader.put(likePath);

    expect(await listNotifications(author, "like")).toMatchObject([
      { title: "Sam liked your review", body: "Night Ferry", path: review.path },
    ]);
  });

  test("deletes the notification of a withdrawn like", async () => {
    await reader.put(likePath);
    await reader.delete(likePath);

    expect(await listNotifications(author, "like")).toEqual([]);
  });

  test("removes a deleted account's likes and replies from heat", async () => {
    await reader.put(likePath);
    await postReply(reader, review);
    await postReply(author, review);

    await reader.delete("/me");

    expect(await getHeatCounts()).toEqual({ like_count: 0, reply_count: 1 });
  });
});

describe.each([
  ["the reader blocks the author", () => reader.put(`/users/${author.id}/block`)],
  ["the author blocks the reader", () => author.put(`/users/${reader.id}/block`)],
  ["the author is suspended", () => markSuspended(server, author)],
])("when %s", (_, hideAuthor) => {
  beforeEach(async () => {
    await postThought(author, movie);
    await author.put(`/movies/${movie.id}/rating`, { rating: 4 });
    await hideAuthor();
  });

  test.each([
    "/feed",
    "/users/:author/reviews",
    "/users/:author/thoughts",
    "/movies/:movie/reviews",
    "/thoughts?subjectType=movie&subjectId=:movie",
  ])("GET %s is empty", async (template) => {
    const path = template.replace(":author", author.id).replace(":movie", movie.id);

    expect(await listItems(reader, path)).toEqual([]);
  });

  test.each([
    ["get", "/reviews/:id", undefined],
    ["get", "/reviews/:id/replies", undefined],
    ["post", "/reviews/:id/replies", { body: "Hello" }],
    ["put", "/likes/reviewed/:id", undefined],
  ])("%s %s is refused", async (method, template, body) => {
    expect((await reader[method](template.replace(":id", review.id), body)).status).toBe(404);
  });

  test("Movie detail omits the author", async () => {
    const { body } = await reader.get(`/movies/${movie.id}`);

    expect(body).toMatchObject({ friendRatings: [], reviews: [], thoughts: [] });
  });
});

test.each([
  ["blocker", () => reader],
  ["blocked user", () => author],
])("shows the %s only their own reply on a third user's review", async (_, getViewer) => {
  const sharedReview = await postReview(await createUser(server), movie);
  await postReply(author, sharedReview);
  await postReply(reader, sharedReview);
  await reader.put(`/users/${author.id}/block`);

  const { body } = await getViewer().get(`${sharedReview.path}/replies`);

  expect(body).toMatchObject({ items: [{ userId: getViewer().id }], review: { replyCount: 1 } });
});
