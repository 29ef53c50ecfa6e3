import type { Queryable } from "#shared/database/connection";
import { executeStatement } from "#shared/database/query";

export async function updateSuspension(
  database: Queryable,
  userId: string,
  suspendedAt: Date | null,
): Promise<void> {
  await executeStatement(database, "update users set suspended_at = $2 where id = $1", [
    userId,
    suspendedAt,
  ]);
}
