import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, test } from "vitest";

import { listBadges } from "#features/badges/badges-queries";
import { listNotificationTitles } from "#test/collections";
import {
  closeSeason,
  createAcceptedTrade,
  createOffer,
  createSeason,
  endWindow,
  getHome,
  setAggregate,
} from "#test/factories/seasons";
import { setUpTestServer } from "#test/test-server";

import { announceEndedSeasons } from "./closing-service";
import { refreshSeasonScores } from "./daily-refresh-service";

const server = setUpTestServer();
let season, commissioner, guests, managers, path;

beforeEach(async () => {
  season = await createSeason(server);
  ({ commissioner, guests, managers, path } = season);
});

test("names the manager with the highest total as champion", async () => {
  await setAggregate(server, managers[2].movies[0], 99);

  expect(await closeSeason(server, season)).toMatchObject({
    state: "complete",
    championId: managers[2].id,
  });
});

test("gives a tie to the earlier draft slot", async () => {
  for (const movie of season.movies) await setAggregate(server, movie, null);
  for (const [index, aggregate] of [70.1, 70.2, 70.3].entries()) {
    await setAggregate(server, managers[1].movies[index], aggregate);
    await setAggregate(server, managers[3].movies[2 - index], aggregate);
  }

  const { championId, members } = await closeSeason(server, season);

  expect(members.map((member) => member.points)).toEqual([210.6, 210.6, 0, 0]);
  expect(championId).toBe(managers[1].id);
});

test("skips a former member with the highest total", async () => {
  await setAggregate(server, guests[0].movies[0], 100);
  await setAggregate(server, guests[1].movies[0], 95);
  await guests[0].post(`${path}/leave`);

  expect((await closeSeason(server, season)).championId).toBe(guests[1].id);
});

test("refuses to close before the window ends", async () => {
  expect(await commissioner.post(`${path}/close`)).toEqual({
    status: 409,
    body: { error: "The season can't be closed before its last day" },
  });
});

test("cancels pending offers", async () => {
  const offer = await createOffer(season, guests[0], guests[1]);

  await closeSeason(server, season);

  expect((await guests[0].get(offer.path)).body.state).toBe("cancelled");
});

test("awards the champion one badge, even for two simultaneous requests", async () => {
  await endWindow(server, season);

  await Promise.all([commissioner.post(`${path}/close`), commissioner.post(`${path}/close`)]);

  expect(await listBadges(server.database, managers[0].id)).toMatchObject([
    { kind: "league_champion", sourceId: season.league.id, detail: "Back Row Society" },
  ]);
});

test("tells the champion about their badge", async () => {
  await closeSeason(server, season);

  expect(await listNotificationTitles(managers[0], "badge")).toEqual([
    "You earned League Champion",
  ]);
});

test("tells another manager who won", async () => {
  await closeSeason(server, season);

  expect(await listNotificationTitles(managers[1], "season")).toEqual([
    `${managers[0].displayName} won Back Row Society`,
  ]);
});

test("does not prompt the commissioner to close before the window ends", async () => {
  await announceEndedSeasons(server.database);

  expect(await listNotificationTitles(commissioner, "season")).toEqual([]);
});

test("prompts the commissioner to close once the window ends", async () => {
  await endWindow(server, season);

  await announceEndedSeasons(server.database);

  expect(await listNotificationTitles(commissioner, "season")).toEqual([
    "Back Row Society is ready to close",
  ]);
});

test("a score change after closing changes nothing in that league", async () => {
  const trade = await createAcceptedTrade(season, guests[0], guests[1]);
  await setAggregate(server, guests[1].movies[0], null);
  // A second league drafts the same movies, so that the refresh keeps recording them.
  const { windowStart, windowEnd } = season.league;
  const activeSeason = await createSeason(server, { windowStart, windowEnd, movieCount: 0 });
  await refreshSeasonScores(server.context);
  await closeSeason(server, season);
  const paths = ["/leagues", path, `${path}/home`, `${path}/draft`, `${path}/activity`, trade.path];
  const readLeague = () => Promise.all(paths.map((readPath) => commissioner.get(readPath)));
  const responsesAtClosing = await readLeague();

  for (const movie of season.movies) await setAggregate(server, movie, 10);
  await refreshSeasonScores(server.context);

  expect((await getHome(activeSeason)).league.members[0].points).toBe(50);
  expect(await readLeague()).toEqual(responsesAtClosing);
});

test("keeps the final standings when the champion leaves", async () => {
  await setAggregate(server, guests[0].movies[0], 100);
  await closeSeason(server, season);

  await guests[0].post(`${path}/leave`);

  expect((await commissioner.get(path)).body.members[0]).toMatchObject({
    userId: guests[0].id,
    rank: 1,
    user: { displayName: "Former member" },
  });
});

describe("next season", () => {
  const postNextSeason = (body = {}) => commissioner.post(`${path}/next-season`, body);

  test("has the same settings", async () => {
    await commissioner.patch(path, { evenTradesOnly: true });
    await closeSeason(server, season);

    expect((await postNextSeason()).body).toMatchObject({
      state: "setup",
      name: "Back Row Society",
      teamCount: 4,
      rounds: 5,
      pickTimerSec: 90,
      evenTradesOnly: true,
    });
  });

  test("invites the members who have neither left nor blocked the commissioner", async () => {
    await closeSeason(server, season);
    await guests[0].post(`${path}/leave`);
    await guests[1].put(`/users/${commissioner.id}/block`);

    expect((await postNextSeason()).body.invitees).toMatchObject([{ id: guests[2].id }]);
  });

  test("is offered on the finished league's home", async () => {
    await closeSeason(server, season);

    const { body: nextLeague } = await postNextSeason();

    expect((await getHome(season, guests[0])).nextSeason).toEqual({
      leagueId: nextLeague.id,
      isJoined: false,
    });
  });

  test("is returned again for a repeated request", async () => {
    await closeSeason(server, season);
    const id = randomUUID();
    await postNextSeason({ id });

    expect(await postNextSeason({ id })).toMatchObject({ status: 200, body: { id } });
  });

  test("cannot be started twice", async () => {
    await closeSeason(server, season);
    await postNextSeason();

    expect((await postNextSeason()).body.error).toBe("The next season has already been started");
    expect((await commissioner.get("/leagues")).body.items).toHaveLength(2);
  });

  test("cannot be started before closing", async () => {
    expect((await postNextSeason()).body.error).toBe("Close this season first");
  });
});
