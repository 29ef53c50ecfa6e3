import type { LeagueInvite, LeagueMember } from "@draftinee/contract/leagues";
import type { UserSummary } from "@draftinee/contract/users";
import { FORMER_MEMBER_NAME } from "@draftinee/domain/users";

import { buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

const MAX_LISTED_INVITES = 50;

export type Team = Omit<LeagueMember, "rank"> & { leagueId: string };

/** Lists the teams of several leagues in joining order, with their current points. */
export function listTeams(database: Queryable, leagueIds: string[]): Promise<Team[]> {
  return queryRows(
    database,
    `select members.league_id, members.user_id, members.draft_slot,
       members.removed_at is not null as is_former,
       case when members.removed_at is null then ${buildUserSummarySql("users")}
         else json_build_object('id', users.id, 'handle', null, 'displayName', $2::text, 'photoUrl', null)
       end as user,
       (select coalesce(sum(movies.aggregate), 0)
        from roster_entries entries join movies on movies.id = entries.movie_id
        where entries.league_id = members.league_id and entries.user_id = members.user_id) as points
     from league_members members join users on users.id = members.user_id
     where members.league_id = any($1)
     order by members.joined_at, members.user_id`,
    [leagueIds, FORMER_MEMBER_NAME],
  );
}

/** Lists the current members in joining order. */
export async function listMemberIds(database: Queryable, leagueId: string): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    database,
    `select user_id from league_members
     where league_id = $1 and removed_at is null
     order by joined_at, user_id`,
    [leagueId],
  );
  return rows.map((row) => row.userId);
}

export async function listMemberAndInviteeIds(
  database: Queryable,
  leagueId: string,
): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    database,
    `select user_id from league_members where league_id = $1 and removed_at is null
     union
     select user_id from league_invites where league_id = $1`,
    [leagueId],
  );
  return rows.map((row) => row.userId);
}

export async function insertMember(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "insert into league_members (league_id, user_id) values ($1, $2)",
    [leagueId, userId],
  );
}

export async function insertInvite(
  transaction: Transaction,
  leagueId: string,
  userId: string,
  inviterId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into league_invites (league_id, user_id, invited_by) values ($1, $2, $3)
     on conflict do nothing`,
    [leagueId, userId, inviterId],
  );
}

/** Returns whether the invite existed. */
export async function deleteInvite(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    "delete from league_invites where league_id = $1 and user_id = $2",
    [leagueId, userId],
  );
  return rowCount === 1;
}

export async function deleteLeagueInvites(
  transaction: Transaction,
  leagueId: string,
): Promise<void> {
  await executeStatement(transaction, "delete from league_invites where league_id = $1", [
    leagueId,
  ]);
}

export async function listInvitees(database: Queryable, leagueId: string): Promise<UserSummary[]> {
  const rows = await queryRows<{ invitee: UserSummary }>(
    database,
    `select ${buildUserSummarySql("users")} as invitee
     from league_invites invites join users on users.id = invites.user_id
     where invites.league_id = $1
     order by invites.created_at`,
    [leagueId],
  );
  return rows.map((row) => row.invitee);
}

export function listInvitesOfUser(database: Queryable, userId: string): Promise<LeagueInvite[]> {
  return queryRows(
    database,
    `select invites.league_id, leagues.name as league_name, leagues.draft_at,
       ${buildUserSummarySql("users")} as invited_by
     from league_invites invites
     join leagues on leagues.id = invites.league_id
     join users on users.id = invites.invited_by
     where invites.user_id = $1
     order by invites.created_at desc
     limit $2`,
    [userId, MAX_LISTED_INVITES],
  );
}
