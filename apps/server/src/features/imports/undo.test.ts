import { beforeAll, beforeEach, describe, expect, test } from "vitest";

import {
  buildListLines,
  DIARY_HEADER,
  downloadExport,
  FILMS_HEADER,
  getRating,
  importZip,
  PROFILE_HEADER,
  RATINGS_HEADER,
  readZip,
  REVIEWS_HEADER,
} from "#test/factories/imports";
import { listEntries, postEntry } from "#test/factories/journal";
import { createMovies } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const HISTORY = {
  "profile.csv": [PROFILE_HEADER, "2019-01-01,sam,,,f1"],
  "diary.csv": [DIARY_HEADER, ",Heat,1995,e1,4,,,2021-05-30", ",Alien,1979,e2,,,,2021-05-01"],
  "reviews.csv": [REVIEWS_HEADER, ",Heat,1995,e1,4,,Tense,,2021-05-30"],
  "ratings.csv": [RATINGS_HEADER, ",Heat,1995,f1,4.5"],
  "watched.csv": [FILMS_HEADER, ",Heat,1995,f1", ",Unknown,2000,f3"],
  "watchlist.csv": [FILMS_HEADER, ",Alien,1979,f2"],
  "lists/heists.csv": buildListLines("Heists", "1,Heat,1995,f1,"),
};

const server = setUpTestServer();
let heat, alien;
let user;

beforeAll(async () => {
  [heat, alien] = await createMovies(server, [
    { title: "Heat", year: 1995 },
    { title: "Alien", year: 1979 },
  ]);
});
beforeEach(async () => {
  user = await createUser(server);
});

/** Returns the function that undoes the import. */
async function importHistory() {
  const { id } = await importZip(user, HISTORY);
  return () => user.delete(`/imports/${id}`);
}

test("restores all of the user's data, the records that were already present included", async () => {
  await postEntry(user, heat, { watchedOn: "2021-05-30", rating: 2 });
  await user.put(`/watchlist/${alien.id}`);
  const dataBefore = await readZip(await downloadExport(server, user));
  const undoImport = await importHistory();

  await undoImport();

  expect(await readZip(await downloadExport(server, user))).toEqual(dataBefore);
});

test("deletes the imported rating", async () => {
  const undoImport = await importHistory();

  await undoImport();

  expect(await getRating(server, user, heat)).toBeUndefined();
});

test("deletes the Rate action that preserved the rating of the user's own entry", async () => {
  await postEntry(user, heat, { watchedOn: "2020-01-01", rating: 2 });
  const undoImport = await importHistory();

  await undoImport();

  const { body } = await user.get(`/journal/movies/${heat.id}`);
  expect(body).toMatchObject({ rating: 2, rateAction: null });
});

test("keeps the user's own rating while another import has a later viewing", async () => {
  await postEntry(user, heat, { watchedOn: "2020-01-01", rating: 2 });
  const undoImport = await importHistory();
  await importZip(user, { "diary.csv": [DIARY_HEADER, ",Heat,1995,e3,5,,,2022-01-01"] });

  await undoImport();

  expect(await getRating(server, user, heat)).toBe(2);
});

test("keeps an edited entry with its review", async () => {
  const undoImport = await importHistory();
  await postEntry(user, heat, { id: (await listEntries(user))[0].id, rating: 3 });

  await undoImport();

  expect(await listEntries(user)).toMatchObject([{ rating: 3, review: { body: "Tense" } }]);
});

test("keeps an edited review with its entry", async () => {
  const undoImport = await importHistory();
  await user.patch(`/reviews/${(await listEntries(user))[0].reviewId}`, { body: "Edited" });

  await undoImport();

  expect(await listEntries(user)).toMatchObject([{ review: { body: "Edited" } }]);
});

test("keeps an offline edit that arrives afterwards", async () => {
  const undoImport = await importHistory();
  const edit = { id: (await listEntries(user))[0].id, editedAt: new Date().toISOString() };

  await undoImport();
  await postEntry(user, heat, edit);

  expect(await listEntries(user)).toMatchObject([{ id: edit.id }]);
});

test("keeps a changed rating", async () => {
  const undoImport = await importHistory();
  await user.put(`/movies/${heat.id}/rating`, { rating: 1 });

  await undoImport();

  expect(await getRating(server, user, heat)).toBe(1);
});

test("keeps the whole of a list that the user added to", async () => {
  const undoImport = await importHistory();
  const [list] = (await user.get("/lists")).body.items;
  await user.put(`/lists/${list.id}/items/${alien.id}`);

  await undoImport();

  expect((await user.get(`/lists/${list.id}`)).body.items).toHaveLength(2);
});

test("keeps a changed Top 4", async () => {
  const undoImport = await importHistory();
  await user.patch("/me", { top4: [heat.id, alien.id] });

  await undoImport();

  expect((await user.get("/me")).body.top4).toEqual([heat.id, alien.id]);
});

test("deletes the notification of a like on an imported review", async () => {
  const undoImport = await importHistory();
  const reader = await createUser(server);
  await reader.put(`/likes/reviewed/${(await listEntries(user))[0].reviewId}`);
  expect((await user.get("/notifications")).body.items).toHaveLength(1);

  await undoImport();

  expect((await user.get("/notifications")).body.items).toEqual([]);
});

describe("importing the file again after an undo", () => {
  let undoImport;

  beforeEach(async () => {
    undoImport = await importHistory();
  });

  test("restores every row, although a repeat of the import remains", async () => {
    await importHistory();
    await undoImport();

    const { counts } = await importZip(user, HISTORY);

    expect(counts).toEqual({ imported: 9, present: 0, unmatched: 1, skipped: 0 });
  });

  test("does not repeat an entry whose date the user changed", async () => {
    await postEntry(user, heat, { id: (await listEntries(user))[0].id, watchedOn: "2021-05-29" });
    await undoImport();

    await importHistory();

    const watchDates = (await listEntries(user)).map((entry) => entry.watchedOn);
    expect(watchDates).toEqual(["2021-05-29", "2021-05-01"]);
  });

  test("does not repeat a review that the user edited", async () => {
    await user.patch(`/reviews/${(await listEntries(user))[0].reviewId}`, { body: "Edited" });
    await undoImport();

    await importHistory();

    const files = await readZip(await downloadExport(server, user));
    expect(JSON.parse(files["reviews.json"])).toMatchObject([{ body: "Edited" }]);
  });

  test("does not repeat a list that the user added to", async () => {
    const [list] = (await user.get("/lists")).body.items;
    await user.put(`/lists/${list.id}/items/${alien.id}`);
    await undoImport();

    await importHistory();

    expect((await user.get("/lists")).body.items).toMatchObject([{ id: list.id }]);
  });
});

test("lets a review rejoin its entry when an undone diary is imported again", async () => {
  const { id } = await importZip(user, { "diary.csv": HISTORY["diary.csv"] });
  await importHistory();
  await user.delete(`/imports/${id}`);

  await importHistory();

  expect(await listEntries(user)).toMatchObject([{ review: { body: "Tense" } }, { review: null }]);
});
