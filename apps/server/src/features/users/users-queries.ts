import type { CurrentUser, UserSummary, UserUpdate } from "@draftinee/contract/users";
import { normalizeSearchText } from "@draftinee/domain/search-text";
import { FORMER_MEMBER_NAME } from "@draftinee/domain/users";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRow, queryRows } from "#shared/database/query";

export const USER_SUMMARY_COLUMNS = `
  users.id, users.handle, users.display_name, '/images/' || users.photo_image_id as photo_url`;

export const USER_COLUMNS = `${USER_SUMMARY_COLUMNS}, users.bio, users.logline, users.top4,
  '/images/' || users.banner_image_id as banner_url, users.created_at`;

const CURRENT_USER_COLUMNS = `${USER_COLUMNS}, users.email`;

/** Excludes users who are suspended, deleted or have not finished Profile setup. */
export const ACTIVE_MEMBER_CONDITION = "users.handle is not null and users.suspended_at is null";

/** Returns the SQL expression of a `UserSummary` for the `users` row named `alias`. */
export function buildUserSummarySql(alias: string): string {
  return `json_build_object(
    'id', ${alias}.id, 'handle', ${alias}.handle, 'displayName', ${alias}.display_name,
    'photoUrl', '/images/' || ${alias}.photo_image_id)`;
}

export function getCurrentUser(database: Queryable, userId: string): Promise<CurrentUser> {
  return queryRow(database, `select ${CURRENT_USER_COLUMNS} from users where id = $1`, [userId]);
}

export function findUserByHandle(
  database: Queryable,
  handle: string,
): Promise<UserSummary | undefined> {
  return queryOptionalRow(database, `select ${USER_SUMMARY_COLUMNS} from users where handle = $1`, [
    handle,
  ]);
}

/** Locks the rows of `userIds` in id order, and returns the ids of the active members among them. */
export async function lockActiveMembers(
  transaction: Transaction,
  userIds: string[],
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    transaction,
    `select id from users where id = any($1) and ${ACTIVE_MEMBER_CONDITION}
     order by id for no key update`,
    [userIds],
  );
  return rows.map((row) => row.id);
}

/** Returns the user with `email`, creating one if there is none. */
export function upsertUserByEmail(database: Queryable, email: string): Promise<CurrentUser> {
  return queryRow(
    database,
    `insert into users (email) values ($1)
     on conflict (email) do update set email = excluded.email
     returning ${CURRENT_USER_COLUMNS}`,
    [email],
  );
}

/** Omitted fields keep their values. A user with no display name gets the handle as one. */
export function updateUser(
  database: Queryable,
  userId: string,
  { handle, displayName, bio, logline, top4 }: UserUpdate,
): Promise<CurrentUser> {
  const searchName = displayName && normalizeSearchText(displayName);
  return queryRow(
    database,
    `update users
     set handle = coalesce($2, handle),
         display_name = coalesce($3, nullif(display_name, ''), $2, ''),
         search_name = coalesce($4, search_name),
         bio = coalesce($5, bio),
         logline = coalesce($6, logline),
         top4 = coalesce($7, top4)
     where id = $1
     returning ${CURRENT_USER_COLUMNS}`,
    [userId, handle, displayName, searchName, bio, logline, top4],
  );
}

/** Serializes changes to one user's row. Returns false when the account is deleted. */
export async function lockUser(transaction: Transaction, userId: string): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    "select from users where id = $1 and deleted_at is null for no key update",
    [userId],
  );
  return rowCount === 1;
}

export async function countExistingMovies(
  database: Queryable,
  movieIds: string[],
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    "select count(*) from movies where id = any($1)",
    [movieIds],
  );
  return count;
}

/** Erases every personal field. The row stays, since picks, trades and ballots reference it. */
export async function anonymizeUser(transaction: Transaction, userId: string): Promise<void> {
  await executeStatement(
    transaction,
    `update users
     set email = null, handle = null, display_name = $2, search_name = '', bio = '', logline = '',
         top4 = '{}', photo_image_id = null, banner_image_id = null, deleted_at = now()
     where id = $1`,
    [userId, FORMER_MEMBER_NAME],
  );
}
