import { beforeAll, expect, test } from "vitest";

import { createMovie } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { buildTmdbMovie } from "#test/fake-movie-sources";
import { setUpServerWithMovieSources } from "#test/movie-sources-server";

import {
  fetchFilmography,
  fetchSearchedFilmmakers,
  findRemoteMovies,
} from "./remote-lookup-service";

const { server, sources } = setUpServerWithMovieSources();
let user;

beforeAll(async () => {
  user = await createUser(server);
  await createMovie(server, { title: "Low Orbit" });
});

async function searchMovies(query) {
  return (await user.get(`/movies?query=${query}`)).body.items;
}

test("finds a movie that the catalog lacks, beside a stored match", async () => {
  await createMovie(server, { title: "Moth Returns" });
  sources.tmdbMovies = [buildTmdbMovie({ title: "Moth" })];

  expect(await searchMovies("moth")).toMatchObject([{ title: "Moth" }, { title: "Moth Returns" }]);
});

test("completes a found movie in the background", async () => {
  const credits = { cast: [], crew: [{ id: 1, name: "Caleb Winslow", job: "Director" }] };
  sources.tmdbMovies = [buildTmdbMovie({ title: "Dead Air", runtime: 94, credits })];

  await expect
    .poll(() => searchMovies("dead air"))
    .toMatchObject([{ runtimeMin: 94, directorNames: ["Caleb Winslow"] }]);
});

test("sends a repeated search to TMDB once", async () => {
  await searchMovies("kite");
  await searchMovies("KITE");

  expect(sources.listRequests("/tmdb/search")).toHaveLength(1);
});

test.each([
  ["never responds", () => new Promise(() => {})],
  ["is down", () => new Response(null, { status: 503 })],
  ["refuses our token", () => new Response(null, { status: 401 })],
])("answers from the catalog when TMDB %s", async (_description, intercept) => {
  sources.intercept = (url) => url.pathname.startsWith("/tmdb/search") && intercept();

  expect(await searchMovies("orbit")).toMatchObject([{ title: "Low Orbit" }]);
});

test("does not wait for TMDB again just after a timeout", async () => {
  sources.intercept = (url) => url.pathname.startsWith("/tmdb/search") && new Promise(() => {});

  await searchMovies("low");
  await searchMovies("orbit");

  expect(sources.listRequests("/tmdb/search")).toHaveLength(1);
});

test("saves a searched filmmaker with their filmography", async () => {
  const crew = [buildTmdbMovie({ title: "Afterimage", job: "Director" })];
  sources.tmdbPeople = [
    {
      id: 2,
      name: "Kadri Sepp",
      known_for_department: "Directing",
      movie_credits: { cast: [], crew },
    },
  ];

  await fetchSearchedFilmmakers(server.context, { query: "sepp" });
  const { rows } = await server.database.query("select id from filmmakers where tmdb_id = 2");
  await fetchFilmography(server.context, rows[0].id);

  const [{ id }] = await searchMovies("afterimage");
  expect((await user.get(`/movies/${id}`)).body.credits).toMatchObject([{ name: "Kadri Sepp" }]);
});

test("finds a remote movie by its IMDb id", async () => {
  sources.tmdbMovies = [buildTmdbMovie({ title: "Overtime", imdb_id: "tt42" }), buildTmdbMovie()];

  expect(await findRemoteMovies(server.context, { imdbId: "tt42" })).toMatchObject([
    { title: "Overtime" },
  ]);
});

test("finds remote movies by title and year", async () => {
  sources.tmdbMovies = ["2018-03-01", "2022-03-01"].map((date) =>
    buildTmdbMovie({ title: "Salt Road", release_date: date }),
  );

  const movies = await findRemoteMovies(server.context, { title: "Salt Road", year: 2018 });

  expect(movies).toMatchObject([{ title: "Salt Road", year: 2018 }]);
});
