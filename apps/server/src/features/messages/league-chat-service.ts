import type { Transaction } from "#shared/database/connection";
import { ConflictError } from "#shared/http/errors";

import { publishConversationChange } from "./chat-events";
import { deleteConversation, upsertLeagueConversation } from "./conversations-queries";
import { ID_IN_USE_MESSAGE } from "./conversations-service";
import { insertMembers, listMemberIds } from "./membership-queries";
import { revokeMembership } from "./membership-service";

type LeagueChat = { leagueId: string; title: string; memberIds: string[] };

/** Creates or updates the league's conversation, whose id is `leagueId`. */
export async function syncLeagueChat(
  transaction: Transaction,
  { leagueId, title, memberIds }: LeagueChat,
): Promise<void> {
  // A client chooses a league's id, and must not take over a conversation by reusing its id.
  if (!(await upsertLeagueConversation(transaction, leagueId, title))) {
    throw new ConflictError(ID_IN_USE_MESSAGE);
  }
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
