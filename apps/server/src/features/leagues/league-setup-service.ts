import { randomUUID } from "node:crypto";

import {
  leagueSetupSchema,
  PAST_DRAFT_TIME_MESSAGE,
  type League,
  type LeagueRecord,
  type LeagueSetup,
  type LeagueUpdate,
  type NewLeague,
} from "@draftinee/contract/leagues";

import { createNotifications } from "#features/notifications/notifications-service";
import { lockCurrentUser } from "#features/users/users-service";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { BadRequestError, ConflictError } from "#shared/http/errors";
import { parseInput } from "#shared/http/validation";
import { generateInviteCode } from "#shared/invite-code";

import { lockLeagueAsCommissioner } from "./league-access";
import { publishMembershipChange } from "./league-events";
import {
  insertLeague,
  lockLeague,
  updateEvenTradesOnly,
  updateLeagueSetup,
} from "./leagues-queries";
import { getLeague } from "./leagues-service";
import { insertMember, listMemberIds } from "./membership-queries";

function requireFutureDraftTime(draftAt: string): void {
  if (Date.parse(draftAt) <= Date.now()) throw new BadRequestError(PAST_DRAFT_TIME_MESSAGE);
}

/** A repeated call with the same `id` returns the league that the first one created. */
export async function saveNewLeague(
  transaction: Transaction,
  userId: string,
  newLeague: NewLeague,
): Promise<League> {
  const { id = randomUUID(), ...setup } = newLeague;
  // The insert does nothing when the id or the random invite code is already in use.
  while (!(await lockLeague(transaction, id))) {
    requireFutureDraftTime(setup.draftAt);
    const league = { ...setup, id, commissionerId: userId, inviteCode: generateInviteCode() };
    if (await insertLeague(transaction, league)) {
      await insertMember(transaction, id, userId);
      await publishMembershipChange(transaction, league);
    }
  }
  return getLeague(transaction, id, userId);
}

export function createLeague(
  database: Database,
  userId: string,
  newLeague: NewLeague,
): Promise<League> {
  return runTransaction(database, async (transaction) => {
    await lockCurrentUser(transaction, userId);
    return saveNewLeague(transaction, userId, newLeague);
  });
}

async function editSetup(
  transaction: Transaction,
  league: LeagueRecord,
  update: Partial<LeagueSetup>,
): Promise<void> {
  if (league.state !== "setup")
    throw new ConflictError("The draft has started, so the setup is final");

  const setup = parseInput(leagueSetupSchema, { ...league, ...update });
  const memberIds = await listMemberIds(transaction, league.id);
  if (setup.teamCount < memberIds.length) {
    throw new ConflictError(`This league already has ${memberIds.length} members`);
  }
  const isRescheduled = Date.parse(setup.draftAt) !== Date.parse(league.draftAt);
  if (isRescheduled) requireFutureDraftTime(setup.draftAt);

  // Only a new time clears a missed start, so that no other edit starts the draft.
  const startFailure = isRescheduled ? null : league.startFailure;
  await updateLeagueSetup(transaction, league.id, { ...setup, startFailure });
  if (!isRescheduled) return;

  await createNotifications(transaction, {
    userIds: memberIds.filter((memberId) => memberId !== league.commissionerId),
    kind: "draft",
    title: "The draft has a new time",
    body: setup.name,
    path: `/leagues/${league.id}`,
    subjectId: league.id,
  });
}

/** `evenTradesOnly` is the one field that can change after the draft starts. */
export function editLeague(
  database: Database,
  leagueId: string,
  userId: string,
  { evenTradesOnly, ...setupUpdate }: LeagueUpdate,
): Promise<League> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeagueAsCommissioner(transaction, leagueId, userId);
    if (Object.keys(setupUpdate).length > 0) await editSetup(transaction, league, setupUpdate);
    if (evenTradesOnly !== undefined) {
      await updateEvenTradesOnly(transaction, leagueId, evenTradesOnly);
    }

    const editedLeague = await getLeague(transaction, leagueId, userId);
    await publishMembershipChange(transaction, editedLeague);
    return editedLeague;
  });
}
