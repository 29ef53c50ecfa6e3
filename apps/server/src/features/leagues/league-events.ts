import type { Transaction } from "#shared/database/connection";
import { invalidateUserCaches } from "#shared/realtime/publish";

import { listMemberAndInviteeIds } from "./membership-queries";

/** Makes the apps of the league's members and invitees reload their league screens. */
export async function publishLeagueChange(
  transaction: Transaction,
  leagueId: string,
): Promise<void> {
  const userIds = await listMemberAndInviteeIds(transaction, leagueId);
  await invalidateUserCaches(transaction, userIds, ["leagues"]);
}
