import type { NotificationContent, NotificationKind } from "@draftinee/contract/notifications";

import { buildBlockedSql } from "#features/relationships/relationships-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

export type NewNotifications = NotificationContent & {
  userIds: string[];
  kind: NotificationKind;
  /** Required when the text holds a user's name or words, so that blocks and deletion apply. */
  actorId?: string;
  /** Replaces the user's notification with the same subject, kind and, except for messages, actor. */
  subjectId?: string;
};

export type NotificationFilter = { kind?: NotificationKind; userId?: string; actorId?: string };

/** Returns the ids of the users who got a row. */
export async function upsertNotifications(
  transaction: Transaction,
  { userIds, kind, actorId, subjectId, title, body, path }: NewNotifications,
): Promise<string[]> {
  // The order makes concurrent calls lock their rows in the same sequence.
  const rows = await queryRows<{ userId: string }>(
    transaction,
    `insert into notifications (user_id, kind, actor_id, subject_id, title, body, path)
     select users.id, $2, $3::uuid, $4, $5, $6, $7
     from users
     where users.id = any($1) and users.id is distinct from $3 and users.deleted_at is null
       and not ${buildBlockedSql("users.id", "$3")}
       and not exists (select from disabled_notification_kinds disabled
                       where disabled.user_id = users.id and disabled.kind = $2)
     order by users.id
     on conflict (subject_id, user_id, kind, (case when kind <> 'message' then actor_id end))
       where subject_id is not null
     do update set actor_id = excluded.actor_id, title = excluded.title, body = excluded.body,
       path = excluded.path, is_read = false, push_due_at = excluded.push_due_at,
       created_at = excluded.created_at
     returning user_id`,
    [userIds, kind, actorId, subjectId, title, body, path],
  );
  return rows.map((row) => row.userId);
}

/** Returns the ids of the users who lost a row. */
export async function deleteSubjectNotifications(
  transaction: Transaction,
  subjectId: string,
  { kind, userId, actorId }: NotificationFilter,
): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    transaction,
    `delete from notifications
     where subject_id = $1 and ($2::text is null or kind = $2)
       and ($3::uuid is null or user_id = $3) and ($4::uuid is null or actor_id = $4)
     returning user_id`,
    [subjectId, kind, userId, actorId],
  );
  return [...new Set(rows.map((row) => row.userId))];
}

export async function deleteExpiredNotifications(
  database: Queryable,
  retentionDays: number,
): Promise<void> {
  await executeStatement(
    database,
    "delete from notifications where created_at < now() - make_interval(days => $1)",
    [retentionDays],
  );
}

/** Deletes the user's inbox and settings, and the notifications that quote the user. */
export async function deleteNotificationData(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `with settings as (delete from disabled_notification_kinds where user_id = $1)
     delete from notifications where user_id = $1 or actor_id = $1`,
    [userId],
  );
}
