import { createMovie } from "./movies";
import { createUser } from "./users";

/** Creates Priya, who posts; Sam, who follows her; and a movie. */
export async function createFollowPair(server) {
  const author = await createUser(server, { displayName: "Priya" });
  const reader = await createUser(server, { displayName: "Sam" });
  await reader.put(`/users/${author.id}/follow`);
  return { author, reader, movie: await createMovie(server, { title: "Night Ferry" }) };
}

export async function postReview(user, movie, overrides = {}) {
  const content = { movieId: movie.id, body: "Quietly devastating.", ...overrides };
  const { body: review } = await user.post("/reviews", content);
  return { ...review, path: `/reviews/${review.id}` };
}

export async function postReply(user, review, body = "Agreed.") {
  return (await user.post(`${review.path}/replies`, { body })).body;
}

export async function postThought(user, movie, overrides = {}) {
  const content = { subjectType: "movie", subjectId: movie.id, body: "Too long.", ...overrides };
  return (await user.post("/thoughts", content)).body;
}
