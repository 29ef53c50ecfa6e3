import type { ProviderName } from "@draftinee/contract/auth";

import type { Queryable } from "#shared/database/connection";
import { executeStatement, queryOptionalRow } from "#shared/database/query";

import type { Identity } from "./identity-queries";
import { generateToken, hashToken } from "./tokens";

type PayloadsByKind = {
  /** Travels through the provider to our callback. */
  state: { provider: ProviderName; nonce: string; codeChallenge: string };
  /** Travels from our callback to the app. */
  code: { identity: Identity; codeChallenge: string };
  /** Waits in the app until an email code verifies the identity's address. */
  link: { identity: Identity };
};
type TokenKind = keyof PayloadsByKind;

const LIFETIME_MINUTES: Record<TokenKind, number> = { state: 15, code: 2, link: 30 };

/** Returns the new token. Only its hash is stored. */
export async function insertOneTimeToken<Kind extends TokenKind>(
  database: Queryable,
  kind: Kind,
  payload: PayloadsByKind[Kind],
): Promise<string> {
  const token = generateToken();
  await executeStatement(
    database,
    `insert into one_time_tokens (token_hash, kind, payload, expires_at)
     values ($1, $2, $3, now() + make_interval(mins => $4))`,
    [hashToken(token), kind, payload, LIFETIME_MINUTES[kind]],
  );
  return token;
}

/** Deletes an unexpired token and returns its payload. */
export async function consumeOneTimeToken<Kind extends TokenKind>(
  database: Queryable,
  kind: Kind,
  token: string,
): Promise<PayloadsByKind[Kind] | undefined> {
  const row = await queryOptionalRow<{ payload: PayloadsByKind[Kind] }>(
    database,
    `delete from one_time_tokens where token_hash = $1 and kind = $2 and expires_at > now()
     returning payload`,
    [hashToken(token), kind],
  );
  return row?.payload;
}

export async function deleteUserOneTimeTokens(database: Queryable, userId: string): Promise<void> {
  await executeStatement(
    database,
    `delete from one_time_tokens
     where payload #>> '{identity,email}' = (select email from users where id = $1)`,
    [userId],
  );
}

export async function deleteExpiredOneTimeTokens(database: Queryable): Promise<void> {
  await executeStatement(database, "delete from one_time_tokens where expires_at < now()");
}
