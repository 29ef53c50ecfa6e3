import type { Page, PageQuery } from "@draftinee/contract/common";
import type { Notification, UnreadCount } from "@draftinee/contract/notifications";

import { buildBlockedSql } from "#features/relationships/relationships-queries";
import { buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable } from "#shared/database/connection";
import { executeStatement, queryRow, queryRows } from "#shared/database/query";
import { createPage, decodeTimeCursor } from "#shared/http/pagination";

/** A block also hides the notifications that were created before it. */
const INBOX_CONDITION = `notifications.user_id = $1 and not ${buildBlockedSql("notifications.actor_id", "$1")}`;

export async function listNotifications(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await queryRows<Notification>(
    database,
    `select id, kind, title, body, path, is_read, created_at,
       (select ${buildUserSummarySql("users")} from users where users.id = actor_id) as actor
     from notifications
     where ${INBOX_CONDITION} and (created_at, id) < ($2, $3)
     order by created_at desc, id desc
     limit $4`,
    [userId, ...decodeTimeCursor(cursor), limit + 1],
  );
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export function countUnreadNotifications(
  database: Queryable,
  userId: string,
): Promise<UnreadCount> {
  return queryRow(
    database,
    `select count(*) as unread_count from notifications where ${INBOX_CONDITION} and not is_read`,
    [userId],
  );
}

export async function markNotificationsRead(
  database: Queryable,
  userId: string,
  until: string,
): Promise<void> {
  await executeStatement(
    database,
    "update notifications set is_read = true where user_id = $1 and created_at <= $2 and not is_read",
    [userId, until],
  );
}
