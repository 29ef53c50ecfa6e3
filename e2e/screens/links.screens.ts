import { createMovie } from "@draftinee/server/test/factories/movies";
import { postReview } from "@draftinee/server/test/factories/social";
import { createUser } from "@draftinee/server/test/factories/users";

import { getText } from "../support/actions";
import { captureScreen } from "../support/capture-screen";
import { getSeedUser, test } from "../support/fixtures";

test("unknown link", async ({ openApp, server }) => {
  const page = await openApp(await createUser(server), "/s/festivals/cannes");
  await getText(page, "Nothing's showing here").waitFor();
  await captureScreen(page, "link-unknown");
});

test("shortcut without a league", async ({ openApp, server }) => {
  const page = await openApp(await createUser(server), "/shortcuts/draft");
  await getText(page, "No draft coming up").waitFor();
  await captureScreen(page, "link-shortcut-empty");
});

test("screen that failed to render", async ({ openApp, server }) => {
  const user = await createUser(server);
  const page = await openApp(user);
  // The fixture fails a test on any reported error, and this one is deliberate.
  await page.addInitScript(() => (globalThis.reportError = () => {}));
  await page.route(`${server.url}/users/*`, (route) =>
    route.fulfill({ json: {}, headers: { "access-control-allow-origin": "*" } }),
  );
  await page.goto(`/s/users/${(await getSeedUser(server)).id}`);
  await getText(page, "The reel snapped").waitFor();
  await captureScreen(page, "link-crash");
});

test("server pages", async ({ page, server }) => {
  const user = await getSeedUser(server);
  const movie = await createMovie(server, { title: "The Salt Road" });
  const review = await postReview(await createUser(server), movie);
  const valuesByKind = {
    leagues: "REEL42",
    movies: user.top4[0],
    reviews: review.id,
    users: user.id,
  };
  for (const [kind, value] of Object.entries(valuesByKind)) {
    await page.goto(`${server.url}/s/${kind}/${value}`);
    await captureScreen(page, `link-page-${kind}`);
  }
});
