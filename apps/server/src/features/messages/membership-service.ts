import type { ConversationRecord } from "@draftinee/contract/messages";

import { deleteNotifications } from "#features/notifications/notifications-service";
import type { Database, Transaction } from "#shared/database/connection";
import { invalidateUserCaches } from "#shared/realtime/publish";

import { CHAT_CACHE_TAGS, publishConversationChange } from "./chat-events";
import { requireRecipients } from "./conversation-access";
import {
  deleteConversation,
  lockConversationsOfMember,
  updateGroupOwner,
} from "./conversations-queries";
import { deleteMember, listMemberIds, updateMute, type Recipient } from "./membership-queries";
import { deleteMessageSettings } from "./message-settings-queries";
import { deleteMessagesOfSender } from "./messages-queries";

/** Removes `userId` from the locked conversation, with the notifications that lead to it. */
export async function revokeMembership(
  transaction: Transaction,
  conversationId: string,
  userId: string,
): Promise<void> {
  await deleteMember(transaction, conversationId, userId);
  await deleteNotifications(transaction, conversationId, { kind: "message", userId });
  await invalidateUserCaches(transaction, [userId], CHAT_CACHE_TAGS);
}

/** An owner's group passes to its longest-standing member. An empty conversation is deleted. */
export async function removeFromConversation(
  transaction: Transaction,
  conversation: ConversationRecord,
  userId: string,
): Promise<void> {
  await revokeMembership(transaction, conversation.id, userId);
  const [successorId] = await listMemberIds(transaction, conversation.id);
  if (!successorId) return deleteConversation(transaction, conversation.id);

  if (conversation.type === "group" && conversation.ownerId === userId) {
    await updateGroupOwner(transaction, conversation.id, successorId);
  }
  await publishConversationChange(transaction, conversation.id);
}

export async function muteConversation(
  database: Database,
  conversationId: string,
  member: Recipient,
): Promise<void> {
  await requireRecipients(database, conversationId, member.userId);
  await updateMute(database, conversationId, member);
}

export async function deleteChatData(transaction: Transaction, userId: string): Promise<void> {
  for (const conversation of await lockConversationsOfMember(transaction, userId)) {
    await removeFromConversation(transaction, conversation, userId);
  }
  await deleteMessagesOfSender(transaction, userId);
  await deleteMessageSettings(transaction, userId);
}
