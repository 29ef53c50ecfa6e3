import { beforeAll, beforeEach, describe, expect, test } from "vitest";

import {
  buildListLines,
  FILMS_HEADER,
  getRating,
  importFile,
  importZip,
  matchFirstFilm,
  PROFILE_HEADER,
} from "#test/factories/imports";
import { createMovies } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const HEAT_LINES = [FILMS_HEADER, "2021-06-03,Heat,1995,https://boxd.it/f1"];

const server = setUpTestServer();
let heat, alien, thief;
let user;

beforeAll(async () => {
  [heat, alien, thief] = await createMovies(server, [
    { title: "Heat", releaseDate: "1995-12-15", imdbId: "tt0113277" },
    { title: "Alien", releaseDate: "1979-05-25" },
    { title: "Thief", releaseDate: "1981-03-27" },
  ]);
});
beforeEach(async () => {
  user = await createUser(server);
});

async function listTitles(path) {
  return (await user.get(path)).body.items.map((item) => item.movie.title);
}

async function listLists() {
  return (await user.get("/lists")).body.items;
}

describe("watchlist", () => {
  test("keeps a film that is also watched", async () => {
    await importZip(user, { "watchlist.csv": HEAT_LINES, "watched.csv": HEAT_LINES });

    expect(await listTitles("/watchlist")).toEqual(["Heat"]);
  });

  test("counts a repeated film as already present", async () => {
    const lines = [...HEAT_LINES, "2021-06-04,Heat,1995,https://boxd.it/f2"];

    const { counts } = await importFile(user, "watchlist.csv", lines);

    expect(counts).toMatchObject({ imported: 1, present: 1 });
  });

  test("does not restore a film that the user removed", async () => {
    await importFile(user, "watchlist.csv", HEAT_LINES);
    await user.delete(`/watchlist/${heat.id}`);

    await importFile(user, "watchlist.csv", HEAT_LINES);

    expect(await listTitles("/watchlist")).toEqual([]);
  });

  test("from IMDb also imports a row's rating", async () => {
    await importFile(user, "a1b2.csv", ["Position,Const,Your Rating", "1,tt0113277,7"]);

    expect(await listTitles("/watchlist")).toEqual(["Heat"]);
    expect(await getRating(server, user, heat)).toBe(3.5);
  });
});

describe("a list", () => {
  const lines = buildListLines(
    "Heists",
    "1,Heat,1995,,",
    "2,Violent Streets,1981,,",
    "3,Alien,1979,,",
  );

  test("is private", async () => {
    await importFile(user, "heists.csv", lines);

    expect(await listLists()).toMatchObject([{ title: "Heists", visibility: "private" }]);
  });

  test("puts a film that is matched later at its position", async () => {
    await matchFirstFilm(user, await importFile(user, "heists.csv", lines), thief);

    const [{ id }] = await listLists();

    expect(await listTitles(`/lists/${id}`)).toEqual(["Heat", "Thief", "Alien"]);
  });

  test("gains only its new films from a later export", async () => {
    await importFile(user, "heists.csv", lines);
    const [{ id }] = await listLists();
    await user.delete(`/lists/${id}/items/${heat.id}`);

    await importFile(user, "heists.csv", [...lines, "4,Thief,1981,,"]);

    expect(await listTitles(`/lists/${id}`)).toEqual(["Alien", "Thief"]);
  });

  test("that the user deleted is not restored", async () => {
    await importFile(user, "heists.csv", lines);
    await user.delete(`/lists/${(await listLists())[0].id}`);

    await importFile(user, "heists.csv", lines);

    expect(await listLists()).toEqual([]);
  });
});

describe("favorites", () => {
  function importFavorites() {
    return importZip(user, {
      "profile.csv": [PROFILE_HEADER, '2019-01-01,sam,,,"f3, f2, f1"'],
      "watched.csv": [FILMS_HEADER, ",Heat,1995,f1", ",Violent Streets,1981,f2", ",Alien,1979,f3"],
    });
  }

  async function getTop4() {
    return (await user.get("/me")).body.top4;
  }

  test("become an empty Top 4", async () => {
    await importFavorites();

    expect(await getTop4()).toEqual([alien.id, heat.id]);
  });

  test("that are matched later take their position", async () => {
    await matchFirstFilm(user, await importFavorites(), thief);

    expect(await getTop4()).toEqual([alien.id, thief.id, heat.id]);
  });

  test("leave the user's own Top 4 alone", async () => {
    await user.patch("/me", { top4: [thief.id] });

    await importFavorites();

    expect(await getTop4()).toEqual([thief.id]);
  });
});
