import type { ActivityKey, ActivityVerb } from "@draftinee/contract/activity";

import type { Transaction } from "#shared/database/connection";
import { queryOptionalRow } from "#shared/database/query";

import { buildAuthorVisibleSql } from "./visibility-queries";

/** `title` and `path` are the text and the app route of the author's notification. */
type LikeTarget = { authorId: string; title: string; path: string };

function buildMovieActivitySql(verb: ActivityVerb, table: string): string {
  return `select actor_id, title, '/movies/' || movie_id
    from feed_items
    join ${table} on ${table}.id = object_id
    join movies on movies.id = movie_id
    where verb = '${verb}' and object_id = $1 for key share of feed_items`;
}

const TARGET_SQL_BY_VERB: Record<ActivityVerb, string> = {
  logged: buildMovieActivitySql("logged", "journal_entries"),
  rated: buildMovieActivitySql("rated", "ratings"),
  reviewed: `select user_id, title, '/reviews/' || reviews.id
    from reviews join movies on movies.id = movie_id
    where reviews.id = $1 for key share of reviews`,
  thought: `select user_id, coalesce(movies.title, filmmakers.name),
      coalesce('/movies/' || movie_id || '/thoughts', '/filmmakers/' || filmmaker_id)
    from thoughts
    left join movies on movies.id = movie_id
    left join filmmakers on filmmakers.id = filmmaker_id
    where thoughts.id = $1 for key share of thoughts`,
  listed: `select owner_id, title, '/lists/' || id
    from lists where id = $1 and visibility = 'public' for share`,
};

/** Keeps the object from being deleted. Returns undefined when `viewerId` may not see it. */
export function lockLikeTarget(
  transaction: Transaction,
  { verb, objectId }: ActivityKey,
  viewerId: string,
): Promise<LikeTarget | undefined> {
  return queryOptionalRow(
    transaction,
    `select target.*
     from (${TARGET_SQL_BY_VERB[verb]}) target (author_id, title, path)
     join users on users.id = target.author_id
     where ${buildAuthorVisibleSql("users", "$2")}`,
    [objectId, viewerId],
  );
}
