import { randomUUID } from "node:crypto";

import {
  leagueSetupSchema,
  PAST_DRAFT_TIME_MESSAGE,
  type League,
  type LeagueUpdate,
  type NewLeague,
} from "@draftinee/contract/leagues";

import type { Database } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { BadRequestError, ConflictError } from "#shared/http/errors";
import { parseInput } from "#shared/http/validation";
import { generateInviteCode } from "#shared/invite-code";

import { lockLeagueAsCommissioner } from "./league-access";
import { publishLeagueChange } from "./league-events";
import { insertLeague, lockLeague, updateLeagueSetup } from "./leagues-queries";
import { getLeague } from "./leagues-service";
import { insertMember, listMemberIds } from "./membership-queries";

function requireFutureDraftTime(draftAt: string): void {
  if (Date.parse(draftAt) <= Date.now()) throw new BadRequestError(PAST_DRAFT_TIME_MESSAGE);
}

/** A repeated request with the same `id` returns the league that the first one created. */
export function createLeague(
  database: Database,
  userId: string,
  newLeague: NewLeague,
): Promise<League> {
  const { id = randomUUID(), ...setup } = newLeague;
  return runTransaction(database, async (transaction) => {
    // The insert does nothing when the id or the random invite code is already in use.
    while (!(await lockLeague(transaction, id))) {
      requireFutureDraftTime(setup.draftAt);
      const league = { ...setup, id, commissionerId: userId, inviteCode: generateInviteCode() };
      if (await insertLeague(transaction, league)) await insertMember(transaction, id, userId);
    }
    return getLeague(transaction, id, userId);
  });
}

export function editLeagueSetup(
  database: Database,
  leagueId: string,
  userId: string,
  update: LeagueUpdate,
): Promise<League> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeagueAsCommissioner(transaction, leagueId, userId);
    if (league.state !== "setup")
      throw new ConflictError("The draft has started, so the setup is final");

    const setup = parseInput(leagueSetupSchema, { ...league, ...update });
    const memberCount = (await listMemberIds(transaction, leagueId)).length;
    if (setup.teamCount < memberCount) {
      throw new ConflictError(`This league already has ${memberCount} members`);
    }
    const isRescheduled = Date.parse(setup.draftAt) !== Date.parse(league.draftAt);
    if (isRescheduled) requireFutureDraftTime(setup.draftAt);

    // Only a new time clears a missed start, so that no other edit starts the draft.
    const startFailure = isRescheduled ? null : league.startFailure;
    await updateLeagueSetup(transaction, leagueId, { ...setup, startFailure });
    await publishLeagueChange(transaction, leagueId);
    return getLeague(transaction, leagueId, userId);
  });
}
