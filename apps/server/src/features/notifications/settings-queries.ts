import type { NotificationSetting, NotificationSettings } from "@draftinee/contract/notifications";

import type { Queryable } from "#shared/database/connection";
import { executeStatement, queryRow } from "#shared/database/query";

export function getNotificationSettings(
  database: Queryable,
  userId: string,
): Promise<NotificationSettings> {
  return queryRow(
    database,
    `select array(select kind from disabled_notification_kinds where user_id = $1 order by kind)
       as disabled_kinds`,
    [userId],
  );
}

export async function updateNotificationSetting(
  database: Queryable,
  userId: string,
  { kind, isEnabled }: NotificationSetting,
): Promise<void> {
  const statement = isEnabled
    ? "delete from disabled_notification_kinds where user_id = $1 and kind = $2"
    : "insert into disabled_notification_kinds (user_id, kind) values ($1, $2) on conflict do nothing";
  await executeStatement(database, statement, [userId, kind]);
}
