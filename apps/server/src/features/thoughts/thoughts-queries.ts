import type { Page, PageQuery } from "@draftinee/contract/common";
import type { SubjectKey, Thought, ThoughtSubject } from "@draftinee/contract/thoughts";

import { buildLikeStateSql } from "#features/activity/like-queries";
import { buildAuthorVisibleSql } from "#features/activity/visibility-queries";
import { buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRows } from "#shared/database/query";
import { createPage, decodeTimeCursor } from "#shared/http/pagination";

const ID_COLUMNS = { user: "user_id", movie: "movie_id", filmmaker: "filmmaker_id" };

const SUBJECT_SQL_BY_TYPE = {
  movie: "select title as name, poster_url as image_url from movies where id = $1",
  filmmaker: "select name, photo_url as image_url from filmmakers where id = $1",
};

/** Selects each `Thought` that the viewer $1 may see. A query appends its own conditions. */
const VISIBLE_THOUGHTS_SQL = `
  select thoughts.id, thoughts.user_id, thoughts.body, thoughts.created_at,
    ${buildUserSummarySql("users")} as user,
    case when movie_id is null then 'filmmaker' else 'movie' end as subject_type,
    coalesce(movie_id, filmmaker_id) as subject_id,
    json_build_object(
      'name', coalesce(movies.title, filmmakers.name),
      'imageUrl', coalesce(movies.poster_url, filmmakers.photo_url)) as subject,
    ${buildLikeStateSql("'thought'", "thoughts.id", "$1")}
  from thoughts
  join users on users.id = thoughts.user_id
  left join movies on movies.id = movie_id
  left join filmmakers on filmmakers.id = filmmaker_id
  where ${buildAuthorVisibleSql("users", "$1")}`;

/** Lists the Thoughts by a user, or about a movie or a filmmaker, newest first. */
export async function listThoughts(
  database: Queryable,
  filter: { type: keyof typeof ID_COLUMNS; id: string },
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Thought>> {
  const rows = await queryRows<Thought>(
    database,
    `${VISIBLE_THOUGHTS_SQL} and thoughts.${ID_COLUMNS[filter.type]} = $2
       and (thoughts.created_at, thoughts.id) < ($3, $4)
     order by thoughts.created_at desc, thoughts.id desc
     limit $5`,
    [viewerId, filter.id, ...decodeTimeCursor(cursor), limit + 1],
  );
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export function listThoughtsByIds(
  database: Queryable,
  thoughtIds: string[],
  viewerId: string,
): Promise<Thought[]> {
  return queryRows(database, `${VISIBLE_THOUGHTS_SQL} and thoughts.id = any($2)`, [
    viewerId,
    thoughtIds,
  ]);
}

export function findThought(
  database: Queryable,
  thoughtId: string,
  viewerId: string,
): Promise<Thought | undefined> {
  return queryOptionalRow(database, `${VISIBLE_THOUGHTS_SQL} and thoughts.id = $2`, [
    viewerId,
    thoughtId,
  ]);
}

export function findSubject(
  database: Queryable,
  { subjectType, subjectId }: SubjectKey,
): Promise<ThoughtSubject | undefined> {
  return queryOptionalRow(database, SUBJECT_SQL_BY_TYPE[subjectType], [subjectId]);
}

/** Does nothing when the id is already in use. */
export async function insertThought(
  transaction: Transaction,
  thought: SubjectKey & Pick<Thought, "id" | "userId" | "body">,
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into thoughts (id, user_id, ${ID_COLUMNS[thought.subjectType]}, body)
     values ($1, $2, $3, $4)
     on conflict do nothing`,
    [thought.id, thought.userId, thought.subjectId, thought.body],
  );
}

export async function deleteThought(transaction: Transaction, thoughtId: string): Promise<void> {
  await executeStatement(transaction, "delete from thoughts where id = $1", [thoughtId]);
}

export async function deleteThoughtsByUser(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await executeStatement(transaction, "delete from thoughts where user_id = $1", [userId]);
}

export function listThoughtsForExport(database: Queryable, userId: string): Promise<Thought[]> {
  return queryRows(
    database,
    `${VISIBLE_THOUGHTS_SQL} and thoughts.user_id = $1 order by thoughts.created_at`,
    [userId],
  );
}
