import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { runTransaction } from "#shared/database/transaction";
import { createGroupChat, listMessageBodies, postMessage } from "#test/factories/conversations";
import { createUser, createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

import { reportableGroup } from "./groups-service";

const server = setUpTestServer();

test("creates one group for a repeated id", async () => {
  const [ada, bruno] = await createUsers(server, 2);
  const request = { id: randomUUID(), type: "group", title: "Noir", memberIds: [bruno.id] };

  await ada.post("/conversations", request);
  const { status } = await ada.post("/conversations", request);

  expect(status).toBe(200);
  expect((await bruno.get("/conversations")).body.items).toMatchObject([{ title: "Noir" }]);
});

test.each(["dm", "group"])("refuses a %s with another conversation's id", async (type) => {
  const { conversation, members } = await createGroupChat(server);
  const outsider = await createUser(server);
  const request = { id: conversation.id, type, title: "Mine", memberIds: [members[0].id] };

  expect((await outsider.post("/conversations", request)).status).toBe(409);
});

test("refuses a group of only its creator", async () => {
  const ada = await createUser(server);

  const { body } = await ada.post("/conversations", {
    type: "group",
    title: "Solo",
    memberIds: [ada.id],
  });

  expect(body).toEqual({ error: "A group has 2 to 50 members" });
});

test("refuses a 51st member", async () => {
  const { members, path } = await createGroupChat(server, await createUsers(server, 50));
  const newcomer = await createUser(server);

  const { body } = await members[0].post(`${path}/members`, { memberIds: [newcomer.id] });

  expect(body).toEqual({ error: "A group has 2 to 50 members" });
});

test("shows an added member the group's history", async () => {
  const chat = await createGroupChat(server);
  const newcomer = await createUser(server);
  await postMessage(chat.members[0], chat, "Earlier");

  await chat.members[1].post(`${chat.path}/members`, { memberIds: [newcomer.id] });

  expect(await listMessageBodies(newcomer, chat)).toEqual(["Earlier"]);
});

test("lets any member rename a group", async () => {
  const { members, path } = await createGroupChat(server);

  await members[1].patch(path, { title: "Noir Nights" });

  expect((await members[0].get(path)).body.title).toBe("Noir Nights");
});

test("refuses a removal by a member who is not the owner", async () => {
  const { members, path } = await createGroupChat(server);

  expect((await members[1].delete(`${path}/members/${members[2].id}`)).status).toBe(403);
});

test("passes a group to its longest-standing member when the owner leaves", async () => {
  const [ada, bruno, carmen] = await createUsers(server, 3);
  const { path } = await createGroupChat(server, [ada, bruno]);
  await ada.post(`${path}/members`, { memberIds: [carmen.id] });

  await ada.delete(`${path}/members/${ada.id}`);

  expect((await carmen.get(path)).body).toMatchObject({
    ownerId: bruno.id,
    memberIds: [bruno.id, carmen.id],
  });
});

test("attributes a reported title to the member who renamed the group", async () => {
  const { conversation, members, path } = await createGroupChat(server);

  await members[1].patch(path, { title: "Spam" });

  expect(await reportableGroup.find(server.database, conversation.id, members[0].id)).toEqual({
    authorId: members[1].id,
    text: "Spam",
  });
});

test("replaces a title that an operator removes", async () => {
  const { conversation, members, path } = await createGroupChat(server);

  await runTransaction(server.database, (transaction) =>
    reportableGroup.remove(transaction, conversation.id),
  );

  expect((await members[0].get(path)).body.title).toBe("Untitled group");
});
