import { describe, expect, test } from "vitest";

import {
  buildListLines,
  buildZip,
  DIARY_HEADER,
  encodeContent,
  FILMS_HEADER,
  IMDB_RATINGS_HEADER,
  PROFILE_HEADER,
  REVIEWS_HEADER,
} from "#test/factories/imports";

import { parseUpload } from "./parse-upload";

const DIARY_LINES = [DIARY_HEADER, "2021-06-03,Heat,1995,https://boxd.it/e1,4,,,2021-05-30"];
const FILM_LINES = [FILMS_HEADER, "2021-06-03,Heat,1995,https://boxd.it/f1"];

function parseFile(path, content) {
  return parseUpload({ path, bytes: encodeContent(content) });
}

async function parseZip(contentsByPath) {
  return parseFile("export.zip", await buildZip(contentsByPath));
}

describe("a Letterboxd zip", () => {
  test.each([
    ["deleted/diary.csv", DIARY_LINES, "deleted_at_source"],
    ["export/deleted/diary.csv", DIARY_LINES, "deleted_at_source"],
    ["orphaned/diary.csv", DIARY_LINES, "orphaned_at_source"],
    ["likes/films.csv", FILM_LINES, "like"],
    ["likes/reviews.csv", ["Date,Content", "2021-06-03,https://boxd.it/r1"], "like"],
    ["comments.csv", ["Date,Content,Comment", "2021-06-03,https://boxd.it/r1,Yes"], "comment"],
    ["budget.csv", ["Item,Cost", "Popcorn,5"], "unrecognized_file"],
  ])("skips the rows of %s", async (path, lines, skipReason) => {
    expect(await parseZip({ [path]: lines })).toMatchObject([{ filePath: path, skipReason }]);
  });

  test("skips a deleted list and its films", async () => {
    const rows = await parseZip({
      "deleted/lists/old.csv": buildListLines("Old", "1,Heat,1995,https://boxd.it/f1,"),
    });

    expect(rows).toMatchObject([
      { title: "Old", skipReason: "deleted_at_source" },
      { title: "Heat", skipReason: "deleted_at_source" },
    ]);
  });

  test("is read inside a directory, without the files that macOS adds", async () => {
    const rows = await parseZip({
      "My export/diary.csv": DIARY_LINES,
      "__MACOSX/My export/._diary.csv": "\0\x05\x16\x07",
    });

    expect(rows).toMatchObject([{ kind: "entry", title: "Heat" }]);
  });

  test("names a favorite through another file's row with its URI", async () => {
    const rows = await parseZip({
      "profile.csv": [PROFILE_HEADER, "2019-01-01,sam,sam@example.test,,https://boxd.it/f1"],
      "watched.csv": FILM_LINES,
    });

    expect(rows[0]).toMatchObject({ kind: "favorite", title: "Heat", year: 1995 });
  });

  test("reads a list whose file has the name of another kind", async () => {
    const rows = await parseZip({ "lists/diary.csv": buildListLines("Diary") });

    expect(rows).toMatchObject([{ kind: "list", title: "Diary" }]);
  });
});

describe("a file with the header of watched.csv", () => {
  test.each([
    ["watched.csv", "watched"],
    ["Watchlist (1).CSV", "watchlist"],
    ["Film diary - watchlist.csv", "watchlist"],
    ["Watchlist and more - watched.csv", "watched"],
  ])("is identified by the name %s", async (path, kind) => {
    expect(await parseFile(path, FILM_LINES)).toMatchObject([{ kind }]);
  });

  test("is refused under another name", async () => {
    await expect(parseFile("films.csv", FILM_LINES)).rejects.toThrow(
      "Rename it watched.csv or watchlist.csv",
    );
  });
});

describe("a diary", () => {
  test("of 2017 has no Rewatch column", async () => {
    const rows = await parseFile("diary.csv", [
      "Date,Name,Year,Letterboxd URI,Rating,Tags,Watched Date",
      "2017-01-02,1922,2017,https://letterboxd.com/sam/film/1922/1/,3,,2017-01-01",
    ]);

    expect(rows).toMatchObject([{ title: "1922", watchedOn: "2017-01-01", rewatch: false }]);
  });

  test.each([
    ["2021-06-03,Heat,1995,,4,,,last week", "invalid_date"],
    ["2021-06-03,Heat,1995,,4,,,2021-02-30", "invalid_date"],
    ["2021-06-03,Heat,1995,,4,,,2999-01-01", "future_date"],
    ["Total,,1995,,4,,,", "missing_title"],
    ["2021-06-03,Paris, Texas,1984,,4,,,2021-05-30", "extra_cells"],
  ])("skips the row %s", async (line, skipReason) => {
    expect(await parseFile("diary.csv", [DIARY_HEADER, line])).toMatchObject([{ skipReason }]);
  });

  test("keeps a row with no watch date as a watched film", async () => {
    const rows = await parseFile("diary.csv", [DIARY_HEADER, "2021-06-03,Heat,1995,,,,,"]);

    expect(rows).toMatchObject([{ kind: "watched", warning: "missing_watch_date" }]);
  });

  test("is refused without its Watched Date column", async () => {
    await expect(parseFile("diary.csv", FILM_LINES)).rejects.toThrow("has no Watched Date column");
  });
});

