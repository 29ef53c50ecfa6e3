import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow } from "#shared/database/query";

/** Serializes deletions. Two accounts that share rows would lock them in opposite orders. */
export async function lockAccountDeletions(transaction: Transaction): Promise<void> {
  await executeStatement(
    transaction,
    "select pg_advisory_xact_lock(hashtextextended('account-deletion', 0))",
  );
}

export function findUserByEmail(
  database: Queryable,
  email: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(database, "select id from users where email = lower($1)", [email]);
}
