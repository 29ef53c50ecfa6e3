import type { CurrentUser, UserUpdate } from "@draftinee/contract/users";

import type { Database } from "#shared/database/connection";
import { isUniqueViolation } from "#shared/database/transaction";
import { ConflictError } from "#shared/http/errors";

import { updateUser } from "./users-queries";

export async function editProfile(
  database: Database,
  userId: string,
  update: UserUpdate,
): Promise<CurrentUser> {
  try {
    return await updateUser(database, userId, update);
  } catch (error) {
    if (isUniqueViolation(error, "users_handle_key"))
      throw new ConflictError("That handle is taken");
    throw error;
  }
}
