import { beforeEach, expect, test } from "vitest";

import { buildLeagueSetup } from "#test/factories/leagues";
import { createMovie } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { buildTmdbMovie } from "#test/fake-movie-sources";
import { setUpServerWithMovieSources } from "#test/movie-sources-server";

import { syncDueMovies, syncDueReleaseYear } from "./catalog-sync-service";
import { findMovie } from "./movies-queries";

const { server, sources } = setUpServerWithMovieSources();
const currentYear = new Date().getUTCFullYear();

beforeEach(async () => {
  await server.database.query("delete from leagues; delete from movies");
});

async function syncReleaseYears(runCount) {
  for (let run = 0; run < runCount; run++) await syncDueReleaseYear(server.context);
}

async function listStoredTitles() {
  const { rows } = await server.database.query("select title from movies order by release_date");
  return rows.map(({ title }) => title);
}

async function syncMoviesAnHourLater() {
  await server.database.query("update movies set sync_due_at = sync_due_at - interval '1 hour'");
  await syncDueMovies(server.context);
}

test("saves the releases of the current and the next year", async () => {
  sources.tmdbMovies = ["Last", "Current", "Next", "Later"].map((title, index) =>
    buildTmdbMovie({ title, release_date: `${currentYear - 1 + index}-06-01` }),
  );

  await syncReleaseYears(4);

  expect(await listStoredTitles()).toEqual(["Current", "Next"]);
});

test("saves the releases of a league's window", async () => {
  sources.tmdbMovies = [
    buildTmdbMovie({ title: "Outside", release_date: "1998-06-01" }),
    buildTmdbMovie({ title: "Autumn", release_date: "1999-11-01" }),
    buildTmdbMovie({ title: "Winter", release_date: "2000-02-01" }),
  ];
  const commissioner = await createUser(server);
  await commissioner.post(
    "/leagues",
    buildLeagueSetup({ windowStart: "1999-10-01", windowEnd: "2000-03-31" }),
  );

  await syncReleaseYears(5);

  expect(await listStoredTitles()).toEqual(["Autumn", "Winter"]);
});

test("lists a year once until it is due again", async () => {
  await syncReleaseYears(5);

  expect(sources.listRequests("/tmdb/discover")).toHaveLength(2);
});

test("moves on to the next year after one fails", async () => {
  sources.tmdbMovies = [
    buildTmdbMovie({ title: "Next", release_date: `${currentYear + 1}-06-01` }),
  ];
  sources.intercept = (url) =>
    url.search.includes(`${currentYear}-`) && new Response(null, { status: 400 });

  await expect(syncReleaseYears(1)).rejects.toThrow("status 400");
  await syncReleaseYears(1);

  expect(await listStoredTitles()).toEqual(["Next"]);
});

test("saves once a movie that two pages list", async () => {
  const movie = buildTmdbMovie({ title: "Moth", release_date: `${currentYear}-06-01` });
  sources.tmdbMovies = Array.from({ length: 45 }, () => movie);

  await syncReleaseYears(1);

  expect(await listStoredTitles()).toEqual(["Moth"]);
});

test("keeps the details and other scores that a listed row lacks", async () => {
  const movie = await createMovie(server, {
    imdbId: "tt1",
    genres: ["Drama"],
    scores: { lb: 4, imdb: 7.5, tmdb: 5 },
    credits: [{ name: "Kadri Sepp", role: "director" }],
  });
  sources.tmdbMovies = [buildTmdbMovie({ id: movie.tmdbId, release_date: `${currentYear}-06-01` })];

  await syncReleaseYears(1);

  expect(await findMovie(server.database, movie.id)).toMatchObject({
    externalIds: { imdb: "tt1" },
    runtimeMin: 120,
    genres: ["Drama"],
    directorNames: ["Kadri Sepp"],
    credits: [{ name: "Kadri Sepp" }],
    srcScores: { lb: 4, imdb: 7.5, tmdb: 7 },
  });
});

test("fetches a movie's details once until it is due again", async () => {
  sources.tmdbMovies = [buildTmdbMovie({ id: (await createMovie(server)).tmdbId })];

  await syncDueMovies(server.context);
  await syncMoviesAnHourLater();

  expect(sources.listRequests("/tmdb/movie")).toHaveLength(1);
});

test("fetches a movie's details again within an hour of a failure", async () => {
  await createMovie(server);
  sources.intercept = () => new Response(null, { status: 401 });

  await syncDueMovies(server.context);
  await syncMoviesAnHourLater();

  expect(sources.listRequests("/tmdb/movie")).toHaveLength(2);
});
