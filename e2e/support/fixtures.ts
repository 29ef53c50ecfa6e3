import { upsertUserByEmail } from "@draftinee/server/features/users/users-queries";
import { connectDatabase } from "@draftinee/server/shared/database/connection";
import { signInUser } from "@draftinee/server/test/factories/users";
import { expect, test as baseTest } from "@playwright/test";

import { getTestEmail } from "../../dev/seed/test-logins";
import { buildContextOptions } from "./browser-context";
import { interceptNetwork } from "./network";

/** Signs in as a seeded member. Like the result of `createUser`, it is also an API client. */
export async function getSeedUser(server, handle = "sam") {
  return signInUser(server, await upsertUserByEmail(server.database, getTestEmail(handle)));
}

export const test = baseTest.extend({
  /** The running server, in the form that the server's test factories take. */
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const database = await connectDatabase(process.env.E2E_DATABASE_URL, 2);
      await provide({ url: process.env.E2E_API_URL, database });
      await database.end();
    },
    { scope: "worker" },
  ],

  /** `openApp(user, path)` opens one user's phone. With no user, it starts signed out. */
  openApp: async ({ browser, server }, provide, testInfo) => {
    const pages = [];
    const pageErrors = [];
    await provide(async (user, path = "/") => {
      const urls = { previewUrl: process.env.E2E_PREVIEW_URL, apiUrl: server.url };
      const context = await browser.newContext(buildContextOptions(urls, user));
      const page = await context.newPage();
      pages.push(page);
      page.on("pageerror", (error) => pageErrors.push(error.stack));
      await interceptNetwork(page, server.url);
      await page.goto(path);
      return page;
    });
    for (const [index, page] of pages.entries()) {
      if (testInfo.error) await page.screenshot({ path: testInfo.outputPath(`page-${index}.png`) });
      await page.context().close();
    }
    expect(pageErrors).toEqual([]);
  },
});
