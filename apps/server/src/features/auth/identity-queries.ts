import type { ProviderName } from "@draftinee/contract/auth";

import type { Queryable } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRows } from "#shared/database/query";
import type { ProviderIdentity } from "#shared/ports/identity-provider";

export type Identity = Omit<ProviderIdentity, "refreshToken"> & {
  provider: ProviderName;
  encryptedRefreshToken?: string;
};

export type StoredRefreshToken = { provider: ProviderName; encryptedRefreshToken: string };

export async function findIdentityUserId(
  database: Queryable,
  { provider, subject }: Identity,
): Promise<string | undefined> {
  const row = await queryOptionalRow<{ userId: string }>(
    database,
    "select user_id from identities where provider = $1 and subject = $2",
    [provider, subject],
  );
  return row?.userId;
}

/** An identity that is already linked keeps its user. */
export async function upsertIdentity(
  database: Queryable,
  userId: string,
  identity: Identity,
): Promise<void> {
  await executeStatement(
    database,
    `insert into identities (provider, subject, user_id, encrypted_refresh_token)
     values ($1, $2, $3, $4)
     on conflict (provider, subject) do update
       set encrypted_refresh_token = coalesce($4, identities.encrypted_refresh_token)`,
    [identity.provider, identity.subject, userId, identity.encryptedRefreshToken],
  );
}

export function listIdentities(
  database: Queryable,
  userId: string,
): Promise<{ provider: ProviderName; subject: string; createdAt: string }[]> {
  return queryRows(
    database,
    "select provider, subject, created_at from identities where user_id = $1 order by created_at",
    [userId],
  );
}

/** Returns the refresh tokens that the deleted identities held. */
export function deleteIdentities(
  database: Queryable,
  userId: string,
): Promise<StoredRefreshToken[]> {
  return queryRows(
    database,
    `with deleted as (delete from identities where user_id = $1 returning *)
     select provider, encrypted_refresh_token from deleted
     where encrypted_refresh_token is not null`,
    [userId],
  );
}
