import { createHash, randomBytes } from "node:crypto";

import type { Database, Queryable, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import type { Session } from "#shared/http/session";
import { closeUserSockets } from "#shared/realtime/publish";

import {
  deleteSession,
  deleteUserSessions,
  findSessionByTokenHash,
  insertSession,
} from "./session-queries";

const SESSION_LIFETIME_DAYS = 180;

function hashToken(token: string): Buffer {
  return createHash("sha256").update(token).digest();
}

/** Returns the new session's bearer token. Only its hash is stored. */
export async function createSession(database: Queryable, userId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await insertSession(database, userId, hashToken(token), SESSION_LIFETIME_DAYS);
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
