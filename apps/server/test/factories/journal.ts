import { randomUUID } from "node:crypto";

import { getEditTime } from "../edit-times";
import { createMovie } from "./movies";
import { createUser } from "./users";

export function postEntry(user, movie, fields = {}) {
  const entry = { id: randomUUID(), movieId: movie.id, watchedOn: "2024-05-30", timeZone: "UTC" };
  return user.post("/journal", { ...entry, ...fields });
}

export async function listEntries(user, search = "") {
  return (await user.get(`/journal${search}`)).body.items;
}

/** Creates a user, a movie and an entry made at minute 0. `editEntry` overwrites that entry. */
export async function createEntry(server, fields = {}) {
  const [user, movie] = await Promise.all([createUser(server), createMovie(server)]);
  const { body: entry } = await postEntry(user, movie, { editedAt: getEditTime(0), ...fields });
  return {
    user,
    movie,
    entry,
    editEntry: (minute, changes) =>
      postEntry(user, movie, { id: entry.id, editedAt: getEditTime(minute), ...changes }),
    deleteEntry: (minute) => user.delete(`/journal/${entry.id}?editedAt=${getEditTime(minute)}`),
  };
}
