import {
  createCollaborativeList,
  createList,
  getTitles,
} from "@draftinee/server/test/factories/lists";
import { createMovie } from "@draftinee/server/test/factories/movies";
import { createUser } from "@draftinee/server/test/factories/users";
import { expect } from "@playwright/test";

import { dragRow, getText, pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { setOffline } from "../support/network";

/** Returns an array that collects the method of each list write that the server answers. */
function recordListWrites(page) {
  const methods = [];
  page.on("response", (response) => {
    const method = response.request().method();
    if (response.url().includes("/lists/") && !["GET", "OPTIONS"].includes(method))
      methods.push(method);
  });
  return methods;
}

test("list edits made offline survive a restart and apply once, beside a collaborator's", async ({
  openApp,
  server,
}) => {
  const { owner, collaborator, path } = await createCollaborativeList(server, {
    ranked: true,
    titles: ["Reel A", "Reel B", "Reel C", "Reel D"],
  });
  const page = await openApp(owner, path);
  const titles = getText(page, /^Reel \w$/);
  const writeMethods = recordListWrites(page);
  await expect(titles).toHaveCount(4);

  await setOffline(page, true);
  await getText(page, "You're offline").waitFor();
  await dragRow(page, "Reel D", "Reel A");
  await expect(titles).toHaveText(["Reel D", "Reel A", "Reel B", "Reel C"]);
  await pressButton(page, "Options for Reel B");
  await pressButton(page, "Remove from list");
  await getText(page, "2 changes waiting to sync").waitFor();

  await page.reload();
  await expect(titles).toHaveText(["Reel D", "Reel A", "Reel C"]);

  const addedMovie = await createMovie(server, { title: "Reel E" });
  await collaborator.put(`${path}/items/${addedMovie.id}`);
  await setOffline(page, false);

  const expectedTitles = ["Reel D", "Reel A", "Reel C", "Reel E"];
  await expect.poll(() => getTitles(collaborator, path)).toEqual(expectedTitles);
  await expect(titles).toHaveText(expectedTitles);
  await expect(getText(page, /waiting to sync/i)).toHaveCount(0);
  await expect.poll(() => writeMethods).toEqual(["PATCH", "DELETE"]);
});

test("a shared list titled <script> shows as text on its page and opens in the app", async ({
  openApp,
  server,
}) => {
  const { list } = await createList(server, {
    title: "<script>",
    visibility: "link",
    titles: ["Reel F"],
  });
  const page = await openApp(await createUser(server), `${server.url}/s/lists/${list.shareSlug}`);
  await expect(page.getByRole("heading")).toHaveText("<script>");

  const appUrl = await page.getByRole("link", { name: "Open in the app" }).getAttribute("href");
  await page.goto(appUrl.replace("draftinee://", "/"));

  await expect(page.getByRole("button", { name: "Reel F" })).toBeVisible();
});
