import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { createLeague } from "#test/factories/leagues";
import { createMovie, createMovies } from "#test/factories/movies";
import { postReview } from "#test/factories/social";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer({ environment: { APP_STORE_URL: "https://store.test/draftinee" } });

async function fetchPage(path) {
  const response = await fetch(server.url + path);
  return { status: response.status, text: await response.text() };
}

async function createReview(overrides) {
  const author = await createUser(server, { displayName: "Priya" });
  const review = await postReview(author, await createMovie(server, { title: "Anora" }), overrides);
  return { author, review, pagePath: `/s/reviews/${review.id}` };
}

function suspendUser({ id }) {
  return server.database.query("update users set suspended_at = now() where id = $1", [id]);
}

describe("invite page", () => {
  test.each(["leagues", "pools"])("of %s opens the app with the code", async (kind) => {
    const { text } = await fetchPage(`/s/${kind}/reel42`);

    expect(text).toContain(`href="draftinee://s/${kind}/REEL42"`);
  });

  test("is the same for a real code and a guessed one", async () => {
    const { inviteCode } = (await createLeague(server)).league;

    const realPage = await fetchPage(`/s/leagues/${inviteCode}`);
    const guessedPage = await fetchPage("/s/leagues/REEL42");

    expect(realPage.text.replaceAll(inviteCode, "REEL42")).toBe(guessedPage.text);
  });

  test("links only to the stores that are configured", async () => {
    const { text } = await fetchPage("/s/leagues/REEL42");

    expect(text.match(/<a [^>]+>Get Draftinee[^<]+/g)).toEqual([
      '<a href="https://store.test/draftinee">Get Draftinee for iPhone',
    ]);
  });
});

test("a movie page names the movie in its link preview", async () => {
  const movie = await createMovie(server, { title: "Past Lives" });

  const { text } = await fetchPage(`/s/movies/${movie.id}`);

  expect(text).toContain('<meta property="og:title" content="Past Lives" />');
});

test("a movie page carries TMDB's notice", async () => {
  const movie = await createMovie(server);

  const { text } = await fetchPage(`/s/movies/${movie.id}`);

  expect(text).toContain("not endorsed, certified, or otherwise approved by TMDB");
});

describe("review page", () => {
  test("shows the review's text, escaped", async () => {
    const { pagePath } = await createReview({ body: "<b>Loved</b> it" });

    expect((await fetchPage(pagePath)).text).toContain("&lt;b&gt;Loved&lt;/b&gt; it");
  });

  test("replaces the text of a spoiler with a notice", async () => {
    const { pagePath } = await createReview({ body: "She keeps the ring", spoiler: true });

    const { text } = await fetchPage(pagePath);

    expect(text).toContain("This review has spoilers");
    expect(text).not.toContain("keeps the ring");
  });

  test("is gone after the review is deleted", async () => {
    const { author, review, pagePath } = await createReview();

    await author.delete(review.path);

    expect((await fetchPage(pagePath)).status).toBe(404);
  });

  test("is gone while the author is suspended", async () => {
    const { author, pagePath } = await createReview();

    await suspendUser(author);

    expect((await fetchPage(pagePath)).status).toBe(404);
  });
});

describe("profile page", () => {
  test("lists the Top 4 in the member's order", async () => {
    const user = await createUser(server);
    const [anora, flow] = await createMovies(server, [{ title: "Anora" }, { title: "Flow" }]);
    await user.patch("/me", { top4: [flow.id, anora.id] });

    expect((await fetchPage(`/s/users/${user.id}`)).text).toMatch(/Flow.*Anora/s);
  });

  test("shows the handle and not the email address", async () => {
    const user = await createUser(server, { handle: "priya" });

    const { text } = await fetchPage(`/s/users/${user.id}`);

    expect(text).toContain("@priya");
    expect(text).not.toContain("example.test");
  });

  test("is gone while the member is suspended", async () => {
    const user = await createUser(server);

    await suspendUser(user);

    expect((await fetchPage(`/s/users/${user.id}`)).status).toBe(404);
  });

  test("is gone after the account is deleted", async () => {
    const user = await createUser(server);

    await user.delete("/me");

    expect((await fetchPage(`/s/users/${user.id}`)).status).toBe(404);
  });
});

test.each([`/s/movies/${randomUUID()}`, "/s/reviews/%00", "/s/leagues/x", "/s/unknown/1"])(
  "answers broken link %# with the not-found page",
  async (path) => {
    expect(await fetchPage(path)).toEqual({
      status: 404,
      text: expect.stringContaining("The link may be incomplete"),
    });
  },
);
