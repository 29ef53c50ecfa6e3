import type { Database, Queryable, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ForbiddenError } from "#shared/http/errors";
import type { Session } from "#shared/http/session";
import { closeUserSockets } from "#shared/realtime/publish";

import {
  deleteSession,
  deleteUserSessions,
  findSessionByTokenHash,
  insertSession,
} from "./session-queries";
import { generateToken, hashToken } from "./tokens";

const SESSION_LIFETIME_DAYS = 180;

/** Returns the new session's bearer token. Only its hash is stored. */
export async function createSession(database: Queryable, userId: string): Promise<string> {
  const token = generateToken();
  if (!(await insertSession(database, userId, hashToken(token), SESSION_LIFETIME_DAYS))) {
    throw new ForbiddenError("This account is suspended. The Terms say how to reach us.");
  }
  return token;
}

export function findSession(database: Database, token: string): Promise<Session | undefined> {
  return findSessionByTokenHash(database, hashToken(token));
}

export async function endAllSessions(transaction: Transaction, userId: string): Promise<void> {
  await deleteUserSessions(transaction, userId);
  await closeUserSockets(transaction, userId);
}

export function endSession(database: Database, userId: string, sessionId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await deleteSession(transaction, sessionId);
    await closeUserSockets(transaction, userId, sessionId);
  });
}
