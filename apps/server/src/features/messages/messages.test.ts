import { beforeEach, describe, expect, onTestFinished, test } from "vitest";

import { listItems, listNotifications } from "#test/collections";
import {
  createDirectChat,
  createGroupChat,
  listMessageBodies,
  postMessage,
} from "#test/factories/conversations";
import { createUsers } from "#test/factories/users";
import { spawnServer } from "#test/server-process";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

import { messagesFeature } from "./messages-feature";
import { reportableMessage } from "./messages-service";

const server = setUpTestServer();

test("gives a pair one direct conversation when both open it at once", async () => {
  const [ada, bruno] = await createUsers(server, 2);

  const chats = await Promise.all([
    createDirectChat(server, [ada, bruno]),
    createDirectChat(server, [bruno, ada]),
  ]);

  expect(chats[0].conversation).toMatchObject({ type: "dm", id: chats[1].conversation.id });
});

test("does not list an empty direct conversation for its recipient", async () => {
  const { members } = await createDirectChat(server);

  expect(await listItems(members[1], "/conversations")).toEqual([]);
});

test("lists conversations by last message, with previews and unread counts", async () => {
  const directChat = await createDirectChat(server);
  const [ada, bruno] = directChat.members;
  await postMessage(bruno, await createGroupChat(server, [ada, bruno]), "Welcome");
  await postMessage(ada, directChat, "Heat at 8?");
  await postMessage(ada, directChat, "Or 9?");

  expect(await listItems(bruno, "/conversations")).toMatchObject([
    { partner: { id: ada.id }, lastMessage: { body: "Or 9?" }, unreadCount: 2 },
    { title: "Matinee Club", lastMessage: { body: "Welcome" }, unreadCount: 0 },
  ]);
});

test("pages the history without a repeat when a message arrives between pages", async () => {
  const chat = await createDirectChat(server);
  const [ada] = chat.members;
  for (const body of ["1", "2", "3"]) await postMessage(ada, chat, body);
  const { body: firstPage } = await ada.get(`${chat.path}/messages?limit=2`);
  await postMessage(ada, chat, "4");

  const { body } = await ada.get(`${chat.path}/messages?limit=2&cursor=${firstPage.nextCursor}`);

  expect(body).toMatchObject({ items: [{ body: "1" }], nextCursor: null });
});

test("stores concurrent requests with one clientId once", async () => {
  const chat = await createDirectChat(server);
  const [ada, bruno] = chat.members;

  const responses = await Promise.all(
    [1, 2, 3].map(() => postMessage(ada, chat, "Hi", "client-1")),
  );

  expect(responses.map(({ body }) => body.sequence)).toEqual([1, 1, 1]);
  expect(await listMessageBodies(bruno, chat)).toEqual(["Hi"]);
});

test("sends no second event for a retry whose first response was lost", async () => {
  const chat = await createDirectChat(server);
  const [ada, bruno] = chat.members;
  const socket = await openSocket(server, bruno);

  await postMessage(ada, chat, "Hi", "client-1");
  await postMessage(ada, chat, "Hi", "client-1");
  await postMessage(ada, chat, "Bye");

  await socket.waitForFrame("message", ({ message }) => message.body === "Bye");
  const frames = socket.frames.filter(({ type }) => type === "message");
  expect(frames.map(({ message }) => message.body)).toEqual(["Hi", "Bye"]);
});

test("keeps two senders' messages that share a clientId", async () => {
  const chat = await createDirectChat(server);
  const [ada, bruno] = chat.members;

  await postMessage(ada, chat, "Hi", "client-1");
  await postMessage(bruno, chat, "Hello", "client-1");

  expect(await listMessageBodies(ada, chat)).toEqual(["Hello", "Hi"]);
});

test("delivers concurrent messages in sequence order", async () => {
  const chat = await createGroupChat(server);
  const socket = await openSocket(server, chat.members[0]);

  await Promise.all(chat.members.map((member) => postMessage(member, chat, "Hi")));

  await socket.waitForFrame("message", ({ message }) => message.sequence === 3);
  const frames = socket.frames.filter(({ type }) => type === "message");
  expect(frames.map(({ message }) => message.sequence)).toEqual([1, 2, 3]);
});

