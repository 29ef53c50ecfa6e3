import { beforeAll, beforeEach, describe, expect, test } from "vitest";

import {
  DIARY_HEADER,
  FILMS_HEADER,
  importFile,
  importZip,
  listImportRows,
  RATINGS_HEADER,
  REVIEWS_HEADER,
} from "#test/factories/imports";
import { listEntries, postEntry } from "#test/factories/journal";
import { createMovies } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const HEAT_VIEWING = "2021-06-03,Heat,1995,https://boxd.it/e1,4,,,2021-05-30";
const HEAT_REPEAT = "2021-06-03,Heat,1995,https://boxd.it/e2,5,Yes,,2021-05-30";
const HEAT_RATING = [RATINGS_HEADER, "2020-01-01,Heat,1995,https://boxd.it/f1,2.5"];

const server = setUpTestServer();
let heat, alien;
let user;

beforeAll(async () => {
  [heat, alien] = await createMovies(server, [
    { title: "Heat", releaseDate: "1995-12-15" },
    { title: "Alien", releaseDate: "1979-05-25" },
  ]);
});
beforeEach(async () => {
  user = await createUser(server);
});

function importDiary(...lines) {
  return importFile(user, "diary.csv", [DIARY_HEADER, ...lines]);
}

function buildReviewLines(body, watchedOn = "2021-05-30") {
  return [REVIEWS_HEADER, `2021-06-03,Heat,1995,https://boxd.it/e2,5,Yes,${body},,${watchedOn}`];
}

async function listReviewBodies() {
  const { rows } = await server.database.query(
    "select body from reviews where user_id = $1 order by created_at",
    [user.id],
  );
  return rows.map((row) => row.body);
}

describe("diary", () => {
  test("logs an entry on its Watched Date", async () => {
    await importDiary(HEAT_VIEWING);

    expect(await listEntries(user)).toMatchObject([
      { movieId: heat.id, watchedOn: "2021-05-30", rating: 4 },
    ]);
  });

  describe.each([
    ["URIs", ["e1", "e2", "e3"]],
    ["no URIs", ["", "", ""]],
    ["the film's URI", ["f1", "f1", "f1"]],
  ])("three viewings with %s, two of them on one day", (_, [first, second, third]) => {
    const lines = [
      `2021-06-03,Heat,1995,${first},,,,2021-05-30`,
      `2021-06-03,Heat,1995,${second},,,,2021-05-30`,
      `2021-06-03,Heat,1995,${third},,,,2021-06-01`,
    ];

    test("give three entries", async () => {
      await importDiary(...lines);

      expect(await listEntries(user)).toHaveLength(3);
    });

    test("are already present in a second import", async () => {
      await importDiary(...lines);

      const { counts } = await importDiary(...lines);

      expect(counts).toEqual({ imported: 0, present: 3, unmatched: 0, skipped: 0 });
    });
  });

  test("imports every same-day viewing across batches", async () => {
    const { counts } = await importDiary(...Array(501).fill(",Heat,1995,,,,,2021-05-30"));

    expect(counts.imported).toBe(501);
  });

  test("imports a rating of 0 as unrated, and leaves the other rows alone", async () => {
    await importDiary(HEAT_VIEWING, "2021-06-03,Alien,1979,,0,,,2021-05-01");

    expect((await listEntries(user)).map((entry) => entry.rating)).toEqual([4, null]);
  });

  test("warns about a rating of 0", async () => {
    const summary = await importDiary(HEAT_VIEWING, "2021-06-03,Alien,1979,,0,,,2021-05-01");

    expect(await listImportRows(user, summary, "warning")).toMatchObject([
      { title: "Alien", rowNumber: 3, warning: "invalid_rating" },
    ]);
  });

  test("keeps the entry that the user logged for the same film and day", async () => {
    await postEntry(user, heat, { watchedOn: "2021-05-30", rating: 2 });

    await importDiary(HEAT_VIEWING);

    expect(await listEntries(user)).toMatchObject([{ rating: 2 }]);
  });

  test("adds the same-day viewing whose rating the user has not logged", async () => {
    await postEntry(user, heat, { watchedOn: "2021-05-30", rating: 5 });

    await importDiary(HEAT_VIEWING, HEAT_REPEAT);

    expect((await listEntries(user)).map((entry) => entry.rating)).toEqual([5, 4]);
  });

  test("adds another file's viewing that has the same film URI", async () => {
    const header = "LetterboxdURI,Title,Year,WatchedDate";
    await importFile(user, "part-1.csv", [header, "https://boxd.it/f1,Heat,1995,2021-05-30"]);

    await importFile(user, "part-2.csv", [header, "https://boxd.it/f1,Heat,1995,2022-01-01"]);

    expect(await listEntries(user)).toHaveLength(2);
  });

  test("does not repeat an entry whose date the user changed", async () => {
    await importDiary(HEAT_VIEWING);
    const [{ id }] = await listEntries(user);
    await postEntry(user, heat, { id, watchedOn: "2021-05-29" });

    await importDiary(HEAT_VIEWING);

    expect(await listEntries(user)).toMatchObject([{ watchedOn: "2021-05-29" }]);
  });

  test("skips an entry that the user deleted", async () => {
    await importDiary(HEAT_VIEWING);
    await user.delete(`/journal/${(await listEntries(user))[0].id}`);

    const summary = await importDiary(HEAT_VIEWING);

    expect(await listImportRows(user, summary, "skipped")).toMatchObject([
      { skipReason: "removed_by_user" },
    ]);
  });

  test("adds each entry once when two imports run together", async () => {
    await Promise.all([importDiary(HEAT_VIEWING), importDiary(HEAT_VIEWING)]);

    expect(await listEntries(user)).toHaveLength(1);
  });
});

