import { beforeEach, expect, test } from "vitest";

import { listNotificationTitles } from "#test/collections";
import {
  closeSeason,
  createAcceptedTrade,
  createSeason,
  getHome,
  getOwnerIds,
} from "#test/factories/seasons";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();
let season, commissioner, sender, recipient, thirdManager, draftedOwnerIds, trade;

beforeEach(async () => {
  season = await createSeason(server);
  [commissioner, sender, recipient, thirdManager] = season.members;
  draftedOwnerIds = await getOwnerIds(season);
  trade = await createAcceptedTrade(season, sender, recipient);
});

/** The recipient passes on the movie that they got in `trade`. */
function createLaterTrade() {
  return createAcceptedTrade(season, recipient, thirdManager, { give: trade.give });
}

test("swaps the movies back", async () => {
  const response = await commissioner.post(`${trade.path}/veto`);

  expect(response.body.state).toBe("vetoed");
  expect(await getOwnerIds(season)).toEqual(draftedOwnerIds);
});

test("refuses a second veto", async () => {
  await commissioner.post(`${trade.path}/veto`);

  expect((await commissioner.post(`${trade.path}/veto`)).status).toBe(409);
});

test("refuses a veto by anyone but the commissioner", async () => {
  expect((await sender.post(`${trade.path}/veto`)).status).toBe(403);
});

test.each([
  ["23 hours 55 minutes", 200],
  ["24 hours", 409],
])("answers a veto %s after acceptance with %i", async (age, status) => {
  await server.database.query(
    "update trades set resolved_at = resolved_at - $2::interval where id = $1",
    [trade.id, age],
  );

  expect((await commissioner.post(`${trade.path}/veto`)).status).toBe(status);
});

test("names the later trade that moved one of the movies", async () => {
  await createLaterTrade();

  const response = await commissioner.post(`${trade.path}/veto`);

  expect(response.body.error).toBe(
    `First veto the later trade between ${recipient.displayName} and ${thirdManager.displayName}: ` +
      `${sender.movies[0].title} for ${thirdManager.movies[0].title}`,
  );
});

test("allows the veto once the later trade is vetoed", async () => {
  const laterTrade = await createLaterTrade();

  await commissioner.post(`${laterTrade.path}/veto`);
  await commissioner.post(`${trade.path}/veto`);

  expect(await getOwnerIds(season)).toEqual(draftedOwnerIds);
});

test("reverses the trade of a manager who has since left", async () => {
  await sender.post(`${season.path}/leave`);

  await commissioner.post(`${trade.path}/veto`);

  expect(await getOwnerIds(season)).toEqual(draftedOwnerIds);
});

test("ends the veto period when the season closes", async () => {
  await closeSeason(server, season);

  expect((await commissioner.get(trade.path)).body.vetoDeadlineAt).toBeNull();
  expect((await commissioner.post(`${trade.path}/veto`)).body.error).toBe("The season is over");
});

test("tells the commissioner about an accepted trade", async () => {
  expect(await listNotificationTitles(commissioner, "trade")).toEqual([
    `${recipient.displayName} accepted a trade`,
  ]);
});

test("tells both managers about a veto", async () => {
  await commissioner.post(`${trade.path}/veto`);

  const expectedTitle = `${commissioner.displayName} vetoed your trade`;
  expect(await listNotificationTitles(sender, "trade")).toContain(expectedTitle);
  expect(await listNotificationTitles(recipient, "trade")).toContain(expectedTitle);
});

test("logs the trade and its veto", async () => {
  await commissioner.post(`${trade.path}/veto`);

  const { activity } = await getHome(season);

  expect(activity.items.map((item) => item.event.kind)).toEqual(["veto", "trade"]);
});
