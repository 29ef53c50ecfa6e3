import { createLeague } from "@draftinee/server/test/factories/leagues";
import { createUser } from "@draftinee/server/test/factories/users";

import { fillField, getText, pressButton } from "../support/actions";
import { captureScreen } from "../support/capture-screen";
import { getSeedUser, test } from "../support/fixtures";
import { setOffline } from "../support/network";

test("leagues list and Create league", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), "/leagues");
  await getText(page, "Opening Night").waitFor();
  await captureScreen(page, "leagues");

  await pressButton(page, "Create league");
  await captureScreen(page, "leagues-create");
});

test("empty and offline leagues list", async ({ openApp, server }) => {
  const page = await openApp(await createUser(server), "/leagues");
  await getText(page, "Start a league").waitFor();
  await captureScreen(page, "leagues-empty");

  await setOffline(page, true);
  await page.reload();
  await getText(page, "No connection").waitFor();
  await captureScreen(page, "leagues-offline");
});

test("league that missed its draft time", async ({ openApp, server }) => {
  const { commissioner, league, path } = await createLeague(server, {
    memberCount: 2,
    movieCount: 0,
  });
  await server.database.query("update leagues set draft_at = now() where id = $1", [league.id]);
  const page = await openApp(commissioner, path);
  await getText(page, "The draft couldn't start").waitFor();
  await captureScreen(page, "leagues-lobby");

  await pressButton(page, "Invite members");
  await fillField(page, "Search by name or handle", "maya");
  await pressButton(page, /^Invite Maya/);
  await getText(page, "Invited").waitFor();
  await captureScreen(page, "leagues-invite");
});
