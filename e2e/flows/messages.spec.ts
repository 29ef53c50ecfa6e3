import {
  createDirectChat,
  listMessageBodies,
  postMessage,
} from "@draftinee/server/test/factories/conversations";
import { createUser } from "@draftinee/server/test/factories/users";
import { expect } from "@playwright/test";

import { fillField, getButton, getText, pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { setOffline } from "../support/network";

const RETRY_LABEL = "Not sent — retry";

async function sendText(page, text) {
  await fillField(page, "Message", text);
  await pressButton(page, "Send");
}

async function openDirectChat(openApp, server) {
  const chat = await createDirectChat(server);
  const page = await openApp(chat.members[0], chat.path);
  await getText(page, "No messages yet").waitFor();
  return { chat, page, partner: chat.members[1] };
}

test("acceptance 12: a message sent in airplane mode is delivered once by a retry", async ({
  openApp,
  server,
}) => {
  const { chat, page, partner } = await openDirectChat(openApp, server);
  await setOffline(page, true);
  await sendText(page, "Save me a seat");
  await expect(getButton(page, RETRY_LABEL)).toBeVisible();
  await postMessage(partner, chat, "Where are you?");

  await page.reload();
  await expect(getButton(page, RETRY_LABEL)).toBeVisible();
  await setOffline(page, false);
  await getText(page, "Where are you?").waitFor();
  await pressButton(page, RETRY_LABEL);

  await expect(getText(page, /· Sent$/)).toBeVisible();
  expect(await listMessageBodies(partner, chat)).toEqual(["Save me a seat", "Where are you?"]);
});

test("a retry delivers nothing more when only the first response was lost", async ({
  openApp,
  server,
}) => {
  const { chat, page, partner } = await openDirectChat(openApp, server);
  await setOffline(page, true);
  await page.route(`${server.url}${chat.path}/messages`, (route) =>
    route.request().method() === "POST"
      ? route.fetch().then(() => route.abort())
      : route.fallback(),
  );
  await sendText(page, "Save me a seat");
  await expect(getButton(page, RETRY_LABEL)).toBeVisible();
  expect(await listMessageBodies(partner, chat)).toEqual(["Save me a seat"]);

  // The socket stays down, so that only the retry's response can confirm the message.
  await page.route(`${server.url}${chat.path}/messages`, (route) => route.continue());
  await pressButton(page, RETRY_LABEL);

  await expect(getText(page, /· Sent$/)).toBeVisible();
  expect(await listMessageBodies(partner, chat)).toEqual(["Save me a seat"]);
});

test("a new group's message reaches a member live, and is marked read", async ({
  openApp,
  server,
}) => {
  const [owner, member] = [await createUser(server), await createUser(server)];
  const ownerPage = await openApp(owner, "/messages");
  const memberPage = await openApp(member, "/messages");

  await pressButton(ownerPage, "New message");
  await getText(ownerPage, "New group").click();
  await fillField(ownerPage, "Search people", member.handle);
  await getText(ownerPage, `@${member.handle}`).click();
  await pressButton(ownerPage, "Continue");
  await fillField(ownerPage, "Group name", "Noir Nights");
  await pressButton(ownerPage, "Create group");
  await sendText(ownerPage, "Double Indemnity on Friday?");

  await expect(memberPage.getByRole("tab", { name: "Messages" })).toContainText("1");
  await getText(memberPage, "Noir Nights").click();
  await expect(getText(memberPage, "Double Indemnity on Friday?")).toBeVisible();
  await expect(getText(ownerPage, /Read by everyone$/)).toBeVisible();
});
