import { lockLeagueAsCommissioner } from "#features/leagues/league-access";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ConflictError } from "#shared/http/errors";

import { getDraftState, pauseClock, resumeClock, rewindClock } from "./clock-queries";
import { notifyTurn } from "./draft-notifications";
import { getClock, publishDraftEvent, type DraftState } from "./draft-state";
import { deletePick } from "./pick-queries";
import { makeAutomaticPicks } from "./pick-service";

async function lockDraftAsCommissioner(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<DraftState> {
  const league = await lockLeagueAsCommissioner(transaction, leagueId, userId);
  if (league.state !== "drafting") throw new ConflictError("The draft isn't running");
  return getDraftState(transaction, league);
}

function publishClock(transaction: Transaction, draft: DraftState): Promise<void> {
  const event = { type: "clock", version: draft.version, clock: getClock(draft) } as const;
  return publishDraftEvent(transaction, draft.league.id, event);
}

export function pauseDraft(database: Database, leagueId: string, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const draft = await lockDraftAsCommissioner(transaction, leagueId, userId);
    if (draft.deadlineAt === null) return;

    await publishClock(transaction, { ...draft, ...(await pauseClock(transaction, leagueId)) });
  });
}

export function resumeDraft(database: Database, leagueId: string, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const draft = await lockDraftAsCommissioner(transaction, leagueId, userId);
    if (draft.deadlineAt !== null) return;

    const resumedDraft = { ...draft, ...(await resumeClock(transaction, leagueId)) };
    await publishClock(transaction, resumedDraft);
    await notifyTurn(transaction, resumedDraft);
    await makeAutomaticPicks(transaction, resumedDraft);
  });
}

/** `overall` names the pick, so that a repeated request cannot undo a second one. */
export function undoLastPick(
  database: Database,
  leagueId: string,
  userId: string,
  overall: number,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const draft = await lockDraftAsCommissioner(transaction, leagueId, userId);
    if (draft.deadlineAt !== null) throw new ConflictError("Pause the draft to undo a pick");
    if (draft.overall !== overall + 1) throw new ConflictError("Only the last pick can be undone");

    await deletePick(transaction, leagueId, overall);
    const { version } = await rewindClock(transaction, leagueId, overall);
    await publishDraftEvent(transaction, leagueId, { type: "board", version });
  });
}
