import pg from "pg";

import type { Database, Transaction } from "./connection";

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

/** Commits when `body` resolves and rolls back when it throws. */
export function runTransaction<Result>(
  database: Database,
  body: TransactionBody<Result>,
): Promise<Result> {
  return runBlock(database, "begin", body);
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
    error instanceof pg.DatabaseError && error.code === "23505" && error.constraint === constraint
  );
}
