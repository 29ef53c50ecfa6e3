import type { DraftClock, DraftEvent } from "@draftinee/contract/draft";
import type { LeagueRecord } from "@draftinee/contract/leagues";
import { getDraftSlot } from "@draftinee/domain/draft";

import type { Transaction } from "#shared/database/connection";
import { publishEvent } from "#shared/realtime/publish";

export type Manager = { userId: string; draftSlot: number | null; autoPick: boolean };

/** The clock columns of a league. `overall` is null unless the league is drafting. */
export type ClockRow = {
  version: number;
  overall: number | null;
  deadlineAt: string | null;
  pausedRemainingMs: number | null;
  isExpired: boolean;
};

export type DraftState = ClockRow & { league: LeagueRecord; managers: Manager[] };

export function getManagerOfPick({ league, managers }: DraftState, overall: number): Manager {
  const draftSlot = getDraftSlot(overall, league.teamCount);
  const manager = managers.find((candidate) => candidate.draftSlot === draftSlot);
  if (!manager) throw new Error(`draftSlot ${draftSlot} has no member in league ${league.id}`);
  return manager;
}

export function getClock(draft: DraftState): DraftClock | null {
  const { overall, deadlineAt, pausedRemainingMs } = draft;
  if (overall === null) return null;
  return {
    overall,
    userId: getManagerOfPick(draft, overall).userId,
    deadlineAt,
    pausedRemainingMs,
  };
}

export function getDraftTopic(leagueId: string): string {
  return `draft:${leagueId}`;
}

export function publishDraftEvent(
  transaction: Transaction,
  leagueId: string,
  event: DraftEvent,
): Promise<void> {
  return publishEvent(transaction, getDraftTopic(leagueId), event);
}
