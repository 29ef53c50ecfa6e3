import { createUser } from "@draftinee/server/test/factories/users";
import { expect } from "@playwright/test";

import { getText, pressButton, selectTab } from "../support/actions";
import { test } from "../support/fixtures";
import { getRow, tapRating } from "../support/journal";

test("acceptance 1: a first log appears in Journal and counts on the profile", async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createUser(server), "/journal");
  await expect(getText(page, "Log your first film.")).toBeVisible();

  await pressButton(page, "Log a film");
  await getRow(page, "Anora").click();
  await tapRating(page, 4.5);
  await pressButton(page, "Save");

  await expect(getRow(page, /Anora.*4\.5/)).toBeVisible();
  await selectTab(page, "Profile");
  await expect(page.getByLabel("Films: 1")).toBeVisible();
});
