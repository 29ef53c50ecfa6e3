import { createList, insertListItems } from "@draftinee/server/test/factories/lists";
import { createMovies } from "@draftinee/server/test/factories/movies";
import { createUser } from "@draftinee/server/test/factories/users";

import { fillField, getText, pressButton, selectTab } from "../support/actions";
import { captureScreen } from "../support/capture-screen";
import { getSeedUser, test } from "../support/fixtures";
import { setOffline } from "../support/network";

test("watchlist and Add to list", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), "/journal?view=watchlist");
  await getText(page, "The Brutalist").waitFor();
  await captureScreen(page, "lists-watchlist");

  await getText(page, "The Brutalist").click();
  await pressButton(page, "Add to list");
  await getText(page, "Rainy Sunday rewatches").click();
  await captureScreen(page, "lists-sheet");
});

test("lists and a collaborative list", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), "/journal?view=lists");
  await getText(page, "The best of 2024").waitFor();
  await captureScreen(page, "lists");

  await getText(page, "Friday night shortlist").click();
  await getText(page, "Knives Out").waitFor();
  await captureScreen(page, "lists-collaborative");

  await setOffline(page, true);
  await pressButton(page, "Options for Knives Out");
  await captureScreen(page, "lists-item-menu");
  await pressButton(page, "Move to top");
  await captureScreen(page, "lists-offline");
});

test("collaborators", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server, "maya"), "/journal?view=lists");
  await getText(page, "Friday night shortlist").click();
  await getText(page, "2 collaborators").click();
  await captureScreen(page, "lists-collaborators");

  await pressButton(page, "Invite collaborators");
  await getText(page, "Invited").first().waitFor();
  await captureScreen(page, "lists-invite");
});

test("empty states and a new list", async ({ openApp, server }) => {
  const page = await openApp(await createUser(server), "/journal?view=watchlist");
  await getText(page, "Nothing to watch yet").waitFor();
  await captureScreen(page, "lists-watchlist-empty");

  await selectTab(page, "Lists");
  await getText(page, "Make your first list").waitFor();
  await pressButton(page, "New list");
  await fillField(page, "Title", "Heists");
  await captureScreen(page, "lists-new");

  await pressButton(page, "Create list");
  await getText(page, "No films yet").waitFor();
  await captureScreen(page, "lists-empty");

  await pressButton(page, "Add films");
  await getText(page, "Anora").click();
  await captureScreen(page, "lists-add");
});

test("another member's long list", async ({ openApp, server }) => {
  const title =
    "Every film that you must see before you die, in the order in which you really ought to see it";
  const { list, path } = await createList(server, {
    title,
    ranked: true,
    visibility: "public",
    titles: [],
  });
  const overrides = Array.from({ length: 1001 }, (_, index) => (index === 1 ? { title } : {}));
  await insertListItems(server, list, await createMovies(server, overrides));
  const page = await openApp(await createUser(server), path);
  await getText(page, "Olive").waitFor();
  await captureScreen(page, "lists-long");
});

test("share page", async ({ openApp, server }) => {
  const { body } = await (await getSeedUser(server)).get("/lists");
  const { shareSlug } = body.items.find((list) => list.visibility === "public");
  const page = await openApp(undefined, `${server.url}/s/lists/${shareSlug}`);
  await captureScreen(page, "lists-share-page");
});
