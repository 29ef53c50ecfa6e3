import { expect, test } from "vitest";

import { createDraftingLeague, getDraft, setPickDeadline } from "#test/factories/leagues";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

async function createPausedDraftWithTwoPicks() {
  const fixture = await createDraftingLeague(server);
  const { commissioner, managers, movies, path } = fixture;
  await managers[0].post(`${path}/picks`, { overall: 1, movieId: movies[0].id });
  await managers[1].post(`${path}/picks`, { overall: 2, movieId: movies[1].id });
  await commissioner.post(`${path}/draft/pause`);
  return fixture;
}

test.each(["pause", "resume", "undo"])("lets only the commissioner %s", async (action) => {
  const { members, path } = await createDraftingLeague(server);

  expect((await members[1].post(`${path}/draft/${action}`, { overall: 1 })).status).toBe(403);
});

test("refuses a pick while paused", async () => {
  const { managers, movies, path } = await createPausedDraftWithTwoPicks();

  const { body } = await managers[2].post(`${path}/picks`, { overall: 3, movieId: movies[2].id });

  expect(body).toEqual({ error: "The draft is paused" });
});

test("makes no automatic pick while paused", async () => {
  const fixture = await createPausedDraftWithTwoPicks();

  await fixture.managers[2].put(`${fixture.path}/auto-pick`, { autoPick: true });

  expect((await getDraft(fixture)).picks).toHaveLength(2);
});

test("resumes with the time that remained, not a full timer", async () => {
  const fixture = await createDraftingLeague(server, { pickTimerSec: 300 });
  await setPickDeadline(server, fixture, 60_000);
  await fixture.commissioner.post(`${fixture.path}/draft/pause`);

  await fixture.commissioner.post(`${fixture.path}/draft/resume`);

  const { deadlineAt } = (await getDraft(fixture)).clock;
  expect(Math.ceil((Date.parse(deadlineAt) - Date.now()) / 60_000)).toBe(1);
});

test("undo reopens the last pick with a full timer", async () => {
  const fixture = await createPausedDraftWithTwoPicks();

  await fixture.commissioner.post(`${fixture.path}/draft/undo`, { overall: 2 });

  expect(await getDraft(fixture)).toMatchObject({
    picks: [{ overall: 1 }],
    clock: { overall: 2, pausedRemainingMs: 90_000 },
  });
});

test("undo makes the movie available again", async () => {
  const fixture = await createPausedDraftWithTwoPicks();

  await fixture.commissioner.post(`${fixture.path}/draft/undo`, { overall: 2 });

  expect((await getDraft(fixture)).available.items[0].id).toBe(fixture.movies[1].id);
});

test("a repeated undo request removes no second pick", async () => {
  const fixture = await createPausedDraftWithTwoPicks();

  await fixture.commissioner.post(`${fixture.path}/draft/undo`, { overall: 2 });
  await fixture.commissioner.post(`${fixture.path}/draft/undo`, { overall: 2 });

  expect((await getDraft(fixture)).picks).toHaveLength(1);
});

test("refuses undo while the clock runs", async () => {
  const { commissioner, path } = await createPausedDraftWithTwoPicks();
  await commissioner.post(`${path}/draft/resume`);

  expect((await commissioner.post(`${path}/draft/undo`, { overall: 2 })).body).toEqual({
    error: "Pause the draft to undo a pick",
  });
});
