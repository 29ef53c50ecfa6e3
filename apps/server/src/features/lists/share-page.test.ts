import { expect, test } from "vitest";

import { createList, fetchSharePage, insertListItems } from "#test/factories/lists";
import { createMovies } from "#test/factories/movies";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

async function fetchLinkListPage(options = {}) {
  const { list } = await createList(server, { visibility: "link", ...options });
  return { ...(await fetchSharePage(server, list.shareSlug)), list };
}

test("shows a list titled <script> as text", async () => {
  const { text } = await fetchLinkListPage({ title: "<script>" });

  expect(text).toContain("<h1>&lt;script&gt;</h1>");
  expect(text).not.toContain("<script");
});

test("escapes the description, movie titles and attribute values", async () => {
  const markup = '"><img src=x>';

  const { text } = await fetchLinkListPage({
    title: markup,
    description: markup,
    titles: [markup],
  });

  expect(text).toContain('content="&quot;&gt;&lt;img src=x&gt;"');
  expect(text).not.toContain("<img");
});

test("has link-preview tags", async () => {
  const { text, list } = await fetchLinkListPage();

  expect(text).toContain('"og:title" content="Night trains"');
  expect(text).toContain('"og:description" content="3 films listed by Olive"');
  expect(text).toContain(`"og:url" content="https://draftinee.test/s/lists/${list.shareSlug}"`);
});

test("links to the list in the app", async () => {
  const { text, list } = await fetchLinkListPage();

  expect(text).toContain(`href="draftinee://s/lists/${list.shareSlug}"`);
});

test("keeps its URL out of referrers and search engines", async () => {
  const { headers } = await fetchLinkListPage();

  expect(Object.fromEntries(headers)).toMatchObject({
    "referrer-policy": "no-referrer",
    "x-robots-tag": "noindex",
  });
});

test("links to a second page after 100 films", async () => {
  const { list } = await createList(server, { visibility: "link", titles: [] });
  const overrides = Array.from({ length: 101 }, (_, index) => ({ title: `Film ${index + 1}` }));
  await insertListItems(server, list, await createMovies(server, overrides));
  const [search] = (await fetchSharePage(server, list.shareSlug)).text.match(/\?cursor=[\w-]+/);

  const { text } = await fetchSharePage(server, list.shareSlug, search);

  expect(text.match(/Film \d+/g)).toEqual(["Film 101"]);
});
