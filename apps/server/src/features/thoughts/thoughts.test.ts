import { beforeEach, expect, test } from "vitest";

import { listItems } from "#test/collections";
import { createFollowPair, postThought } from "#test/factories/social";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();
let author, reader, movie;

beforeEach(async () => {
  ({ author, reader, movie } = await createFollowPair(server));
});

test("pages a movie's Thoughts, newest first", async () => {
  for (const body of ["First", "Second", "Third"]) await postThought(author, movie, { body });
  const path = `/thoughts?subjectType=movie&subjectId=${movie.id}&limit=2`;

  const { items, nextCursor } = (await reader.get(path)).body;
  const thoughts = [...items, ...(await listItems(reader, `${path}&cursor=${nextCursor}`))];

  expect(thoughts.map((thought) => thought.body)).toEqual(["Third", "Second", "First"]);
});

test("lists a Thought about a filmmaker under that filmmaker", async () => {
  const { rows } = await server.database.query(
    "insert into filmmakers (name, search_name, role) values ('Ida Roux', 'ida roux', 'director') returning id",
  );
  await postThought(author, rows[0], { subjectType: "filmmaker" });

  const path = `/thoughts?subjectType=filmmaker&subjectId=${rows[0].id}`;

  expect(await listItems(reader, path)).toMatchObject([
    { subjectType: "filmmaker", subject: { name: "Ida Roux" } },
  ]);
});

test("refuses a subject id of the wrong type", async () => {
  expect(await postThought(author, movie, { subjectType: "filmmaker" })).toEqual({
    error: "Filmmaker not found",
  });
});

test("refuses a Thought of 501 characters", async () => {
  expect(await postThought(author, movie, { body: "x".repeat(501) })).toEqual({
    error: "Use 500 characters or fewer",
  });
});

test("refuses a Thought of 13 lines", async () => {
  expect(await postThought(author, movie, { body: "x\n".repeat(13) })).toEqual({
    error: "Use 12 lines or fewer",
  });
});

test("creates one Thought for a repeated id", async () => {
  const { id } = await postThought(author, movie);
  await postThought(author, movie, { id });

  expect(await listItems(reader, `/users/${author.id}/thoughts`)).toHaveLength(1);
});

test("refuses the id of another user's Thought", async () => {
  const { id } = await postThought(author, movie);

  expect(await postThought(reader, movie, { id })).toEqual({
    error: "That thought belongs to someone else",
  });
});

test("deletes the author's Thought", async () => {
  const { id } = await postThought(author, movie);

  await author.delete(`/thoughts/${id}`);

  expect(await listItems(reader, `/users/${author.id}/thoughts`)).toEqual([]);
});

test("refuses another user's deletion", async () => {
  const { id } = await postThought(author, movie);

  expect((await reader.delete(`/thoughts/${id}`)).status).toBe(403);
});
