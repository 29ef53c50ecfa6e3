import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRows } from "#shared/database/query";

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

/** Frees a seat in a league in setup. */
export async function deleteMember(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "delete from league_members where league_id = $1 and user_id = $2",
    [leagueId, userId],
  );
}

export async function markMemberFormer(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `update league_members set removed_at = now(), queue = '{}'
     where league_id = $1 and user_id = $2`,
    [leagueId, userId],
  );
}

export async function insertBan(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "insert into league_bans (league_id, user_id) values ($1, $2) on conflict do nothing",
    [leagueId, userId],
  );
}

export async function isBanned(
  database: Queryable,
  leagueId: string,
  userId: string,
): Promise<boolean> {
  const ban = await queryOptionalRow(
    database,
    "select 1 from league_bans where league_id = $1 and user_id = $2",
    [leagueId, userId],
  );
  return ban !== undefined;
}

export async function deleteBan(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "delete from league_bans where league_id = $1 and user_id = $2",
    [leagueId, userId],
  );
}
