import type { LeagueRecord, StartFailure } from "@draftinee/contract/leagues";

import { LEAGUE_COLUMNS } from "#features/leagues/leagues-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow, queryRow, queryRows } from "#shared/database/query";

import type { ClockRow, DraftState, Manager } from "./draft-state";

// clock_timestamp() is the time after any wait for the league lock; now() is the time before it.
const CLOCK_COLUMNS = `
  draft_version as version, current_overall as overall, pick_deadline_at as deadline_at,
  paused_remaining_ms, coalesce(pick_deadline_at <= clock_timestamp(), false) as is_expired`;

/** Returns an SQL condition: the league's pick expires, or its draft is to start, by `timeSql`. */
function buildDueSql(timeSql: string): string {
  return `(pick_deadline_at <= ${timeSql}
    or (state = 'setup' and start_failure is null and draft_at <= ${timeSql}))`;
}

/** A former member's team always picks automatically. */
export async function getDraftState(
  database: Queryable,
  league: LeagueRecord,
): Promise<DraftState> {
  const row = await queryRow<ClockRow & { managers: Manager[] }>(
    database,
    `select ${CLOCK_COLUMNS},
       (select json_agg(json_build_object(
          'userId', user_id, 'draftSlot', draft_slot,
          'autoPick', auto_pick or removed_at is not null))
        from league_members where league_id = $1) as managers
     from leagues where id = $1`,
    [league.id],
  );
  return { ...row, league };
}

/** Lists the leagues that are due within `horizonMs`. An overdue one has a `delayMs` of 0. */
export function listDueLeagues(
  database: Queryable,
  horizonMs: number,
): Promise<{ id: string; delayMs: number }[]> {
  // random() makes processes start with different leagues when many are due at once.
  return queryRows(
    database,
    `select id, greatest(ceil(1000 * date_part('epoch', due_at - now())), 0) as delay_ms
     from (select id, coalesce(pick_deadline_at, draft_at) as due_at from leagues
           where ${buildDueSql("now() + $1 * interval '1 millisecond'")}) due
     order by due_at, random()`,
    [horizonMs],
  );
}

/** Returns undefined when another transaction holds the league or it is no longer due. */
export function lockDueLeague(
  transaction: Transaction,
  leagueId: string,
): Promise<LeagueRecord | undefined> {
  return queryOptionalRow(
    transaction,
    `select ${LEAGUE_COLUMNS} from leagues
     where id = $1 and ${buildDueSql("now()")} for no key update skip locked`,
    [leagueId],
  );
}

export async function assignRandomSlots(transaction: Transaction, leagueId: string): Promise<void> {
  await executeStatement(
    transaction,
    `with shuffled as materialized (
       select user_id, row_number() over (order by gen_random_uuid()) as draft_slot
       from league_members where league_id = $1)
     update league_members members set draft_slot = shuffled.draft_slot
     from shuffled where members.league_id = $1 and members.user_id = shuffled.user_id`,
    [leagueId],
  );
}

export async function updateStartFailure(
  transaction: Transaction,
  leagueId: string,
  startFailure: StartFailure,
): Promise<void> {
  await executeStatement(transaction, "update leagues set start_failure = $2 where id = $1", [
    leagueId,
    startFailure,
  ]);
}

/** Applies the SQL `assignments`, whose parameters start at $2, and raises the draft's version. */
function updateClock(
  transaction: Transaction,
  leagueId: string,
  assignments: string,
  values: unknown[] = [],
): Promise<ClockRow> {
  return queryRow(
    transaction,
    `update leagues set draft_version = draft_version + 1, ${assignments}
     where id = $1 returning ${CLOCK_COLUMNS}`,
    [leagueId, ...values],
  );
}

const FULL_TIMER = "pick_deadline_at = clock_timestamp() + make_interval(secs => pick_timer_sec)";

export function startClock(transaction: Transaction, leagueId: string): Promise<ClockRow> {
  return updateClock(
    transaction,
    leagueId,
    `state = 'drafting', start_failure = null, draft_at = now(), current_overall = 1, ${FULL_TIMER}`,
  );
}

export function advanceClock(transaction: Transaction, leagueId: string): Promise<ClockRow> {
  return updateClock(transaction, leagueId, `current_overall = current_overall + 1, ${FULL_TIMER}`);
}

/** Ends the draft: the league becomes active. */
export function stopClock(transaction: Transaction, leagueId: string): Promise<ClockRow> {
  return updateClock(
    transaction,
    leagueId,
    "state = 'active', current_overall = null, pick_deadline_at = null",
  );
}

export function pauseClock(transaction: Transaction, leagueId: string): Promise<ClockRow> {
  return updateClock(
    transaction,
    leagueId,
    `pick_deadline_at = null,
     paused_remaining_ms = greatest(0, 1000 * date_part('epoch', pick_deadline_at - clock_timestamp()))`,
  );
}

export function resumeClock(transaction: Transaction, leagueId: string): Promise<ClockRow> {
  return updateClock(
    transaction,
    leagueId,
    `paused_remaining_ms = null,
     pick_deadline_at = clock_timestamp() + paused_remaining_ms * interval '1 millisecond'`,
  );
}

/** Moves a paused clock back to `overall`, with a full timer. */
export function rewindClock(
  transaction: Transaction,
  leagueId: string,
  overall: number,
): Promise<ClockRow> {
  return updateClock(
    transaction,
    leagueId,
    "current_overall = $2, paused_remaining_ms = pick_timer_sec * 1000",
    [overall],
  );
}
