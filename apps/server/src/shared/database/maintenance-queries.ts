import type { Queryable } from "./connection";
import { executeStatement } from "./query";

export async function pingDatabase(database: Queryable): Promise<void> {
  await executeStatement(database, "select 1");
}

export async function deleteExpiredRateLimits(database: Queryable): Promise<void> {
  await executeStatement(database, "delete from rate_limits where expire < $1", [Date.now()]);
}
