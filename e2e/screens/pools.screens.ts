import { createLockedPool, markWinners } from "@draftinee/server/test/factories/pools";
import { createUser } from "@draftinee/server/test/factories/users";

import { fillField, getButton, getText, pressButton, selectTab } from "../support/actions";
import { captureScreen } from "../support/capture-screen";
import { getSeedUser, test } from "../support/fixtures";
import { setOffline } from "../support/network";

const POOLS_PATH = "/leagues?view=pools";

test("pools list and an open pool", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), POOLS_PATH);
  await getText(page, "Office Oscars").waitFor();
  await captureScreen(page, "pools-list");

  await pressButton(page, /^Office Oscars/);
  await getText(page, "Best Picture").waitFor();
  await captureScreen(page, "pools-open-ballot");
  await selectTab(page, "Players");
  await captureScreen(page, "pools-open-players");
  await pressButton(page, "Invite friends");
  await captureScreen(page, "pools-open-invite");

  await pressButton(page, "Close");
  await selectTab(page, "My ballot");
  await pressButton(page, "Next: Animated Feature");
  await captureScreen(page, "pools-open-next");
  await setOffline(page, true);
  await page.getByRole("radio", { name: "The Wild Robot" }).click();
  await captureScreen(page, "pools-open-offline");
});

test("empty pools list and Create pool", async ({ openApp, server }) => {
  const page = await openApp(await createUser(server), POOLS_PATH);
  await getText(page, "Host an Oscar pool").waitFor();
  await captureScreen(page, "pools-empty");

  await pressButton(page, "Create pool");
  await getText(page, "Directing").waitFor();
  await captureScreen(page, "pools-create");

  await page.getByRole("radio", { name: "My own categories" }).click();
  await captureScreen(page, "pools-create-own");
  await fillField(page, "Add categories", "Sound\nWicked");
  await pressButton(page, "Create pool");
  await pressButton(page, /^Sound/);
  await getButton(page, "Add nominee").scrollIntoViewIfNeeded();
  await captureScreen(page, "pools-create-error");
});

test("live pool", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server, "maya"), POOLS_PATH);
  await pressButton(page, /^Oscar Night/);
  await getText(page, "Priya Raman").waitFor();
  await captureScreen(page, "pools-live");
  await selectTab(page, "My ballot");
  await captureScreen(page, "pools-live-ballot");
  await selectTab(page, "Everyone");
  await captureScreen(page, "pools-live-everyone");
});

test("host's controls", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), POOLS_PATH);
  await pressButton(page, /^Oscar Night/);
  await pressButton(page, /Priya Raman/);
  await captureScreen(page, "pools-host-player");
  await pressButton(page, "Close");
  await pressButton(page, "Mark a winner");
  await captureScreen(page, "pools-host-categories");
  await pressButton(page, "Directing");
  await page.getByRole("radio", { name: "Sean Baker" }).click();
  await captureScreen(page, "pools-host-winner");
});

test("a party of 20, seen from the last rank", async ({ openApp, server }) => {
  const ballots = Array.from({ length: 20 }, (_, index) => [index % 3, index % 2]);
  const fixture = await createLockedPool(server, ballots);
  await markWinners(fixture, 1, [0]);
  await markWinners(fixture, 0, [0]);
  const page = await openApp(fixture.players[19], fixture.path);
  await getText(page, "Live · 2 of 2 announced").waitFor();
  await captureScreen(page, "pools-party");
  await selectTab(page, "Everyone");
  await pressButton(page, /^Anora won/);
  await captureScreen(page, "pools-party-pickers");
});

test("long names from the lock to the final result", async ({ openApp, server }) => {
  const longName =
    "Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb, the Director's Cut";
  const fixture = await createLockedPool(server, [[0], [1], [2]], {
    name: "The Thirty-Second Annual Back Row Society Awards Sweepstake",
    categories: [
      {
        name: "Best Achievement in Makeup and Hairstyling for a Live Action Short Film",
        points: 100,
        nominees: [{ name: longName }, { name: "Flow" }, { name: "Wicked" }],
      },
    ],
  });
  const page = await openApp(fixture.players[2], fixture.path);
  await getText(page, "Live · 0 of 1 announced").waitFor();
  await captureScreen(page, "pools-long-locked");
  await markWinners(fixture, 0, [0, 1]);
  await captureScreen(page, "pools-long-tie");
  await fixture.host.post(`${fixture.path}/finalize`);
  await captureScreen(page, "pools-long-final");
});
