import type { Page, PageQuery } from "@draftinee/contract/common";
import type { ConversationHeader, ConversationSummary } from "@draftinee/contract/messages";
import type { UnreadCount } from "@draftinee/contract/notifications";
import { MAX_PREVIEW_LENGTH } from "@draftinee/domain/notifications";

import { buildBlockedSql } from "#features/relationships/relationships-queries";
import { buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable } from "#shared/database/connection";
import { queryOptionalRow, queryRow, queryRows } from "#shared/database/query";
import { createPage, decodeTimeCursor } from "#shared/http/pagination";

import { CONVERSATION_COLUMNS } from "./conversations-queries";
import { buildVisibleMessageSql } from "./messages-queries";

// In each of these fragments, $1 is the viewer's id.
const OWN_CONVERSATIONS = `conversations join conversation_members membership
  on membership.conversation_id = conversations.id and membership.user_id = $1`;

const PARTNER_ID = "(array_remove(conversations.pair_ids, $1::uuid))[1]";

const HEADER_COLUMNS = `${CONVERSATION_COLUMNS}, membership.is_muted,
  array(select user_id from conversation_members where conversation_id = conversations.id
        order by joined_at, user_id) as member_ids,
  (select ${buildUserSummarySql("users")} from users where users.id = ${PARTNER_ID}) as partner`;

const VISIBLE_MESSAGE_CONDITION = `messages.conversation_id = conversations.id
  and ${buildVisibleMessageSql("$1")}`;

/** Only the newest messages are counted, so that the cost does not grow with the history. */
const MAX_UNREAD_COUNT = 500;

const UNREAD_COUNT = `(
  select count(*) from messages
  where ${VISIBLE_MESSAGE_CONDITION} and messages.sender_id <> $1
    and messages.sequence
      > greatest(membership.last_read_sequence, conversations.last_sequence - ${MAX_UNREAD_COUNT}))`;

export function findConversationHeader(
  database: Queryable,
  conversationId: string,
  userId: string,
): Promise<ConversationHeader | undefined> {
  return queryOptionalRow(
    database,
    `select ${HEADER_COLUMNS} from ${OWN_CONVERSATIONS} where conversations.id = $2`,
    [userId, conversationId],
  );
}

/** Omits a direct conversation with a blocked user, and an empty one that its partner opened. */
export async function listConversations(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ConversationSummary>> {
  const rows = await queryRows<ConversationSummary>(
    database,
    `select ${HEADER_COLUMNS}, ${UNREAD_COUNT} as unread_count,
       (select json_build_object('sender', ${buildUserSummarySql("users")},
                 'body', left(messages.body, $5), 'createdAt', messages.created_at)
        from messages join users on users.id = messages.sender_id
        where ${VISIBLE_MESSAGE_CONDITION}
        order by messages.sequence desc
        limit 1) as last_message
     from ${OWN_CONVERSATIONS}
     where (conversations.last_message_at, conversations.id) < ($2, $3)
       and (conversations.type = 'group' or conversations.last_sequence > 0 or conversations.owner_id = $1)
       and not ${buildBlockedSql(PARTNER_ID, "$1")}
     order by conversations.last_message_at desc, conversations.id desc
     limit $4`,
    [userId, ...decodeTimeCursor(cursor), limit + 1, MAX_PREVIEW_LENGTH],
  );
  return createPage(rows, limit, (row) => [row.lastMessageAt, row.id]);
}

/** Counts the conversations that have an unread message and are not muted. */
export function countUnreadConversations(
  database: Queryable,
  userId: string,
): Promise<UnreadCount> {
  return queryRow(
    database,
    `select count(*) as unread_count from ${OWN_CONVERSATIONS}
     where not membership.is_muted and conversations.last_sequence > membership.last_read_sequence
       and ${UNREAD_COUNT} > 0`,
    [userId],
  );
}
