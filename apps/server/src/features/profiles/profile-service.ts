import type { Profile } from "@draftinee/contract/profiles";
import { listAchievements } from "@draftinee/domain/achievements";

import { listBadges } from "#features/badges/badges-queries";
import { getProfileStats } from "#features/journal/stats-queries";
import { UNAVAILABLE_MEMBER_MESSAGE } from "#features/users/users-service";
import type { Database, Transaction } from "#shared/database/connection";
import { ForbiddenError, NotFoundError } from "#shared/http/errors";
import { invalidateUserCaches } from "#shared/realtime/publish";

import { deleteImagesOfUser } from "./image-queries";
import {
  findBlockState,
  getActivityCounts,
  getProfileRecord,
  resetProfileText,
} from "./profile-queries";

/** To a blocked viewer, the profile looks the same as a deleted one. */
export async function requireVisibleProfile(
  database: Database,
  userId: string,
  viewerId: string,
): Promise<void> {
  const blockState = await findBlockState(database, userId, viewerId);
  if (blockState?.isBlockedByViewer) throw new ForbiddenError("You blocked this member");
  if (!blockState || blockState.isBlocked) throw new NotFoundError(UNAVAILABLE_MEMBER_MESSAGE);
}

export async function getProfile(
  database: Database,
  userId: string,
  viewerId: string,
): Promise<Profile> {
  await requireVisibleProfile(database, userId, viewerId);
  const [record, stats, badges, counts] = await Promise.all([
    getProfileRecord(database, userId, viewerId),
    getProfileStats(database, userId),
    listBadges(database, userId),
    getActivityCounts(database, userId),
  ]);
  const achievements = listAchievements({ ...counts, filmCount: stats.filmCount });
  return { ...record, stats, badges, achievements };
}

/** Removes the text and the images of a reported profile. */
export async function resetProfile(transaction: Transaction, userId: string): Promise<void> {
  await resetProfileText(transaction, userId);
  await deleteImagesOfUser(transaction, userId);
  await invalidateUserCaches(transaction, [userId], ["users"]);
}
