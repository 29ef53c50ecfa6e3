import { buildPage } from "@test/builders/common";
import { buildGroup, buildMessage } from "@test/builders/messages";
import { buildUser, currentUser } from "@test/builders/users";
import { advanceTime, createTestApp, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

const [maya, theo] = [buildUser("Maya"), buildUser("Theo")];
const conversation = buildGroup([maya, theo]);
const conversationId = conversation.id;
const path = `/conversations/${conversationId}`;
const RETRY_LABEL = "Not sent — retry";

function createMessage(sequence, sender, body, overrides = {}) {
  return buildMessage(sender, { conversationId, sequence, body, ...overrides });
}

function buildHistory(messages) {
  return { ...buildPage(messages), conversation };
}

async function openConversation(messages = []) {
  const app = createTestApp();
  app.api.respond("listMessages", buildHistory(messages));
  app.api.respond("sendMessage", ({ body }) => createMessage(9, currentUser, body.body, body));
  await app.open(path);
  return app;
}

function publishChatEvent(app, event) {
  return app.publishEvent(`user:${currentUser.id}`, { conversationId, ...event });
}

async function sendText(text) {
  await fireEvent.changeText(screen.getByLabelText("Message"), text);
  await pressControl("Send");
  await advanceTime(50);
}

async function chooseMessageAction(bubbleLabel, actionLabel) {
  await fireEvent(screen.getByLabelText(bubbleLabel), "longPress");
  await pressControl(actionLabel);
}

/** Returns the bubbles' labels, newest first. */
function listBubbles() {
  return screen
    .queryAllByLabelText(/^(You|Maya|Theo): /)
    .map(({ props }) => props.accessibilityLabel);
}

test("shows a sent message once when its socket event also arrives", async () => {
  const app = await openConversation();
  const message = createMessage(1, currentUser, "Hi");
  app.api.respond("sendMessage", ({ body }) => Object.assign(message, body));

  await sendText(" Hi ");
  await publishChatEvent(app, { type: "message", message });

  expect(listBubbles()).toEqual(["You: Hi"]);
});

test("retries with the first attempt's clientId after a restart", async () => {
  const app = await openConversation();
  app.api.refuse("sendMessage", 503, "Unavailable");
  await sendText("Hi");
  await app.restart(path);

  await pressControl(RETRY_LABEL);

  const [firstAttempt, ...retries] = app.api.listBodies("sendMessage");
  expect(retries).toEqual([firstAttempt]);
});

test("offers a retry for a message that was still sending when the app closed", async () => {
  const app = await openConversation();
  app.api.respond("sendMessage", () => new Promise(() => {}));
  await sendText("Hi");

  await app.restart(path);

  expect(screen.getByText(RETRY_LABEL)).toBeOnTheScreen();
});

test("sends a second message only after the first is confirmed", async () => {
  const app = await openConversation();
  app.api.respond("sendMessage", () => new Promise(() => {}));

  await sendText("First");
  await sendText("Second");

  expect(app.api.listBodies("sendMessage")).toMatchObject([{ body: "First" }]);
});

test("keeps a refused message with the server's reason", async () => {
  const app = await openConversation();
  app.api.refuse("sendMessage", 403, "You can't message this member");

  await sendText("Hi");

  expect(listBubbles()).toEqual(["You: Hi"]);
  expect(screen.getByText("You can't message this member")).toBeOnTheScreen();
});

test("keeps the composer's text across a restart", async () => {
  const app = await openConversation();
  await fireEvent.changeText(screen.getByLabelText("Message"), "Half a tho");
  await advanceTime(50);

  await app.restart(path);

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a tho");
});

test("disables Send and says why for a message over the limit", async () => {
  await openConversation();

  await fireEvent.changeText(screen.getByLabelText("Message"), "a".repeat(4002));

  expect(screen.getByText("2 characters too long")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("fills the gap in order after a reconnect", async () => {
  const firstMessage = createMessage(1, maya, "One");
  const app = await openConversation([firstMessage]);
  await app.setOffline(true);
  let resolveReload;
  app.api.respond("listMessages", () => new Promise((resolve) => (resolveReload = resolve)));
  await app.setOffline(false);

  await publishChatEvent(app, { type: "message", message: createMessage(3, maya, "Three") });
  resolveReload(buildHistory([createMessage(2, theo, "Two"), firstMessage]));
  await advanceTime(100);

  expect(listBubbles()).toEqual(["Maya: Three", "Theo: Two", "Maya: One"]);
});

test("marks the newest incoming message as read", async () => {
  const app = await openConversation([
    createMessage(2, maya, "Two"),
    createMessage(1, maya, "One"),
  ]);

  expect(app.api.listBodies("markConversationRead")).toEqual([{ sequence: 2 }]);
});

test("marks nothing as read while another screen covers the conversation", async () => {
  const app = await openConversation();
  await pressControl("Chat details");

  await publishChatEvent(app, { type: "message", message: createMessage(1, maya, "One") });

  expect(app.api.listBodies("markConversationRead")).toEqual([]);
});

test("shows who has read the user's last message", async () => {
  const app = await openConversation([createMessage(1, currentUser, "Hi")]);

  await publishChatEvent(app, { type: "read", userId: theo.id, sequence: 1 });

  expect(screen.getByText(/Read by Theo$/)).toBeOnTheScreen();
});

test("shows a typing status for 5 seconds", async () => {
  const app = await openConversation();

  await publishChatEvent(app, { type: "typing", userId: maya.id });
  expect(screen.getByText("Maya is typing…")).toBeOnTheScreen();

  await advanceTime(5000);
  expect(screen.queryByText("Maya is typing…")).toBeNull();
});

test("opens a link without the punctuation after it", async () => {
  const app = await openConversation([createMessage(1, maya, "See https://rio.test/heat?day=2.")]);

  await fireEvent.press(screen.getByText("https://rio.test/heat?day=2"));

  expect(app.services.openWebPage).toHaveBeenCalledWith("https://rio.test/heat?day=2");
});

test("copies a message on long press", async () => {
  const app = await openConversation([createMessage(1, maya, "Rio Cinema")]);

  await chooseMessageAction("Maya: Rio Cinema", "Copy");

  expect(app.services.copyText).toHaveBeenCalledWith("Rio Cinema");
});

test("opens the report screen for another member's message", async () => {
  const app = await openConversation([createMessage(1, maya, "Spam")]);

  await chooseMessageAction("Maya: Spam", "Report");

  expect(app.getPathname()).toBe("/report");
});

test("deletes the user's own message after a confirmation", async () => {
  const app = await openConversation([
    createMessage(2, currentUser, "Oops"),
    createMessage(1, maya, "Hi"),
  ]);
  app.api.respond("deleteMessage");

  await chooseMessageAction("You: Oops", "Delete");
  await pressControl("Delete");

  expect(listBubbles()).toEqual(["Maya: Hi"]);
});

test("hides the history once the user is removed", async () => {
  const app = await openConversation([createMessage(1, maya, "Hi")]);
  app.api.refuse("listMessages", 404, "Conversation not found");

  await publishChatEvent(app, { type: "invalidate", cacheTags: ["messages"] });

  expect(listBubbles()).toEqual([]);
  expect(screen.getByText("Conversation not found")).toBeOnTheScreen();
});

test("reports a failed message in the conversation list", async () => {
  const app = await openConversation();
  const summary = { ...conversation, unreadCount: 0, lastMessage: null };
  app.api.respond("listConversations", buildPage([summary]));
  app.api.refuse("sendMessage", 503, "Unavailable");
  await sendText("Hi");

  await app.navigate("/messages");

  expect(screen.getByText("A message wasn't sent")).toBeOnTheScreen();
});

describe("group details", () => {
  async function openDetails() {
    const app = createTestApp();
    app.api.respond("getConversation", conversation);
    await app.open(`${path}/details`);
    return app;
  }

  test("removes a member after a confirmation", async () => {
    const app = await openDetails();

    await pressControl("Remove Theo");
    await pressControl("Remove");

    expect(app.api.listRequests("removeGroupMember")).toMatchObject([
      { params: { userId: theo.id } },
    ]);
  });

  test("returns to Messages after leaving", async () => {
    const app = await openDetails();
    app.api.respond("removeGroupMember");

    await pressControl("Leave group");
    await pressControl("Leave");

    expect(app.getPathname()).toBe("/messages");
  });

  test("renames the group", async () => {
    const app = await openDetails();
    await pressControl("Rename group");
    await fireEvent.changeText(screen.getByLabelText("Group name"), "Noir Nights");

    await pressControl("Save");

    expect(app.api.listBodies("renameGroup")).toEqual([{ title: "Noir Nights" }]);
  });

  test("mutes the group", async () => {
    const app = await openDetails();

    await pressControl("Mute", "switch");

    expect(app.api.listBodies("muteConversation")).toEqual([{ isMuted: true }]);
  });
});
