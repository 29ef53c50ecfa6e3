import { lockUser } from "#features/users/users-queries";
import type { ServerContext } from "#shared/context";
import { runTransaction } from "#shared/database/transaction";
import type { Feature } from "#shared/feature";

import { lockAccountDeletions } from "./account-queries";

/** Runs every `deleteUserData` in one transaction, so that a failure deletes nothing. */
export function deleteAccount(
  context: ServerContext,
  features: Feature[],
  userId: string,
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    await lockAccountDeletions(transaction);
    if (!(await lockUser(transaction, userId))) return;

    // A later feature's rows reference those of earlier features.
    for (const feature of features.toReversed()) {
      await feature.deleteUserData?.(transaction, userId, context);
    }
  });
}
