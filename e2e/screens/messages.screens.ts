import {
  createDirectChat,
  createGroupChat,
  postMessage,
} from "@draftinee/server/test/factories/conversations";
import { createUser } from "@draftinee/server/test/factories/users";

import { fillField, getButton, getText, pressButton } from "../support/actions";
import { captureScreen } from "../support/capture-screen";
import { getSeedUser, test } from "../support/fixtures";
import { setOffline } from "../support/network";

const LONG_PRESS_DURATION_MS = 1000;

test("conversations and group details", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), "/messages");
  await getText(page, "Tuesday Matinee").waitFor();
  await captureScreen(page, "messages");

  await getText(page, "Tuesday Matinee").click();
  await getText(page, "You can pay me back in popcorn").waitFor();
  await captureScreen(page, "messages-group");

  await getText(page, "You can pay me back in popcorn").click({ delay: LONG_PRESS_DURATION_MS });
  await captureScreen(page, "messages-menu");

  await pressButton(page, "Close");
  await pressButton(page, "Chat details");
  await getText(page, "4 members").waitFor();
  await captureScreen(page, "messages-details");

  await pressButton(page, "Add people");
  await getText(page, "@lena").click();
  await captureScreen(page, "messages-picker");
});

test("long history with an unsent message", async ({ openApp, server }) => {
  const chat = await createGroupChat(
    server,
    undefined,
    "The Society for the Defence of the Intermission",
  );
  const [viewer, other] = chat.members;
  for (let count = 1; count <= 70; count++) await postMessage(other, chat, `Take ${count}`);
  await postMessage(other, chat, `https://example.test/${"long".repeat(20)}`);
  const page = await openApp(viewer, chat.path);
  await getText(page, "Take 70").hover();
  await page.mouse.wheel(0, -1000);
  await getText(page, "Take 40").waitFor();
  await postMessage(other, chat, "Are you still there?");
  await other.post(`${chat.path}/typing`);
  await captureScreen(page, "messages-scrolled");

  await setOffline(page, true);
  await fillField(page, "Message", "No signal in screen 2");
  await pressButton(page, "Send");
  await getButton(page, "Not sent — retry").waitFor();
  await captureScreen(page, "messages-unsent");
});

test("direct conversation that is closed to the viewer", async ({ openApp, server }) => {
  const chat = await createDirectChat(server);
  const [viewer, partner] = chat.members;
  await postMessage(viewer, chat, "Loved your review of Heat");
  await postMessage(partner, chat, "Thanks!");
  await partner.put("/me/message-settings", { messagePolicy: "following" });
  const page = await openApp(viewer, chat.path);
  await getText(page, "Thanks!").waitFor();
  await captureScreen(page, "messages-closed");
});

test("empty lists and New message", async ({ openApp, server }) => {
  const page = await openApp(await createUser(server), "/messages");
  await getText(page, "Talk about the film").waitFor();
  await captureScreen(page, "messages-empty");

  await pressButton(page, "New message");
  await captureScreen(page, "messages-new");

  await pressButton(page, "Back");
  await pressButton(page, "Notifications");
  await getText(page, "You're all caught up").waitFor();
  await captureScreen(page, "notifications-empty");
});

test("notifications and settings", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), "/notifications");
  await getText(page, "New").first().waitFor();
  await captureScreen(page, "notifications");

  await pressButton(page, "Notification settings");
  await getText(page, "Your turn").waitFor();
  await captureScreen(page, "notifications-settings");

  await page.goto("/settings/messages");
  await getText(page, "Everyone").waitFor();
  await captureScreen(page, "messages-settings");
});
