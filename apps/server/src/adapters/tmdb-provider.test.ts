import { expect, test, vi } from "vitest";

import { buildTmdbMovie, setUpFakeMovieSources } from "#test/fake-movie-sources";

const sources = setUpFakeMovieSources();
const createProvider = (environment = {}) => sources.createAdapters(environment).movieProvider;

function findMovie(overrides = {}) {
  sources.tmdbMovies = [buildTmdbMovie({ id: 603, ...overrides })];
  return createProvider().findMovie(603);
}

function buildReleases(count, releaseDate) {
  return Array.from({ length: count }, () => buildTmdbMovie({ release_date: releaseDate }));
}

async function countReleases(startDate, endDate) {
  let count = 0;
  for await (const batch of createProvider().listReleases(startDate, endDate))
    count += batch.length;
  return count;
}

test("reads a movie with its directors and cast", async () => {
  const movie = await findMovie({
    title: "Salt Road",
    original_title: "Camino de sal",
    overview: "Two brothers cross a desert.",
    poster_path: "/poster.jpg",
    imdb_id: "tt0000603",
    genres: [{ id: 18, name: "Drama" }],
    credits: {
      cast: [{ id: 3, name: "Rosa Quintero", profile_path: "/rosa.jpg" }],
      crew: [
        { id: 1, name: "Kadri Sepp", job: "Editor", profile_path: null },
        { id: 2, name: "Ines Carvalho", job: "Director", profile_path: null },
      ],
    },
  });

  expect(movie).toEqual({
    tmdbId: 603,
    imdbId: "tt0000603",
    title: "Salt Road",
    originalTitle: "Camino de sal",
    synopsis: "Two brothers cross a desert.",
    releaseDate: "2001-06-01",
    runtimeMin: 100,
    posterUrl: "https://image.tmdb.org/t/p/w342/poster.jpg",
    genres: ["Drama"],
    popularity: 5,
    score: 7,
    voteCount: 500,
    credits: [
      { tmdbId: 2, name: "Ines Carvalho", role: "director", photoUrl: null },
      {
        tmdbId: 3,
        name: "Rosa Quintero",
        role: "actor",
        photoUrl: "https://image.tmdb.org/t/p/w185/rosa.jpg",
      },
    ],
  });
});

test.each([
  [{ release_date: "" }, "releaseDate"],
  [{ runtime: 0 }, "runtimeMin"],
  [{ imdb_id: "" }, "imdbId"],
  [{ poster_path: null }, "posterUrl"],
  [{ vote_average: 0, vote_count: 0 }, "score"],
  [{ vote_average: 10, vote_count: 3 }, "score"],
])("reads %j as a null %s", async (fields, property) => {
  expect(await findMovie(fields)).toHaveProperty(property, null);
});

test("removes a NUL character, which PostgreSQL cannot store", async () => {
  expect((await findMovie({ title: "Salt\0 Road" })).title).toBe("Salt Road");
});

test("rejects a movie with no vote fields rather than reporting no score", async () => {
  await expect(findMovie({ vote_average: undefined })).rejects.toThrow("vote_average");
});

test("resolves with undefined for a deleted id", async () => {
  expect(await createProvider().findMovie(404)).toBeUndefined();
});

test.each([
  [429, {}],
  [429, { "retry-after": "1" }],
  [503, {}],
])("retries status %i with headers %j", async (status, headers) => {
  sources.intercept = vi.fn().mockReturnValueOnce(new Response(null, { status, headers }));

  expect((await findMovie()).tmdbId).toBe(603);
});

test("gives up after four attempts", async () => {
  sources.intercept = () => new Response(null, { status: 429 });

  await expect(findMovie()).rejects.toThrow("status 429");
  expect(sources.requests).toHaveLength(4);
});

test("does not retry a refused token", async () => {
  const provider = createProvider({ TMDB_API_TOKEN: "revoked" });

  await expect(provider.findMovie(603)).rejects.toThrow("status 401");
  expect(sources.requests).toHaveLength(1);
});

test("sends a user's search before queued background requests", async () => {
  const provider = createProvider({ TMDB_REQUESTS_PER_SECOND: "1" });

  await Promise.all([
    provider.findMovie(1),
    provider.findMovie(2),
    provider.searchMovies({ title: "salt" }, new AbortController().signal),
  ]);

  expect(sources.requests.map((url) => url.pathname)).toEqual([
    "/tmdb/movie/1",
    "/tmdb/search/movie",
    "/tmdb/movie/2",
  ]);
});

test("lists every page of a window, both end dates included", async () => {
  sources.tmdbMovies = ["2025-12-31", "2026-01-01", "2026-12-31", "2027-01-01"].flatMap((date) =>
    buildReleases(70, date),
  );

  expect(await countReleases("2026-01-01", "2026-12-31")).toBe(140);
});

test("lists nothing for a window with no releases", async () => {
  expect(await countReleases("2040-01-01", "2040-12-31")).toBe(0);
});

test("splits a window that has more than 500 pages", async () => {
  sources.tmdbMovies = ["2026-01-01", "2026-01-02", "2026-01-03", "2026-01-04"].flatMap((date) =>
    buildReleases(2510, date),
  );

  expect(await countReleases("2026-01-01", "2026-01-04")).toBe(10_040);
});

test("stops at page 500 of a single day", async () => {
  sources.tmdbMovies = buildReleases(10_001, "2026-01-01");

  expect(await countReleases("2026-01-01", "2026-01-01")).toBe(10_000);
});

test("searches by title within a year", async () => {
  sources.tmdbMovies = [
    buildTmdbMovie({ id: 1, title: "Salt & Road", release_date: "2018-03-01" }),
    buildTmdbMovie({ id: 2, title: "Salt & Road", release_date: "2022-03-01" }),
  ];

  const movies = await createProvider().searchMovies({ title: "Salt & Road", year: 2018 });

  expect(movies).toMatchObject([{ tmdbId: 1 }]);
});

test("omits a deleted movie and other crew jobs from a filmography", async () => {
  const crew = [
    buildTmdbMovie({ title: "Directed", job: "Director" }),
    buildTmdbMovie({ title: "Produced", job: "Producer" }),
    { id: 9, title: "Deleted", job: "Director" },
  ];
  sources.tmdbPeople = [{ id: 2, movie_credits: { cast: [], crew } }];

  expect(await createProvider().listFilmography(2)).toMatchObject([
    { movie: { title: "Directed" } },
  ]);
});
