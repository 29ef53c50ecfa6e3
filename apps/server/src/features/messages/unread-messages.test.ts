import { beforeEach, describe, expect, test } from "vitest";

import { listNotifications } from "#test/collections";
import { createDirectChat, createGroupChat, postMessage } from "#test/factories/conversations";
import { createUser, createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

const server = setUpTestServer();

async function getUnreadCount(user) {
  return (await user.get("/conversations/unread-count")).body.unreadCount;
}

test("lists a reader in readBy up to the read position", async () => {
  const chat = await createDirectChat(server);
  const [ada, bruno] = chat.members;
  await postMessage(ada, chat, "First");
  await postMessage(ada, chat, "Second");

  await bruno.post(`${chat.path}/read`, { sequence: 1 });

  const { body } = await ada.get(`${chat.path}/messages`);
  expect(body.items.map(({ readBy }) => readBy)).toEqual([[], [bruno.id]]);
});

test("publishes a read position, capped at the last message", async () => {
  const chat = await createDirectChat(server);
  const [ada, bruno] = chat.members;
  const socket = await openSocket(server, ada);
  await postMessage(ada, chat, "Hi");

  await bruno.post(`${chat.path}/read`, { sequence: 99 });

  expect(await socket.waitForFrame("read")).toMatchObject({ userId: bruno.id, sequence: 1 });
});

test("keeps one notification for a conversation, with its latest message", async () => {
  const ada = await createUser(server, { displayName: "Ada" });
  const [bruno, carmen] = await createUsers(server, 2);
  const chat = await createGroupChat(server, [ada, bruno, carmen]);

  await postMessage(carmen, chat, "Heat at 8?");
  await postMessage(ada, chat, "Or 9?");

  expect(await listNotifications(bruno)).toMatchObject([
    { actor: { id: ada.id }, title: "Ada in Matinee Club", body: "Or 9?", path: chat.path },
  ]);
});

describe("reading a conversation", () => {
  let reader;

  beforeEach(async () => {
    const chat = await createDirectChat(server);
    reader = chat.members[1];
    await postMessage(chat.members[0], chat, "Hi");
    await reader.post(`${chat.path}/read`, { sequence: 1 });
  });

  test("clears the badge", async () => {
    expect(await getUnreadCount(reader)).toBe(0);
  });

  test("deletes its notification", async () => {
    expect(await listNotifications(reader)).toEqual([]);
  });
});

describe("a message in a muted conversation", () => {
  let mutingMember, otherMember;

  beforeEach(async () => {
    const chat = await createGroupChat(server);
    [, mutingMember, otherMember] = chat.members;
    await mutingMember.put(`${chat.path}/mute`, { isMuted: true });
    await postMessage(chat.members[0], chat, "Hi");
  });

  test("causes no notification", async () => {
    expect(await listNotifications(mutingMember)).toEqual([]);
  });

  test("adds nothing to the badge", async () => {
    expect(await getUnreadCount(mutingMember)).toBe(0);
  });

  test("adds to another member's badge", async () => {
    expect(await getUnreadCount(otherMember)).toBe(1);
  });
});
