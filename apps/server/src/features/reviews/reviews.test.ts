import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, test } from "vitest";

import { listItems } from "#test/collections";
import { createEntry } from "#test/factories/journal";
import { createFollowPair, postReview } from "#test/factories/social";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();
let author, reader, movie;

beforeEach(async () => {
  ({ author, reader, movie } = await createFollowPair(server));
});

describe("reviews", () => {
  test("returns a created review with its options", async () => {
    const review = await postReview(author, movie, { spoiler: true, replyPolicy: "followers" });

    expect(review).toMatchObject({
      userId: author.id,
      movieId: movie.id,
      body: "Quietly devastating.",
      spoiler: true,
      replyPolicy: "followers",
      likeCount: 0,
      replyCount: 0,
      editedAt: null,
    });
  });

  test.each([
    [0, 400],
    [5000, 200],
    [5001, 400],
  ])("answers a body of %i characters with %i", async (length, expected) => {
    const response = await author.post("/reviews", { movieId: movie.id, body: "x".repeat(length) });

    expect(response.status).toBe(expected);
  });

  test("refuses a review of an unknown movie", async () => {
    expect((await author.post("/reviews", { movieId: randomUUID(), body: "Hm" })).status).toBe(404);
  });

  test("creates one review for a repeated id", async () => {
    const { id } = await postReview(author, movie);
    await postReview(author, movie, { id });

    expect(await listItems(reader, `/users/${author.id}/reviews`)).toHaveLength(1);
  });

  test("refuses the id of another user's review", async () => {
    const { id } = await postReview(author, movie);

    expect((await reader.post("/reviews", { id, movieId: movie.id, body: "Hm" })).status).toBe(409);
  });

  test("marks a review as edited when its text changes", async () => {
    const { path } = await postReview(author, movie, { spoiler: true });

    const { body } = await author.patch(path, { body: "Loud." });

    expect(body).toMatchObject({ body: "Loud.", spoiler: true, editedAt: expect.any(String) });
  });

  test("does not mark a review as edited when only an option changes", async () => {
    const { path } = await postReview(author, movie);

    const { body } = await author.patch(path, { replyPolicy: "nobody" });

    expect(body).toMatchObject({ replyPolicy: "nobody", editedAt: null });
  });

  test.each(["patch", "delete"])("refuses %s from another user", async (method) => {
    const { path } = await postReview(author, movie);

    expect((await reader[method](path, { body: "Mine now" })).status).toBe(403);
  });

  test("returns an imported review over the length limit whole", async () => {
    const { id, path } = await postReview(author, movie);
    await server.database.query("update reviews set body = repeat('x', 9000) where id = $1", [id]);

    expect((await reader.get(path)).body.body).toHaveLength(9000);
  });

  test("shows the author's rating of the movie", async () => {
    const { path } = await postReview(author, movie);
    await author.put(`/movies/${movie.id}/rating`, { rating: 3.5 });

    expect((await reader.get(path)).body.rating).toBe(3.5);
  });

  test("pages a movie's reviews, newest first", async () => {
    for (const body of ["First", "Second", "Third"]) await postReview(author, movie, { body });
    const path = `/movies/${movie.id}/reviews?limit=2`;

    const { items, nextCursor } = (await reader.get(path)).body;
    const reviews = [...items, ...(await listItems(reader, `${path}&cursor=${nextCursor}`))];

    expect(reviews.map((review) => review.body)).toEqual(["Third", "Second", "First"]);
  });

  test("omits a stranger's review from friends' reviews", async () => {
    await postReview(author, movie, { body: "Friend" });
    await postReview(await createUser(server), movie, { body: "Stranger" });

    const reviews = await listItems(reader, `/movies/${movie.id}/reviews?authors=friends`);

    expect(reviews).toMatchObject([{ body: "Friend" }]);
  });
});

describe("a stale offline edit of a journal entry", () => {
  let user, entry, editEntry;

  beforeEach(async () => {
    ({ user, entry, editEntry } = await createEntry(server, { review: { body: "Original" } }));
  });

  test("does not overwrite a newer edit of its review", async () => {
    await user.patch(`/reviews/${entry.reviewId}`, { body: "Newer" });

    await editEntry(1, { review: { body: "Stale" } });

    expect(await listItems(user, `/users/${user.id}/reviews`)).toMatchObject([{ body: "Newer" }]);
  });

  test("does not restore its deleted review", async () => {
    await user.delete(`/reviews/${entry.reviewId}`);

    await editEntry(1, { review: { body: "Stale" } });

    expect(await listItems(user, `/users/${user.id}/reviews`)).toEqual([]);
  });
});
