import { tmpdir } from "node:os";
import path from "node:path";

import { expect, test } from "vitest";

import { runAdminCommand } from "#test/admin-command";
import { writeTemporaryFile } from "#test/temporary-file";
import { setUpTestServer } from "#test/test-server";

import { findMovie } from "./movies-queries";

const server = setUpTestServer();

/** Each line is an object, or a string that is written unchanged. */
async function importCatalog(...lines) {
  const texts = lines.map((line) => (typeof line === "string" ? line : JSON.stringify(line)));
  const filePath = await writeTemporaryFile("movies.jsonl", texts.join("\n"));
  return runAdminCommand(server, "import-catalog", filePath);
}

async function getMovie(tmdbId) {
  const { rows } = await server.database.query("select id from movies where tmdb_id = $1", [
    tmdbId,
  ]);
  return findMovie(server.database, rows[0].id);
}

test.each([
  ["three sources", { letterboxdScore: 4, imdbScore: 7.5, tmdbScore: 7 }, 77],
  ["two sources", { letterboxdScore: 4, tmdbScore: 7 }, 77.5],
  ["a source with no votes", { letterboxdScore: 4, tmdbScore: 0, tmdbVoteCount: 0 }, 80],
  ["a source with 3 votes", { tmdbScore: 10, tmdbVoteCount: 3 }, null],
])("%s, %j, store the aggregate %s", async (_description, scores, expectedAggregate) => {
  await importCatalog({ tmdbId: 1, title: "Salt Road", ...scores });

  expect((await getMovie(1)).aggregate).toBe(expectedAggregate);
});

test("saves directors and cast as filmmakers", async () => {
  await importCatalog({
    tmdbId: 2,
    title: "Moth",
    directors: ["Kadri Sepp"],
    cast: ["Rosa Quintero"],
  });

  expect((await getMovie(2)).credits).toMatchObject([
    { name: "Kadri Sepp", role: "director" },
    { name: "Rosa Quintero", role: "actor" },
  ]);
});

test("keeps every id and credit when the file is imported again", async () => {
  const line = { tmdbId: 3, title: "Low Orbit", directors: ["Amara Nwosu"], cast: ["Amara Nwosu"] };
  await importCatalog(line);
  const { id, credits } = await getMovie(3);

  await importCatalog(line);

  expect(await getMovie(3)).toMatchObject({ id, credits });
});

test("takes the last line of a repeated TMDB id", async () => {
  await importCatalog({ tmdbId: 4, title: "Working Title" }, { tmdbId: 4, title: "Dead Air" });

  expect((await getMovie(4)).title).toBe("Dead Air");
});

test("takes a missing year from the release date", async () => {
  await importCatalog({ tmdbId: 5, title: "Overtime", releaseDate: "2019-04-05" });

  expect((await getMovie(5)).year).toBe(2019);
});

test("accepts a byte order mark, CRLF line ends and blank lines", async () => {
  const summary = await importCatalog('\uFEFF{"tmdbId":6,"title":"Plus One"}\r', "\r", "");

  expect(summary).toBe("Movies imported: 1. Lines skipped: 0.");
});

test("names each bad line with its fault", async () => {
  const result = importCatalog(
    "{",
    { tmdbId: 7, title: "Afterimage" },
    { tmdbId: 8, title: "Last Reel", releaseDate: "2023-02-30" },
    { tmdbId: 9, title: "Kite\0Season" },
  );

  await expect(result).rejects.toThrow(
    [
      "line 1: not valid JSON",
      "line 3: releaseDate: Invalid ISO date",
      "line 4: title: contains a NUL character or an unpaired surrogate",
      "Movies imported: 1. Lines skipped: 3.",
    ].join("\n"),
  );
});

test("saves the valid lines after a bad one", async () => {
  await importCatalog("{", { tmdbId: 10, title: "Forty Winters" }).catch(() => {});

  expect((await getMovie(10)).title).toBe("Forty Winters");
});

test.each([
  ["a missing file", path.join(tmpdir(), "missing", "movies.jsonl")],
  ["a directory", tmpdir()],
])("explains that it cannot open %s", async (_description, filePath) => {
  await expect(runAdminCommand(server, "import-catalog", filePath)).rejects.toThrow(
    "Cannot open the catalog file",
  );
});