test("delivers 4,000 CJK characters to a member on another server process", async () => {
  const otherProcess = await spawnServer(server.databaseUrl);
  onTestFinished(() => otherProcess.stop());
  const chat = await createDirectChat(server);
  const socket = await openSocket(otherProcess, chat.members[1]);

  await postMessage(chat.members[0], chat, "映".repeat(4000));

  expect((await socket.waitForFrame("message")).message.body).toBe("映".repeat(4000));
});

test.each([
  ["over 4,000 characters", "a".repeat(4001), "Use 4000 characters or fewer"],
  ["of only spaces", "  ", "Write a message"],
  ["with a NUL character", "a\0", "That has a character, number or date that we can't use"],
])("refuses a message %s", async (_description, body, error) => {
  const chat = await createDirectChat(server);

  expect(await postMessage(chat.members[0], chat, body)).toEqual({ status: 400, body: { error } });
});

test("sends a typing event to the other member", async () => {
  const chat = await createDirectChat(server);
  const [ada, bruno] = chat.members;
  const socket = await openSocket(server, bruno);

  await ada.post(`${chat.path}/typing`);

  expect(await socket.waitForFrame("typing")).toMatchObject({ userId: ada.id });
});

describe("a deleted message", () => {
  let chat, sender, recipient, socket, message;

  beforeEach(async () => {
    chat = await createDirectChat(server);
    [sender, recipient] = chat.members;
    socket = await openSocket(server, recipient);
    message = (await postMessage(sender, chat, "Oops", "client-1")).body;
    await sender.delete(`/messages/${message.id}`);
  });

  test("is announced on the recipient's socket", async () => {
    expect(await socket.waitForFrame("message_deleted")).toMatchObject({ messageId: message.id });
  });

  test("leaves the history", async () => {
    expect(await listMessageBodies(recipient, chat)).toEqual([]);
  });

  test("leaves the conversation list", async () => {
    expect(await listItems(recipient, "/conversations")).toMatchObject([
      { lastMessage: null, unreadCount: 0 },
    ]);
  });

  test("leaves the inbox", async () => {
    expect(await listNotifications(recipient)).toEqual([]);
  });

  test("is not restored by a late retry", async () => {
    await postMessage(sender, chat, "Oops", "client-1");

    expect(await listMessageBodies(recipient, chat)).toEqual([]);
  });
});

test("refuses to delete another member's message", async () => {
  const chat = await createDirectChat(server);
  const { body: message } = await postMessage(chat.members[0], chat, "Hi");

  expect((await chat.members[1].delete(`/messages/${message.id}`)).status).toBe(404);
});

test("gives a member's report the message's text", async () => {
  const chat = await createDirectChat(server);
  const [ada, bruno] = chat.members;
  const { body: message } = await postMessage(ada, chat, "Spam");

  expect(await reportableMessage.find(server.database, message.id, bruno.id)).toEqual({
    authorId: ada.id,
    text: "Spam",
  });
});

test("exports only the user's own messages", async () => {
  const chat = await createDirectChat(server);
  const [ada, bruno] = chat.members;
  await postMessage(ada, chat, "Mine");
  await postMessage(bruno, chat, "Theirs");

  const { messages } = await messagesFeature.exportUserData(server.database, ada.id);

  expect(messages).toMatchObject([{ body: "Mine" }]);
});

test("deletes a deleted account's messages and closes its direct conversation", async () => {
  const chat = await createDirectChat(server);
  const [ada, bruno] = chat.members;
  await postMessage(ada, chat, "Mine");
  await postMessage(bruno, chat, "Theirs");

  await ada.delete("/me");

  expect((await bruno.get(`${chat.path}/messages`)).body).toMatchObject({
    items: [{ body: "Theirs" }],
    conversation: { canSend: false },
  });
});
