import type { Page, PageQuery } from "@draftinee/contract/common";
import type { Message, NewMessage } from "@draftinee/contract/messages";
import { z } from "zod";

import { buildBlockedSql } from "#features/relationships/relationships-queries";
import { buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRow, queryRows } from "#shared/database/query";
import { createPage, decodeCursor } from "#shared/http/pagination";

export type MessageRecord = Omit<Message, "readBy">;
export type OutgoingMessage = NewMessage & Pick<Message, "conversationId" | "senderId">;

const MAX_SEQUENCE = 2 ** 31 - 1;

const MESSAGE_COLUMNS = `
  messages.id, messages.conversation_id, messages.sequence, messages.sender_id, messages.client_id,
  coalesce(messages.body, '') as body, messages.created_at,
  (select ${buildUserSummarySql("users")} from users where users.id = messages.sender_id) as sender`;

/** Returns an SQL condition on `messages`: not deleted, and its sender not blocked with the viewer. */
export function buildVisibleMessageSql(viewerIdSql: string): string {
  return `messages.body is not null and not ${buildBlockedSql("messages.sender_id", viewerIdSql)}`;
}

export async function listMessageRecords(
  database: Queryable,
  conversationId: string,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<MessageRecord>> {
  const rows = await queryRows<MessageRecord>(
    database,
    `select ${MESSAGE_COLUMNS} from messages
     where conversation_id = $1 and sequence < $3 and ${buildVisibleMessageSql("$2")}
     order by sequence desc
     limit $4`,
    [conversationId, viewerId, cursor ? decodeCursor(cursor, z.int32()) : MAX_SEQUENCE, limit + 1],
  );
  return createPage(rows, limit, (row) => row.sequence);
}

/** Returns undefined for a deleted message. */
export function findMessage(
  database: Queryable,
  messageId: string,
): Promise<MessageRecord | undefined> {
  return queryOptionalRow(
    database,
    `select ${MESSAGE_COLUMNS} from messages where id = $1 and body is not null`,
    [messageId],
  );
}

/** Also finds a deleted message, whose body is empty. */
export function findMessageByClientId(
  transaction: Transaction,
  { conversationId, senderId, clientId }: OutgoingMessage,
): Promise<MessageRecord | undefined> {
  return queryOptionalRow(
    transaction,
    `select ${MESSAGE_COLUMNS} from messages
     where conversation_id = $1 and sender_id = $2 and client_id = $3`,
    [conversationId, senderId, clientId],
  );
}

/** Gives the message the conversation's next sequence number. */
export function insertMessage(
  transaction: Transaction,
  { conversationId, senderId, clientId, body }: OutgoingMessage,
): Promise<MessageRecord> {
  return queryRow(
    transaction,
    `with conversation as (
       update conversations
       set last_sequence = last_sequence + 1, last_message_at = clock_timestamp()
       where id = $1
       returning id, last_sequence, last_message_at)
     insert into messages (conversation_id, sequence, created_at, sender_id, client_id, body)
     select id, last_sequence, last_message_at, $2, $3, $4 from conversation
     returning ${MESSAGE_COLUMNS}`,
    [conversationId, senderId, clientId, body],
  );
}

export async function eraseMessageBody(transaction: Transaction, messageId: string): Promise<void> {
  await executeStatement(transaction, "update messages set body = null where id = $1", [messageId]);
}

export function listMessagesOfSender(database: Queryable, senderId: string): Promise<unknown[]> {
  return queryRows(
    database,
    `select id, conversation_id, body, created_at from messages
     where sender_id = $1 and body is not null
     order by conversation_id, sequence`,
    [senderId],
  );
}

export async function deleteMessagesOfSender(
  transaction: Transaction,
  senderId: string,
): Promise<void> {
  await executeStatement(transaction, "delete from messages where sender_id = $1", [senderId]);
}
