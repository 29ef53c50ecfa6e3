import { createDraftingLeague } from "@draftinee/server/test/factories/leagues";
import { createOffer, createSeason } from "@draftinee/server/test/factories/seasons";

import { getText, pressButton, selectTab } from "../support/actions";
import { captureScreen } from "../support/capture-screen";
import { getSeedUser, test } from "../support/fixtures";
import { setOffline } from "../support/network";

const LONG_TITLE =
  "The Assassination of Jesse James by the Coward Robert Ford: The Restored Director's Cut";

async function openSeedLeague({ openApp, server }, name) {
  const user = await getSeedUser(server);
  const { items } = (await user.get("/leagues")).body;
  const page = await openApp(user, `/leagues/${items.find((league) => league.name === name).id}`);
  await getText(page, "Standings").waitFor();
  return page;
}

test("league in mid-season", async ({ openApp, server }) => {
  const page = await openSeedLeague({ openApp, server }, "Back Row Society");
  await captureScreen(page, "season-standings");

  await pressButton(page, "See all activity");
  await captureScreen(page, "season-activity");
  await pressButton(page, "Back");

  await selectTab(page, "Rosters");
  await captureScreen(page, "season-rosters");
  await pressButton(page, "Replace Low Orbit");
  await captureScreen(page, "season-replace");
  await pressButton(page, "Back");

  await selectTab(page, "Chat");
  await captureScreen(page, "season-chat");
  await pressButton(page, "League settings");
  await captureScreen(page, "season-settings");
});

test("trades", async ({ openApp, server }) => {
  const page = await openSeedLeague({ openApp, server }, "Back Row Society");
  await selectTab(page, "Trades");
  await captureScreen(page, "season-trades");

  await getText(page, "Wicked for The Substance").click();
  await captureScreen(page, "season-trade-veto");
  await pressButton(page, "Back");

  await getText(page, "Challengers for A Real Pain").click();
  await captureScreen(page, "season-trade-offer");
  await pressButton(page, "Counter");
  await captureScreen(page, "season-trade-counter");
});

test("complete league", async ({ openApp, server }) => {
  const page = await openSeedLeague({ openApp, server }, "Class of 2023");
  await captureScreen(page, "season-champion");

  await pressButton(page, "Start next season");
  await captureScreen(page, "season-next");
});

test("first day of a season, with long text", async ({ openApp, server }) => {
  const season = await createSeason(server, {
    name: "The Thursday Night Repertory Cinema Appreciation Society",
  });
  const [leader, viewer] = season.managers;
  await leader.patch("/me", { displayName: "Maximiliana Featherstonehaugh-Cholmondeley" });
  await server.database.query("update movies set title = $2 where id = $1", [
    leader.movies[0].id,
    LONG_TITLE,
  ]);
  await createOffer(season, leader, viewer);
  const page = await openApp(viewer, season.path);
  await getText(page, "Standings").waitFor();
  await captureScreen(page, "season-long-text");

  await selectTab(page, "Trades");
  await pressButton(page, "Propose a trade");
  await captureScreen(page, "season-trade-new");
});

test("league during its draft, and offline", async ({ openApp, server }) => {
  const { commissioner, path } = await createDraftingLeague(server);
  const page = await openApp(commissioner, path);
  await getText(page, "The draft is live").waitFor();
  await captureScreen(page, "season-drafting");

  await setOffline(page, true);
  await page.reload();
  await getText(page, "No connection").waitFor();
  await captureScreen(page, "season-offline");
});
