import type { ChatEvent } from "@draftinee/contract/messages";

import type { Queryable, Transaction } from "#shared/database/connection";
import { invalidateUserCaches, publishToUsers } from "#shared/realtime/publish";
import { getUserTopic, type EventLoader } from "#shared/realtime/topics";

import { listMemberIds, listRecipients, type Recipient } from "./membership-queries";
import { findMessage } from "./messages-queries";

// Chat has no topic to subscribe to. Each event goes to the user topics of its current recipients,
// so a removal or a block applies at once to sockets that are already open.

/** "conversations" tags the list and its badge; "messages" tags one conversation's screens. */
export const CHAT_CACHE_TAGS = ["conversations", "messages"];

/** A message of 4,000 characters can take 12,000 bytes, so it is published by its id. */
export const messageLoader: EventLoader = {
  name: "message",
  async load(database, messageId) {
    const message = await findMessage(database, messageId);
    if (!message) return [];
    const { conversationId, senderId } = message;
    const recipients = await listRecipients(database, conversationId, senderId);
    return [
      {
        topics: recipients.map(({ userId }) => getUserTopic(userId)),
        event: { type: "message", conversationId, message: { ...message, readBy: [] } },
      },
    ];
  },
};

export function publishChatEvent(
  database: Queryable,
  recipients: Recipient[],
  event: Exclude<ChatEvent, { type: "message" }>,
): Promise<void> {
  const userIds = recipients.map(({ userId }) => userId);
  return publishToUsers(database, userIds, event);
}

/** Makes the members' apps reload the conversation's title and members. */
export async function publishConversationChange(
  transaction: Transaction,
  conversationId: string,
): Promise<void> {
  const memberIds = await listMemberIds(transaction, conversationId);
  await invalidateUserCaches(transaction, memberIds, CHAT_CACHE_TAGS);
}
