import { assert, beforeAll, expect, test } from "vitest";

import { createGroupChat, postMessage } from "./factories/conversations";
import { createLeague } from "./factories/leagues";
import { createCollaborativeList } from "./factories/lists";
import { createPool } from "./factories/pools";
import { createAcceptedTrade, createSeason, postOffer } from "./factories/seasons";
import { createUser } from "./factories/users";
import { operations } from "./operations";
import { setUpTestServer } from "./test-server";
import { openSocket } from "./test-socket";

const server = setUpTestServer();

/** The first path segment of each resource that only its members may use. */
const PRIVATE_RESOURCES = ["leagues", "trades", "pools", "conversations", "messages", "lists"];

/** These are idempotent: they change nothing for an outsider, and answer as for an unknown id. */
const IDEMPOTENT_ROUTES = ["post /leagues/{id}/invites/decline", "delete /lists/{id}"];

const privateOperations = operations.filter(({ method, path }) => {
  const [, resource, parameter] = path.split("/");
  return (
    PRIVATE_RESOURCES.includes(resource) &&
    parameter === "{id}" &&
    !IDEMPOTENT_ROUTES.includes(`${method} ${path}`)
  );
});

let outsider, season, idsByResource, validFields;

beforeAll(async () => {
  outsider = await createUser(server);
  season = await createSeason(server);
  const [member, otherMember] = season.guests;
  const trade = await createAcceptedTrade(season, member, otherMember);
  const chat = await createGroupChat(server, season.members);
  const { body: message } = await postMessage(member, chat, "Members only");
  const { pool } = await createPool(server);
  const { list } = await createCollaborativeList(server);
  idsByResource = {
    leagues: season.league.id,
    trades: trade.id,
    pools: pool.id,
    conversations: chat.conversation.id,
    messages: message.id,
    lists: list.id,
    users: member.id,
  };

  // The path parameters and body fields of every route, so that no request fails validation.
  const [movieId, otherMovieId] = season.movies.map((movie) => movie.id);
  validFields = {
    userId: member.id,
    memberIds: [outsider.id],
    handle: outsider.handle,
    movieId,
    movieIds: [movieId],
    replacementId: otherMovieId,
    give: [movieId],
    get: [otherMovieId],
    moves: [{ movieId, sortKey: 1 }],
    overall: 1,
    autoPick: true,
    categoryId: pool.categories[0].id,
    nomineeIds: [],
    picks: {},
    name: "Renamed",
    title: "Renamed",
    clientId: "client-1",
    body: "Hello",
    sequence: 1,
    isMuted: true,
  };
});

// An unknown id gets a 404 too, so the refusals below prove nothing unless the records exist.
test.each(PRIVATE_RESOURCES)("the requested record exists in %s", async (resource) => {
  const { rowCount } = await server.database.query(`select from ${resource} where id = $1`, [
    idsByResource[resource],
  ]);

  expect(rowCount).toBe(1);
});

test.each(privateOperations)(
  "$method $path answers an outsider with 404",
  async ({ method, path }) => {
    const parameters = { ...validFields, id: idsByResource[path.split("/")[1]] };
    const url = path.replace(/\{(\w+)\}/g, (_, name) => parameters[name]);
    assert(!url.includes("undefined"), `validFields lacks a parameter of ${path}`);

    const response = await outsider[method](url, method === "get" ? undefined : validFields);

    expect(response).toEqual({ status: 404, body: { error: expect.any(String) } });
  },
);

test("keeps another user's invite when an outsider declines", async () => {
  const { commissioner, path } = await createLeague(server, { memberCount: 1, movieCount: 0 });
  const invitee = await createUser(server);
  await commissioner.post(`${path}/invites`, { handle: invitee.handle });

  await outsider.post(`${path}/invites/decline`);

  expect((await invitee.get("/leagues")).body.invites).toHaveLength(1);
});

test("refuses an outsider's trade offer", async () => {
  const [member, otherMember] = season.guests;

  const response = await postOffer(season, { ...outsider, movies: member.movies }, otherMember);

  expect(response).toEqual({ status: 404, body: { error: "League not found" } });
});

test.each(["/leagues", "/pools", "/conversations", "/lists", "/notifications"])(
  "GET %s lists nothing for an outsider",
  async (path) => {
    expect((await outsider.get(path)).body.items).toEqual([]);
  },
);

test.each([
  ["league", "leagues"],
  ["pool", "pools"],
  ["group", "conversations"],
  ["message", "messages"],
  ["list", "lists"],
])("refuses an outsider's report of a %s", async (targetType, resource) => {
  const report = { targetType, targetId: idsByResource[resource], reason: "spam" };

  expect((await outsider.post("/reports", report)).status).toBe(404);
});

test.each([
  ["draft", "leagues"],
  ["pool", "pools"],
  ["user", "users"],
])("refuses an outsider's subscription to a %s topic", async (topicPrefix, resource) => {
  const topic = `${topicPrefix}:${idsByResource[resource]}`;
  const socket = await openSocket(server, outsider);

  socket.sendFrame({ type: "subscribe", topic });

  expect(await socket.waitForFrame("unsubscribed")).toEqual({ type: "unsubscribed", topic });
});
