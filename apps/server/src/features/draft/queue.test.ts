import { expect, test } from "vitest";

import { createLeague, getDraft } from "#test/factories/leagues";
import { createMovie } from "#test/factories/movies";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

test("shows a queue to its owner, in order and without repeats", async () => {
  const fixture = await createLeague(server);
  const [first, second] = fixture.movies;

  await fixture.commissioner.put(`${fixture.path}/queue`, {
    movieIds: [second.id, first.id, second.id],
  });

  expect((await getDraft(fixture)).queue).toMatchObject([{ id: second.id }, { id: first.id }]);
});

test("shows another member nothing of a queue", async () => {
  const fixture = await createLeague(server);
  const expected = await getDraft(fixture);

  await fixture.members[1].put(`${fixture.path}/queue`, { movieIds: [fixture.movies[0].id] });

  expect(await getDraft(fixture)).toEqual(expected);
});

test("refuses to queue a movie from outside the season", async () => {
  const { commissioner, path } = await createLeague(server);
  const movie = await createMovie(server);

  expect((await commissioner.put(`${path}/queue`, { movieIds: [movie.id] })).status).toBe(400);
});
