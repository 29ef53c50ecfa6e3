import type { Queryable } from "#shared/database/connection";
import { executeStatement } from "#shared/database/query";

export async function hasUnexpiredLookup(database: Queryable, keys: string[]): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `select from remote_lookups
     where key_hash in (select md5(unnest($1::text[]))) and expires_at > now()`,
    [keys],
  );
  return rowCount > 0;
}

export async function upsertLookup(
  database: Queryable,
  key: string,
  lifetimeSec: number,
): Promise<void> {
  await executeStatement(
    database,
    `insert into remote_lookups (key_hash, expires_at)
     values (md5($1), now() + make_interval(secs => $2))
     on conflict (key_hash) do update set expires_at = excluded.expires_at`,
    [key, lifetimeSec],
  );
}

export async function deleteExpiredLookups(database: Queryable): Promise<void> {
  await executeStatement(database, "delete from remote_lookups where expires_at < now()");
}
