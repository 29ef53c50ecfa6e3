import { listEntries, postEntry } from "@draftinee/server/test/factories/journal";
import { createMovie } from "@draftinee/server/test/factories/movies";
import { createUser } from "@draftinee/server/test/factories/users";
import { expect } from "@playwright/test";

import { fillField, getText, pressButton, selectTab } from "../support/actions";
import { test } from "../support/fixtures";
import { setOffline } from "../support/network";

const STAR_WIDTH = 46;

function getRow(page, title) {
  return page.getByRole("button", { name: title });
}

function getStarPosition(rating) {
  return { position: { x: (rating - 0.25) * STAR_WIDTH, y: STAR_WIDTH / 2 } };
}

async function dragRating(page, fromRating, toRating) {
  const slider = page.getByRole("slider", { name: "Rating" });
  await slider.dragTo(slider, {
    sourcePosition: getStarPosition(fromRating).position,
    targetPosition: getStarPosition(toRating).position,
    steps: 10,
  });
}

test("acceptance 1: a first log appears in Journal and counts on the profile", async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createUser(server), "/journal");
  await expect(getText(page, "Log your first film.")).toBeVisible();

  await pressButton(page, "Log a film");
  await getRow(page, "Anora").click();
  await page.getByRole("slider", { name: "Rating" }).click(getStarPosition(4.5));
  await pressButton(page, "Save");

  await expect(getRow(page, /Anora.*4\.5/)).toBeVisible();
  await selectTab(page, "Profile");
  await expect(page.getByLabel("Films: 1")).toBeVisible();
});

test("offline logs and edits survive a restart and are applied exactly once", async ({
  openApp,
  server,
}) => {
  const user = await createUser(server);
  await postEntry(user, await createMovie(server, { title: "Harbor Lights" }), { rating: 2 });
  const page = await openApp(user, "/log");
  await getRow(page, "Conclave").waitFor();
  await page.goto("/journal");
  await getRow(page, "Harbor Lights").waitFor();

  await setOffline(page, true);
  await getRow(page, "Harbor Lights").click();
  await dragRating(page, 2, 3.5);
  await pressButton(page, "Save");
  await pressButton(page, "Log a film");
  await fillField(page, "Search films", "concl");
  await expect(getRow(page, "Anora")).toBeHidden();
  await getRow(page, "Conclave").click();
  await fillField(page, "Review", "Cardinals, gossiping.");
  await pressButton(page, "Save");
  await expect(getText(page, "2 changes waiting to sync")).toBeVisible();

  await page.reload();
  await expect(getText(page, "Waiting to sync")).toHaveCount(2);

  await setOffline(page, false);
  await expect(getText(page, "Waiting to sync")).toHaveCount(0, { timeout: 20_000 });
  expect(await listEntries(user)).toMatchObject([
    { movie: { title: "Conclave" }, review: { body: "Cardinals, gossiping." } },
    { movie: { title: "Harbor Lights" }, rating: 3.5 },
  ]);
});
