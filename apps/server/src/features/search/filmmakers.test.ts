import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { postEntry } from "#test/factories/journal";
import { createMovie, createMovies } from "#test/factories/movies";
import { createUser, createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

const buildCredit = (name, role = "director") => ({ name, role });

async function searchFilmmakers(query) {
  const viewer = await createUser(server);
  return (await viewer.get(`/filmmakers?query=${query}`)).body.items;
}

test("ranks prefix matches by the votes of their movies", async () => {
  await createMovies(server, [
    { title: "Short", voteCount: 30, credits: [buildCredit("Celia Novak")] },
    { title: "Tomboy", voteCount: 900, credits: [buildCredit("Céline Sciamma")] },
  ]);

  expect(await searchFilmmakers("celi")).toMatchObject([
    { name: "Céline Sciamma", knownFor: ["Tomboy"] },
    { name: "Celia Novak", knownFor: ["Short"] },
  ]);
});

test("lists the director of the most popular movie first for an empty query", async () => {
  const credits = [buildCredit("Roy Scheider", "actor"), buildCredit("Steven Spielberg")];
  await createMovie(server, { popularity: 9000, credits });

  expect((await searchFilmmakers(""))[0].name).toBe("Steven Spielberg");
});

test("lists each movie of a filmography once, newest first", async () => {
  const asDirector = buildCredit("Orson Welles");
  const asActor = buildCredit("Orson Welles", "actor");
  await createMovies(server, [
    { title: "Citizen Kane", releaseDate: "1941-05-01", credits: [asDirector, asActor] },
    { title: "The Third Man", releaseDate: "1949-09-01", credits: [asActor] },
  ]);
  const [filmmaker] = await searchFilmmakers("welles");
  const viewer = await createUser(server);

  const { body } = await viewer.get(`/filmmakers/${filmmaker.id}`);

  expect(body.filmography).toMatchObject([
    { title: "The Third Man", roles: ["actor"] },
    { title: "Citizen Kane", roles: ["director", "actor"] },
  ]);
});

test("marks a movie as watched only for the viewer who logged it", async () => {
  const movie = await createMovie(server, { credits: [buildCredit("Edward Yang")] });
  const [filmmaker] = await searchFilmmakers("yang");
  const [watcher, other] = await createUsers(server, 2);
  await postEntry(watcher, movie);
  const path = `/filmmakers/${filmmaker.id}`;

  expect((await watcher.get(path)).body.filmography).toMatchObject([{ isWatched: true }]);
  expect((await other.get(path)).body.filmography).toMatchObject([{ isWatched: false }]);
});

test("refuses an unknown filmmaker", async () => {
  const viewer = await createUser(server);

  expect((await viewer.get(`/filmmakers/${randomUUID()}`)).status).toBe(404);
});
