import { createLeague } from "@draftinee/server/test/factories/leagues";
import { expect } from "@playwright/test";

import { fillField, getText, pressButton } from "../support/actions";
import { test } from "../support/fixtures";

test("a newcomer follows an invite link through sign-in into the league", async ({
  openApp,
  server,
}) => {
  const { league } = await createLeague(server, { memberCount: 1, name: "Front Row" });
  const page = await openApp(undefined, `/s/leagues/${league.inviteCode}`);

  const popupOpened = page.waitForEvent("popup");
  await pressButton(page, "Continue with Google");
  const popup = await popupOpened;
  await fillField(popup, "Email", "invitee@example.test");
  await pressButton(popup, "Continue");
  await fillField(page, "Name", "Ines");
  await fillField(page, "Handle", "invitee");
  await pressButton(page, "Continue");
  await page.getByRole("button", { name: /^Join/ }).click();

  await expect(getText(page, "Front Row")).toBeVisible();
});
