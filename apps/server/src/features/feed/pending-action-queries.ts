import { PENDING_ACTION_KINDS, type PendingAction } from "@draftinee/contract/feed";

import { buildBlockedSql } from "#features/relationships/relationships-queries";
import type { Queryable } from "#shared/database/connection";
import { queryOptionalRow } from "#shared/database/query";

/** Returns a live draft, or else what is due within the hour, or else the most important kind. */
export function findPendingAction(
  database: Queryable,
  userId: string,
): Promise<PendingAction | undefined> {
  return queryOptionalRow(
    database,
    `with own_leagues as (
       select leagues.* from league_members members join leagues on leagues.id = members.league_id
       where members.user_id = $1 and members.removed_at is null
     ), actions (kind, target_id, name, due_at) as (
       select 'draft_live', id, name, null::timestamptz from own_leagues where state = 'drafting'
       union all
       select 'draft', id, name, draft_at from own_leagues
       where state = 'setup' and start_failure is null and draft_at < now() + interval '1 day'
       union all
       select 'draft_missed', id, name, null from own_leagues
       where start_failure is not null and commissioner_id = $1
         and draft_at > now() - interval '1 week'
       union all
       select 'trade', trades.id, name, null
       from own_leagues join trades on trades.league_id = own_leagues.id
       where trades.to_id = $1 and trades.state = 'pending'
       union all
       select 'invite', leagues.id, name, null
       from league_invites invites join leagues on leagues.id = invites.league_id
       where invites.user_id = $1 and not ${buildBlockedSql("$1", "invites.invited_by")}
       union all
       select 'ballot', pools.id, name, lock_at
       from pool_players players join pools on pools.id = players.pool_id
       where players.user_id = $1 and lock_at > now()
         and (select count(*) from pool_picks where pool_id = pools.id and user_id = $1)
           < (select count(*) from pool_categories where pool_id = pools.id)
     )
     select * from actions
     order by kind = 'draft_live' desc, (due_at < now() + interval '1 hour') is true desc,
       array_position($2::text[], kind), due_at, target_id
     limit 1`,
    [userId, PENDING_ACTION_KINDS],
  );
}
