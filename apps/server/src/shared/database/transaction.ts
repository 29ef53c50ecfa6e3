import pg from "pg";

import type { Database, Transaction } from "./connection";

const UNIQUE_VIOLATION_CODE = "23505";
const DEADLOCK_CODE = "40P01";

type TransactionBody<Result> = (transaction: Transaction) => Promise<Result>;

async function runBlock<Result>(
  database: Database,
  beginStatement: string,
  body: TransactionBody<Result>,
): Promise<Result> {
  const transaction = await database.connect();
  let isConnectionBroken = false;
  try {
    await transaction.query(beginStatement);
    const result = await body(transaction);
    await transaction.query("commit");
    return result;
  } catch (error) {
    await transaction.query("rollback").catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    transaction.release(isConnectionBroken);
  }
}

/**
 * Commits when `body` resolves and rolls back when it throws. When PostgreSQL aborts it to end a
 * deadlock, `body` runs once more, so its effects outside the database must be safe to repeat.
 */
export async function runTransaction<Result>(
  database: Database,
  body: TransactionBody<Result>,
): Promise<Result> {
  try {
    return await runBlock(database, "begin", body);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== DEADLOCK_CODE) throw error;
    return runBlock(database, "begin", body);
  }
}

/** Runs read-only queries that all see the same snapshot. */
export function readSnapshot<Result>(
  database: Database,
  body: TransactionBody<Result>,
): Promise<Result> {
  return runBlock(database, "begin isolation level repeatable read read only", body);
}

export function isUniqueViolation(error: unknown, constraint: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION_CODE &&
    error.constraint === constraint
  );
}
