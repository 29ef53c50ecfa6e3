import { getEditTime } from "../edit-times";
import { createMovies } from "./movies";
import { createUser } from "./users";

/** Creates a list whose items, added before `getEditTime(0)`, have `titles`. */
export async function createList(
  server,
  { titles = ["Alien", "Brazil", "Casino"], ...settings } = {},
) {
  const owner = await createUser(server, { displayName: "Olive" });
  const movies = await createMovies(
    server,
    titles.map((title) => ({ title })),
  );
  const { body: list } = await owner.post("/lists", {
    title: "Night trains",
    editedAt: getEditTime(-1),
    ...settings,
  });
  const path = `/lists/${list.id}`;
  for (const [index, movie] of movies.entries()) {
    await owner.put(`${path}/items/${movie.id}?editedAt=${getEditTime(index - movies.length)}`);
  }
  return { list, path, owner, movies };
}

export async function createCollaborativeList(server, options = {}) {
  const fixture = await createList(server, { collaborative: true, ...options });
  const collaborator = await createUser(server, { displayName: "Cleo" });
  await fixture.owner.put(`${fixture.path}/collaborators/${collaborator.id}`);
  return { ...fixture, collaborator };
}

/** Returns the titles on the first page of a list or of the watchlist. */
export async function listMovieTitles(user, path) {
  const { body } = await user.get(path);
  return body.items.map((item) => item.movie.title);
}

/** Inserts items as an import does, with the sort keys 1, 2, 3 and no edits. */
export async function insertListItems(server, list, movies) {
  await server.database.query(
    `insert into list_items (list_id, added_by, movie_id, sort_key)
     select $1, $2, * from unnest($3::uuid[]) with ordinality`,
    [list.id, list.ownerId, movies.map((movie) => movie.id)],
  );
}

export async function fetchSharePage(server, slug, search = "") {
  const response = await fetch(`${server.url}/s/lists/${slug}${search}`);
  return { status: response.status, headers: response.headers, text: await response.text() };
}
