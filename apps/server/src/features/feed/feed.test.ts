import { beforeEach, describe, expect, test, vi } from "vitest";

import { listItems } from "#test/collections";
import { postEntry } from "#test/factories/journal";
import { createFollowPair, postReply, postReview, postThought } from "#test/factories/social";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

import { getFeedPage } from "./feed-service";
import { createSnapshot, deleteExpiredSnapshots } from "./snapshot-queries";

const HOUR_MS = 3_600_000;

const server = setUpTestServer();
let author, reader, movie, now;

beforeEach(async () => {
  ({ author, reader, movie } = await createFollowPair(server));
  now = Date.now();
});

async function postAgedReview(ageHours, body = `${ageHours}h`) {
  const review = await postReview(author, movie, { body });
  await server.database.query("update feed_items set created_at = $2 where object_id = $1", [
    review.id,
    new Date(now - ageHours * HOUR_MS),
  ]);
  return review;
}

async function logMovie(fields) {
  return (await postEntry(author, movie, fields)).body;
}

function rateMovie(rating = 4) {
  return author.put(`/movies/${movie.id}/rating`, { rating });
}

async function postPublicList() {
  return (await author.post("/lists", { title: "Boats", visibility: "public" })).body;
}

async function listReviewBodies(path = "/feed") {
  return (await listItems(reader, path)).map((item) => item.review.body);
}

describe("heat", () => {
  test("is (1 like + 2 × 2 replies + 1) / (14 hours + 2)^1.5", async () => {
    const review = await postAgedReview(14);
    await reader.put(`/likes/reviewed/${review.id}`);
    await postReply(reader, review);
    await postReply(author, review);

    const [item] = await listItems(reader, "/feed");

    expect(item.heat).toBeCloseTo(0.09375, 3);
  });

  test("puts an older item with a reply above a newer one with none", async () => {
    await postAgedReview(2);
    await postReply(reader, await postAgedReview(4));

    expect(await listReviewBodies()).toEqual(["4h", "2h"]);
  });

  test("puts the newest first among items of equal heat", async () => {
    // 27 / 36^1.5, 1 / 4^1.5 and 8 / 16^1.5 are all exactly 0.125.
    for (const [ageHours, likeCount] of [
      [34, 26],
      [2, 0],
      [14, 7],
    ]) {
      const { id } = await postAgedReview(ageHours);
      await server.database.query("update feed_items set like_count = $2 where object_id = $1", [
        id,
        likeCount,
      ]);
    }
    const snapshot = await createSnapshot(server.database, reader.id, new Date(now));
    const cursor = btoa(JSON.stringify({ snapshotId: snapshot.id, position: 0 }));

    expect(await listItems(reader, `/feed?cursor=${cursor}`)).toMatchObject([
      { heat: 0.125, review: { body: "2h" } },
      { heat: 0.125, review: { body: "14h" } },
      { heat: 0.125, review: { body: "34h" } },
    ]);
  });

  test("drops an item after 14 days", async () => {
    await postAgedReview(335);
    await postAgedReview(337);

    expect(await listReviewBodies()).toEqual(["335h"]);
  });
});

