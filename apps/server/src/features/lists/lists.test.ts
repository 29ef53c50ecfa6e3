import { describe, expect, test } from "vitest";

import { getEditTime } from "#test/edit-times";
import { postEntry } from "#test/factories/journal";
import {
  createCollaborativeList,
  createList,
  insertListItems,
  listMovieTitles,
} from "#test/factories/lists";
import { createMovie, createMovies } from "#test/factories/movies";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

import { listsFeature } from "./lists-feature";

const server = setUpTestServer();

describe("settings", () => {
  test("makes a new list private", async () => {
    const user = await createUser(server);

    const { body } = await user.post("/lists", { title: "Heists" });

    expect(body).toMatchObject({ title: "Heists", visibility: "private", ownerId: user.id });
  });

  test("refuses a blank title", async () => {
    const user = await createUser(server);

    const response = await user.post("/lists", { title: "  " });

    expect(response).toEqual({ status: 400, body: { error: "Give your list a title" } });
  });

  test("creates one list for a repeated request", async () => {
    const user = await createUser(server);
    const request = { id: crypto.randomUUID(), title: "Heists", editedAt: getEditTime(0) };

    await Promise.all([user.post("/lists", request), user.post("/lists", request)]);

    expect((await user.get("/lists")).body.items).toMatchObject([{ title: "Heists" }]);
  });

  test("does not overwrite a newer edit with a stale one", async () => {
    const { owner, list, path } = await createList(server);

    await owner.post("/lists", { id: list.id, title: "Newer", editedAt: getEditTime(20) });
    await owner.post("/lists", { id: list.id, title: "Stale", editedAt: getEditTime(10) });

    expect((await owner.get(path)).body.title).toBe("Newer");
  });

  test("does not restore a deleted list", async () => {
    const { owner, list, path } = await createList(server);

    await owner.delete(path);
    await owner.post("/lists", { id: list.id, title: "Restored" });

    expect((await owner.get(path)).status).toBe(404);
  });

  test("summarizes a list with its count and first three movies", async () => {
    const { owner } = await createList(server, { titles: ["A", "B", "C", "D"] });

    expect((await owner.get("/lists")).body.items).toMatchObject([
      { itemCount: 4, previewMovies: [{ title: "A" }, { title: "B" }, { title: "C" }] },
    ]);
  });
});

