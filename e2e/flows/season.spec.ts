import { createSeason, endWindow } from "@draftinee/server/test/factories/seasons";
import { expect } from "@playwright/test";

import { getText, pressButton, selectTab } from "../support/actions";
import { test } from "../support/fixtures";

async function openOffer(page) {
  await selectTab(page, "Trades 1");
  await page.getByRole("button", { name: "Your call" }).click();
}

test("an offer is countered and accepted, and decides the champion", async ({
  openApp,
  server,
}) => {
  const season = await createSeason(server);
  await endWindow(server, season);
  const [commissioner, partner] = season.members;
  const commissionerPage = await openApp(commissioner, season.path);
  const partnerPage = await openApp(partner, season.path);

  await selectTab(commissionerPage, "Trades");
  await pressButton(commissionerPage, "Propose a trade");
  await commissionerPage.getByRole("radio", { name: partner.displayName }).click();
  await getText(commissionerPage, commissioner.movies[0].title).click();
  await selectTab(commissionerPage, "You get");
  await getText(commissionerPage, partner.movies[0].title).click();
  await pressButton(commissionerPage, "Send offer");
  await expect(getText(commissionerPage, "Awaiting an answer")).toBeVisible();
  await pressButton(commissionerPage, "Back");

  await openOffer(partnerPage);
  await pressButton(partnerPage, "Counter");
  await selectTab(partnerPage, "You get");
  await getText(partnerPage, commissioner.movies[1].title).click();
  await pressButton(partnerPage, "Send counteroffer");

  await openOffer(commissionerPage);
  await pressButton(commissionerPage, "Accept");
  await pressButton(commissionerPage, "Accept trade");
  await expect(getText(partnerPage, "Accepted")).toBeVisible();

  await pressButton(commissionerPage, "Back");
  await selectTab(commissionerPage, "Standings");
  await pressButton(commissionerPage, "Close season");
  await pressButton(commissionerPage, "Name the champion");

  await expect(commissionerPage.getByRole("heading", { name: partner.displayName })).toBeVisible();
  await partnerPage.goto(season.path);
  await expect(getText(partnerPage, "You won!")).toBeVisible();
});
