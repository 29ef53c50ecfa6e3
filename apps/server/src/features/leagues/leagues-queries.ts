import type { Page, PageQuery } from "@draftinee/contract/common";
import type { LeagueRecord, LeagueSetup, SeasonWindow } from "@draftinee/contract/leagues";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRow, queryRows } from "#shared/database/query";
import { createPage, decodeTimeCursor } from "#shared/http/pagination";

export const LEAGUE_COLUMNS = `
  leagues.id, leagues.name, leagues.commissioner_id, leagues.invite_code, leagues.team_count,
  leagues.rounds, leagues.pick_timer_sec, leagues.window_start, leagues.window_end,
  leagues.draft_at, leagues.state, leagues.start_failure, leagues.champion_id,
  leagues.even_trades_only`;

function listSetupValues(setup: LeagueSetup): unknown[] {
  const { name, teamCount, rounds, pickTimerSec, windowStart, windowEnd, draftAt } = setup;
  return [name, teamCount, rounds, pickTimerSec, windowStart, windowEnd, draftAt];
}

/** Every change to a league, its members, its picks or its rosters takes this lock first. */
export function lockLeague(
  transaction: Transaction,
  leagueId: string,
): Promise<LeagueRecord | undefined> {
  return queryOptionalRow(
    transaction,
    `select ${LEAGUE_COLUMNS} from leagues where id = $1 for no key update`,
    [leagueId],
  );
}

export function lockLeagueByInviteCode(
  transaction: Transaction,
  inviteCode: string,
): Promise<LeagueRecord | undefined> {
  return queryOptionalRow(
    transaction,
    `select ${LEAGUE_COLUMNS} from leagues where invite_code = $1 for no key update`,
    [inviteCode],
  );
}

/** Locks in id order, so that two concurrent calls cannot deadlock. */
export function lockLeaguesOfMember(
  transaction: Transaction,
  userId: string,
): Promise<LeagueRecord[]> {
  return queryRows(
    transaction,
    `select ${LEAGUE_COLUMNS} from leagues
     where id in (select league_id from league_members where user_id = $1 and removed_at is null)
     order by id for no key update`,
    [userId],
  );
}

export function findLeagueOfMember(
  database: Queryable,
  leagueId: string,
  userId: string,
): Promise<LeagueRecord | undefined> {
  return queryOptionalRow(
    database,
    `select ${LEAGUE_COLUMNS}
     from leagues join league_members members on members.league_id = leagues.id
     where leagues.id = $1 and members.user_id = $2 and members.removed_at is null`,
    [leagueId, userId],
  );
}

export async function listLeaguesOfMember(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LeagueRecord>> {
  const rows = await queryRows<LeagueRecord & { joinedAt: string }>(
    database,
    `select ${LEAGUE_COLUMNS}, members.joined_at
     from league_members members join leagues on leagues.id = members.league_id
     where members.user_id = $1 and members.removed_at is null
       and (members.joined_at, members.league_id) < ($2, $3)
     order by members.joined_at desc, members.league_id desc
     limit $4`,
    [userId, ...decodeTimeCursor(cursor), limit + 1],
  );
  return createPage(rows, limit, (row) => [row.joinedAt, row.id]);
}

/** Returns false when the id or the invite code is already in use. */
export async function insertLeague(
  transaction: Transaction,
  league: LeagueSetup &
    Pick<LeagueRecord, "id" | "commissionerId" | "inviteCode" | "evenTradesOnly">,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `insert into leagues (id, commissioner_id, invite_code, even_trades_only, name, team_count,
                          rounds, pick_timer_sec, window_start, window_end, draft_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     on conflict do nothing`,
    [
      league.id,
      league.commissionerId,
      league.inviteCode,
      league.evenTradesOnly,
      ...listSetupValues(league),
    ],
  );
  return rowCount === 1;
}

export async function updateLeagueSetup(
  transaction: Transaction,
  leagueId: string,
  setup: LeagueSetup & Pick<LeagueRecord, "startFailure">,
): Promise<void> {
  await executeStatement(
    transaction,
    `update leagues
     set start_failure = $2, name = $3, team_count = $4, rounds = $5, pick_timer_sec = $6,
         window_start = $7, window_end = $8, draft_at = $9
     where id = $1`,
    [leagueId, setup.startFailure, ...listSetupValues(setup)],
  );
}

export async function updateEvenTradesOnly(
  transaction: Transaction,
  leagueId: string,
  evenTradesOnly: boolean,
): Promise<void> {
  await executeStatement(transaction, "update leagues set even_trades_only = $2 where id = $1", [
    leagueId,
    evenTradesOnly,
  ]);
}

/** Clears `is_end_announced`, so that the new commissioner is also told to close the season. */
export async function updateCommissioner(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "update leagues set commissioner_id = $2, is_end_announced = false where id = $1",
    [leagueId, userId],
  );
}

export async function deleteLeague(transaction: Transaction, leagueId: string): Promise<void> {
  await executeStatement(transaction, "delete from leagues where id = $1", [leagueId]);
}

export async function countEligibleMovies(
  database: Queryable,
  { windowStart, windowEnd }: SeasonWindow,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    "select count(*) from movies where release_date between $1 and $2",
    [windowStart, windowEnd],
  );
  return count;
}
