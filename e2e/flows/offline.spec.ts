import { listEntries, postEntry } from "@draftinee/server/test/factories/journal";
import { createCollaborativeList, listMovieTitles } from "@draftinee/server/test/factories/lists";
import { createMovie } from "@draftinee/server/test/factories/movies";
import { expect } from "@playwright/test";

import { dragRow, fillField, getText, pressButton, selectTab } from "../support/actions";
import { test } from "../support/fixtures";
import { dragRating, getRow, waitForStoredText } from "../support/journal";
import { setOffline } from "../support/network";

/** Returns an array that collects the method of each write that the server answers. */
function recordWrites(page) {
  const methods = [];
  page.on("response", (response) => {
    const method = response.request().method();
    if (!["GET", "OPTIONS"].includes(method)) methods.push(method);
  });
  return methods;
}

test("a log, an edit and a reorder made offline survive a restart and apply exactly once", async ({
  openApp,
  server,
}) => {
  const { owner, collaborator, list, path } = await createCollaborativeList(server, {
    ranked: true,
    titles: ["Reel A", "Reel B", "Reel C"],
  });
  await postEntry(owner, await createMovie(server, { title: "Harbor Lights" }), { rating: 2 });
  const page = await openApp(owner, "/journal");
  const writeMethods = recordWrites(page);
  const titleLocator = getText(page, /^Reel \w$/);
  await getRow(page, "Harbor Lights").waitFor();
  await waitForStoredText(page, "snapshots", `list:${list.id}`);
  await waitForStoredText(page, "savedMovies", "Conclave");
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

  await selectTab(page, "Lists");
  await getRow(page, "Night trains").click();
  await dragRow(page, "Reel C", "Reel A");
  await waitForStoredText(page, "outbox", "moveListItems");

  await page.reload();
  await expect(getText(page, "3 changes waiting to sync")).toBeVisible();
  await expect(titleLocator).toHaveText(["Reel C", "Reel A", "Reel B"]);

  await collaborator.put(`${path}/items/${(await createMovie(server, { title: "Reel D" })).id}`);
  await setOffline(page, false);

  await expect.poll(() => writeMethods).toEqual(["POST", "POST", "PATCH"]);
  await expect(titleLocator).toHaveText(["Reel C", "Reel A", "Reel B", "Reel D"]);
  expect(await listMovieTitles(collaborator, path)).toEqual([
    "Reel C",
    "Reel A",
    "Reel B",
    "Reel D",
  ]);
  expect(await listEntries(owner)).toMatchObject([
    { movie: { title: "Conclave" }, review: { body: "Cardinals, gossiping." } },
    { movie: { title: "Harbor Lights" }, rating: 3.5 },
  ]);
});
