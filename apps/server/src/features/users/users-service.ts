import type { CurrentUser, UserUpdate } from "@draftinee/contract/users";

import { requireAllowedText } from "#features/text-filter/text-filter-service";
import type { Database, Transaction } from "#shared/database/connection";
import { isUniqueViolation, runTransaction } from "#shared/database/transaction";
import { ConflictError, NotFoundError, UnauthorizedError } from "#shared/http/errors";

import { countExistingMovies, lockUser, updateUser } from "./users-queries";

export const UNAVAILABLE_MEMBER_MESSAGE = "This member isn't available";

/** Refuses a request that was in progress while its account was deleted. */
export async function lockCurrentUser(transaction: Transaction, userId: string): Promise<void> {
  if (!(await lockUser(transaction, userId))) {
    throw new UnauthorizedError("This account has been deleted");
  }
}

export async function editProfile(
  database: Database,
  userId: string,
  update: UserUpdate,
): Promise<CurrentUser> {
  await requireAllowedText(database, update.handle, update.displayName, update.bio, update.logline);
  if (update.top4 && (await countExistingMovies(database, update.top4)) < update.top4.length) {
    throw new NotFoundError("One of those films isn't in the catalog");
  }
  try {
    return await runTransaction(database, async (transaction) => {
      await lockCurrentUser(transaction, userId);
      return updateUser(transaction, userId, update);
    });
  } catch (error) {
    if (isUniqueViolation(error, "users_handle_key"))
      throw new ConflictError("That handle is taken");
    throw error;
  }
}
