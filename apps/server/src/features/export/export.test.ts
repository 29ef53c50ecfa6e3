import { parse } from "csv-parse/sync";
import { beforeAll, describe, expect, test } from "vitest";

import { createFullAccount, TEXT_MARKER } from "#test/factories/full-account";
import { downloadExport, importFile, readZip } from "#test/factories/imports";
import { postEntry } from "#test/factories/journal";
import { createMovie } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

import { formatDiaryCsvFiles } from "./diary-csv";

const FRIEND_MARKER = "tulipwood";

const server = setUpTestServer();

describe("the export of an account that used every feature", () => {
  let account;
  let archive;
  let files;

  beforeAll(async () => {
    account = await createFullAccount(server);
    for (const [table, authorColumn] of [
      ["messages", "sender_id"],
      ["replies", "user_id"],
      ["reviews", "user_id"],
      ["thoughts", "user_id"],
    ]) {
      await server.database.query(`update ${table} set body = $1 where ${authorColumn} = $2`, [
        FRIEND_MARKER,
        account.friend.id,
      ]);
    }
    archive = await downloadExport(server, account.user);
    files = await readZip(archive);
  });

  function listFilesContaining(text) {
    return Object.keys(files)
      .filter((name) => files[name].includes(text))
      .toSorted();
  }

  test.each([
    "badges",
    "ballots",
    "blocks",
    "draft-picks",
    "following",
    "leagues",
    "likes",
    "ratings",
    "trades",
    "watched",
    "watchlist",
  ])("has the user's %s", (name) => {
    expect(JSON.parse(files[`${name}.json`]).length).toBeGreaterThan(0);
  });

  test("has the profile images", () => {
    expect(Object.keys(files)).toEqual(expect.arrayContaining(["photo.jpg", "banner.jpg"]));
  });

  test("has the text that the user wrote in each feature", () => {
    expect(listFilesContaining(TEXT_MARKER)).toEqual([
      "diary.csv",
      "imports.json",
      "journal.json",
      "lists.json",
      "messages.json",
      "profile.json",
      "replies.json",
      "reports.json",
      "reviews.json",
      "thoughts.json",
    ]);
  });

  test("has no text that another member wrote", () => {
    expect(listFilesContaining(FRIEND_MARKER)).toEqual([]);
  });

  test("has no other member's email address", () => {
    expect(listFilesContaining(account.friend.email)).toEqual([]);
  });

  test("adds nothing when the same user imports it", async () => {
    const { counts, rowCount } = await importFile(account.user, "draftinee.zip", archive);

    expect(counts).toEqual({ imported: 0, present: rowCount, unmatched: 0, skipped: 0 });
  });

  test("gives a new account the same film history", async () => {
    const user = await createUser(server);
    const summarizeHistory = (texts) => {
      const readJson = (name) => JSON.parse(texts[`${name}.json`]);
      const listMovieIds = (records) => records.map((record) => record.movieId);
      return {
        diary: texts["diary.csv"],
        locations: readJson("journal").map((entry) => entry.location),
        reviews: readJson("reviews").map((review) => review.body),
        ratings: readJson("ratings").map(({ movieId, rating }) => [movieId, rating]),
        watched: readJson("watched"),
        watchlist: readJson("watchlist"),
        lists: readJson("lists").map(({ title, items }) => [title, listMovieIds(items)]),
        top4: readJson("profile").top4,
      };
    };

    await importFile(user, "draftinee.zip", archive);

    const importedFiles = await readZip(await downloadExport(server, user));
    expect(summarizeHistory(importedFiles)).toEqual(summarizeHistory(files));
  });
});

describe("diary.csv", () => {
  async function exportDiary(movieFields, entryFields) {
    const user = await createUser(server);
    await postEntry(user, await createMovie(server, movieFields), entryFields);
    return (await readZip(await downloadExport(server, user)))["diary.csv"];
  }

  test("is in Letterboxd's import format", async () => {
    const text = await exportDiary(
      { tmdbId: 949, imdbId: "tt0113277", title: "Heat", year: 1995 },
      { watchedOn: "2024-05-30", rating: 4.5, rewatch: true, review: { body: "Tense" } },
    );

    expect(text.split("\n")).toEqual([
      "tmdbID,imdbID,Title,Year,WatchedDate,Rating,Rewatch,Review",
      '949,"tt0113277","Heat",1995,"2024-05-30",4.5,"true","Tense"',
      "",
    ]);
  });

  test.each([
    ["=1+1", "'=1+1", "&#61;1+1"],
    ["+1", "'+1", "&#43;1"],
    ["-1", "'-1", "&#45;1"],
    ["@SUM(A1)", "'@SUM(A1)", "&#64;SUM(A1)"],
  ])("keeps the text %s from running as a formula", async (text, Title, Review) => {
    const csv = await exportDiary({ title: text }, { review: { body: text } });

    expect(parse(csv, { columns: true })).toMatchObject([{ Title, Review }]);
  });

  test("is split into parts of at most 1 MB that each have the header", async () => {
    const records = Array(300).fill({ title: "Heat", review: "a".repeat(5000) });

    const parts = await formatDiaryCsvFiles(records);

    expect(parts.map((part) => parse(part, { columns: true }).length)).toEqual([180, 120]);
  });
});
