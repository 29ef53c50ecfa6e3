import { createMovie } from "@draftinee/server/test/factories/movies";
import { postReview } from "@draftinee/server/test/factories/social";
import { createUser } from "@draftinee/server/test/factories/users";
import { expect } from "@playwright/test";

import { fillField, getButton, getText, pressButton } from "../support/actions";
import { captureScreen } from "../support/capture-screen";
import { getSeedUser, test } from "../support/fixtures";
import { setOffline } from "../support/network";

const LONG_TITLE =
  "The Extraordinarily Long and Winding Account of the Night Ferry That Never Reached Harbour";
const CAST_NAMES = ["Ida Roux", "Maximilian Featherstonehaugh", "Wen Li", "Tomás Ó Sé", "Asha Rao"];

async function scrollDown(page, distance) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

test("feed and review", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server));
  await getButton(page, "Replies, 4 replies").waitFor();
  await captureScreen(page, "social-feed");

  await pressButton(page, "Replies, 4 replies");
  await getButton(page, "Reply by Maya Lindqvist").waitFor();
  await captureScreen(page, "social-review");

  await pressButton(page, "Back");
  await scrollDown(page, 750);
  await captureScreen(page, "social-feed-scrolled");
});

test("Movie detail and its editors", async ({ openApp, server }) => {
  const page = await openApp(await getSeedUser(server));
  await getButton(page, "Open Past Lives").first().click();
  await getText(page, "Letterboxd").waitFor();
  await captureScreen(page, "social-movie");

  await scrollDown(page, 1000);
  await captureScreen(page, "social-movie-posts");

  await pressButton(page, "All reviews");
  await getButton(page, "Review by Omar Haddad").waitFor();
  await captureScreen(page, "social-movie-reviews");

  await pressButton(page, "Back");
  await pressButton(page, "Thought");
  await captureScreen(page, "social-thought-editor");

  await pressButton(page, "Back");
  await pressButton(page, "Review");
  await fillField(page, "Your review", "Two people wait for a car, and it is unbearable.");
  await captureScreen(page, "social-review-editor");
});

test("empty feed and offline Movie detail", async ({ openApp, server }) => {
  const user = await createUser(server);
  const page = await openApp(user);
  await getText(page, "Suggested members").waitFor();
  await captureScreen(page, "social-feed-empty");

  await pressButton(page, "Follow Lena Kowalska");
  await getButton(page, "Show my feed").waitFor();
  await captureScreen(page, "social-feed-ready");

  const [popularMovie] = (await user.get("/movies")).body.items;
  await setOffline(page, true);
  await page.goto(`/movies/${popularMovie.id}`);
  await getText(page, /You can still log/).waitFor();
  await captureScreen(page, "social-movie-offline");
});

test("long names and text", async ({ openApp, server }) => {
  const credits = CAST_NAMES.map((name) => ({ name, role: "actor", tmdbId: null, photoUrl: null }));
  const movie = await createMovie(server, { title: LONG_TITLE, credits });
  const displayName = "Alexandria Wolfeschlegelsteinhausen-Bergerdorff";
  const author = await createUser(server, { displayName });
  const reader = await createUser(server);
  await reader.put(`/users/${author.id}/follow`);
  await postReview(author, movie, { body: "On and on it sails. ".repeat(200) });
  const { body: list } = await author.post("/lists", { title: "Boats", visibility: "public" });
  for (const { id } of (await author.get("/movies?limit=8")).body.items) {
    await author.put(`/lists/${list.id}/items/${id}`);
  }

  const page = await openApp(reader);
  await getButton(page, `Open ${LONG_TITLE}`).waitFor();
  await captureScreen(page, "social-feed-long");

  await pressButton(page, `Open ${LONG_TITLE}`);
  await getText(page, "Cast").waitFor();
  await captureScreen(page, "social-movie-long");

  await pressButton(page, "Replies, 0 replies");
  await fillField(page, "Write a reply", "Does it ever arrive?");
  await pressButton(page, "Send reply");
  await expect(getButton(page, `Reply by ${reader.displayName}`)).toBeInViewport();
  await captureScreen(page, "social-review-long");
});
