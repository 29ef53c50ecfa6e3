import type { Transaction } from "#shared/database/connection";

import { deleteConversation, upsertLeagueConversation } from "./conversations-queries";
import { insertMembers, listMemberIds } from "./membership-queries";
import { publishConversationChange, revokeMembership } from "./membership-service";

type LeagueChat = { leagueId: string; title: string; memberIds: string[] };

/** Creates or updates the league's conversation, whose id is `leagueId`. */
export async function syncLeagueChat(
  transaction: Transaction,
  { leagueId, title, memberIds }: LeagueChat,
): Promise<void> {
  await upsertLeagueConversation(transaction, leagueId, title);
  for (const userId of await listMemberIds(transaction, leagueId)) {
    if (!memberIds.includes(userId)) await revokeMembership(transaction, leagueId, userId);
  }
  await insertMembers(transaction, leagueId, memberIds);
  await publishConversationChange(transaction, leagueId);
}

export async function deleteLeagueChat(transaction: Transaction, leagueId: string): Promise<void> {
  for (const userId of await listMemberIds(transaction, leagueId)) {
    await revokeMembership(transaction, leagueId, userId);
  }
  await deleteConversation(transaction, leagueId);
}
