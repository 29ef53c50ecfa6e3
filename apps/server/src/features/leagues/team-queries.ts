import type { LeagueMember } from "@draftinee/contract/leagues";
import { FORMER_MEMBER_NAME } from "@draftinee/domain/users";

import { buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

import { DAILY_CHANGE_SQL, MOVIE_POINTS_SQL } from "./roster-queries";

export type Team = Omit<LeagueMember, "rank"> & { leagueId: string; finalRank: number | null };

/** The `UserSummary` of the rows named `members` and `users`. A former member is anonymous. */
export const TEAM_USER_SQL = `case when members.removed_at is null
  then ${buildUserSummarySql("users")}
  else json_build_object(
    'id', users.id, 'handle', null, 'displayName', '${FORMER_MEMBER_NAME}', 'photoUrl', null) end`;

const TEAM_TABLES = `league_members members
  join leagues on leagues.id = members.league_id
  cross join lateral (
    select coalesce(sum(${MOVIE_POINTS_SQL}), 0) as points,
      coalesce(sum(${DAILY_CHANGE_SQL}), 0) as daily_change,
      coalesce(array_agg(movies.title), '{}') as titles
    from roster_entries entries join movies on movies.id = entries.movie_id
    where entries.league_id = members.league_id and entries.user_id = members.user_id) roster`;

/** Lists the teams of several leagues in joining order, with their current points. */
export function listTeams(database: Queryable, leagueIds: string[]): Promise<Team[]> {
  return queryRows(
    database,
    `select members.league_id, members.user_id, members.draft_slot, members.final_rank,
       members.removed_at is not null as is_former, ${TEAM_USER_SQL} as user,
       roster.points, roster.daily_change
     from ${TEAM_TABLES} join users on users.id = members.user_id
     where members.league_id = any($1)
     order by members.joined_at, members.user_id`,
    [leagueIds],
  );
}

/** Saves the leagues' current totals as today's point of the season chart. */
export async function recordStandings(database: Queryable, leagueIds: string[]): Promise<void> {
  await executeStatement(
    database,
    `insert into standings_history (league_id, recorded_on, points)
     select members.league_id, current_date, array_agg(roster.points order by members.draft_slot)
     from ${TEAM_TABLES}
     where members.league_id = any($1)
     group by members.league_id
     on conflict (league_id, recorded_on) do update set points = excluded.points`,
    [leagueIds],
  );
}

export function listTeamsForExport(database: Queryable, userId: string): Promise<unknown[]> {
  return queryRows(
    database,
    `select members.league_id, leagues.name as league_name, leagues.state, members.joined_at,
       members.removed_at as left_at, members.draft_slot, members.final_rank, roster.points,
       roster.titles as roster,
       array(select title from movies where id = any(members.queue)
             order by array_position(members.queue, id)) as queue
     from ${TEAM_TABLES}
     where members.user_id = $1
     order by members.joined_at`,
    [userId],
  );
}
