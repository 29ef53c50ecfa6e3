import type { Transaction } from "#shared/database/connection";
import { invalidateUserCaches } from "#shared/realtime/publish";

import { insertBadges, type NewBadge } from "./badges-queries";

/** A user earns each kind once per source, so a repeated call changes nothing. */
export async function awardBadges(transaction: Transaction, badges: NewBadge[]): Promise<void> {
  for (const { userIds } of await insertBadges(transaction, badges)) {
    await invalidateUserCaches(transaction, userIds, ["users"]);
  }
}
