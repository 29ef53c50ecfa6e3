import { describe, expect, test } from "vitest";

import { getEditTime } from "#test/edit-times";
import { createEntry, listEntries, postEntry } from "#test/factories/journal";
import { createMovie, createMovies } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

import { getViewerMovieState } from "./viewer-state-queries";

const server = setUpTestServer();

function rateMovie({ user, movie }, minute, rating) {
  return user.put(`/movies/${movie.id}/rating`, { rating, editedAt: getEditTime(minute) });
}

async function getRating({ user, movie }) {
  return (await getViewerMovieState(server.database, user.id, movie.id)).rating;
}

describe("ratings", () => {
  async function createRating() {
    const fixture = { user: await createUser(server), movie: await createMovie(server) };
    await rateMovie(fixture, 0, 3.5);
    return fixture;
  }

  async function countFeedItems({ user }) {
    return (await server.database.query("select from feed_items where actor_id = $1", [user.id]))
      .rowCount;
  }

  test("Rate needs no journal entry", async () => {
    const fixture = await createRating();

    expect(await getRating(fixture)).toBe(3.5);
    expect(await listEntries(fixture.user)).toEqual([]);
  });

  test("rating a movie twice makes one feed item", async () => {
    const fixture = await createRating();

    await rateMovie(fixture, 1, 4);

    expect(await countFeedItems(fixture)).toBe(1);
  });

  test("clearing a rating deletes its feed item", async () => {
    const fixture = await createRating();

    await rateMovie(fixture, 1, null);

    expect(await countFeedItems(fixture)).toBe(0);
  });

  test("clearing a rating overrides an earlier rated entry", async () => {
    const fixture = await createEntry(server, { rating: 4 });

    await rateMovie(fixture, 1, null);

    expect(await getRating(fixture)).toBeNull();
  });

  test("editing an entry's location does not undo a later Rate action", async () => {
    const fixture = await createEntry(server, { rating: 3 });
    await rateMovie(fixture, 1, 5);

    await fixture.editEntry(2, {
      rating: 3,
      ratedAt: fixture.entry.ratedAt,
      location: { label: "Home" },
    });

    expect(await getRating(fixture)).toBe(5);
  });

  test("deleting the latest entry restores the rating of the one before", async () => {
    const fixture = await createEntry(server, { rating: 2 });
    await postEntry(fixture.user, fixture.movie, { watchedOn: "2020-01-01", rating: 4 });

    await fixture.deleteEntry(1);

    expect(await getRating(fixture)).toBe(4);
  });
});

describe("stats", () => {
  /** Heat is logged in 2023 and 2024, Thief in 2024, Flow only rated and Up only marked. */
  async function createHistory() {
    const user = await createUser(server);
    const credits = [{ name: "Michael Mann", role: "director" }];
    const [heat, thief, flow, up] = await createMovies(server, [
      {
        title: "Heat",
        releaseDate: "1995-12-15",
        runtimeMin: 180,
        genres: ["Crime", "Drama"],
        credits,
      },
      { title: "Thief", releaseDate: "1981-03-27", runtimeMin: 120, genres: ["Crime"], credits },
      { title: "Flow", releaseDate: "2024-08-29", runtimeMin: 60 },
      { title: "Up", releaseDate: null, runtimeMin: null },
    ]);
    await postEntry(user, heat, { watchedOn: "2023-12-31", rating: 4 });
    await postEntry(user, heat, { watchedOn: "2024-01-01", rating: 5 });
    await postEntry(user, thief, { watchedOn: "2024-01-20", rating: 4 });
    await user.put(`/movies/${flow.id}/rating`, { rating: 1.5 });
    await user.put(`/movies/${up.id}/watched`, { watched: true });
    return user;
  }

  test("films counts distinct watched movies, and hours counts every viewing", async () => {
    const { body } = await (await createHistory()).get("/journal/stats");

    expect(body).toMatchObject({ filmCount: 4, hours: 9, averageRating: 3.5 });
  });

  test("a year covers only the movies logged in it", async () => {
    const { body } = await (await createHistory()).get("/journal/stats?year=2024");

    expect(body).toMatchObject({
      filmCount: 2,
      hours: 5,
      ratings: [
        { rating: 4, count: 1 },
        { rating: 5, count: 1 },
      ],
      genres: [
        { name: "Crime", count: 2 },
        { name: "Drama", count: 1 },
      ],
      directors: [{ name: "Michael Mann", count: 2 }],
      decades: [
        { decade: 1990, count: 1 },
        { decade: 1980, count: 1 },
      ],
    });
  });

  test("counts the viewings of each month", async () => {
    const { body } = await (await createHistory()).get("/journal/stats");

    expect(body.months).toEqual([
      { month: "2023-12", count: 1 },
      { month: "2024-01", count: 2 },
    ]);
  });

  test("a removed watched mark no longer counts", async () => {
    const [user, movie] = [await createUser(server), await createMovie(server)];
    await user.put(`/movies/${movie.id}/watched`, { watched: true, editedAt: getEditTime(0) });

    await user.put(`/movies/${movie.id}/watched`, { watched: false, editedAt: getEditTime(1) });

    expect((await user.get("/journal/stats")).body).toMatchObject({
      filmCount: 0,
      averageRating: null,
    });
  });

  test("lists every watched movie, the best rated first", async () => {
    const { body } = await (await createHistory()).get("/journal/movies");

    expect(body.items.map(({ movie }) => movie.title)).toEqual(["Heat", "Thief", "Flow", "Up"]);
  });
});
