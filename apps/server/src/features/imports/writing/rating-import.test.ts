import { beforeAll, beforeEach, describe, expect, test } from "vitest";

import {
  DIARY_HEADER,
  getRating,
  importFile,
  importZip,
  RATINGS_HEADER,
} from "#test/factories/imports";
import { postEntry } from "#test/factories/journal";
import { createMovies } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const HEAT_VIEWING = "2021-06-03,Heat,1995,https://boxd.it/e1,4,,,2021-05-30";
const HEAT_REPEAT = "2021-06-03,Heat,1995,https://boxd.it/e2,5,Yes,,2021-05-30";
const HEAT_RATING = [RATINGS_HEADER, "2020-01-01,Heat,1995,https://boxd.it/f1,2.5"];

const server = setUpTestServer();
let heat;
let user;

beforeAll(async () => {
  [heat] = await createMovies(server, [{ title: "Heat", releaseDate: "1995-12-15" }]);
});
beforeEach(async () => {
  user = await createUser(server);
});

function importDiary(...lines) {
  return importFile(user, "diary.csv", [DIARY_HEADER, ...lines]);
}

describe("the current rating", () => {
  test("comes from the last of one day's viewings", async () => {
    await importDiary(HEAT_REPEAT, HEAT_VIEWING);

    expect(await getRating(server, user, heat)).toBe(4);
  });

  test("comes from ratings.csv when the diary differs", async () => {
    await importZip(user, {
      "diary.csv": [DIARY_HEADER, HEAT_VIEWING],
      "ratings.csv": HEAT_RATING,
    });

    expect(await getRating(server, user, heat)).toBe(2.5);
  });

  test("stays the user's Rate action, even one older than the imported rows", async () => {
    await user.put(`/movies/${heat.id}/rating`, { rating: 1, editedAt: "2019-01-01T00:00:00Z" });

    await importZip(user, {
      "diary.csv": [DIARY_HEADER, HEAT_VIEWING],
      "ratings.csv": HEAT_RATING,
    });

    expect(await getRating(server, user, heat)).toBe(1);
  });

  test("stays that of the user's own entry, with a warning", async () => {
    await postEntry(user, heat, { rating: 1 });

    const summary = await importFile(user, "ratings.csv", HEAT_RATING);

    expect(await getRating(server, user, heat)).toBe(1);
    expect(summary).toMatchObject({ counts: { present: 1 }, warningCount: 1 });
  });

  test("stays that of the user's own entry when a later viewing is imported", async () => {
    await postEntry(user, heat, { watchedOn: "2020-01-01", rating: 1 });

    await importDiary(HEAT_VIEWING);

    expect(await getRating(server, user, heat)).toBe(1);
  });

  test("does not return to a Rate action that the user's own entry superseded", async () => {
    await user.put(`/movies/${heat.id}/rating`, { rating: 2, editedAt: "2019-01-01T00:00:00Z" });
    await postEntry(user, heat, { watchedOn: "2020-01-01", rating: 1 });

    await importDiary(HEAT_VIEWING);

    expect(await getRating(server, user, heat)).toBe(1);
  });

  test("follows the new viewing in a later export", async () => {
    await importDiary(HEAT_VIEWING);

    await importDiary(HEAT_VIEWING, "2022-01-02,Heat,1995,https://boxd.it/e3,3,Yes,,2022-01-01");

    expect(await getRating(server, user, heat)).toBe(3);
  });

  test("follows a Rate action made after the import", async () => {
    await importDiary(`2999-01-01,Heat,1995,,4,,,2021-05-30`);

    await user.put(`/movies/${heat.id}/rating`, { rating: 1 });

    expect(await getRating(server, user, heat)).toBe(1);
  });
});
