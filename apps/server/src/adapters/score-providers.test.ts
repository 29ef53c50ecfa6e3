import { gzipSync } from "node:zlib";

import { describe, expect, test, vi } from "vitest";

import { buildImdbFile, setUpFakeMovieSources } from "#test/fake-movie-sources";

const sources = setUpFakeMovieSources();

describe("IMDb", () => {
  const fetchScores = () => sources.createAdapters().imdbProvider.fetchScores(new Set(["tt1"]));

  test("keeps only the requested ids", async () => {
    sources.imdbFile = buildImdbFile(["tt1", 7.5, 25], ["tt2", 6.1, 900]);

    expect(await fetchScores()).toEqual(new Map([["tt1", 7.5]]));
  });

  test.each([
    ["fewer than 25 votes", ["tt1", 9.9, 24]],
    ["a null rating", ["tt1", "\\N", "\\N"]],
  ])("gives no score for %s", async (_description, row) => {
    sources.imdbFile = buildImdbFile(row);

    expect(await fetchScores()).toEqual(new Map());
  });

  test("rejects a truncated download that held the requested row", async () => {
    const rows = Array.from({ length: 20_000 }, (_, index) => [`tt${index + 1}`, 7.5, 100 + index]);
    sources.imdbFile = buildImdbFile(...rows).subarray(0, 50_000);

    await expect(fetchScores()).rejects.toThrow("unexpected end of file");
  });

  test("rejects a file with no rows", async () => {
    sources.imdbFile = buildImdbFile();

    await expect(fetchScores()).rejects.toThrow("no rows");
  });

  test("rejects a file with other columns", async () => {
    sources.imdbFile = gzipSync("tconst\ttitleType\tprimaryTitle\ntt1\tmovie\tSalt Road\n");

    await expect(fetchScores()).rejects.toThrow("averageRating");
  });

  test("rejects an error status", async () => {
    sources.intercept = () => new Response(null, { status: 403 });

    await expect(fetchScores()).rejects.toThrow("status 403");
  });
});

describe("Letterboxd", () => {
  const createProvider = () => sources.createAdapters().letterboxdProvider;

  test("finds a film's rating by its TMDB id", async () => {
    sources.letterboxdFilms = [{ tmdbId: 603, rating: 4.21 }];

    expect(await createProvider().findFilm(603)).toEqual({ score: 4.21 });
  });

  test("gives no score for a film that too few members have rated", async () => {
    sources.letterboxdFilms = [{ tmdbId: 603 }];

    expect(await createProvider().findFilm(603)).toEqual({ score: null });
  });

  test("resolves with undefined for an unlisted film", async () => {
    expect(await createProvider().findFilm(603)).toBeUndefined();
  });

  test("uses one access token for concurrent and later requests", async () => {
    const provider = createProvider();

    await Promise.all([provider.findFilm(1), provider.findFilm(2)]);
    await provider.findFilm(3);

    expect(sources.listRequests("/letterboxd/auth/token")).toHaveLength(1);
  });

  test("renews an access token that is about to expire", async () => {
    sources.letterboxdTokenLifetimeSec = 30;
    const provider = createProvider();

    await provider.findFilm(1);
    await provider.findFilm(2);

    expect(sources.listRequests("/letterboxd/auth/token")).toHaveLength(2);
  });

  test("recovers from a refused token request", async () => {
    sources.letterboxdFilms = [{ tmdbId: 603, rating: 4 }];
    sources.intercept = vi.fn().mockReturnValueOnce(new Response(null, { status: 400 }));
    const provider = createProvider();

    await expect(provider.findFilm(603)).rejects.toThrow("status 400");

    expect(await provider.findFilm(603)).toEqual({ score: 4 });
  });
});
