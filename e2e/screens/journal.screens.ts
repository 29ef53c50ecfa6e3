import { postEntry } from "@draftinee/server/test/factories/journal";
import { createMovie } from "@draftinee/server/test/factories/movies";
import { createUser } from "@draftinee/server/test/factories/users";

import { fillField, getText, pressButton, selectTab } from "../support/actions";
import { captureScreen } from "../support/capture-screen";
import { getSeedUser, test } from "../support/fixtures";
import { setOffline } from "../support/network";

const LONG_TITLE =
  "The Long and Improbable History of a Projectionist Who Never Once Stayed for the Credits";

test("diary, its sheets and stats", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), "/journal");
  await getText(page, "Past Lives").waitFor();
  await captureScreen(page, "journal");

  await page.getByRole("button", { name: "Choose a month" }).click();
  await captureScreen(page, "journal-jump");
  await pressButton(page, "This month");

  await selectTab(page, "Stats");
  await getText(page, "Top genres").waitFor();
  await captureScreen(page, "journal-stats");

  await page.goto("/log");
  await page.getByRole("button", { name: "Anora" }).click();
  await captureScreen(page, "journal-log");
});

test("empty diary", async ({ openApp, server }) => {
  const page = await openApp(await createUser(server), "/journal");
  await getText(page, "Log your first film.").waitFor();
  await captureScreen(page, "journal-empty");
});

test("pending and refused edit of a long title", async ({ openApp, server }) => {
  const user = await createUser(server);
  await postEntry(user, await createMovie(server, { title: LONG_TITLE }), { rating: 3.5 });
  const page = await openApp(user, "/journal");
  await page.getByRole("button", { name: LONG_TITLE }).click();
  await setOffline(page, true);
  await fillField(page, "Review", "Worth every minute, and there are a great many of them.");
  await captureScreen(page, "journal-edit");

  await pressButton(page, "Save");
  await captureScreen(page, "journal-pending");

  await page.route(`${server.url}/journal`, (route) =>
    route.fulfill({ status: 404, json: { error: "That no longer exists" } }),
  );
  await setOffline(page, false);
  await page.getByRole("button", { name: "1 change wasn't saved" }).click();
  await captureScreen(page, "journal-refused");
});