describe("items", () => {
  test("continues the positions on the next page", async () => {
    const { owner, path } = await createList(server);
    const { body: firstPage } = await owner.get(`${path}?limit=2`);

    const { body } = await owner.get(`${path}?limit=2&cursor=${firstPage.nextCursor}`);

    expect(body.items).toMatchObject([{ position: 3, movie: { title: "Casino" } }]);
  });

  test("keeps the position of a movie that is added again", async () => {
    const { owner, path, movies } = await createList(server);

    await owner.put(`${path}/items/${movies[0].id}`);

    expect(await listMovieTitles(owner, path)).toEqual(["Alien", "Brazil", "Casino"]);
  });

  test("appends a movie that is added after its removal", async () => {
    const { owner, path, movies } = await createList(server);

    await owner.delete(`${path}/items/${movies[0].id}?editedAt=${getEditTime(10)}`);
    await owner.put(`${path}/items/${movies[0].id}?editedAt=${getEditTime(20)}`);

    expect(await listMovieTitles(owner, path)).toEqual(["Brazil", "Casino", "Alien"]);
  });

  test("does not restore a removed movie for a stale add", async () => {
    const { owner, path, movies } = await createList(server);

    await owner.delete(`${path}/items/${movies[0].id}?editedAt=${getEditTime(20)}`);
    await owner.put(`${path}/items/${movies[0].id}?editedAt=${getEditTime(10)}`);

    expect(await listMovieTitles(owner, path)).toEqual(["Brazil", "Casino"]);
  });

  test("does not restore a removed movie for a later move", async () => {
    const { owner, path, movies } = await createList(server);

    await owner.delete(`${path}/items/${movies[0].id}?editedAt=${getEditTime(10)}`);
    await owner.patch(`${path}/items`, { moves: [{ movieId: movies[0].id, sortKey: 1 }] });

    expect(await listMovieTitles(owner, path)).toEqual(["Brazil", "Casino"]);
  });

  test("caps a future edit time, so that a later edit still applies", async () => {
    const { owner, path } = await createList(server, { titles: [] });
    const movie = await createMovie(server);

    await owner.put(`${path}/items/${movie.id}?editedAt=2999-01-01T00:00:00Z`);
    await owner.delete(`${path}/items/${movie.id}`);

    expect(await listMovieTitles(owner, path)).toEqual([]);
  });

  test("moves a bulk-inserted item", async () => {
    const { owner, list, path } = await createList(server, { titles: [] });
    const movies = await createMovies(server, [{ title: "A" }, { title: "B" }, { title: "C" }]);
    await insertListItems(server, list, movies);

    await owner.patch(`${path}/items`, { moves: [{ movieId: movies[2].id, sortKey: 1.5 }] });

    expect(await listMovieTitles(owner, path)).toEqual(["A", "C", "B"]);
  });

  test("stores only the add and the last move of an item", async () => {
    const { owner, list, path, movies } = await createList(server, { titles: ["Alien"] });

    for (const sortKey of [1, 2, 3]) {
      const moves = [{ movieId: movies[0].id, sortKey }];
      await owner.patch(`${path}/items`, { moves, editedAt: getEditTime(sortKey) });
    }

    const { rows } = await server.database.query(
      "select kind from list_item_edits where list_id = $1 order by edited_at",
      [list.id],
    );
    expect(rows).toEqual([{ kind: "add" }, { kind: "move" }]);
  });

  test("marks the viewer's watched movies, and counts them on all pages", async () => {
    const { owner, path, movies } = await createList(server, { visibility: "public" });
    const viewer = await createUser(server);
    await postEntry(viewer, movies[0]);
    await postEntry(owner, movies[1]);
    await viewer.put(`/movies/${movies[2].id}/rating`, { rating: 3 });

    expect((await viewer.get(`${path}?limit=2`)).body).toMatchObject({
      watchedCount: 2,
      items: [{ isWatched: true }, { isWatched: false }],
    });
  });

  test("names the user's lists that contain a movie", async () => {
    const { owner, list, movies } = await createList(server);
    await owner.post("/lists", { title: "Empty" });

    const { body } = await owner.get(`/movies/${movies[0].id}/list-memberships`);

    expect(body.memberships).toEqual([{ listId: list.id, canRemove: true }]);
  });
});

describe("feed item", () => {
  async function listFeedVerbs(list) {
    const { rows } = await server.database.query(
      "select verb from feed_items where object_id = $1",
      [list.id],
    );
    return rows.map((row) => row.verb);
  }

  test.each([
    ["public", ["listed"]],
    ["link", []],
    ["private", []],
  ])("a %s list has the feed items %j", async (visibility, expected) => {
    const { list } = await createList(server, { visibility });

    expect(await listFeedVerbs(list)).toEqual(expected);
  });

  test("is deleted when the list stops being public", async () => {
    const { owner, list } = await createList(server, { visibility: "public" });

    await owner.post("/lists", { ...list, visibility: "link" });

    expect(await listFeedVerbs(list)).toEqual([]);
  });

  test("is deleted with the list", async () => {
    const { owner, list, path } = await createList(server, { visibility: "public" });

    await owner.delete(path);

    expect(await listFeedVerbs(list)).toEqual([]);
  });
});

describe("user data", () => {
  test("exports the watchlist and the lists with their items", async () => {
    const { owner, movies } = await createList(server, { titles: ["Alien", "Brazil"] });
    await owner.put(`/watchlist/${movies[1].id}`);

    expect(await listsFeature.exportUserData(server.database, owner.id)).toMatchObject({
      watchlist: [{ title: "Brazil" }],
      lists: [{ title: "Night trains", items: [{ title: "Alien" }, { title: "Brazil" }] }],
    });
  });

  test("exports the movies that the user added to another member's list", async () => {
    const { collaborator, path } = await createCollaborativeList(server);
    await collaborator.put(`${path}/items/${(await createMovie(server, { title: "Diva" })).id}`);

    expect(await listsFeature.exportUserData(server.database, collaborator.id)).toMatchObject({
      "list-contributions": [{ title: "Diva" }],
    });
  });

  test("deletes the watchlist and the user's own lists", async () => {
    const { owner, movies } = await createList(server);
    await owner.put(`/watchlist/${movies[0].id}`);

    await owner.delete("/me");

    const data = await listsFeature.exportUserData(server.database, owner.id);
    expect(data).toEqual({ watchlist: [], lists: [], "list-contributions": [] });
  });
});
