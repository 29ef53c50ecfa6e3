import { randomUUID } from "node:crypto";

import { beforeEach, expect, test } from "vitest";

import { listNotificationTitles } from "#test/collections";
import { createDraftingLeague } from "#test/factories/leagues";
import {
  closeSeason,
  createAcceptedTrade,
  createOffer,
  createSeason,
  getHome,
  getOwnerIds,
  postOffer,
} from "#test/factories/seasons";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();
let season, sender, recipient, thirdManager;

beforeEach(async () => {
  season = await createSeason(server);
  [sender, recipient, thirdManager] = season.guests;
});

test("swaps the offered movies at acceptance, and no others", async () => {
  const ownerIds = await getOwnerIds(season);

  await createAcceptedTrade(season, sender, recipient);

  expect(await getOwnerIds(season)).toEqual({
    ...ownerIds,
    [sender.movies[0].id]: recipient.id,
    [recipient.movies[0].id]: sender.id,
  });
});

test("acceptance 8: accepting an offer whose movie was traded away changes no roster", async () => {
  const competingOffer = await createOffer(season, sender, thirdManager);
  await createAcceptedTrade(season, sender, recipient);
  const ownerIds = await getOwnerIds(season);

  const response = await thirdManager.post(`${competingOffer.path}/accept`);

  expect(response).toEqual({ status: 409, body: { error: "roster changed" } });
  expect(await getOwnerIds(season)).toEqual(ownerIds);
});

test("keeps a competing offer pending after its movie is traded", async () => {
  const competingOffer = await createOffer(season, sender, thirdManager);

  await createAcceptedTrade(season, sender, recipient);

  expect((await sender.get(competingOffer.path)).body.state).toBe("pending");
});

test("cancels a competing offer when its recipient tries to accept it", async () => {
  const competingOffer = await createOffer(season, sender, thirdManager);
  await createAcceptedTrade(season, sender, recipient);

  await thirdManager.post(`${competingOffer.path}/accept`);

  expect((await sender.get(competingOffer.path)).body.state).toBe("cancelled");
});

test("replaces a countered offer with one in the other direction", async () => {
  const offer = await createOffer(season, sender, recipient);
  const terms = { give: [recipient.movies[1].id], get: [sender.movies[0].id] };

  await recipient.post(`${offer.path}/counter`, terms);

  expect(await getHome(season, sender)).toMatchObject({
    openOffers: [{ ...terms, fromId: recipient.id, toId: sender.id }],
    tradeHistory: { items: [{ id: offer.id, state: "countered" }] },
  });
});

test("keeps an offer open when its counteroffer is refused", async () => {
  const offer = await createOffer(season, sender, recipient);

  await recipient.post(`${offer.path}/counter`, { give: offer.give, get: offer.get });

  expect((await sender.get(offer.path)).body.state).toBe("pending");
});

test("refuses to accept a declined offer", async () => {
  const offer = await createOffer(season, sender, recipient);
  await recipient.post(`${offer.path}/decline`);

  expect((await recipient.post(`${offer.path}/accept`)).body).toEqual({
    error: "This offer is no longer open",
  });
});

test("lets the sender cancel an offer", async () => {
  const offer = await createOffer(season, sender, recipient);

  expect((await sender.post(`${offer.path}/cancel`)).body.state).toBe("cancelled");
});

test("refuses the sender's acceptance of their own offer", async () => {
  const offer = await createOffer(season, sender, recipient);

  expect((await sender.post(`${offer.path}/accept`)).status).toBe(403);
});

test("refuses an offer that gives no movie", async () => {
  const response = await postOffer(season, sender, recipient, { give: [] });

  expect(response).toEqual({ status: 400, body: { error: "Choose at least one film to give" } });
});

test("refuses an offer of a third manager's movie", async () => {
  const response = await postOffer(season, sender, recipient, {
    give: [thirdManager.movies[0].id],
  });

  expect(response).toEqual({ status: 409, body: { error: "roster changed" } });
});

test.each([
  [false, 200],
  [true, 409],
])(
  "with evenTradesOnly %s, answers a two-for-one offer with %i",
  async (evenTradesOnly, status) => {
    await season.commissioner.patch(season.path, { evenTradesOnly });
    const give = [sender.movies[0].id, sender.movies[1].id];

    expect((await postOffer(season, sender, recipient, { give })).status).toBe(status);
  },
);

test("refuses a 21st open offer", async () => {
  for (let count = 0; count < 20; count++) await postOffer(season, sender, recipient);

  expect((await postOffer(season, sender, recipient)).body.error).toBe(
    "You have 20 open offers. Cancel one first.",
  );
});

test("creates one offer for a repeated request", async () => {
  const id = randomUUID();
  await postOffer(season, sender, recipient, { id });

  expect((await postOffer(season, sender, recipient, { id })).status).toBe(200);
  expect((await getHome(season, sender)).openOffers).toHaveLength(1);
});

test("refuses the id of another manager's offer", async () => {
  const { id } = await createOffer(season, sender, recipient);

  expect((await postOffer(season, thirdManager, recipient, { id })).status).toBe(409);
});

test("refuses an offer during the draft", async () => {
  const { league, managers, movies } = await createDraftingLeague(server);
  const offer = {
    leagueId: league.id,
    toId: managers[1].id,
    give: [movies[0].id],
    get: [movies[1].id],
  };

  expect((await managers[0].post("/trades", offer)).body.error).toBe(
    "The season starts after the draft",
  );
});

test("refuses an offer in a complete league", async () => {
  await closeSeason(server, season);

  expect((await postOffer(season, sender, recipient)).body.error).toBe("The season is over");
});

test("refuses an offer to a former member", async () => {
  await recipient.post(`${season.path}/leave`);

  expect((await postOffer(season, sender, recipient)).body.error).toBe(
    "That manager isn't in this league",
  );
});

test("hides a pending offer from the other managers", async () => {
  const offer = await createOffer(season, sender, recipient);

  expect((await thirdManager.get(offer.path)).status).toBe(404);
  expect((await getHome(season, thirdManager)).openOffers).toEqual([]);
});

test("shows an accepted trade to the other managers", async () => {
  const trade = await createAcceptedTrade(season, sender, recipient);

  expect((await thirdManager.get(trade.path)).status).toBe(200);
});

test("pages the history from the most recently resolved trade", async () => {
  const laterTrade = await createOffer(season, sender, recipient);
  const earlierTrade = await createAcceptedTrade(season, sender, thirdManager);
  await recipient.post(`${laterTrade.path}/decline`);

  const path = `${season.path}/trade-history?limit=1`;
  const { body: firstPage } = await sender.get(path);
  const { body: secondPage } = await sender.get(`${path}&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toMatchObject([{ id: laterTrade.id }]);
  expect(secondPage).toMatchObject({ items: [{ id: earlierTrade.id }], nextCursor: null });
});

test("notifies the recipient of an offer", async () => {
  await createOffer(season, sender, recipient);

  expect(await listNotificationTitles(recipient, "trade")).toEqual([
    `${sender.displayName} offered you a trade`,
  ]);
});
