import { createMovie } from "@draftinee/server/test/factories/movies";
import { createUser } from "@draftinee/server/test/factories/users";
import { expect } from "@playwright/test";

import { fillField, getButton, getText, pressButton } from "../support/actions";
import { test } from "../support/fixtures";

test("two members follow, review, like, reply and block", async ({ openApp, server }) => {
  const movie = await createMovie(server, { title: "Night Ferry" });
  const author = await createUser(server, { displayName: "Noor" });
  const reader = await createUser(server, { displayName: "Ravi" });
  const authorPage = await openApp(author, `/movies/${movie.id}`);
  const readerPage = await openApp(reader, `/users/${author.id}`);

  await test.step("Noor reviews a film", async () => {
    await pressButton(authorPage, "Review");
    await fillField(authorPage, "Your review", "The captain did it.");
    await authorPage.getByRole("switch", { name: "Contains spoilers" }).click();
    await pressButton(authorPage, "Post review");
    await expect(authorPage).toHaveURL(/reviews\/[0-9a-f-]{36}$/);
  });

  await test.step("Ravi follows her and reads the review in his feed", async () => {
    await pressButton(readerPage, "Follow Noor");
    await getButton(readerPage, "Following Noor").waitFor();
    await pressButton(readerPage, "Back");
    await pressButton(readerPage, "Spoilers · tap to read");
    await expect(getText(readerPage, "The captain did it.")).toBeVisible();
  });

  await test.step("he likes it and replies", async () => {
    await pressButton(readerPage, "Like, 0 likes");
    await pressButton(readerPage, "Replies, 0 replies");
    await fillField(readerPage, "Write a reply", "I knew it.");
    await pressButton(readerPage, "Send reply");
    await getButton(readerPage, "Reply by Ravi").waitFor();
    await pressButton(readerPage, "Back");
    await expect(getButton(readerPage, "Replies, 1 reply")).toBeVisible();
  });

  await test.step("Noor sees the like and the reply without a refresh", async () => {
    await pressButton(authorPage, "Spoilers · tap to read");
    await expect(getButton(authorPage, "Like, 1 like")).toBeVisible();
    await expect(getText(authorPage, "I knew it.")).toBeVisible();
  });

  await test.step("she blocks him, which hides each from the other", async () => {
    await pressButton(authorPage, "Reply by Ravi");
    await pressButton(authorPage, "Block");
    await getText(authorPage, "Block Ravi?").waitFor();
    await pressButton(authorPage, "Block");
    await expect(getText(authorPage, "No replies yet.")).toBeVisible();
    await expect(getText(readerPage, "Nothing playing yet")).toBeVisible();
  });
});
