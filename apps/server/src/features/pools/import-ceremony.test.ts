import { expect, test } from "vitest";

import { createMovie } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { writeTemporaryFile } from "#test/temporary-file";
import { setUpTestServer } from "#test/test-server";

import { importCeremonyCommand } from "./import-ceremony-command";

const server = setUpTestServer();

async function importText(text, context = server.context) {
  return importCeremonyCommand.run(context, await writeTemporaryFile("ceremony.json", text));
}

async function importNominees(nominees, context = server.context) {
  const categories = [{ name: "Directing", nominees }];
  await importText(JSON.stringify({ ceremony: 99, filmYear: 2026, categories }), context);
  return (await (await createUser(server)).get("/ceremony-templates")).body.items;
}

test("stores no winner", async () => {
  await importNominees([
    { label: "Ada", winner: true },
    { label: "Ben", winner: false },
  ]);

  const { rows } = await server.database.query("select categories from ceremony_templates");
  expect(rows[0].categories).toEqual([
    { name: "Directing", points: 3, nominees: [{ name: "Ada" }, { name: "Ben" }] },
  ]);
});

test("links two nominees of one film by imdbId", async () => {
  const { id, imdbId } = await createMovie(server, { imdbId: "tt0000042" });

  const [template] = await importNominees([
    { label: "Ada", imdbId },
    { label: "Ben", imdbId },
  ]);

  expect(template.categories[0].nominees).toMatchObject([{ movieId: id }, { movieId: id }]);
});

test("imports a nominee unlinked when the TMDB lookup fails", async () => {
  const movieProvider = { findByImdbId: () => Promise.reject(new Error("TMDB returned 503")) };

  const [template] = await importNominees(
    [{ label: "Ada", imdbId: "tt0000043" }, { label: "Dev" }],
    { ...server.context, movieProvider },
  );

  expect(template.categories[0].nominees).toEqual([{ name: "Ada" }, { name: "Dev" }]);
});

test("replaces the template of the same ceremony", async () => {
  await importNominees([{ label: "Ada" }, { label: "Ben" }]);

  const templates = await importNominees([{ label: "Ada" }, { label: "Cleo" }]);

  expect(templates).toMatchObject([
    { categories: [{ nominees: [{ name: "Ada" }, { name: "Cleo" }] }] },
  ]);
});

test.each([
  ["{", "Cannot read the ceremony file"],
  ['{"ceremony": 99, "categories": []}', "filmYear"],
])("reports the invalid file %s", async (text, expected) => {
  await expect(importText(text)).rejects.toThrow(expected);
});
