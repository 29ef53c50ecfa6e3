import { createLeague, startDraft } from "@draftinee/server/test/factories/leagues";

import { pressButton, selectTab } from "../support/actions";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/fixtures";
import { setOffline } from "../support/network";

const SAMPLE_SEASON = { windowStart: "2024-01-01", windowEnd: "2024-12-31", movieCount: 0 };

async function pickBestMovies({ members, commissioner, path }, pickCount) {
  for (let overall = 1; overall <= pickCount; overall++) {
    const { clock, available } = (await commissioner.get(`${path}/draft`)).body;
    const manager = members.find((member) => member.id === clock.userId);
    await manager.post(`${path}/picks`, { overall, movieId: available.items[0].id });
  }
}

test("draft room before the start", async ({ openApp, server }) => {
  const { commissioner, path } = await createLeague(server, SAMPLE_SEASON);
  const page = await openApp(commissioner, `${path}/draft`);
  await selectTab(page, "Queue");
  await captureScreen(page, "draft-waiting");

  await pressButton(page, "Start now");
  await captureScreen(page, "draft-confirmation");
});

test("draft room on the clock", async ({ openApp, server }) => {
  const fixture = await startDraft(await createLeague(server, SAMPLE_SEASON));
  await pickBestMovies(fixture, 6);
  const page = await openApp(fixture.managers[1], `${fixture.path}/draft`);
  for (const index of [1, 2, 3])
    await page
      .getByRole("button", { name: /your queue$/ })
      .nth(index)
      .click();
  await captureScreen(page, "draft-available");

  for (const tab of ["Queue", "Board", "Roster"]) {
    await selectTab(page, tab);
    await captureScreen(page, `draft-${tab.toLowerCase()}`);
  }
  await setOffline(page, true);
  await captureScreen(page, "draft-offline");
});

test("paused draft with the commissioner's controls", async ({ openApp, server }) => {
  const fixture = await startDraft(await createLeague(server, SAMPLE_SEASON));
  await pickBestMovies(fixture, 2);
  await fixture.commissioner.post(`${fixture.path}/draft/pause`);
  const page = await openApp(fixture.commissioner, `${fixture.path}/draft`);
  await pressButton(page, "Draft controls");
  await captureScreen(page, "draft-controls");
});

test("12 × 20 draft board", async ({ openApp, server }) => {
  const setup = { teamCount: 12, rounds: 20, windowStart: "1900-01-01", windowEnd: "2025-12-31" };
  const fixture = await startDraft(await createLeague(server, { ...setup, movieCount: 0 }));
  await pickBestMovies(fixture, 103);
  const page = await openApp(fixture.managers[5], `${fixture.path}/draft`);
  await selectTab(page, "Board");
  await captureScreen(page, "draft-board-large");
});
