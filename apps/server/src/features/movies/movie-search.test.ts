import { beforeAll, expect, test } from "vitest";

import { createMovies } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();
let user;

beforeAll(async () => {
  user = await createUser(server);
  await createMovies(server, [
    { title: "Amélie", originalTitle: "Le Fabuleux Destin d'Amélie Poulain" },
    { title: "WALL·E" },
    { title: "Wall Street Empire", voteCount: 9000 },
    { title: "Walled In", voteCount: 9000 },
    { title: "Alien" },
    { title: "Dune", releaseDate: "1984-12-14" },
    { title: "Dune: Part Two", releaseDate: "2024-02-27", voteCount: 9000 },
    { title: "Blade Runner 2049", releaseDate: "2017-10-04" },
    { title: "The Godfather", voteCount: 3000 },
    { title: "The Godfather Part II", voteCount: 2000 },
    { title: "The Godfather Family", voteCount: 5, popularity: 0.1 },
    { title: "Up" },
    { title: "Upgrade", voteCount: 9000, popularity: 99 },
    { title: "E.T. the Extra-Terrestrial" },
    { title: "The Empire Strikes Back", voteCount: 9000 },
    { title: "Spider-Man" },
    { title: "Ocean's Eleven" },
    { title: "千と千尋の神隠し" },
  ]);
});

async function searchMovies(parameters) {
  return (await user.get(`/movies?${new URLSearchParams(parameters).toString()}`)).body;
}

const listTitles = (page) => page.items.map(({ title }) => title);

test.each([
  ["amelie", "Amélie"],
  ["fabuleux destin", "Amélie"],
  ["wall e", "WALL·E"],
  ["walle", "WALL·E"],
  ["alein", "Alien"],
  ["godfather 2", "The Godfather Part II"],
  ["dune 2", "Dune: Part Two"],
  ["dune 2024", "Dune: Part Two"],
  ["blade runner 2049", "Blade Runner 2049"],
  ["godf", "The Godfather"],
  ["godfater", "The Godfather"],
  ["up", "Up"],
  ["e.t.", "E.T. the Extra-Terrestrial"],
  ["spiderman", "Spider-Man"],
  ["  OCEANS  eleven ", "Ocean's Eleven"],
  ["千と千尋", "千と千尋の神隠し"],
])("ranks first for %j the movie %s", async (query, expectedTitle) => {
  expect(listTitles(await searchMovies({ query }))[0]).toBe(expectedTitle);
});

test("lists the most popular movie first for an empty query", async () => {
  expect(listTitles(await searchMovies({ limit: 1 }))).toEqual(["Upgrade"]);
});

test("continues from popular to obscure matches on the next page", async () => {
  const { nextCursor: cursor } = await searchMovies({ query: "godfather", limit: 2 });

  expect(await searchMovies({ query: "godfather", limit: 2, cursor })).toMatchObject({
    items: [{ title: "The Godfather Family" }],
    nextCursor: null,
  });
});

test.each(["zzz' | 'up", "zzz:* & !(\\", "zzz\0%"])("treats %j as plain text", async (query) => {
  expect(await searchMovies({ query: `${query} qqqq xxxx` })).toEqual({
    items: [],
    nextCursor: null,
  });
});

test("refuses a query over 200 characters", async () => {
  expect(await searchMovies({ query: "a".repeat(201) })).toEqual({
    error: "That search is too long",
  });
});
