import * as fc from "fast-check";
import { beforeAll, expect, test } from "vitest";

import { downloadExport, importFile, readZip } from "#test/factories/imports";
import { listEntries, postEntry } from "#test/factories/journal";
import { createMovies } from "#test/factories/movies";
import { createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const MOVIE_FIELDS = [
  { title: "Bamako", year: 2006 },
  { title: "Bamako", year: 2006 },
  { title: '=Paris, "Texas"', year: null, releaseDate: null },
  { title: "★", imdbId: "tt0000001" },
];
const SPECIAL_CHARACTERS = Array.from("=+-@＝'\",;\\\t\n\r <>&\u00A0é🎬");
const SPECIAL_TOKENS = [...SPECIAL_CHARACTERS, "\r\n", "<i>", "<br>", "&amp;", "&#61;"];

const reviewBodyArbitrary = fc
  .array(
    fc.oneof(fc.constantFrom(...SPECIAL_TOKENS), fc.string({ unit: "grapheme", maxLength: 3 })),
  )
  .map((tokens) => tokens.join("").trim())
  .filter(Boolean);

const entryArbitrary = fc.record({
  movieIndex: fc.nat(MOVIE_FIELDS.length - 1),
  watchedOn: fc.constantFrom("1900-01-01", "2020-02-29", "2024-01-02"),
  rating: fc.option(fc.integer({ min: 1, max: 10 }).map((halfStars) => halfStars / 2)),
  rewatch: fc.boolean(),
  review: fc.option(fc.record({ body: reviewBodyArbitrary })),
});

const server = setUpTestServer();
let movies;

beforeAll(async () => {
  movies = await createMovies(server, MOVIE_FIELDS);
});

async function listDiary(user) {
  return (await listEntries(user)).map(({ movieId, watchedOn, rating, rewatch, review }) => ({
    movieId,
    watchedOn,
    rating,
    rewatch,
    body: review?.body,
  }));
}

test("any diary is unchanged by exporting its CSV and importing that", async () => {
  const diaryArbitrary = fc.array(entryArbitrary, { minLength: 1, maxLength: 12 });
  const property = fc.asyncProperty(diaryArbitrary, async (entries) => {
    const [source, target] = await createUsers(server, 2);
    for (const { movieIndex, ...fields } of entries) {
      await postEntry(source, movies[movieIndex], fields);
    }
    const files = await readZip(await downloadExport(server, source));

    const { counts } = await importFile(target, "diary.csv", files["diary.csv"]);

    expect(counts.imported).toBe(entries.length);
    expect(await listDiary(target)).toEqual(await listDiary(source));
  });
  await fc.assert(property, { seed: 8, numRuns: 20 });
});
