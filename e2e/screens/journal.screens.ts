import { postEntry } from "@draftinee/server/test/factories/journal";
import { createMovie } from "@draftinee/server/test/factories/movies";
import { createUser } from "@draftinee/server/test/factories/users";

import { fillField, getText, pressButton } from "../support/actions";
import { captureScreen } from "../support/capture-screen";
import { getSeedUser, test } from "../support/fixtures";
import { getRow, tapRating } from "../support/journal";
import { setOffline } from "../support/network";

const LONG_TITLE =
  "The Long and Improbable History of a Projectionist Who Never Once Stayed for the Credits";

test("diary", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), "/journal");
  await getText(page, "Past Lives").waitFor();
  await captureScreen(page, "journal");

  await page.getByRole("button", { name: "Choose a month" }).click();
  await page.getByRole("radio").nth(1).click();
  await captureScreen(page, "journal-jump");
  await pressButton(page, "This month");

  await pressButton(page, "Search your diary");
  await fillField(page, "Search your diary", "heat");
  await getText(page, "Past Lives").waitFor({ state: "hidden" });
  await captureScreen(page, "journal-search");
});

test("stats and watched films", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), "/journal?view=stats");
  await getText(page, "Top genres").waitFor();
  await captureScreen(page, "journal-stats");

  await getRow(page, "Every film you've watched").scrollIntoViewIfNeeded();
  await captureScreen(page, "journal-stats-end");

  await pressButton(page, "Every film you've watched");
  await getText(page, "Heat").waitFor();
  await captureScreen(page, "journal-watched");
});

test("Log and Rate", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), "/journal?view=watchlist");
  await getText(page, "Nickel Boys").click();
  await pressButton(page, "Rate");
  await captureScreen(page, "journal-rate");

  await pressButton(page, "Done");
  await pressButton(page, "Log this film");
  await tapRating(page, 4.5);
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
