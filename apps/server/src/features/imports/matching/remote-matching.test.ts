import { beforeEach, expect, test } from "vitest";

import { importFile, listUnmatchedFilms } from "#test/factories/imports";
import { listEntries } from "#test/factories/journal";
import { createMovie } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { buildTmdbMovie, setUpFakeMovieSources } from "#test/fake-movie-sources";
import { setUpTestServer } from "#test/test-server";

const sources = setUpFakeMovieSources();
const server = setUpTestServer(() => sources.createAdapters());
let user;

beforeEach(async () => {
  user = await createUser(server);
});

function importViewing({ title = "", year = "", imdbId = "", tmdbId = "" }) {
  return importFile(user, "diary.csv", [
    "Title,Year,imdbID,tmdbID,WatchedDate",
    `${title},${year},${imdbId},${tmdbId},2023-05-30`,
  ]);
}

test.each([
  ["Tidewater", { id: 71 }, { title: "Tidewater", year: 2001 }],
  ["Low Sun", { id: 72, imdb_id: "tt0000072" }, { imdbId: "tt0000072" }],
  ["Far Field", { id: 73 }, { tmdbId: 73 }],
])("finds %s on TMDB", async (title, ids, row) => {
  sources.tmdbMovies = [buildTmdbMovie({ title, ...ids })];

  await importViewing(row);

  expect(await listEntries(user)).toMatchObject([{ movie: { title } }]);
});

test("offers TMDB's film of an adjacent year for confirmation", async () => {
  sources.tmdbMovies = [buildTmdbMovie({ title: "Salt Road", release_date: "2018-01-12" })];

  const summary = await importViewing({ title: "Salt Road", year: 2017 });

  expect(await listUnmatchedFilms(user, summary)).toMatchObject([{ candidates: [{ year: 2018 }] }]);
});

test("sends no search for a film in the catalog", async () => {
  await createMovie(server, { title: "Heat", year: 1995 });

  await importViewing({ title: "Heat", year: 1995 });

  expect(sources.listRequests("/tmdb/search")).toEqual([]);
});

test("keeps a row for later when TMDB fails", async () => {
  sources.intercept = () => new Response(null, { status: 401 });

  const { counts } = await importViewing({ title: "Undertow", year: 2001 });

  expect(counts.unmatched).toBe(1);
});
