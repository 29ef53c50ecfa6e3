import type { LeagueRecord } from "@draftinee/contract/leagues";

import { syncLeagueChat } from "#features/messages/league-chat-service";
import type { Transaction } from "#shared/database/connection";
import { invalidateUserCaches } from "#shared/realtime/publish";

import { listMemberAndInviteeIds, listMemberIds } from "./membership-queries";

/** Makes the apps of the league's members and invitees reload their league screens. */
export async function publishLeagueChange(
  transaction: Transaction,
  leagueId: string,
): Promise<void> {
  const userIds = await listMemberAndInviteeIds(transaction, leagueId);
  await invalidateUserCaches(transaction, userIds, ["leagues"]);
}

/** Follows every change to a league's members or name, which its chat shares. */
export async function publishMembershipChange(
  transaction: Transaction,
  { id: leagueId, name }: Pick<LeagueRecord, "id" | "name">,
): Promise<void> {
  const memberIds = await listMemberIds(transaction, leagueId);
  await syncLeagueChat(transaction, { leagueId, title: name, memberIds });
  await publishLeagueChange(transaction, leagueId);
}
