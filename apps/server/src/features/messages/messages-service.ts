import type { PageQuery } from "@draftinee/contract/common";
import type {
  ConversationMember,
  ConversationRecord,
  Message,
  MessagePage,
} from "@draftinee/contract/messages";
import { listReaders } from "@draftinee/domain/messages";

import {
  createNotifications,
  deleteNotifications,
} from "#features/notifications/notifications-service";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import type { ReportableContent } from "#shared/feature";
import { ForbiddenError, NotFoundError } from "#shared/http/errors";
import { publishReference } from "#shared/realtime/publish";

import { messageLoader, publishChatEvent } from "./chat-events";
import {
  canSendMessage,
  lockConversationAsMember,
  UNREACHABLE_MESSAGE,
} from "./conversation-access";
import { lockConversation } from "./conversations-queries";
import { getConversation } from "./conversations-service";
import { listMembers, listRecipients, type Recipient } from "./membership-queries";
import {
  eraseMessageBody,
  findMessage,
  findMessageByClientId,
  insertMessage,
  listMessageRecords,
  type MessageRecord,
  type OutgoingMessage,
} from "./messages-queries";

function addReadBy(message: MessageRecord, members: ConversationMember[]): Message {
  return { ...message, readBy: listReaders(message, members).map((member) => member.userId) };
}

export async function listMessages(
  database: Database,
  conversationId: string,
  userId: string,
  pageQuery: PageQuery,
): Promise<MessagePage> {
  const conversation = await getConversation(database, conversationId, userId);
  const { items, nextCursor } = await listMessageRecords(
    database,
    conversationId,
    userId,
    pageQuery,
  );
  return {
    items: items.map((message) => addReadBy(message, conversation.members)),
    nextCursor,
    conversation,
  };
}

function notifyRecipients(
  transaction: Transaction,
  { id, title }: ConversationRecord,
  recipients: Recipient[],
  { sender, body }: MessageRecord,
): Promise<void> {
  return createNotifications(transaction, {
    userIds: recipients.filter(({ isMuted }) => !isMuted).map(({ userId }) => userId),
    kind: "message",
    actorId: sender.id,
    subjectId: id,
    title: title ? `${sender.displayName} in ${title}` : sender.displayName,
    body,
    path: `/conversations/${id}`,
  });
}

/** A repeated `clientId` returns the stored message and delivers nothing. */
export function sendMessage(database: Database, outgoing: OutgoingMessage): Promise<Message> {
  const { conversationId, senderId } = outgoing;
  return runTransaction(database, async (transaction) => {
    const { conversation, recipients } = await lockConversationAsMember(
      transaction,
      conversationId,
      senderId,
    );
    const storedMessage = await findMessageByClientId(transaction, outgoing);
    if (storedMessage) {
      return addReadBy(storedMessage, await listMembers(transaction, conversationId, senderId));
    }
    const memberIds = recipients.map(({ userId }) => userId);
    if (!(await canSendMessage(transaction, { ...conversation, memberIds }, senderId))) {
      throw new ForbiddenError(UNREACHABLE_MESSAGE);
    }

    const message = await insertMessage(transaction, outgoing);
    await publishReference(transaction, messageLoader, message.id);
    await notifyRecipients(transaction, conversation, recipients, message);
    return { ...message, readBy: [] };
  });
}

/** Erases the message for every member, with the notifications that may quote it. */
async function eraseMessage(transaction: Transaction, message: MessageRecord): Promise<void> {
  const { id: messageId, conversationId, senderId } = message;
  await lockConversation(transaction, conversationId);
  await eraseMessageBody(transaction, messageId);
  await deleteNotifications(transaction, conversationId, { kind: "message", actorId: senderId });
  const recipients = await listRecipients(transaction, conversationId, senderId);
  await publishChatEvent(transaction, recipients, {
    type: "message_deleted",
    conversationId,
    messageId,
  });
}

export function deleteMessage(
  database: Database,
  messageId: string,
  userId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const message = await findMessage(transaction, messageId);
    if (message?.senderId !== userId) throw new NotFoundError("Message not found");
    await eraseMessage(transaction, message);
  });
}

export const reportableMessage: ReportableContent = {
  targetType: "message",
  async find(database, messageId, reporterId) {
    const message = await findMessage(database, messageId);
    if (!message) return undefined;
    const recipients = await listRecipients(database, message.conversationId, message.senderId);
    const isVisible = recipients.some(({ userId }) => userId === reporterId);
    return isVisible ? { authorId: message.senderId, text: message.body } : undefined;
  },
  async remove(transaction, messageId) {
    const message = await findMessage(transaction, messageId);
    if (message) await eraseMessage(transaction, message);
  },
};
