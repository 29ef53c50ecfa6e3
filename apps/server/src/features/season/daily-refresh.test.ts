import { beforeEach, expect, test, vi } from "vitest";

import { runAdminCommand } from "#test/admin-command";
import { listItems } from "#test/collections";
import { createSeason, getHome, setAggregate } from "#test/factories/seasons";
import { setUpTestServer } from "#test/test-server";

import { refreshSeasonScores } from "./daily-refresh-service";
import { listMovieOwners } from "./movie-owner-queries";

const findFilm = vi.fn();
const server = setUpTestServer({ letterboxdProvider: { findFilm } });
let season, manager;

beforeEach(async () => {
  await server.database.query("delete from leagues");
  findFilm.mockReset();
  season = await createSeason(server);
  manager = season.managers[0];
});

/** The first pick has a TMDB score of 9.0, so a Letterboxd score of 4.7 takes it from 90 to 93. */
function setLetterboxdScore(score) {
  findFilm.mockImplementation(async (tmdbId) =>
    tmdbId === season.movies[0].tmdbId ? { score } : undefined,
  );
}

async function advanceDays(dayCount) {
  await server.database.query(
    `with scores as (update score_history set recorded_at = recorded_at - make_interval(days => $1)),
       entries as (update roster_entries set added_at = added_at - make_interval(days => $1))
     update standings_history set recorded_on = recorded_on - $1`,
    [dayCount],
  );
}

test("the job moves a manager's total and daily change", async () => {
  const { jobQueue } = server.context;
  setLetterboxdScore(4.7);

  await jobQueue.send("refresh-scores");
  // The worker would otherwise take the job at its next poll, in up to 10 seconds.
  jobQueue.notifyWorker(jobQueue.getWipData().find(({ name }) => name === "refresh-scores").id);

  await expect
    .poll(() => listItems(manager, "/leagues"))
    .toMatchObject([{ points: 448.4, dailyChange: 3 }]);
});

test("the command reports what it checked", async () => {
  expect(await runAdminCommand(server, "refresh-scores")).toBe(
    "Movies checked: 20. Active leagues: 1.",
  );
});

test("requests a movie once, however many leagues have it", async () => {
  const { windowStart, windowEnd } = season.league;
  await createSeason(server, { windowStart, windowEnd, movieCount: 0 });

  await refreshSeasonScores(server.context);

  expect(findFilm).toHaveBeenCalledTimes(20);
});

test("logs a change with the scores that explain it", async () => {
  setLetterboxdScore(4.7);

  await refreshSeasonScores(server.context);

  expect((await getHome(season)).activity.items.map((item) => item.event)).toEqual([
    {
      kind: "score",
      movie: { id: season.movies[0].id, title: season.movies[0].title, posterUrl: null },
      pointsChange: 3,
      previousScores: { lb: null, imdb: null, tmdb: 9 },
      scores: { lb: 4.7, imdb: null, tmdb: 9 },
    },
  ]);
});

test("logs a change once for two simultaneous refreshes", async () => {
  setLetterboxdScore(4.7);

  await Promise.all([refreshSeasonScores(server.context), refreshSeasonScores(server.context)]);

  expect((await getHome(season)).activity.items).toHaveLength(1);
});

test("logs a change that reached the catalog between refreshes", async () => {
  await refreshSeasonScores(server.context);
  await setAggregate(server, season.movies[0], 88);

  await refreshSeasonScores(server.context);

  expect((await getHome(season)).activity.items).toMatchObject([{ event: { pointsChange: -2 } }]);
});

test("keeps the totals through a source's outage", async () => {
  setLetterboxdScore(4.7);
  await refreshSeasonScores(server.context);
  await advanceDays(1);
  findFilm.mockRejectedValue(new Error("503"));

  await refreshSeasonScores(server.context);

  expect((await getHome(season)).league.members[0]).toMatchObject({
    points: 448.4,
    dailyChange: 0,
  });
});

test("keeps one history row a day for an unchanged movie", async () => {
  await refreshSeasonScores(server.context);
  await advanceDays(1);
  await refreshSeasonScores(server.context);
  await refreshSeasonScores(server.context);

  const { rowCount } = await server.database.query(
    "select from score_history where movie_id = $1",
    [season.movies[0].id],
  );

  expect(rowCount).toBe(2);
});

test("charts the totals from the day of the draft to today", async () => {
  await advanceDays(1);
  setLetterboxdScore(4.7);

  await refreshSeasonScores(server.context);

  expect((await getHome(season)).history.map((sample) => sample.points)).toEqual([
    [445.4, 445.3, 445.2, 445.1],
    [448.4, 445.3, 445.2, 445.1],
  ]);
});

test("reduces a year of standings to 60 samples and today's", async () => {
  await server.database.query(
    `insert into standings_history (league_id, recorded_on, points)
     select $1, current_date - age, '{1, 2, 3, 4}' from generate_series(1, 365) age`,
    [season.league.id],
  );

  expect((await getHome(season)).history).toHaveLength(61);
});

test("pages the activity log without repeating or skipping a change", async () => {
  findFilm.mockResolvedValue({ score: 3 });
  await refreshSeasonScores(server.context);

  const path = `${season.path}/activity?limit=12`;
  const { body: firstPage } = await manager.get(path);
  const { body: secondPage } = await manager.get(`${path}&cursor=${firstPage.nextCursor}`);

  const movieIds = [...firstPage.items, ...secondPage.items].map((item) => item.event.movie.id);
  expect(movieIds).toHaveLength(20);
  expect(new Set(movieIds).size).toBe(20);
});

test("lists a movie's owner only for the viewer's own leagues", async () => {
  const { windowStart, windowEnd } = season.league;
  await createSeason(server, { windowStart, windowEnd, movieCount: 0 });

  const owners = await listMovieOwners(server.database, season.movies[0].id, season.managers[3].id);

  expect(owners).toMatchObject([{ leagueId: season.league.id, user: { id: manager.id } }]);
});
