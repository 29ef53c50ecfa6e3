import { SUGGESTION_REASONS, type FollowSuggestion } from "@draftinee/contract/feed";

import { buildBlockedSql, buildFollowingSql } from "#features/relationships/relationships-queries";
import { ACTIVE_MEMBER_CONDITION, buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable } from "#shared/database/connection";
import { queryRows } from "#shared/database/query";

const SUGGESTION_COUNT = 10;
/** Bounds each source that grows with the number of members. */
const MAX_CANDIDATES_PER_SOURCE = 200;

/** Orders by the strongest reason, then by how often a member occurs among the candidates. */
export function listSuggestions(database: Queryable, userId: string): Promise<FollowSuggestion[]> {
  return queryRows(
    database,
    `with candidates (user_id, reason) as (
       select others.user_id, 'league' from league_members own join league_members others using (league_id)
       where own.user_id = $1 and own.removed_at is null and others.removed_at is null
       union all
       select others.user_id, 'pool' from pool_players own join pool_players others using (pool_id)
       where own.user_id = $1
       union all
       (select follower_id, 'follower' from follows where followee_id = $1 limit $3)
       union all
       (select theirs.followee_id, 'network'
        from follows own join follows theirs on theirs.follower_id = own.followee_id
        where own.follower_id = $1 limit $3)
       union all
       (select actor_id, 'active' from feed_items order by created_at desc limit $3)
     ), ranked as (
       select user_id, min(array_position($2::text[], reason)) as reason_index, count(*)
       from candidates where user_id <> $1 group by user_id
     )
     select ${buildUserSummarySql("users")} as user, ($2::text[])[reason_index] as reason
     from ranked join users on users.id = ranked.user_id
     where ${ACTIVE_MEMBER_CONDITION}
       and not ${buildFollowingSql("$1", "users.id")} and not ${buildBlockedSql("$1", "users.id")}
     order by reason_index, ranked.count desc, users.display_name, users.id
     limit $4`,
    [userId, SUGGESTION_REASONS, MAX_CANDIDATES_PER_SOURCE, SUGGESTION_COUNT],
  );
}
