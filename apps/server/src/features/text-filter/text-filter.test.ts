import { beforeEach, expect, test } from "vitest";

import { runAdminCommand } from "#test/admin-command";
import { postEntry } from "#test/factories/journal";
import { createFollowPair, postReply, postReview, postThought } from "#test/factories/social";
import { writeTemporaryFile } from "#test/temporary-file";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();
let author, movie, review;

async function importBlockedTerms(text) {
  const filePath = await writeTemporaryFile("terms.txt", text);
  await runAdminCommand(server, "import-blocked-terms", filePath);
}

beforeEach(async () => {
  ({ author, movie } = await createFollowPair(server));
  review = await postReview(author, movie);
  await importBlockedTerms("Nerf\r\n\r\nwarthog-faced buffoon\r\nnerf\r\n");
});

test.each([
  ["a review", (body) => postReview(author, movie, { body })],
  ["an edited review", async (body) => (await author.patch(review.path, { body })).body],
  ["a log's review", async (body) => (await postEntry(author, movie, { review: { body } })).body],
  ["a reply", (body) => postReply(author, review, body)],
  ["a Thought", (body) => postThought(author, movie, { body })],
])("refuses a blocked term in %s", async (_, postText) => {
  expect((await postText("You nerf herder")).error).toBe("Our house rules don't allow “nerf”");
});

test("ignores case, accents and punctuation", async () => {
  const { error } = await postReview(author, movie, { body: "WÁRTHOG faced... buffoon!" });

  expect(error).toBe("Our house rules don't allow “warthog faced buffoon”");
});

test("accepts a longer word that contains a blocked term", async () => {
  expect((await postReview(author, movie, { body: "Nerfed." })).body).toBe("Nerfed.");
});

test("accepts a term that a later import omits", async () => {
  await importBlockedTerms("buffoon");

  expect((await postReview(author, movie, { body: "Nerf." })).body).toBe("Nerf.");
});
