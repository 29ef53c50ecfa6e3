import type { CurrentUser, UserSummary, UserUpdate } from "@draftinee/contract/users";

import type { Queryable } from "#shared/database/connection";
import { queryOptionalRow, queryRow } from "#shared/database/query";

const CURRENT_USER_COLUMNS = `
  id, handle, display_name, '/images/' || photo_image_id as photo_url, email, created_at`;

/** Returns the SQL expression of a `UserSummary` for the `users` row named `alias`. */
export function buildUserSummarySql(alias: string): string {
  return `json_build_object(
    'id', ${alias}.id, 'handle', ${alias}.handle, 'displayName', ${alias}.display_name,
    'photoUrl', '/images/' || ${alias}.photo_image_id)`;
}

export function getCurrentUser(database: Queryable, userId: string): Promise<CurrentUser> {
  return queryRow(database, `select ${CURRENT_USER_COLUMNS} from users where id = $1`, [userId]);
}

export async function findUserByHandle(
  database: Queryable,
  handle: string,
): Promise<UserSummary | undefined> {
  const row = await queryOptionalRow<{ summary: UserSummary }>(
    database,
    `select ${buildUserSummarySql("users")} as summary from users where handle = $1`,
    [handle],
  );
  return row?.summary;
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
  update: UserUpdate,
): Promise<CurrentUser> {
  return queryRow(
    database,
    `update users
     set handle = coalesce($2, handle),
         display_name = coalesce($3, nullif(display_name, ''), $2, '')
     where id = $1
     returning ${CURRENT_USER_COLUMNS}`,
    [userId, update.handle, update.displayName],
  );
}
