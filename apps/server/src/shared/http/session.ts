import type { Database } from "../database/connection";

export type Session = { sessionId: string; userId: string; hasProfile: boolean; expiresAt: string };

/** Resolves a bearer token to its unexpired session. */
export type FindSession = (database: Database, token: string) => Promise<Session | undefined>;
