import type { Badge } from "@draftinee/contract/badges";

import { createNotifications } from "#features/notifications/notifications-service";
import type { Transaction } from "#shared/database/connection";
import { invalidateUserCaches } from "#shared/realtime/publish";

import { insertBadges, type NewBadge } from "./badges-queries";

const BADGE_NAMES: Record<Badge["kind"], string> = {
  league_champion: "League Champion",
  sharp_eye: "Sharp Eye",
  perfect_ballot: "Perfect Ballot",
  pool_champion: "Pool Champion",
};

/** A user earns each kind once per source, so a repeated call changes nothing. */
export async function awardBadges(transaction: Transaction, badges: NewBadge[]): Promise<void> {
  for (const { kind, detail, userIds } of await insertBadges(transaction, badges)) {
    await createNotifications(transaction, {
      userIds,
      kind: "badge",
      title: `You earned ${BADGE_NAMES[kind]}`,
      body: detail,
      path: "/profile",
    });
    await invalidateUserCaches(transaction, userIds, ["users"]);
  }
}
