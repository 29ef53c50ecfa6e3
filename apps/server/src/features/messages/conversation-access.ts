import type { ConversationRecord } from "@draftinee/contract/messages";

import type { Queryable, Transaction } from "#shared/database/connection";
import { NotFoundError } from "#shared/http/errors";

import { lockConversation } from "./conversations-queries";
import { listRecipients, type Recipient } from "./membership-queries";
import { filterReachableUserIds } from "./message-settings-queries";

export const NOT_FOUND_MESSAGE = "Conversation not found";
/** The same text for a block and for a message policy, so that it reveals neither. */
export const UNREACHABLE_MESSAGE = "You can't message this member";

/** Lists the recipients of a member's events. To anyone else the conversation does not exist. */
export async function requireRecipients(
  database: Queryable,
  conversationId: string,
  userId: string,
): Promise<Recipient[]> {
  const recipients = await listRecipients(database, conversationId, userId);
  if (!recipients.some((recipient) => recipient.userId === userId)) {
    throw new NotFoundError(NOT_FOUND_MESSAGE);
  }
  return recipients;
}

/** Locks first, so that membership is read after any change that held the lock. */
export async function lockConversationAsMember(
  transaction: Transaction,
  conversationId: string,
  userId: string,
): Promise<{ conversation: ConversationRecord; recipients: Recipient[] }> {
  const conversation = await lockConversation(transaction, conversationId);
  if (!conversation) throw new NotFoundError(NOT_FOUND_MESSAGE);
  return { conversation, recipients: await requireRecipients(transaction, conversationId, userId) };
}

/** Any member may write to a group. A direct conversation needs a reachable partner. */
export async function canSendMessage(
  database: Queryable,
  { type, memberIds }: Pick<ConversationRecord, "type"> & { memberIds: string[] },
  senderId: string,
): Promise<boolean> {
  if (type === "group") return true;
  const partnerIds = memberIds.filter((memberId) => memberId !== senderId);
  return (await filterReachableUserIds(database, senderId, partnerIds)).length > 0;
}
