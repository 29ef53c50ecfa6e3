import { beforeAll, beforeEach, describe, expect, test } from "vitest";

import {
  DIARY_HEADER,
  FILMS_HEADER,
  getRating,
  IMDB_RATINGS_HEADER,
  importFile,
  importZip,
  listUnmatchedFilms,
  matchFirstFilm,
} from "#test/factories/imports";
import { listEntries } from "#test/factories/journal";
import { createMovies } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();
let amelie, saltRoad;
let user;

beforeAll(async () => {
  [amelie, saltRoad] = await createMovies(server, [
    { title: "Amélie", year: 2001, imdbId: "tt0211915", originalTitle: "Le Fabuleux Destin" },
    { title: "Salt Road", year: 2018, voteCount: 10 },
    { title: "Salt Road", year: 2022, voteCount: 9000 },
    { title: "Bamako", year: 2006 },
    { title: "Bamako", year: 2006 },
    { title: "Mission: Impossible - Fallout", year: 2018 },
    { title: "Ocean's Eleven", year: 2001 },
    { title: "Spider-Man", year: 2002 },
    { title: "Glass Onion: A Knives Out Mystery", year: 2022 },
    { title: "★", year: 2017 },
    { title: "+", year: 2017 },
  ]);
});
beforeEach(async () => {
  user = await createUser(server);
});

function importViewing(title, year, { watchedOn = "2023-05-30", uri = "" } = {}) {
  const line = `,${title},${year},${uri},,,,${watchedOn}`;
  return importFile(user, "diary.csv", [DIARY_HEADER, line]);
}

async function listCandidates(summary) {
  const [{ candidates }] = await listUnmatchedFilms(user, summary);
  return candidates.map(({ title, year }) => `${title} ${year}`);
}

test.each([
  ["Mission: Impossible –\u00A0Fallout", 2018, "Mission: Impossible - Fallout"],
  ["Ocean’s  Eleven", 2001, "Ocean's Eleven"],
  ["AMELIE", 2001, "Amélie"],
  ["Le Fabuleux Destin", 2001, "Amélie"],
  ["Spiderman", 2002, "Spider-Man"],
  ["★", 2017, "★"],
])("matches %s of %i", async (title, year, catalogTitle) => {
  await importViewing(title, year);

  expect(await listEntries(user)).toMatchObject([{ movie: { title: catalogTitle } }]);
});

test.each([
  ["Bamako", 2006, ["Bamako 2006", "Bamako 2006"]],
  ["Salt Road", 2017, ["Salt Road 2018"]],
  ["Spider-Man", "", ["Spider-Man 2002"]],
  ["Glass Onion", 2022, ["Glass Onion: A Knives Out Mystery 2022"]],
  ["Glass", 2022, []],
  ["♥", 2017, []],
])("asks the user about %s of %j", async (title, year, candidates) => {
  expect(await listCandidates(await importViewing(title, year))).toEqual(candidates);
});

test("recognizes a URI whose title changed since an earlier export", async () => {
  await importViewing("Salt Road", 2018, { uri: "https://boxd.it/e1" });

  const { counts } = await importViewing("Route du sel", 2018, { uri: "https://boxd.it/e1" });

  expect(counts.present).toBe(1);
});

test("lists films with a namesake before those with no candidate", async () => {
  const lines = [FILMS_HEADER, ",Unknown,2000,", ",Salt Road,2017,"];

  const films = await listUnmatchedFilms(user, await importFile(user, "watched.csv", lines));

  expect(films.map((film) => film.title)).toEqual(["Salt Road", "Unknown"]);
});

describe("an IMDb row", () => {
  function importRating(line, encoding = "utf8") {
    const bytes = Buffer.from(`${IMDB_RATINGS_HEADER}\n${line}`, encoding);
    return importFile(user, "ratings.csv", bytes);
  }

  test("matches by id, whatever its title and year", async () => {
    await importRating("tt0211915,8,2020-01-01,Salt Road,Movie,2018");

    expect(await getRating(server, user, amelie)).toBe(4);
  });

  test("matches in a Windows-1252 file", async () => {
    await importRating("tt0211915,8,2020-01-01,Amélie é,Movie,2001", "latin1");

    expect(await getRating(server, user, amelie)).toBe(4);
  });

  test("does not match a namesake that has another id", async () => {
    const { counts } = await importRating("tt9999999,8,2020-01-01,Amélie,Movie,2001");

    expect(counts.unmatched).toBe(1);
  });
});

describe("one choice", () => {
  test("resolves the film's rows in every file", async () => {
    const summary = await importZip(user, {
      "diary.csv": [DIARY_HEADER, ...Array(2).fill(",Salt Road,2017,,,,,2023-05-30")],
      "watchlist.csv": [FILMS_HEADER, ",Salt Road,2017,"],
    });

    await matchFirstFilm(user, summary, saltRoad);

    expect((await user.get(`/imports/${summary.id}`)).body).toMatchObject({
      counts: { imported: 3, present: 0, unmatched: 0, skipped: 0 },
    });
  });

  test("resolves the film in an earlier import", async () => {
    await importViewing("Salt Road", 2017, { watchedOn: "2023-01-01" });

    await matchFirstFilm(user, await importViewing("Salt Road", 2017), saltRoad);

    expect(await listEntries(user)).toHaveLength(2);
  });

  test("resolves the film in a later import", async () => {
    await matchFirstFilm(user, await importViewing("Salt Road", 2017), saltRoad);

    const { counts } = await importViewing("Salt Road", 2017, { watchedOn: "2024-01-01" });

    expect(counts.imported).toBe(1);
  });

  test("does not apply to another user", async () => {
    await matchFirstFilm(user, await importViewing("Salt Road", 2017), saltRoad);
    user = await createUser(server);

    const { counts } = await importViewing("Salt Road", 2017);

    expect(counts.unmatched).toBe(1);
  });

  test("of an unknown movie keeps the rows", async () => {
    const summary = await importViewing("Salt Road", 2017);

    const { status } = await matchFirstFilm(user, summary, { id: crypto.randomUUID() });

    expect(status).toBe(404);
    expect(await listUnmatchedFilms(user, summary)).toHaveLength(1);
  });
});
