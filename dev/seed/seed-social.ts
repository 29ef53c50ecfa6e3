import type { ActivityKey } from "@draftinee/contract/activity";
import type { Movie } from "@draftinee/contract/movies";
import type { Reply, Review } from "@draftinee/contract/reviews";
import type { Thought } from "@draftinee/contract/thoughts";
import { subMinutes } from "date-fns";

import {
  SAMPLE_REVIEWS,
  SAMPLE_THOUGHTS,
  type SamplePost,
  type SampleReview,
  type SampleThought,
} from "./sample-posts";
import type { SeedContext } from "./seed-context";

async function backdateRecord(
  { context: { database } }: SeedContext,
  table: "reviews" | "replies" | "thoughts",
  id: string,
  hoursAgo: number,
): Promise<void> {
  const values = [id, subMinutes(new Date(), hoursAgo * 60)];
  await database.query(`update ${table} set created_at = $2 where id = $1`, values);
  await database.query("update feed_items set created_at = $2 where object_id = $1", values);
}

async function seedLikes(seed: SeedContext, key: ActivityKey, sample: SamplePost): Promise<void> {
  for (const handle of sample.likedBy) {
    await seed.members[handle].sendRequest("put", `/likes/${key.verb}/${key.objectId}`);
  }
}

async function seedReview(seed: SeedContext, sample: SampleReview): Promise<void> {
  const { body, spoiler, replyPolicy, rating, hoursAgo, replies = [] } = sample;
  const author = seed.members[sample.author];
  const movieId = seed.getMovieId(sample.title);
  await author.sendRequest("put", `/movies/${movieId}/rating`, { rating });
  const review = { movieId, body, spoiler, replyPolicy };
  const { id } = await author.sendRequest<Review>("post", "/reviews", review);
  await backdateRecord(seed, "reviews", id, hoursAgo);
  await seedLikes(seed, { verb: "reviewed", objectId: id }, sample);

  for (const [index, [handle, text]] of replies.entries()) {
    const path = `/reviews/${id}/replies`;
    const reply = await seed.members[handle].sendRequest<Reply>("post", path, { body: text });
    await backdateRecord(seed, "replies", reply.id, hoursAgo / (index + 2));
  }
}

async function seedThought(seed: SeedContext, sample: SampleThought): Promise<void> {
  const author = seed.members[sample.author];
  const movie = await author.sendRequest<Movie>("get", `/movies/${seed.getMovieId(sample.title)}`);
  const subject = sample.isAboutDirector
    ? {
        subjectType: "filmmaker",
        subjectId: movie.credits.find(({ role }) => role === "director")?.id,
      }
    : { subjectType: "movie", subjectId: movie.id };
  const thought = { ...subject, body: sample.body };
  const { id } = await author.sendRequest<Thought>("post", "/thoughts", thought);
  await backdateRecord(seed, "thoughts", id, sample.hoursAgo);
  await seedLikes(seed, { verb: "thought", objectId: id }, sample);
}

export async function seedSocial(seed: SeedContext): Promise<void> {
  for (const sample of SAMPLE_REVIEWS) await seedReview(seed, sample);
  for (const sample of SAMPLE_THOUGHTS) await seedThought(seed, sample);
  // Each rating precedes its review, which was dated in the past.
  await seed.context.database.query(
    "update feed_items set created_at = now() - interval '4 days' where verb = 'rated'",
  );
}
