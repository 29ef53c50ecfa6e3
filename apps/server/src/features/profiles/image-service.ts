import type { CurrentUser } from "@draftinee/contract/users";
import type { ProfileImageKind } from "@draftinee/domain/images";

import { getCurrentUser } from "#features/users/users-queries";
import { lockCurrentUser } from "#features/users/users-service";
import type { Database } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";

import { convertProfileImage } from "./image-conversion";
import { deleteImage, insertImage } from "./image-queries";

/** Replaces the image, or removes it when `file` is null. Each new image has a new URL. */
export async function setProfileImage(
  database: Database,
  userId: string,
  kind: ProfileImageKind,
  file: File | null,
): Promise<CurrentUser> {
  const jpeg = file && (await convertProfileImage(file, kind));
  return runTransaction(database, async (transaction) => {
    await lockCurrentUser(transaction, userId);
    await deleteImage(transaction, userId, kind);
    if (jpeg) await insertImage(transaction, userId, kind, jpeg);
    return getCurrentUser(transaction, userId);
  });
}
