import { expect, test } from "vitest";

import { createMovie, createMovies } from "#test/factories/movies";
import { buildImdbFile, buildTmdbMovie } from "#test/fake-movie-sources";
import { setUpServerWithMovieSources } from "#test/movie-sources-server";

import { findMovie } from "./movies-queries";
import { refreshFromImdb, refreshMovieScores } from "./score-refresh-service";

const { server, sources } = setUpServerWithMovieSources();

/** Stores the scores 3, 6 and 5. The sources report 4, 7.5 and 7. */
async function createOutdatedMovie(overrides = {}) {
  const scores = { lb: 3, imdb: 6, tmdb: 5 };
  const movie = await createMovie(server, { imdbId: "tt1", scores, ...overrides });
  sources.letterboxdFilms.push({ tmdbId: movie.tmdbId, rating: 4 });
  sources.imdbFile = buildImdbFile(["tt1", 7.5, 900]);
  sources.tmdbMovies.push(buildTmdbMovie({ id: movie.tmdbId, imdb_id: "tt1", vote_average: 7 }));
  return movie;
}

async function refreshMovie(movie, adapterOverrides = {}) {
  await refreshMovieScores({ ...server.context, ...adapterOverrides }, [movie.id]);
  return findMovie(server.database, movie.id);
}

function refuseRequests(pathPrefix) {
  sources.intercept = (url) =>
    url.pathname.startsWith(pathPrefix) && new Response(null, { status: 403 });
}

test("computes the aggregate from all three sources", async () => {
  expect((await refreshMovie(await createOutdatedMovie())).aggregate).toBe(77);
});

test("scores a movie with TMDB alone", async () => {
  const movie = await createOutdatedMovie({ scores: { lb: null, imdb: null, tmdb: null } });

  const refreshed = await refreshMovie(movie, {
    imdbProvider: undefined,
    letterboxdProvider: undefined,
  });

  expect(refreshed.aggregate).toBe(70);
});

test.each([
  ["/letterboxd", { lb: 3, imdb: 7.5, tmdb: 7 }],
  ["/imdb", { lb: 4, imdb: 6, tmdb: 7 }],
  ["/tmdb", { lb: 4, imdb: 7.5, tmdb: 5 }],
])("keeps the previous score when %s fails", async (pathPrefix, expectedScores) => {
  refuseRequests(pathPrefix);

  expect((await refreshMovie(await createOutdatedMovie())).srcScores).toEqual(expectedScores);
});

test("saves nothing from a truncated IMDb download", async () => {
  const movie = await createOutdatedMovie();
  sources.imdbFile = sources.imdbFile.subarray(0, -4);

  expect((await refreshMovie(movie)).srcScores.imdb).toBe(6);
});

test("removes the IMDb score of a movie that the complete file omits", async () => {
  const movie = await createOutdatedMovie();
  sources.imdbFile = buildImdbFile(["tt2", 7.5, 900]);

  expect((await refreshMovie(movie)).srcScores.imdb).toBeNull();
});

test("finds the IMDb score by an id that TMDB supplies in the same refresh", async () => {
  const movie = await createOutdatedMovie({ imdbId: null });

  expect((await refreshMovie(movie)).srcScores.imdb).toBe(7.5);
});

test("updates the IMDb scores of the whole catalog", async () => {
  const movie = await createOutdatedMovie();

  await refreshFromImdb(server.context);

  expect((await findMovie(server.database, movie.id)).srcScores.imdb).toBe(7.5);
});

test("updates the release date", async () => {
  const movie = await createOutdatedMovie();
  sources.tmdbMovies[0].release_date = "2031-02-14";

  expect(await refreshMovie(movie)).toMatchObject({ releaseDate: "2031-02-14", year: 2031 });
});

test("keeps the row and score of a movie that TMDB deleted", async () => {
  const movie = await createOutdatedMovie();
  sources.tmdbMovies = [];

  expect((await refreshMovie(movie)).srcScores.tmdb).toBe(5);
});

test("follows a merged movie to its new TMDB id", async () => {
  const movie = await createOutdatedMovie();
  sources.tmdbMovies[0].id = 77;

  expect(await refreshMovie(movie)).toMatchObject({
    externalIds: { tmdb: 77 },
    srcScores: { tmdb: 7 },
  });
});

test("keeps a merged movie whose successor is already stored", async () => {
  const movie = await createOutdatedMovie();
  await createOutdatedMovie();
  sources.tmdbMovies.shift();

  expect((await refreshMovie(movie)).externalIds.tmdb).toBe(movie.tmdbId);
});

test("keeps the id of a filmmaker first known by name alone", async () => {
  const movie = await createOutdatedMovie({ credits: [{ name: "Kadri Sepp", role: "director" }] });
  const [{ id }] = (await findMovie(server.database, movie.id)).credits;
  sources.tmdbMovies[0].credits.crew = [
    { id: 5, name: "Kadri Sepp", job: "Director", profile_path: "/k.jpg" },
  ];

  expect((await refreshMovie(movie)).credits).toMatchObject([
    { id, photoUrl: "https://image.tmdb.org/t/p/w185/k.jpg" },
  ]);
});

test("updates the other movies when one fails", async () => {
  const [failingMovie, movie] = [await createOutdatedMovie(), await createOutdatedMovie()];
  refuseRequests(`/tmdb/movie/${failingMovie.tmdbId}`);

  await refreshMovieScores(server.context, [failingMovie.id, movie.id]);

  expect((await findMovie(server.database, movie.id)).aggregate).toBe(77);
});

test("requests a repeated movie once from each source", async () => {
  const { id } = await createOutdatedMovie();

  await refreshMovieScores(server.context, [id, id]);

  const pathPrefixes = ["/tmdb", "/imdb", "/letterboxd/film"];
  expect(pathPrefixes.map((prefix) => sources.listRequests(prefix).length)).toEqual([1, 1, 1]);
});

test("stops calling a source after a whole batch of 100 fails", async () => {
  const movies = await createMovies(
    server,
    Array.from({ length: 150 }, () => ({})),
  );
  refuseRequests("/tmdb");

  await refreshMovieScores(
    { ...server.context, letterboxdProvider: undefined },
    movies.map(({ id }) => id),
  );

  expect(sources.listRequests("/tmdb")).toHaveLength(100);
});