describe("reviews", () => {
  const diaryLines = [DIARY_HEADER, HEAT_VIEWING, HEAT_REPEAT];
  const joinedEntries = [
    { rating: 5, review: { body: "Again" } },
    { rating: 4, review: null },
  ];

  test("join the diary row with the same URI", async () => {
    await importZip(user, {
      "reviews.csv": buildReviewLines("Again"),
      "diary.csv": diaryLines,
    });

    expect(await listEntries(user)).toMatchObject(joinedEntries);
  });

  test("join a diary that is imported afterwards", async () => {
    await importFile(user, "reviews.csv", buildReviewLines("Again"));
    await importFile(user, "diary.csv", diaryLines);

    const entries = await listEntries(user);

    expect(entries.toSorted((first, second) => second.rating - first.rating)).toMatchObject(
      joinedEntries,
    );
  });

  test("with no watch date create no entry", async () => {
    await importFile(user, "reviews.csv", buildReviewLines("Undated", ""));

    expect(await listReviewBodies()).toEqual(["Undated"]);
    expect(await listEntries(user)).toEqual([]);
  });

  test("over 5,000 characters are kept whole", async () => {
    await importFile(user, "reviews.csv", buildReviewLines("a".repeat(9060)));

    expect((await listEntries(user))[0].review.body).toHaveLength(9060);
  });

  test("that the user edited are not imported again", async () => {
    await importFile(user, "reviews.csv", buildReviewLines("First"));
    await user.patch(`/reviews/${(await listEntries(user))[0].reviewId}`, { body: "Edited" });

    await importFile(user, "reviews.csv", buildReviewLines("First"));

    expect(await listReviewBodies()).toEqual(["Edited"]);
  });

  test("do not join an entry that the user moved to another film", async () => {
    await importDiary(HEAT_REPEAT);
    await postEntry(user, alien, { id: (await listEntries(user))[0].id });

    await importFile(user, "reviews.csv", buildReviewLines("Again"));

    expect(await listEntries(user)).toMatchObject([{ movieId: alien.id, review: null }]);
  });

  test("do not replace the review that the user wrote for the entry", async () => {
    await postEntry(user, heat, { watchedOn: "2021-05-30", review: { body: "Mine" } });

    await importFile(user, "reviews.csv", buildReviewLines("Imported"));

    expect(await listEntries(user)).toMatchObject([{ review: { body: "Mine" } }]);
    expect(await listReviewBodies()).toEqual(["Imported", "Mine"]);
  });
});

describe("a whole history", () => {
  beforeEach(() =>
    importZip(user, {
      "diary.csv": [DIARY_HEADER, HEAT_VIEWING, HEAT_REPEAT],
      "reviews.csv": buildReviewLines("Again"),
      "ratings.csv": HEAT_RATING,
      "watched.csv": [FILMS_HEADER, "2020-01-01,Heat,1995,", "2020-01-01,Alien,1979,"],
    }),
  );

  test("counts in the profile's stats", async () => {
    const { body } = await user.get(`/users/${user.id}`);

    expect(body.stats).toMatchObject({ filmCount: 2, hours: 6, averageRating: 2.5 });
  });

  test("creates no feed item or notification", async () => {
    const { rowCount } = await server.database.query(
      `select from feed_items where actor_id = $1
       union all select from notifications where user_id = $1`,
      [user.id],
    );

    expect(rowCount).toBe(0);
  });
});
