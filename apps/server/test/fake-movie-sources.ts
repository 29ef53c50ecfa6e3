import { gzipSync } from "node:zlib";

import { Hono } from "hono";
import { beforeEach } from "vitest";

import { createMovieSources } from "#adapters/production-adapters";

import { setUpLoopbackServer } from "./loopback-server";

const TMDB_PAGE_SIZE = 20;
let lastTmdbId = 1000;

/** Returns a movie as TMDB's `/movie/{id}` describes it. */
export function buildTmdbMovie(overrides = {}) {
  const id = ++lastTmdbId;
  return {
    id,
    title: `Movie ${id}`,
    overview: "",
    release_date: "2001-06-01",
    poster_path: null,
    popularity: 5,
    vote_average: 7,
    vote_count: 500,
    imdb_id: null,
    runtime: 100,
    genres: [],
    credits: { cast: [], crew: [] },
    ...overrides,
  };
}

export function buildImdbFile(...rows) {
  const lines = [["tconst", "averageRating", "numVotes"], ...rows].map((row) => row.join("\t"));
  return gzipSync(`${lines.join("\n")}\n`);
}

function buildListRow(movie) {
  return {
    ...movie,
    imdb_id: undefined,
    runtime: undefined,
    genres: undefined,
    credits: undefined,
  };
}

function respondWithPage(http, rows) {
  const page = Number(http.req.query("page") ?? 1);
  if (page > 500) return http.json({ success: false, status_code: 22 }, 400);
  return http.json({
    page,
    results: rows.slice((page - 1) * TMDB_PAGE_SIZE, page * TMDB_PAGE_SIZE).map(buildListRow),
    total_pages: Math.ceil(rows.length / TMDB_PAGE_SIZE),
  });
}

function createTmdbApp(fake) {
  const matchesQuery = (http, text) =>
    text.toLowerCase().includes(http.req.query("query").toLowerCase());
  return new Hono()
    .use(async (http, next) =>
      http.req.header("authorization") === "Bearer tmdb-token"
        ? next()
        : http.json({ success: false, status_code: 7 }, 401),
    )
    .get("/search/movie", (http) => {
      const year = http.req.query("primary_release_year") ?? "";
      const isMatch = (movie) =>
        matchesQuery(http, movie.title) && movie.release_date.startsWith(year);
      return respondWithPage(http, fake.tmdbMovies.filter(isMatch));
    })
    .get("/search/person", (http) =>
      respondWithPage(
        http,
        fake.tmdbPeople.filter(({ name }) => matchesQuery(http, name)),
      ),
    )
    .get("/discover/movie", (http) => {
      const { "primary_release_date.gte": start, "primary_release_date.lte": end } =
        http.req.query();
      const isMatch = ({ release_date: date }) => date >= start && date <= end;
      return respondWithPage(http, fake.tmdbMovies.filter(isMatch));
    })
    .get("/movie/:id", (http) => {
      const movie = fake.tmdbMovies.find(({ id }) => id === Number(http.req.param("id")));
      if (!movie) return http.json({ success: false, status_code: 34 }, 404);
      const hasCredits = http.req.query("append_to_response")?.includes("credits");
      return http.json(hasCredits ? movie : { ...movie, credits: undefined });
    })
    .get("/find/:id", (http) => {
      const movies = fake.tmdbMovies.filter(
        (movie) => movie[http.req.query("external_source")] === http.req.param("id"),
      );
      return http.json({ movie_results: movies.map(buildListRow) });
    })
    .get("/person/:id/movie_credits", (http) =>
      http.json(
        fake.tmdbPeople.find(({ id }) => id === Number(http.req.param("id"))).movie_credits,
      ),
    );
}

function createLetterboxdApp(fake) {
  return new Hono()
    .post("/auth/token", async (http) =>
      (await http.req.text()) === "grant_type=client_credentials&client_id=id&client_secret=secret"
        ? http.json({ access_token: "lb-token", expires_in: fake.letterboxdTokenLifetimeSec })
        : http.json({ error: "invalid_client" }, 400),
    )
    .get("/film/:id", (http) => {
      if (http.req.header("authorization") !== "Bearer lb-token") return http.body(null, 401);
      const film = fake.letterboxdFilms.find(
        ({ tmdbId }) => `tmdb:${tmdbId}` === http.req.param("id"),
      );
      return film ? http.json({ id: "2a9q", rating: film.rating }) : http.body(null, 404);
    });
}

/**
 * Serves TMDB, IMDb and Letterboxd on the loopback interface, from data that each test sets.
 * When `intercept(url)` returns a response, that replaces the normal one.
 */
export function setUpFakeMovieSources() {
  const fake = {
    listRequests: (pathPrefix) =>
      fake.requests.filter((url) => url.pathname.startsWith(pathPrefix)),
    createAdapters: (overrides = {}) =>
      createMovieSources({
        TMDB_API_URL: `${loopback.url}/tmdb`,
        TMDB_API_TOKEN: "tmdb-token",
        TMDB_REQUESTS_PER_SECOND: "10000",
        IMDB_RATINGS_URL: `${loopback.url}/imdb`,
        LETTERBOXD_API_URL: `${loopback.url}/letterboxd`,
        LETTERBOXD_CLIENT_ID: "id",
        LETTERBOXD_CLIENT_SECRET: "secret",
        ...overrides,
      }),
  };
  const loopback = setUpLoopbackServer(
    new Hono()
      .use(async (http, next) => {
        const url = new URL(http.req.url);
        fake.requests.push(url);
        return (await fake.intercept(url)) || next();
      })
      .route("/tmdb", createTmdbApp(fake))
      .route("/letterboxd", createLetterboxdApp(fake))
      .get("/imdb", (http) => http.body(fake.imdbFile)),
  );
  beforeEach(() => {
    Object.assign(fake, {
      requests: [],
      intercept: () => undefined,
      tmdbMovies: [],
      tmdbPeople: [],
      imdbFile: buildImdbFile(["tt0000001", 5.7, 2000]),
      letterboxdFilms: [],
      letterboxdTokenLifetimeSec: 3600,
    });
  });
  return fake;
}
