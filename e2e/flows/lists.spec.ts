import { createList } from "@draftinee/server/test/factories/lists";
import { createUser } from "@draftinee/server/test/factories/users";
import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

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
