import { deleteNotifications } from "#features/notifications/notifications-service";
import type { Transaction } from "#shared/database/connection";
import { invalidateUserCaches } from "#shared/realtime/publish";

import { deleteMember, listMemberIds } from "./membership-queries";

/** "conversations" tags the list and its badge; "messages" tags one conversation's screens. */
export const CHAT_CACHE_TAGS = ["conversations", "messages"];

export async function publishConversationChange(
  transaction: Transaction,
  conversationId: string,
): Promise<void> {
  const memberIds = await listMemberIds(transaction, conversationId);
  await invalidateUserCaches(transaction, memberIds, CHAT_CACHE_TAGS);
}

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
