import type { Queryable } from "#shared/database/connection";
import { executeStatement, queryOptionalRow } from "#shared/database/query";
import type { Session } from "#shared/http/session";

/** Returns false for a suspended or deleted user. The lock waits for a suspension in progress. */
export async function insertSession(
  database: Queryable,
  userId: string,
  tokenHash: Buffer,
  lifetimeDays: number,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `insert into sessions (user_id, token_hash, expires_at)
     select id, $2, now() + make_interval(days => $3) from users
     where id = $1 and suspended_at is null and deleted_at is null for share`,
    [userId, tokenHash, lifetimeDays],
  );
  return rowCount === 1;
}

export function findSessionByTokenHash(
  database: Queryable,
  tokenHash: Buffer,
): Promise<Session | undefined> {
  return queryOptionalRow(
    database,
    `select sessions.id as session_id, user_id, expires_at, users.handle is not null as has_profile
     from sessions join users on users.id = sessions.user_id
     where token_hash = $1 and expires_at > now()`,
    [tokenHash],
  );
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await executeStatement(database, "delete from sessions where id = $1", [sessionId]);
}

export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await executeStatement(database, "delete from sessions where user_id = $1", [userId]);
}

export async function deleteExpiredSessions(database: Queryable): Promise<void> {
  await executeStatement(database, "delete from sessions where expires_at < now()");
}
