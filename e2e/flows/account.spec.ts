import { createImage } from "@draftinee/server/test/factories/images";
import { createUser, createUsers } from "@draftinee/server/test/factories/users";
import { expect } from "@playwright/test";

import { fillField, getButton, getText, pressButton } from "../support/actions";
import { test } from "../support/fixtures";

test("a member edits their profile, and another finds it by search", async ({
  openApp,
  server,
}) => {
  const [owner, visitor] = await createUsers(server, 2);
  const page = await openApp(owner, "/profile");

  await pressButton(page, "Edit profile");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Change photo");
  const buffer = await createImage().jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  await fillField(page, "Logline", "One usher. No torch.");
  await pressButton(page, /The four films/);
  await fillField(page, "Search for a film to add", "yi yi");
  await pressButton(page, /Edward Yang/);
  await pressButton(page, "Save");
  await getText(page, "Change photo").waitFor();
  await pressButton(page, "Save");
  await expect(getButton(page, "Yi Yi")).toBeVisible();

  const visitorPage = await openApp(visitor, "/search?view=members");
  await fillField(visitorPage, "Search members", owner.handle);
  await getText(visitorPage, `@${owner.handle}`).click();

  await expect(getText(visitorPage, "One usher. No torch.")).toBeVisible();
  await expect(visitorPage.locator('img[src*="/images/"]:visible')).toHaveJSProperty(
    "naturalWidth",
    400,
  );
});

test("a member deletes their account from Settings", async ({ openApp, server }) => {
  const user = await createUser(server);
  const page = await openApp(user, "/profile");

  await pressButton(page, "Settings");
  await pressButton(page, "Delete account");
  await pressButton(page, "Delete my account");
  await pressButton(page, "Delete forever");

  await expect(getText(page, "Your account has been deleted.")).toBeVisible();
  await expect(getButton(page, "Email me a code")).toBeVisible();
  expect((await user.get("/me")).status).toBe(401);
});
