import { randomUUID } from "node:crypto";

import { describe, expect, onTestFinished, test, vi } from "vitest";

import { createEntry, listEntries, postEntry } from "#test/factories/journal";
import { createMovie } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

import { journalFeature } from "./journal-feature";

const server = setUpTestServer();

async function postNewEntry(fields) {
  return postEntry(await createUser(server), await createMovie(server), fields);
}

async function listColumn(text, user) {
  const { rows } = await server.database.query({ text, values: [user.id], rowMode: "array" });
  return rows.flat();
}

const listFeedVerbs = (user) => listColumn("select verb from feed_items where actor_id = $1", user);
const listReviewBodies = (user) => listColumn("select body from reviews where user_id = $1", user);
const listWatchlist = (user) =>
  listColumn("select movie_id from watchlist where user_id = $1", user);

function addToWatchlist(user, movie) {
  return server.database.query("insert into watchlist (user_id, movie_id) values ($1, $2)", [
    user.id,
    movie.id,
  ]);
}

test("lists a saved entry with its movie", async () => {
  const location = { label: "Rio Cinema", lat: 51.55, lng: -0.075 };

  const { user, movie } = await createEntry(server, { rating: 4.5, rewatch: true, location });

  expect(await listEntries(user)).toMatchObject([
    {
      movie: { title: movie.title },
      watchedOn: "2024-05-30",
      rating: 4.5,
      rewatch: true,
      location,
    },
  ]);
});

describe("validation", () => {
  test("acceptance 2: refuses a watch date of tomorrow and saves nothing", async () => {
    const user = await createUser(server);
    const watchedOn = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);

    const response = await postEntry(user, await createMovie(server), { watchedOn });

    expect(response).toEqual({
      status: 400,
      body: { error: "The watch date can't be in the future" },
    });
    expect(await listEntries(user)).toEqual([]);
  });

  test.each([
    ["Pacific/Auckland", "2025-01-09", 200],
    ["Pacific/Auckland", "2025-01-10", 400],
    ["+13:00", "2025-01-09", 200],
    ["+13:00", "2025-01-10", 400],
  ])("at 00:10 on 9 January in %s, answers %s with %i", async (timeZone, watchedOn, status) => {
    const [user, movie] = [await createUser(server), await createMovie(server)];
    vi.setSystemTime("2025-01-08T11:10:00Z");
    onTestFinished(() => vi.useRealTimers());

    const response = await postEntry(user, movie, { watchedOn, timeZone });

    expect(response.status).toBe(status);
  });

  test.each([
    [{ rating: 0 }, "Rate from half a star to five stars, in half stars"],
    [{ rating: 4.3 }, "Rate from half a star to five stars, in half stars"],
    [{ timeZone: "Mars/Olympus" }, "Check your phone's time zone"],
    [{ watchedOn: "0001-01-01" }, "Choose a date in 1900 or later"],
    [{ watchedOn: "2024-02-30" }, "Choose a date"],
    [{ location: { label: " " } }, "Name this place"],
  ])("refuses %j", async (fields, error) => {
    expect(await postNewEntry(fields)).toEqual({ status: 400, body: { error } });
  });

  test("refuses an unknown movie", async () => {
    expect((await postNewEntry({ movieId: randomUUID() })).status).toBe(404);
  });
});

describe("listing", () => {
  async function createJournal() {
    const user = await createUser(server);
    for (const [title, watchedOn, label] of [
      ["Amélie", "2024-02-10", "Home"],
      ["Heat", "2024-03-31", "Rio Cinema"],
      ["Flow", "2024-04-01", "Home"],
    ]) {
      await postEntry(user, await createMovie(server, { title }), {
        watchedOn,
        location: { label },
      });
    }
    return user;
  }

  async function listTitles(user, search) {
    return (await listEntries(user, search)).map((entry) => entry.movie.title);
  }

  test("continues after the cursor, newest first", async () => {
    const user = await createJournal();

    const { nextCursor } = (await user.get("/journal?limit=1")).body;

    expect(await listTitles(user, `?cursor=${nextCursor}`)).toEqual(["Heat", "Amélie"]);
  });

  test("starts at the `until` date, inclusive", async () => {
    expect(await listTitles(await createJournal(), "?until=2024-03-31")).toEqual([
      "Heat",
      "Amélie",
    ]);
  });

  test("searches titles without regard to case or accents", async () => {
    expect(await listTitles(await createJournal(), "?query=AMEL")).toEqual(["Amélie"]);
  });

  test.each(["spiderman", "verse spider"])("finds Into the Spider-Verse by %j", async (query) => {
    const user = await createUser(server);
    const title = "Spider-Man: Into the Spider-Verse";
    await postEntry(user, await createMovie(server, { title }));

    expect(await listTitles(user, `?query=${query}`)).toEqual([title]);
  });

  test("lists each earlier location once, the most recent first", async () => {
    const { body } = await (await createJournal()).get("/journal/locations");

    expect(body.items.map((location) => location.label)).toEqual(["Home", "Rio Cinema"]);
  });
});

describe("review", () => {
  const review = { body: "Still thinking about it." };

  test("an edit that omits the review keeps it", async () => {
    const { editEntry } = await createEntry(server, { review });

    const { body } = await editEntry(1, { rating: 3 });

    expect(body.review.body).toBe("Still thinking about it.");
  });

  test("an edit updates the same review", async () => {
    const { entry, editEntry } = await createEntry(server, { review });

    const { body } = await editEntry(1, { review: { body: "Less so now.", spoiler: true } });

    expect(body).toMatchObject({
      reviewId: entry.reviewId,
      review: { body: "Less so now.", spoiler: true },
    });
  });

  test("removing the review turns its feed item back into a log", async () => {
    const { user, editEntry } = await createEntry(server, { review });

    await editEntry(1, { review: null });

    expect(await listFeedVerbs(user)).toEqual(["logged"]);
  });

  test("deleting an entry deletes its review and its feed item", async () => {
    const { user, deleteEntry } = await createEntry(server, { review });

    await deleteEntry(1);

    expect([await listReviewBodies(user), await listFeedVerbs(user)]).toEqual([[], []]);
  });
});

describe("watchlist", () => {
  test("logging removes the movie", async () => {
    const [user, movie] = [await createUser(server), await createMovie(server)];
    await addToWatchlist(user, movie);

    await postEntry(user, movie);

    expect(await listWatchlist(user)).toEqual([]);
  });

  test("editing an entry keeps a movie that was added for a rewatch", async () => {
    const { user, movie, editEntry } = await createEntry(server);
    await addToWatchlist(user, movie);

    await editEntry(1, { rating: 5 });

    expect(await listWatchlist(user)).toEqual([movie.id]);
  });
});

describe("account", () => {
  test("exports entries, ratings and watched marks", async () => {
    const { user, movie } = await createEntry(server, { rating: 4, location: { label: "Home" } });
    await user.put(`/movies/${movie.id}/watched`, { watched: true });

    expect(await journalFeature.exportUserData(server.database, user.id)).toMatchObject({
      journal: [{ location: { label: "Home" } }],
      ratings: [{ title: movie.title, rating: 4 }],
      watched: [{ title: movie.title }],
    });
  });

  test("deletion leaves nothing to export", async () => {
    const { user, movie } = await createEntry(server, { rating: 4 });
    await user.put(`/movies/${movie.id}/watched`, { watched: true });

    await user.delete("/me");

    expect(await journalFeature.exportUserData(server.database, user.id)).toEqual({
      journal: [],
      ratings: [],
      watched: [],
    });
  });
});
