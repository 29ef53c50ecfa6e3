import type { LeagueInvite } from "@draftinee/contract/leagues";
import type { UserSummary } from "@draftinee/contract/users";

import { buildBlockedSql } from "#features/relationships/relationships-queries";
import { buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

const MAX_LISTED_INVITES = 50;

/** Returns false when the user is already invited. */
export async function insertInvite(
  transaction: Transaction,
  leagueId: string,
  userId: string,
  inviterId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `insert into league_invites (league_id, user_id, invited_by) values ($1, $2, $3)
     on conflict do nothing`,
    [leagueId, userId, inviterId],
  );
  return rowCount === 1;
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

/** Deletes the invites that the user sent or received. */
export async function deleteUserInvites(transaction: Transaction, userId: string): Promise<void> {
  await executeStatement(
    transaction,
    "delete from league_invites where user_id = $1 or invited_by = $1",
    [userId],
  );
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
     where invites.user_id = $1 and not ${buildBlockedSql("invites.user_id", "invites.invited_by")}
     order by invites.created_at desc
     limit $2`,
    [userId, MAX_LISTED_INVITES],
  );
}
