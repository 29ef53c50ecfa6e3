import type { NotificationContent } from "@draftinee/contract/notifications";

import { buildBlockedSql } from "#features/relationships/relationships-queries";
import type { Database } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

type DuePush = NotificationContent & { id: string; userId: string; createdAt: string };

/**
 * Claims pushes by postponing them for a minute, so that a failed or crashed attempt is repeated.
 * A notification that is over 15 minutes old is no longer pushed.
 */
export function claimDuePushes(database: Database, limit: number): Promise<DuePush[]> {
  return queryRows(
    database,
    `with due as (
       select id from notifications
       where push_due_at <= now() and created_at > now() - interval '15 minutes'
         and not ${buildBlockedSql("notifications.user_id", "notifications.actor_id")}
       order by created_at
       limit $1
       for no key update skip locked)
     update notifications set push_due_at = now() + interval '1 minute'
     where id in (select id from due)
     returning id, user_id, title, body, path, created_at`,
    [limit],
  );
}

/** A notification that was replaced during the attempt has a new `created_at`, and stays due. */
export async function markPushSent(database: Database, { id, createdAt }: DuePush): Promise<void> {
  await executeStatement(
    database,
    "update notifications set push_due_at = null where id = $1 and created_at = $2",
    [id, createdAt],
  );
}
