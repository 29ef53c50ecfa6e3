import { createLeague } from "@draftinee/server/test/factories/leagues";
import { expect } from "@playwright/test";

import { dragRow, fillField, getButton, getText, pressButton, selectTab } from "../support/actions";
import { test } from "../support/fixtures";
import { setOffline } from "../support/network";

async function signUp(page, server, name) {
  const email = `${name.toLowerCase()}@example.test`;
  await fillField(page, "Email", email);
  await pressButton(page, "Email me a code");
  await getText(page, "Check your email").waitFor();

  const sentMail = await (await fetch(`${server.url}/dev/mail`)).json();
  await fillField(page, "Code", sentMail.find((mail) => mail.to === email).subject.slice(0, 6));
  await fillField(page, "Name", name);
  await fillField(page, "Handle", name);
  await pressButton(page, "Continue");
  await selectTab(page, "Leagues");
}

async function createLeagueOnScreen(page) {
  await pressButton(page, "Create league");
  await fillField(page, "League name", "Matinee Club");
  await fillField(page, "First release date", "2024-01-01");
  await fillField(page, "Last release date", "2024-12-31");
  await pressButton(page, "Create league");
  return page.getByTestId("invite-code").textContent();
}

async function findPageOnClock(pages, overall) {
  const turnLabel = new RegExp(`^Round \\d · Pick ${overall}$`);
  let index;
  await expect(async () => {
    const visibilities = await Promise.all(
      pages.map((page) => getText(page, turnLabel).isVisible()),
    );
    index = visibilities.indexOf(true);
    expect(index).not.toBe(-1);
  }).toPass({ intervals: [50], timeout: 20_000 });
  return pages[index];
}

async function pickTopMovie(page) {
  await getButton(page, /\d\d\.\d$/)
    .first()
    .click();
  await pressButton(page, /^Pick ./);
}

test("four new users sign in, join and finish a draft while one loses the connection", async ({
  openApp,
  server,
}) => {
  const pages = [];
  for (const name of ["Ada", "Ben", "Cleo", "Dev"]) {
    const page = await openApp();
    await signUp(page, server, name);
    pages.push(page);
  }
  const [commissionerPage, ...guestPages] = pages;
  const inviteCode = await createLeagueOnScreen(commissionerPage);
  for (const page of guestPages) {
    await pressButton(page, "Join by code");
    await fillField(page, "Invite code", ` ${inviteCode.toLowerCase()} `);
    await pressButton(page, "Join league");
  }
  for (const page of pages) await pressButton(page, "Open draft room");
  await expect(getText(commissionerPage, "4 of 4 in the room")).toBeVisible();
  await pressButton(commissionerPage, "Start now");
  await pressButton(commissionerPage, "Start draft");

  // Slot 1 is offline from pick 2 until its next turn, pick 8.
  const firstSlotPage = await findPageOnClock(pages, 1);
  await pickTopMovie(firstSlotPage);
  await findPageOnClock(pages, 2);
  await setOffline(firstSlotPage, true);
  await expect(getText(firstSlotPage, "Reconnecting")).toBeVisible();
  for (let overall = 2; overall <= 20; overall++) {
    if (overall === 8) await setOffline(firstSlotPage, false);
    await pickTopMovie(await findPageOnClock(pages, overall));
  }

  for (const page of pages) await expect(getText(page, "The draft is complete")).toBeVisible();
  await selectTab(firstSlotPage, "Board");
  await expect(getButton(firstSlotPage, /^Pick \d+: /)).toHaveCount(20);
});

test("a queue that is reordered by dragging is saved in its new order", async ({
  openApp,
  server,
}) => {
  const { commissioner, movies, path } = await createLeague(server);
  const [first, second, third] = movies;
  await commissioner.put(`${path}/queue`, { movieIds: [first.id, second.id, third.id] });
  const page = await openApp(commissioner, `${path}/draft`);
  await selectTab(page, "Queue");

  await dragRow(page, third.title, first.title);

  await expect
    .poll(async () => (await commissioner.get(`${path}/draft`)).body.queue.map((movie) => movie.id))
    .toEqual([third.id, first.id, second.id]);
});
