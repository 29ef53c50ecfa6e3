import type { Badge } from "@draftinee/contract/badges";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

export type NewBadge = Omit<Badge, "id" | "earnedAt">;

type BadgeGroup = Pick<Badge, "kind" | "detail"> & { userIds: string[] };

/** Skips deleted users and badges that exist. Returns the new badges, grouped by their text. */
export function insertBadges(transaction: Transaction, badges: NewBadge[]): Promise<BadgeGroup[]> {
  return queryRows(
    transaction,
    `with inserted as (
       insert into badges (user_id, kind, source_id, detail)
       select input.*
       from json_to_recordset($1) as input ("userId" uuid, kind text, "sourceId" uuid, detail text)
       join users on users.id = input."userId" and users.deleted_at is null
       on conflict do nothing
       returning user_id, kind, detail)
     select kind, detail, array_agg(user_id) as user_ids from inserted group by kind, detail`,
    [JSON.stringify(badges)],
  );
}

export function listBadges(database: Queryable, userId: string): Promise<Badge[]> {
  return queryRows(
    database,
    `select id, user_id, kind, source_id, detail, earned_at from badges
     where user_id = $1 order by earned_at desc, kind`,
    [userId],
  );
}

export async function deleteBadges(transaction: Transaction, userId: string): Promise<void> {
  await executeStatement(transaction, "delete from badges where user_id = $1", [userId]);
}