test.each([
  ["<i>Heat</i> is <b>great</b>", "Heat is great"],
  ["One\r\n\r\nTwo<br>Three", "One\n\nTwo\nThree"],
  ['<a href=""https://example.test/"">Essay</a>', "Essay (https://example.test/)"],
  ["<blockquote>Action</blockquote>Yes", "> Action\n\nYes"],
  ["I <3 it <sigh> 1 < 2 &amp; 🎬", "I <3 it <sigh> 1 < 2 & 🎬"],
  ['A ""quote"" and\u00A0a space', 'A "quote" and\u00A0a space'],
])("converts the review %j to text", async (cell, body) => {
  const rows = await parseFile("reviews.csv", [
    REVIEWS_HEADER,
    `2021-06-03,Heat,1995,https://boxd.it/e1,,,"${cell}",,2021-05-30`,
  ]);

  expect(rows[0].review).toEqual({ body });
});

describe("a list", () => {
  test("has a preamble with an empty first line and a description of several lines", async () => {
    const rows = await parseFile("heists.csv", [
      "",
      "Date,Name,Tags,URL,Description",
      '2022-01-01,Heists,,https://boxd.it/l1,"<b>One</b>\n\nTwo"',
      "",
      "Position,Name,Year,URL,Description",
      "1,Heat,1995,https://boxd.it/f1,",
    ]);

    expect(rows).toMatchObject([
      { kind: "list", title: "Heists", list: { description: "One\n\nTwo" } },
      { kind: "list_item", title: "Heat", year: 1995, listItem: { position: 1 } },
    ]);
  });

  test("warns that an item's note is omitted", async () => {
    const rows = await parseFile("heists.csv", buildListLines("Heists", "1,Heat,1995,,The best"));

    expect(rows[1].warning).toBe("omitted_note");
  });
});

describe("an IMDb file", () => {
  test("has ratings out of 10 and no viewings", async () => {
    const [row] = await parseFile("a1b2.csv", [
      IMDB_RATINGS_HEADER,
      "tt10113277,9,2024-01-05,Heat,Movie,1995",
    ]);

    expect(row).toMatchObject({
      kind: "rating",
      imdbId: "tt10113277",
      rating: 4.5,
      watchedOn: undefined,
    });
  });

  test("is read under the name of a diary", async () => {
    const lines = [IMDB_RATINGS_HEADER, "tt0113277,9,2024-01-05,Heat,Movie,1995"];

    expect(await parseFile("IMDb diary.csv", lines)).toMatchObject([{ kind: "rating" }]);
  });

  test("of 2016 has quoted fields and dates with a weekday", async () => {
    const [row] = await parseFile("WATCHLIST.csv", [
      '"position","const","created","description","Title","Title type","You rated","Year"',
      '"1","tt0113277","Fri Nov  7 09:07:24 2014","","Heat","Feature Film","8","????"',
    ]);

    expect(row).toMatchObject({
      kind: "watchlist",
      recordedAt: "2014-11-07T12:00:00.002Z",
      rating: 4,
      year: undefined,
    });
  });

  async function getSkipReason(titleType) {
    const lines = [IMDB_RATINGS_HEADER, `tt0000001,9,2024-01-05,Name,${titleType},1995`];
    return (await parseFile("ratings.csv", lines))[0].skipReason;
  }

  test.each([
    "TV Series",
    "tvMiniSeries",
    "Mini-Series",
    "Serie TV",
    "tvEpisode",
    "Episodio TV",
    "Video Game",
  ])("skips the type %s", async (titleType) => {
    expect(await getSkipReason(titleType)).toBe("not_a_film");
  });

  test.each(["Film", "tvMovie", "Video", "Corto", "Speciale TV", "Documentary"])(
    "keeps the type %s",
    async (titleType) => {
      expect(await getSkipReason(titleType)).toBeUndefined();
    },
  );
});
