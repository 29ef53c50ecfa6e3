import {
  createLockedPool,
  createPool,
  expireLockTime,
} from "@draftinee/server/test/factories/pools";
import { createUser, createUsers } from "@draftinee/server/test/factories/users";
import { expect } from "@playwright/test";

import { fillField, getButton, getText, pressButton } from "../support/actions";
import { test } from "../support/fixtures";

test.use({ timezoneId: "America/New_York" });

function chooseOption(page, name) {
  return page.getByRole("radio", { name }).click();
}

test("a host pastes a pool, and sees a guest join by link and finish a ballot", async ({
  openApp,
  server,
}) => {
  const [host, guest] = await createUsers(server, 2);
  const hostPage = await openApp(host, "/leagues?view=pools");
  await pressButton(hostPage, "Create pool");
  await chooseOption(hostPage, "My own categories");
  await fillField(hostPage, "Add categories", "Picture\nAnora\nConclave\n\nSound\nWicked\nFlow");
  await pressButton(hostPage, "Create pool");
  await pressButton(hostPage, "Invite friends");
  const inviteCode = await hostPage.getByTestId("invite-code").textContent();

  const guestPage = await openApp(guest, `/s/pools/${inviteCode}`);
  await pressButton(guestPage, "Join pool");
  await chooseOption(guestPage, "Conclave");
  await chooseOption(guestPage, "Wicked");

  await expect(getText(hostPage, "1 of 2 finished")).toBeVisible();
});

test("a lock set in January for 19:00 New York time on 2027-03-14 is 23:00 UTC", async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createUser(server), "/pools/new");
  await page.clock.setSystemTime("2027-01-21T15:00:00Z");
  await fillField(page, "Lock time", "19:00");
  await fillField(page, "Lock day", "2027-03-14");

  const [request] = await Promise.all([
    page.waitForRequest(
      (candidate) => candidate.method() === "POST" && candidate.url().endsWith("/pools"),
    ),
    pressButton(page, "Create pool"),
  ]);

  expect(request.postDataJSON().lockAt).toBe("2027-03-14T23:00:00.000Z");
});

test("acceptance 9: a ballot edit after the lock time shows Ballot locked", async ({
  openApp,
  server,
}) => {
  const fixture = await createPool(server);
  const page = await openApp(fixture.guest, fixture.path);
  await chooseOption(page, "Anora");
  await getText(page, "Saved").waitFor();
  await expireLockTime(server, fixture);

  await chooseOption(page, "Conclave");

  await expect(getText(page, "Ballot locked")).toBeVisible();
});

test("acceptance 10: a marked winner updates every player's leaderboard within 3 s", async ({
  openApp,
  server,
}) => {
  const { path, players } = await createLockedPool(server, [
    [0, 0],
    [1, 1],
  ]);
  const [hostPage, guestPage] = [await openApp(players[0], path), await openApp(players[1], path)];
  await getText(guestPage, "Live · 0 of 2 announced").waitFor();
  await pressButton(hostPage, "Mark a winner");
  await pressButton(hostPage, "Best Picture");
  await chooseOption(hostPage, "Conclave");

  await pressButton(hostPage, "Announce winner");

  const leaderName = /^1st .* 1 of 1 right · can reach 8 5 points$/;
  await Promise.all(
    [hostPage, guestPage].map((page) =>
      expect(getButton(page, leaderName)).toBeVisible({ timeout: 3000 }),
    ),
  );
});
