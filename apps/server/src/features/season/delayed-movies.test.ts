import { beforeEach, expect, test } from "vitest";

import { listNotificationTitles } from "#test/collections";
import {
  createAcceptedTrade,
  createSeason,
  getHome,
  getOwnerIds,
  setReleaseDate,
} from "#test/factories/seasons";
import { setUpTestServer } from "#test/test-server";

import { refreshSeasonScores } from "./daily-refresh-service";

const server = setUpTestServer();
const UNAVAILABLE_MESSAGE = "Choose an undrafted film that comes out later this season";
let season, manager, otherManager, delayedMovie, undraftedMovie;

beforeEach(async () => {
  season = await createSeason(server);
  [manager, otherManager] = season.guests;
  delayedMovie = manager.movies[0];
  undraftedMovie = season.movies[20];
  await setReleaseDate(server, delayedMovie, "2999-01-01");
});

function postReplacement(user, movie, replacement) {
  return user.post(`${season.path}/replacements`, {
    movieId: movie.id,
    replacementId: replacement.id,
  });
}

async function listDelayedMovieIds() {
  const { rosterEntries } = await getHome(season);
  return rosterEntries.filter((entry) => entry.isDelayed).map((entry) => entry.movie.id);
}

test.each(["2999-01-01", null])(
  "marks a movie whose release date became %s as delayed",
  async (releaseDate) => {
    await setReleaseDate(server, delayedMovie, releaseDate);

    expect(await listDelayedMovieIds()).toEqual([delayedMovie.id]);
  },
);

test("clears the mark when the movie returns to the window's last day", async () => {
  await setReleaseDate(server, delayedMovie, season.league.windowEnd);

  expect(await listDelayedMovieIds()).toEqual([]);
});

test("tells the manager about a delay once", async () => {
  await refreshSeasonScores(server.context);
  await refreshSeasonScores(server.context);

  expect(await listNotificationTitles(manager, "delayed_movie")).toEqual([
    `${delayedMovie.title} is delayed`,
  ]);
});

test("puts the replacement on the roster in place of the delayed movie", async () => {
  await postReplacement(manager, delayedMovie, undraftedMovie);

  const ownerIds = await getOwnerIds(season);
  expect(ownerIds[undraftedMovie.id]).toBe(manager.id);
  expect(ownerIds[delayedMovie.id]).toBeUndefined();
});

test("logs the delay and the replacement", async () => {
  await refreshSeasonScores(server.context);
  await postReplacement(manager, delayedMovie, undraftedMovie);

  expect((await getHome(season)).activity.items).toMatchObject([
    {
      event: {
        kind: "replacement",
        movie: { id: undraftedMovie.id },
        replacedTitle: delayedMovie.title,
      },
    },
    { event: { kind: "delay", movie: { id: delayedMovie.id } } },
  ]);
});

test("gives a replacement to exactly one of two simultaneous requests", async () => {
  await setReleaseDate(server, otherManager.movies[0], null);

  const responses = await Promise.all([
    postReplacement(manager, delayedMovie, undraftedMovie),
    postReplacement(otherManager, otherManager.movies[0], undraftedMovie),
  ]);

  expect(new Set(responses.map((response) => response.status))).toEqual(new Set([204, 409]));
});

test("refuses a replacement that was released today", async () => {
  await server.database.query("update leagues set window_start = '2000-01-01' where id = $1", [
    season.league.id,
  ]);
  await setReleaseDate(server, undraftedMovie, "today");

  expect((await postReplacement(manager, delayedMovie, undraftedMovie)).body.error).toBe(
    UNAVAILABLE_MESSAGE,
  );
});

test("refuses a replacement outside the window", async () => {
  await setReleaseDate(server, undraftedMovie, "2999-01-01");

  expect((await postReplacement(manager, delayedMovie, undraftedMovie)).body.error).toBe(
    UNAVAILABLE_MESSAGE,
  );
});

test("refuses to replace a movie that is not delayed", async () => {
  expect((await postReplacement(manager, manager.movies[1], undraftedMovie)).body.error).toBe(
    "Only a delayed film can be replaced",
  );
});

test("refuses to replace another manager's movie", async () => {
  expect((await postReplacement(otherManager, delayedMovie, undraftedMovie)).body.error).toBe(
    "That film isn't on your roster",
  );
});

test("refuses to replace a movie in a trade that can still be vetoed", async () => {
  await createAcceptedTrade(season, manager, otherManager);

  expect((await postReplacement(otherManager, delayedMovie, undraftedMovie)).body.error).toBe(
    "That film is in a trade that can still be vetoed",
  );
});

test("offers the undrafted movies as replacements", async () => {
  const { body } = await manager.get(`${season.path}/replacements`);

  expect(body.items.map((movie) => movie.id)).toEqual(
    season.movies.slice(20).map((movie) => movie.id),
  );
});
