import type { LeagueRecord } from "@draftinee/contract/leagues";

import { createNotifications } from "#features/notifications/notifications-service";
import type { Transaction } from "#shared/database/connection";

import { getManagerOfPick, type DraftState } from "./draft-state";

export async function notifyDraftStart(
  transaction: Transaction,
  { league, managers }: DraftState,
): Promise<void> {
  await createNotifications(transaction, {
    userIds: managers.map((manager) => manager.userId),
    kind: "draft",
    title: "The draft has started",
    body: league.name,
    path: `/leagues/${league.id}/draft`,
    subjectId: league.id,
  });
}

export async function notifyStartFailure(
  transaction: Transaction,
  league: LeagueRecord,
  reason: string,
): Promise<void> {
  await createNotifications(transaction, {
    userIds: [league.commissionerId],
    kind: "draft",
    title: `${league.name} couldn't start its draft`,
    body: reason,
    path: `/leagues/${league.id}`,
    subjectId: league.id,
  });
}

/** Tells the manager on the clock, unless they pick automatically. */
export async function notifyTurn(transaction: Transaction, draft: DraftState): Promise<void> {
  const { league, overall } = draft;
  if (overall === null) return;
  const manager = getManagerOfPick(draft, overall);
  if (manager.autoPick) return;

  await createNotifications(transaction, {
    userIds: [manager.userId],
    kind: "turn",
    title: "It's your pick",
    body: `${league.name}: pick ${overall}`,
    path: `/leagues/${league.id}/draft`,
    subjectId: league.id,
  });
}
