import { SIGN_IN_CODE } from "@draftinee/domain/auth";

import type { Queryable } from "#shared/database/connection";
import { executeStatement } from "#shared/database/query";

export async function upsertCode(
  database: Queryable,
  email: string,
  codeHash: Buffer,
): Promise<void> {
  await executeStatement(
    database,
    `insert into sign_in_codes (email, code_hash, expires_at)
     values ($1, $2, now() + make_interval(mins => $3))
     on conflict (email) do update
       set code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, codeHash, SIGN_IN_CODE.lifetimeMinutes],
  );
}

/** Atomically counts one attempt. Returns false when `email` has no live code or no attempt left. */
export async function consumeAttempt(database: Queryable, email: string): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `update sign_in_codes set attempt_count = attempt_count + 1
     where email = $1 and expires_at > now() and attempt_count < $2`,
    [email, SIGN_IN_CODE.maxAttempts],
  );
  return rowCount === 1;
}

export async function deleteMatchingCode(
  database: Queryable,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    "delete from sign_in_codes where email = $1 and code_hash = $2",
    [email, codeHash],
  );
  return rowCount === 1;
}

export async function deleteUserCode(database: Queryable, userId: string): Promise<void> {
  await executeStatement(
    database,
    "delete from sign_in_codes where email = (select email from users where id = $1)",
    [userId],
  );
}

export async function deleteExpiredCodes(database: Queryable): Promise<void> {
  await executeStatement(database, "delete from sign_in_codes where expires_at < now()");
}
