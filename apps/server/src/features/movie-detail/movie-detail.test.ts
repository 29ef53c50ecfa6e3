import { randomUUID } from "node:crypto";

import { beforeEach, expect, test } from "vitest";

import { postEntry } from "#test/factories/journal";
import { createActiveLeague } from "#test/factories/leagues";
import { createFollowPair, postReview, postThought } from "#test/factories/social";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();
let author, reader, movie;

beforeEach(async () => {
  ({ author, reader, movie } = await createFollowPair(server));
});

async function getDetail(user, { id } = movie) {
  return (await user.get(`/movies/${id}`)).body;
}

test("refuses an unknown movie", async () => {
  expect(await getDetail(reader, { id: randomUUID() })).toEqual({ error: "Film not found" });
});

test("lists the ratings of followed users only", async () => {
  await postEntry(author, movie, { rating: 4.5 });
  await postEntry(await createUser(server), movie, { rating: 1 });

  expect((await getDetail(reader)).friendRatings).toMatchObject([
    { user: { displayName: "Priya" }, rating: 4.5 },
  ]);
});

test("lists a friend's review once, before a stranger's newer review", async () => {
  await postReview(author, movie, { body: "Friend" });
  await postReview(await createUser(server), movie, { body: "Stranger" });

  const { reviews } = await getDetail(reader);

  expect(reviews.map((review) => review.body)).toEqual(["Friend", "Stranger"]);
});

test("lists the three latest Thoughts", async () => {
  for (const body of ["1", "2", "3", "4"]) await postThought(author, movie, { body });

  const { thoughts } = await getDetail(reader);

  expect(thoughts.map((thought) => thought.body)).toEqual(["4", "3", "2"]);
});

test("includes the user's own viewings", async () => {
  await postEntry(reader, movie, { rating: 4 });

  expect((await getDetail(reader)).viewerState).toMatchObject({
    rating: 4,
    entries: [{ watchedOn: "2024-05-30" }],
  });
});

test("includes whether the movie is on the user's watchlist", async () => {
  await reader.put(`/watchlist/${movie.id}`);

  expect((await getDetail(reader)).isOnWatchlist).toBe(true);
});

test("never includes a friend's location", async () => {
  const location = { label: "Rio Cinema" };
  await postEntry(author, movie, { rating: 4, location, review: { body: "Lovely." } });

  const detail = await getDetail(reader);

  expect(detail.reviews).toHaveLength(1);
  expect(JSON.stringify(detail)).not.toContain("Rio Cinema");
});

test("shows a movie's owner to league members only", async () => {
  const { managers, movies } = await createActiveLeague(server);

  const details = [await getDetail(managers[1], movies[0]), await getDetail(reader, movies[0])];

  expect(details).toMatchObject([{ owners: [{ user: { id: managers[0].id } }] }, { owners: [] }]);
});