describe("items", () => {
  test("come only from followed users", async () => {
    await postReview(author, movie, { body: "Followee" });
    await postReview(reader, movie, { body: "Own" });
    await postReview(await createUser(server), movie, { body: "Stranger" });

    expect(await listReviewBodies()).toEqual(["Followee"]);
  });

  test("show a log with a rating and a review as one item", async () => {
    await logMovie({ rating: 4.5, review: { body: "Lovely." } });

    expect(await listItems(reader, "/feed")).toMatchObject([
      { verb: "reviewed", actorId: author.id, review: { body: "Lovely.", rating: 4.5 } },
    ]);
  });

  test("show a log's movie, rating, rewatch flag and date", async () => {
    const fields = { rating: 3, rewatch: true, watchedOn: "2024-05-30" };
    await logMovie(fields);

    expect(await listItems(reader, "/feed")).toMatchObject([
      { verb: "logged", viewing: { movie: { title: "Night Ferry" }, ...fields } },
    ]);
  });

  test.each([
    ["a review", ["reviewed"], () => postReview(author, movie)],
    ["a log with that rating", ["logged"], () => logMovie({ rating: 4 })],
    ["an unrated log", ["logged", "rated"], logMovie],
  ])("show a rating and %s of one movie as %j", async (_, expectedVerbs, postActivity) => {
    await rateMovie(4);
    await postActivity();

    expect((await listItems(reader, "/feed")).map((item) => item.verb)).toEqual(expectedVerbs);
  });

  test("show a new rating of a movie that was reviewed two days ago", async () => {
    await postAgedReview(48);
    await rateMovie();

    expect(await listItems(reader, "/feed")).toMatchObject([
      { verb: "rated" },
      { verb: "reviewed" },
    ]);
  });

  test("show a public list with its movies", async () => {
    const { id } = await postPublicList();
    await author.put(`/lists/${id}/items/${movie.id}`);

    expect(await listItems(reader, "/feed")).toMatchObject([
      { list: { title: "Boats", itemCount: 1, previewMovies: [{ title: "Night Ferry" }] } },
    ]);
  });

  test.each([
    ["logged", logMovie],
    ["rated", rateMovie],
    ["listed", postPublicList],
  ])("with the verb %s can be liked", async (verb, postActivity) => {
    await postActivity();
    const [{ objectId }] = await listItems(reader, "/feed");

    await reader.put(`/likes/${verb}/${objectId}`);

    expect(await listItems(reader, "/feed")).toMatchObject([{ verb, likeCount: 1, isLiked: true }]);
  });

  test("keep their likes when a log gains a review", async () => {
    const { id } = await logMovie();
    await reader.put(`/likes/logged/${id}`);

    await logMovie({ id, review: { body: "Lovely." } });

    expect(await listItems(reader, "/feed")).toMatchObject([{ verb: "reviewed", likeCount: 1 }]);
  });

  test("never include a location", async () => {
    await logMovie({ location: { label: "Rio Cinema" } });
    await logMovie({ location: { label: "Rio Cinema" }, review: { body: "Lovely." } });

    const items = await listItems(reader, "/feed");

    expect(items).toHaveLength(2);
    expect(JSON.stringify(items)).not.toContain("Rio Cinema");
  });

  test("check a list's visibility again on read", async () => {
    const { id } = await postPublicList();
    await server.database.query("update lists set visibility = 'link' where id = $1", [id]);

    expect(await listItems(reader, "/feed")).toEqual([]);
  });

  test.each([
    ["reviews", postReview],
    ["thoughts", postThought],
  ])("are deleted with their object in %s", async (resource, postObject) => {
    const { id } = await postObject(author, movie);

    await author.delete(`/${resource}/${id}`);

    const { rows } = await server.database.query("select from feed_items where object_id = $1", [
      id,
    ]);
    expect(rows).toEqual([]);
  });

  test("survive the deletion of another user's object with the same id", async () => {
    const { id } = await postAgedReview(1);
    await postThought(reader, movie, { id });

    await reader.delete(`/thoughts/${id}`);

    expect(await listReviewBodies()).toEqual(["1h"]);
  });
});

describe("pages", () => {
  let oldestReview, secondPagePath;

  beforeEach(async () => {
    for (const ageHours of [1, 2, 3, 4, 5]) oldestReview = await postAgedReview(ageHours);
    secondPagePath = `/feed?cursor=${(await reader.get("/feed?limit=2")).body.nextCursor}`;
  });

  async function countQueries(limit) {
    const query = vi.fn((config) => server.database.query(config));
    await getFeedPage({ query }, reader.id, { limit });
    return query.mock.calls.length;
  }

  test("neither repeat nor skip an item when heat changes between them", async () => {
    await postReply(reader, oldestReview);
    await postReply(reader, oldestReview);
    await postAgedReview(0);

    expect(await listReviewBodies(secondPagePath)).toEqual(["3h", "4h", "5h"]);
  });

  test("apply a block made after the first page", async () => {
    await author.put(`/users/${reader.id}/block`);

    expect(await listItems(reader, secondPagePath)).toEqual([]);
  });

  test("refuse another user's cursor", async () => {
    expect((await author.get(secondPagePath)).status).toBe(409);
  });

  test("refuse a malformed cursor", async () => {
    expect((await reader.get("/feed?cursor=abc")).status).toBe(400);
  });

  test.each([
    ["119 minutes", 200],
    ["121 minutes", 409],
  ])("answer a cursor of %s with %i after the cleanup", async (age, expected) => {
    await server.database.query("update feed_snapshots set created_at = now() - $1::interval", [
      age,
    ]);

    await deleteExpiredSnapshots(server.database);

    expect((await reader.get(secondPagePath)).status).toBe(expected);
  });

  test("refuse a cursor after 20 newer first pages", async () => {
    for (let count = 0; count < 20; count++) await reader.get("/feed");

    expect((await reader.get(secondPagePath)).status).toBe(409);
  });

  test.each([1, 100])("take 4 queries at a limit of %i", async (limit) => {
    expect(await countQueries(limit)).toBe(4);
  });
});
