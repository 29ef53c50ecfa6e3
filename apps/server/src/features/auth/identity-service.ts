import { profileSetupSchema, type CurrentUser } from "@draftinee/contract/users";

import { updateUser } from "#features/users/users-queries";
import type { ServerContext } from "#shared/context";
import type { Transaction } from "#shared/database/connection";
import { defineJob, enqueueJob } from "#shared/jobs/job";

import {
  deleteIdentities,
  upsertIdentity,
  type Identity,
  type StoredRefreshToken,
} from "./identity-queries";
import { consumeOneTimeToken } from "./one-time-token-queries";
import { decryptToken } from "./tokens";

/** A job, so that an account is deleted even while its provider is unreachable. */
export const revokeRefreshTokenJob = defineJob<StoredRefreshToken>({
  name: "revoke-refresh-token",
  queueOptions: { retryLimit: 10, retryDelay: 60 },
  async handle({ config, socialSignIn }, { provider, encryptedRefreshToken }) {
    const refreshToken = await decryptToken(config.AUTH_SECRET, encryptedRefreshToken);
    await socialSignIn?.providers[provider]?.revokeToken?.(refreshToken);
  },
});

/** Returns `user`, who takes the provider's name as the default for Profile setup. */
export async function linkIdentity(
  transaction: Transaction,
  user: CurrentUser,
  identity: Identity,
): Promise<CurrentUser> {
  await upsertIdentity(transaction, user.id, identity);
  const { data: displayName } = profileSetupSchema.shape.displayName.safeParse(identity.name);
  return displayName && !user.displayName
    ? updateUser(transaction, user.id, { displayName })
    : user;
}

/** Links nothing when `linkToken` has expired or is for another address. */
export async function linkPendingIdentity(
  transaction: Transaction,
  user: CurrentUser,
  linkToken: string,
): Promise<CurrentUser> {
  const payload = await consumeOneTimeToken(transaction, "link", linkToken);
  if (payload?.identity.email !== user.email) return user;
  return linkIdentity(transaction, user, payload.identity);
}

export async function removeIdentities(
  transaction: Transaction,
  userId: string,
  { jobQueue }: ServerContext,
): Promise<void> {
  for (const refreshToken of await deleteIdentities(transaction, userId)) {
    await enqueueJob(jobQueue, transaction, revokeRefreshTokenJob, refreshToken);
  }
}
