import { expect } from "@playwright/test";

import { fillField, getText, pressButton } from "../support/actions";
import { test } from "../support/fixtures";

test("a new user signs in with Google and reaches Profile setup", async ({ openApp }) => {
  const page = await openApp();

  const popupOpened = page.waitForEvent("popup");
  await pressButton(page, "Continue with Google");
  const popup = await popupOpened;
  await fillField(popup, "Email", "newcomer@example.test");
  await pressButton(popup, "Continue");

  await expect(getText(page, "Take your seat")).toBeVisible();
});
