import { expect, test } from "vitest";

import { invalidateUserCaches } from "#shared/realtime/publish";
import {
  createDirectChat,
  createGroupChat,
  listMessageBodies,
  postMessage,
} from "#test/factories/conversations";
import { createLeague } from "#test/factories/leagues";
import { createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

const server = setUpTestServer();

/** Events arrive in commit order, so every earlier one precedes the sentinel that this publishes. */
async function listChatFrames(socket, user) {
  await invalidateUserCaches(server.database, [user.id], ["sentinel"]);
  await socket.waitForFrame("invalidate", ({ cacheTags }) => cacheTags.includes("sentinel"));
  return socket.frames.filter(({ type }) => type !== "ready" && type !== "invalidate");
}

async function sendEveryChatEvent(sender, chat) {
  await sender.post(`${chat.path}/typing`);
  const { status } = await postMessage(sender, chat, "Secret");
  await sender.post(`${chat.path}/read`, { sequence: 1 });
  expect(status).toBe(200);
}

function restrictMessages(user) {
  return user.put("/me/message-settings", { messagePolicy: "following" });
}

async function createLeagueChat() {
  const { league, members } = await createLeague(server, { movieCount: 0 });
  return { league, members, path: `/conversations/${league.id}` };
}

test("sends nothing more to a removed member's open socket", async () => {
  const chat = await createGroupChat(server);
  const [ada, bruno] = chat.members;
  const socket = await openSocket(server, bruno);

  await ada.delete(`${chat.path}/members/${bruno.id}`);
  await sendEveryChatEvent(ada, chat);

  expect(await listChatFrames(socket, bruno)).toEqual([]);
});

test("sends nothing more from a blocker to the blocked member's open socket", async () => {
  const chat = await createGroupChat(server);
  const [ada, bruno] = chat.members;
  const socket = await openSocket(server, bruno);

  await ada.put(`/users/${bruno.id}/block`);
  await sendEveryChatEvent(ada, chat);

  expect(await listChatFrames(socket, bruno)).toEqual([]);
});

test("omits the blocker from a group that the blocked user creates", async () => {
  const [ada, bruno, carmen] = await createUsers(server, 3);
  await ada.put(`/users/${bruno.id}/block`);
  const socket = await openSocket(server, ada);

  const chat = await createGroupChat(server, [bruno, ada, carmen]);
  await sendEveryChatEvent(carmen, chat);

  expect(new Set(chat.conversation.memberIds)).toEqual(new Set([bruno.id, carmen.id]));
  expect(await listChatFrames(socket, ada)).toEqual([]);
});

test("refuses direct messages in both directions after a block", async () => {
  const chat = await createDirectChat(server);
  const [ada, bruno] = chat.members;

  await ada.put(`/users/${bruno.id}/block`);

  expect((await postMessage(ada, chat, "Hi")).status).toBe(403);
  expect((await postMessage(bruno, chat, "Hi")).status).toBe(403);
});

test("hides a direct conversation from the list after a block", async () => {
  const chat = await createDirectChat(server);
  const [ada, bruno] = chat.members;
  await postMessage(bruno, chat, "Hi");

  await ada.put(`/users/${bruno.id}/block`);

  expect((await ada.get("/conversations")).body.items).toEqual([]);
});

test("hides a blocked member's league chat messages from the blocker only", async () => {
  const chat = await createLeagueChat();
  const [ada, bruno, carmen] = chat.members;
  await postMessage(bruno, chat, "Trash talk");

  await ada.put(`/users/${bruno.id}/block`);

  expect(await listMessageBodies(ada, chat)).toEqual([]);
  expect(await listMessageBodies(carmen, chat)).toEqual(["Trash talk"]);
});

test("refuses to leave a league's chat", async () => {
  const { members, path } = await createLeagueChat();

  expect((await members[1].delete(`${path}/members/${members[1].id}`)).status).toBe(409);
});

test.each(["dm", "group"])("the following policy refuses a stranger's %s", async (type) => {
  const [ada, stranger] = await createUsers(server, 2);
  await restrictMessages(ada);

  const { status } = await stranger.post("/conversations", {
    type,
    title: "Hi",
    memberIds: [ada.id],
  });

  expect(status).toBe(403);
});

test("the following policy closes a conversation that a stranger started", async () => {
  const chat = await createDirectChat(server);
  const [stranger, ada] = chat.members;
  await postMessage(stranger, chat, "Hi");

  await restrictMessages(ada);

  expect((await postMessage(stranger, chat, "Hello?")).body).toEqual({
    error: "You can't message this member",
  });
});

test("the following policy accepts a followed user", async () => {
  const [ada, friend] = await createUsers(server, 2);
  await restrictMessages(ada);
  await ada.put(`/users/${friend.id}/follow`);

  const chat = await createDirectChat(server, [friend, ada]);

  expect((await postMessage(friend, chat, "Hi")).status).toBe(200);
});

test("the following policy accepts an answer to the user's own first message", async () => {
  const chat = await createDirectChat(server);
  const [ada, stranger] = chat.members;
  await restrictMessages(ada);

  await postMessage(ada, chat, "Loved your review");

  expect((await postMessage(stranger, chat, "Thanks")).status).toBe(200);
});
