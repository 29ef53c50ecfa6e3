import pg from "pg";

import { OperatorError } from "../operator-error";

export type Database = pg.Pool;
export type Transaction = pg.PoolClient;
export type Queryable = Database | Transaction;

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 14_000;
/** Bounds how long a frozen process can hold a row lock. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

const { builtins } = pg.types;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

// Rows carry the contract's types: numbers, YYYY-MM-DD dates and ISO 8601 timestamps.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

function describeConnectionError(databaseUrl: string, error: unknown): string {
  const { host, port, user } = new pg.Client(databaseUrl);
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL at ${host}:${port} refused user "${user}": ${error.message}. Correct the user, password and database in DATABASE_URL.`;
  }
  return `PostgreSQL is unreachable at ${host}:${port}. Start it, or set DATABASE_URL to its address.`;
}

/** Opens a pool and verifies that it can connect. */
export async function connectDatabase(databaseUrl: string, poolSize: number): Promise<Database> {
  const database = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    types,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A connection keeps its prepared statements, so idle ones stay open.
    idleTimeoutMillis: 0,
    keepAlive: true,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    options: "-c TimeZone=UTC -c jit=off",
  });
  // A checked-out client that loses its connection emits "error", which would end the process.
  // Its pending or next query rejects, and the caller handles that.
  database.on("connect", (client) => client.on("error", () => {}));

  try {
    (await database.connect()).release();
  } catch (error) {
    await database.end();
    throw new OperatorError(describeConnectionError(databaseUrl, error), { cause: error });
  }
  return database;
}
