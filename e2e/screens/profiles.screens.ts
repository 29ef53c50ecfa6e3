import { createImage, uploadImage } from "@draftinee/server/test/factories/images";
import { createUser } from "@draftinee/server/test/factories/users";

import { fillField, getText, pressButton, selectTab } from "../support/actions";
import { captureScreen } from "../support/capture-screen";
import { getSeedUser, test } from "../support/fixtures";
import { setOffline } from "../support/network";

test("own profile, online and offline", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), "/profile");
  await getText(page, "Avg rating").waitFor();
  await captureScreen(page, "profile");

  await getText(page, "Up next").scrollIntoViewIfNeeded();
  await captureScreen(page, "profile-achievements");

  await setOffline(page, true);
  await page.reload();
  await getText(page, "Avg rating").waitFor();
  await captureScreen(page, "profile-offline");
});

test("Edit profile and Top 4", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), "/profile/edit");
  await getText(page, "Change photo").waitFor();
  await captureScreen(page, "profile-edit");

  await pressButton(page, /The four films/);
  await getText(page, "1995 · Michael Mann").waitFor();
  await captureScreen(page, "profile-top-movies");
});

test("new member's profile", async ({ openApp, server }) => {
  const page = await openApp(await createUser(server), "/profile");
  await getText(page, "Avg rating").waitFor();
  await captureScreen(page, "profile-empty");
});

test("another member's profile, lists and followers", async ({ openApp, server }) => {
  const priya = await getSeedUser(server, "priya");
  const page = await openApp(await getSeedUser(server), `/users/${priya.id}`);
  await getText(page, "Avg rating").waitFor();
  await captureScreen(page, "profile-member");

  await pressButton(page, "Reviews");
  await captureScreen(page, "profile-activity");

  await pressButton(page, "Back");
  await pressButton(page, /followers/);
  await getText(page, "@omar").waitFor();
  await captureScreen(page, "profile-followers");
});

test("profile with images and the longest text, then blocked and reported", async ({
  openApp,
  server,
}) => {
  const member = await createUser(server, {
    handle: "longest_handle_there",
    displayName: "Maximiliana Featherstonehaugh-Cholmondeley Jr. III",
    logline: "In a world of sequels, one viewer remains. ".repeat(3).slice(0, 100),
    bio: "Watches everything twice and has opinions about the aspect ratio. "
      .repeat(5)
      .slice(0, 300),
  });
  await uploadImage(member, "banner", await createImage().jpeg().toBuffer());
  const page = await openApp(await createUser(server), `/users/${member.id}`);
  await getText(page, "Avg rating").waitFor();
  await captureScreen(page, "profile-long-text");

  await pressButton(page, "More");
  await pressButton(page, "Block");
  await pressButton(page, "Block");
  await getText(page, "You blocked this member").waitFor();
  await captureScreen(page, "profile-blocked");

  await pressButton(page, "More");
  await pressButton(page, "Report");
  await pressButton(page, "Send report");
  await getText(page, "Choose a reason").waitFor();
  await captureScreen(page, "profile-report");

  await page.goto("/settings/blocked");
  await getText(page, "@longest_handle_there").waitFor();
  await captureScreen(page, "settings-blocked");
});

test("Browse, Search and Filmmaker detail", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), "/search");
  await getText(page, "Popular now").waitFor();
  await captureScreen(page, "search-movies");

  await selectTab(page, "Members");
  await getText(page, "@maya").waitFor();
  await captureScreen(page, "search-members");

  await selectTab(page, "Filmmakers");
  await captureScreen(page, "search-filmmakers");

  await fillField(page, "Search filmmakers", "zzz");
  await getText(page, "No filmmakers found").waitFor();
  await captureScreen(page, "search-empty");

  await fillField(page, "Search filmmakers", "villen");
  await pressButton(page, /Denis Villeneuve/);
  await getText(page, "Post a thought").waitFor();
  await captureScreen(page, "search-filmmaker-detail");

  await selectTab(page, "Thoughts");
  await captureScreen(page, "search-filmmaker-thoughts");
});

test("Settings, About and Delete account", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server), "/settings");
  await getText(page, "Theme").waitFor();
  await captureScreen(page, "settings");

  await pressButton(page, "About and credits");
  await captureScreen(page, "settings-about");

  await pressButton(page, "Back");
  await pressButton(page, "Delete account");
  await captureScreen(page, "settings-delete-account");
});

test("legal pages", async ({ page, server }) => {
  for (const pageName of ["terms", "privacy", "delete-account"]) {
    await page.goto(`${server.url}/${pageName}`);
    await captureScreen(page, `legal-${pageName}`);
  }
});
