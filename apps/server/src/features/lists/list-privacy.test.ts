import { expect, test } from "vitest";

import {
  createCollaborativeList,
  createList,
  fetchSharePage,
  listMovieTitles,
} from "#test/factories/lists";
import { createUser, markSuspended } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

import { listsFeature } from "./lists-feature";

const server = setUpTestServer();

/** Returns the names of the routes whose response to `viewer` has the list's id or title. */
async function listExposingRoutes({ list, owner, movies }, viewer) {
  const responsesByRoute = {
    id: await viewer.get(`/lists/${list.id}`),
    slug: await viewer.get(`/lists/${list.shareSlug}`),
    page: await fetchSharePage(server, list.shareSlug),
    pageById: await fetchSharePage(server, list.id),
    profile: await viewer.get(`/users/${owner.id}/lists`),
    feed: await viewer.get("/feed"),
    ownLists: await viewer.get("/lists"),
    memberships: await viewer.get(`/movies/${movies[0].id}/list-memberships`),
  };
  const listPattern = new RegExp(`${list.id}|${list.title}`);
  return Object.keys(responsesByRoute).filter((route) =>
    listPattern.test(JSON.stringify(responsesByRoute[route])),
  );
}

test.each([
  ["private", []],
  ["link", ["slug", "page"]],
  ["public", ["id", "slug", "page", "profile", "feed"]],
])("a follower obtains a %s list through the routes %j", async (visibility, expected) => {
  const fixture = await createList(server, { visibility });
  const follower = await createUser(server);
  await follower.put(`/users/${fixture.owner.id}/follow`);

  expect(await listExposingRoutes(fixture, follower)).toEqual(expected);
});

test("closes every route when a public list becomes private", async () => {
  const fixture = await createList(server, { visibility: "public" });

  await fixture.owner.post("/lists", { ...fixture.list, visibility: "private" });

  expect(await listExposingRoutes(fixture, await createUser(server))).toEqual([]);
});

test("closes every route to a suspended member's public list", async () => {
  const fixture = await createList(server, { visibility: "public" });

  await markSuspended(server, fixture.owner);

  expect(await listExposingRoutes(fixture, await createUser(server))).toEqual([]);
});

test.each([
  ["private", 200],
  ["link", 400],
])("answers a %s list whose title has a blocked term with %i", async (visibility, expected) => {
  const owner = await createUser(server);
  await server.database.query("insert into blocked_terms values ('nerf') on conflict do nothing");

  expect((await owner.post("/lists", { title: "Nerf herders", visibility })).status).toBe(expected);
});

test("leaves a blocked member only the anonymous page of a public list", async () => {
  const fixture = await createList(server, { visibility: "public" });
  const viewer = await createUser(server);

  await fixture.owner.put(`/users/${viewer.id}/block`);

  expect(await listExposingRoutes(fixture, viewer)).toEqual(["page"]);
});

test.each([
  ["private", 404],
  ["link", 404],
  ["public", 403],
])("refuses an outsider's item edits to a %s list with %i", async (visibility, expected) => {
  const { path, movies } = await createList(server, { visibility, collaborative: true });
  const outsider = await createUser(server);

  const responses = [
    await outsider.put(`${path}/items/${movies[0].id}`),
    await outsider.patch(`${path}/items`, { moves: [{ movieId: movies[0].id, sortKey: 1 }] }),
    await outsider.delete(`${path}/items/${movies[0].id}`),
  ];

  expect(responses.map((response) => response.status)).toEqual([expected, expected, expected]);
});

test("refuses an outsider who invites themselves", async () => {
  const { path } = await createList(server, { collaborative: true });
  const outsider = await createUser(server);

  expect((await outsider.put(`${path}/collaborators/${outsider.id}`)).status).toBe(404);
});

test("refuses a new list with the id of another user's list", async () => {
  const { list } = await createList(server);
  const outsider = await createUser(server);

  expect(await outsider.post("/lists", { id: list.id, title: "Mine" })).toEqual({
    status: 403,
    body: { error: "Only the list's owner can do that" },
  });
});

test("keeps a list that an outsider tries to delete", async () => {
  const { owner, path } = await createList(server, { titles: ["Alien"] });

  await (await createUser(server)).delete(path);

  expect(await listMovieTitles(owner, path)).toEqual(["Alien"]);
});

test("hides the collaborators of a public list from an outsider", async () => {
  const { path } = await createCollaborativeList(server, { visibility: "public" });
  const outsider = await createUser(server);

  expect((await outsider.get(path)).body).toMatchObject({ canEdit: false, collaborators: [] });
});

test.each([
  ["private", undefined],
  ["public", "Night trains"],
])("an outsider's report of a %s list finds the text %j", async (visibility, expected) => {
  const { list } = await createList(server, { visibility });
  const outsider = await createUser(server);

  const content = await listsFeature.reportableContent[0].find(
    server.database,
    list.id,
    outsider.id,
  );

  expect(content?.text).toBe(expected);
});
