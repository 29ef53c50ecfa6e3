import type { LeagueRecord, StartFailure } from "@draftinee/contract/leagues";
import { getPickCount } from "@draftinee/domain/leagues";

import { deleteLeagueInvites } from "#features/leagues/invite-queries";
import { lockLeagueAsCommissioner } from "#features/leagues/league-access";
import { publishLeagueChange } from "#features/leagues/league-events";
import { countEligibleMovies } from "#features/leagues/leagues-queries";
import { listMemberIds } from "#features/leagues/membership-queries";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ConflictError } from "#shared/http/errors";

import { assignRandomSlots, getDraftState, startClock, updateStartFailure } from "./clock-queries";
import { notifyDraftStart, notifyStartFailure, notifyTurn } from "./draft-notifications";
import { publishDraftEvent } from "./draft-state";
import { makeAutomaticPicks } from "./pick-service";

async function findStartFailure(
  transaction: Transaction,
  league: LeagueRecord,
): Promise<{ code: StartFailure; message: string } | undefined> {
  const memberCount = (await listMemberIds(transaction, league.id)).length;
  if (memberCount < league.teamCount) {
    const message = `The draft needs ${league.teamCount} teams and has ${memberCount}`;
    return { code: "missing_teams", message };
  }
  const eligibleCount = await countEligibleMovies(transaction, league);
  if (eligibleCount < getPickCount(league)) {
    const message = `The draft needs ${getPickCount(league)} films and the season has ${eligibleCount}`;
    return { code: "too_few_movies", message };
  }
  return undefined;
}

async function startDraft(transaction: Transaction, league: LeagueRecord): Promise<void> {
  await assignRandomSlots(transaction, league.id);
  const { version } = await startClock(transaction, league.id);
  await publishDraftEvent(transaction, league.id, { type: "board", version });
  await publishLeagueChange(transaction, league.id);
  await deleteLeagueInvites(transaction, league.id);

  const draft = await getDraftState(transaction, league);
  await notifyDraftStart(transaction, draft);
  await notifyTurn(transaction, draft);
  await makeAutomaticPicks(transaction, draft);
}

export function startDraftNow(database: Database, leagueId: string, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeagueAsCommissioner(transaction, leagueId, userId);
    if (league.state !== "setup") throw new ConflictError("The draft has already started");
    const failure = await findStartFailure(transaction, league);
    if (failure) throw new ConflictError(failure.message);

    await startDraft(transaction, league);
  });
}

/** Starts the locked `league` at its `draftAt`, or records why not, which ends the polling of it. */
export async function startScheduledDraft(
  transaction: Transaction,
  league: LeagueRecord,
): Promise<void> {
  const failure = await findStartFailure(transaction, league);
  if (!failure) return startDraft(transaction, league);

  await updateStartFailure(transaction, league.id, failure.code);
  await notifyStartFailure(transaction, league, failure.message);
  await publishLeagueChange(transaction, league.id);
}
