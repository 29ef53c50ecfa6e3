import type { Queryable } from "#shared/database/connection";
import { queryOptionalRow } from "#shared/database/query";

export function findUserByEmail(
  database: Queryable,
  email: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(database, "select id from users where email = lower($1)", [email]);
}
