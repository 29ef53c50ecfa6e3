import type { ListSettings, ListSummary } from "@draftinee/contract/lists";
import { LIST_PREVIEW_MOVIE_COUNT } from "@draftinee/domain/lists";

import { buildAuthorVisibleSql } from "#features/activity/visibility-queries";
import { buildMovieSummarySql } from "#features/movies/movies-queries";
import { buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRows } from "#shared/database/query";

// In the conditions below, $1 is the viewer's id, or null on the share page.
const IS_OWNER_VISIBLE_SQL = `exists (select from users owners
  where owners.id = lists.owner_id and ${buildAuthorVisibleSql("owners", "$1")})`;

const CAN_EDIT_SQL = `(lists.owner_id = $1 or lists.collaborative and exists (
  select from list_collaborators where list_id = lists.id and user_id = $1)) is true`;

/** The `lists` rows that the viewer owns or collaborates on. */
export const EDITABLE_LISTS_SQL = `(
  select * from lists where owner_id = $1
  union all
  select lists.* from list_collaborators join lists on lists.id = list_id
  where user_id = $1 and collaborative and ${IS_OWNER_VISIBLE_SQL})`;

const SUMMARY_COLUMNS = `
  lists.id, lists.owner_id, lists.title, lists.description, lists.ranked, lists.collaborative,
  lists.visibility, lists.share_slug, lists.created_at,
  (select ${buildUserSummarySql("users")} from users where users.id = lists.owner_id) as owner,
  (select count(*) from list_items where list_id = lists.id) as item_count,
  array(select ${buildMovieSummarySql("movies")}
        from list_items join movies on movies.id = movie_id where list_id = lists.id
        order by sort_key, movie_id limit ${LIST_PREVIEW_MOVIE_COUNT}) as preview_movies`;

export type VisibleList = ListSummary & { canEdit: boolean };
export type ListRecord = Pick<ListSummary, "id" | "ownerId" | keyof ListSettings>;
export type ListAccess = ListRecord & { canEdit: boolean };
type CursorKey = [createdAt: string, id: string];

/** Returns the list if the viewer can edit it, or it is public, or `shareSlug` opens it. */
export function findVisibleList(
  database: Queryable,
  viewerId: string | null,
  { id, shareSlug }: { id?: string; shareSlug?: string },
): Promise<VisibleList | undefined> {
  return queryOptionalRow(
    database,
    `select ${SUMMARY_COLUMNS}, ${CAN_EDIT_SQL} as can_edit
     from lists
     where (id = $2 or share_slug = $3) and ${IS_OWNER_VISIBLE_SQL}
       and (${CAN_EDIT_SQL} or visibility = 'public' or (visibility = 'link' and share_slug = $3))`,
    [viewerId, id, shareSlug],
  );
}

/** Returns the list whatever its visibility, unless its owner is hidden from `userId`. */
export function findListAccess(
  database: Queryable,
  listId: string,
  userId: string,
): Promise<ListAccess | undefined> {
  return queryOptionalRow(
    database,
    `select *, ${CAN_EDIT_SQL} as can_edit from lists
     where id = $2 and ${IS_OWNER_VISIBLE_SQL}`,
    [userId, listId],
  );
}

export function lockList(
  transaction: Transaction,
  listId: string,
): Promise<ListRecord | undefined> {
  return queryOptionalRow(transaction, "select * from lists where id = $1 for no key update", [
    listId,
  ]);
}

function buildSummaryPageSql(listsSql: string): string {
  return `select ${SUMMARY_COLUMNS}
    from (select * from ${listsSql} lists where (created_at, id) < ($2, $3)
          order by created_at desc, id desc limit $4) lists
    order by created_at desc, id desc`;
}

export function listEditableSummaries(
  database: Queryable,
  userId: string,
  cursorKey: CursorKey,
  rowCount: number,
): Promise<ListSummary[]> {
  const text = buildSummaryPageSql(EDITABLE_LISTS_SQL);
  return queryRows(database, text, [userId, ...cursorKey, rowCount]);
}

export function listPublicSummaries(
  database: Queryable,
  viewerId: string,
  ownerId: string,
  cursorKey: CursorKey,
  rowCount: number,
): Promise<ListSummary[]> {
  const text = buildSummaryPageSql(`(select * from lists
    where owner_id = $5 and visibility = 'public' and ${IS_OWNER_VISIBLE_SQL})`);
  return queryRows(database, text, [viewerId, ...cursorKey, rowCount, ownerId]);
}

/** Returns false when the id belongs to another user's list. */
export async function upsertList(transaction: Transaction, list: ListRecord): Promise<boolean> {
  const { id, ownerId, title, description, ranked, collaborative, visibility } = list;
  const rowCount = await executeStatement(
    transaction,
    `insert into lists (id, owner_id, title, description, ranked, collaborative, visibility)
     values ($1, $2, $3, $4, $5, $6, $7)
     on conflict (id) do update
     set title = $3, description = $4, ranked = $5, collaborative = $6, visibility = $7
     where lists.owner_id = $2`,
    [id, ownerId, title, description, ranked, collaborative, visibility],
  );
  return rowCount === 1;
}

export async function deleteListRow(transaction: Transaction, listId: string): Promise<void> {
  await executeStatement(transaction, "delete from lists where id = $1", [listId]);
}
