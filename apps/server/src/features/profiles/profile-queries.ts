import type { Profile } from "@draftinee/contract/profiles";
import type { AchievementCounts } from "@draftinee/domain/achievements";

import { buildMovieSummarySql } from "#features/movies/movies-queries";
import { buildFollowCountSql } from "#features/relationships/follow-queries";
import { buildBlockedSql, buildFollowingSql } from "#features/relationships/relationships-queries";
import { ACTIVE_MEMBER_CONDITION, USER_COLUMNS } from "#features/users/users-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRow } from "#shared/database/query";

const RECENT_VIEWING_COUNT = 4;

/** Returns undefined when `userId` is not an active member. */
export function findBlockState(
  database: Queryable,
  userId: string,
  viewerId: string,
): Promise<{ isBlocked: boolean; isBlockedByViewer: boolean } | undefined> {
  return queryOptionalRow(
    database,
    `select ${buildBlockedSql("$1", "$2")} as is_blocked,
       exists (select from blocks where blocker_id = $2 and blocked_id = $1) as is_blocked_by_viewer
     from users where id = $1 and ${ACTIVE_MEMBER_CONDITION}`,
    [userId, viewerId],
  );
}

export function getProfileRecord(
  database: Queryable,
  userId: string,
  viewerId: string,
): Promise<Omit<Profile, "stats" | "badges" | "achievements">> {
  return queryRow(
    database,
    `select ${USER_COLUMNS},
       (select coalesce(json_agg(${buildMovieSummarySql("movies")}
                                 order by array_position(users.top4, movies.id)), '[]')
        from movies where movies.id = any(users.top4)) as top_movies,
       array(select json_build_object(
               'id', entries.id, 'rating', rating, 'movie', ${buildMovieSummarySql("movies")})
             from journal_entries entries join movies on movies.id = entries.movie_id
             where entries.user_id = $1
             order by watched_on desc, entries.created_at desc, entries.id desc
             limit ${RECENT_VIEWING_COUNT}) as recent_viewings,
       ${buildFollowCountSql("followers", "$1")} as follower_count,
       ${buildFollowCountSql("following", "$1")} as following_count,
       ${buildFollowingSql("$2", "$1")} as is_following,
       ${buildFollowingSql("$1", "$2")} as is_follower
     from users where id = $1`,
    [userId, viewerId],
  );
}

export function getActivityCounts(
  database: Queryable,
  userId: string,
): Promise<Omit<AchievementCounts, "filmCount">> {
  return queryRow(
    database,
    `with member_leagues as (
       select leagues.id, leagues.state
       from league_members members join leagues on leagues.id = members.league_id
       where members.user_id = $1 and members.removed_at is null)
     select (select count(*) from reviews where user_id = $1) as review_count,
       (select count(*) from member_leagues where state in ('active', 'complete')) as draft_count,
       (select count(*) from member_leagues where state = 'complete') as season_count,
       (select count(*) from trades join member_leagues on member_leagues.id = trades.league_id
        where trades.state = 'accepted' and $1 in (trades.from_id, trades.to_id)) as trade_count`,
    [userId],
  );
}

/** A block does not hide the profile here, so that a user cannot avoid a report by blocking. */
export function findProfileText(
  database: Queryable,
  userId: string,
): Promise<{ authorId: string; text: string } | undefined> {
  return queryOptionalRow(
    database,
    `select id as author_id,
       concat_ws(' | ', '@' || handle, display_name, nullif(logline, ''), nullif(bio, ''),
                 photo_url, banner_url) as text
     from (select ${USER_COLUMNS} from users where id = $1 and handle is not null) profile`,
    [userId],
  );
}

/** Clears the bio and the logline, and replaces the handle and the name with a random one. */
export async function resetProfileText(transaction: Transaction, userId: string): Promise<void> {
  await executeStatement(
    transaction,
    `update users
     set handle = neutral.name, display_name = neutral.name, search_name = '', bio = '', logline = ''
     from (select 'member_' || left(md5(random()::text), 12) as name) neutral
     where id = $1 and handle is not null`,
    [userId],
  );
}
