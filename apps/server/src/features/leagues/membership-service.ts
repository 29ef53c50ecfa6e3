import type { League, LeagueRecord } from "@draftinee/contract/leagues";

import { findUserByHandle } from "#features/users/users-queries";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ConflictError, NotFoundError } from "#shared/http/errors";

import { lockLeagueAsMember } from "./league-access";
import { publishLeagueChange } from "./league-events";
import { lockLeague, lockLeagueByInviteCode } from "./leagues-queries";
import { getLeague } from "./leagues-service";
import {
  deleteInvite,
  insertInvite,
  insertMember,
  listMemberAndInviteeIds,
  listMemberIds,
} from "./membership-queries";

function requireVacancy(league: LeagueRecord, memberIds: string[]): void {
  if (league.state !== "setup")
    throw new ConflictError("This league has already started its draft");
  if (memberIds.length >= league.teamCount) throw new ConflictError("This league is full");
}

/** Adds `userId` to the locked `league`. Joining again changes nothing. */
async function joinLeague(
  transaction: Transaction,
  league: LeagueRecord,
  userId: string,
): Promise<League> {
  const memberIds = await listMemberIds(transaction, league.id);
  if (!memberIds.includes(userId)) {
    requireVacancy(league, memberIds);
    await insertMember(transaction, league.id, userId);
    await deleteInvite(transaction, league.id, userId);
    await publishLeagueChange(transaction, league.id);
  }
  return getLeague(transaction, league.id, userId);
}

export function joinLeagueByCode(
  database: Database,
  inviteCode: string,
  userId: string,
): Promise<League> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeagueByInviteCode(transaction, inviteCode);
    if (!league) throw new NotFoundError("No league has that code");
    return joinLeague(transaction, league, userId);
  });
}

export function inviteMember(
  database: Database,
  leagueId: string,
  inviterId: string,
  handle: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeagueAsMember(transaction, leagueId, inviterId);
    const invitee = await findUserByHandle(transaction, handle);
    if (!invitee) throw new NotFoundError(`No member has the handle @${handle}`);
    const memberIds = await listMemberIds(transaction, leagueId);
    if (memberIds.includes(invitee.id))
      throw new ConflictError(`@${handle} is already in this league`);
    requireVacancy(league, memberIds);

    await insertInvite(transaction, leagueId, invitee.id, inviterId);
    await publishLeagueChange(transaction, leagueId);
  });
}

export function acceptInvite(
  database: Database,
  leagueId: string,
  userId: string,
): Promise<League> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeague(transaction, leagueId);
    const allowedUserIds = await listMemberAndInviteeIds(transaction, leagueId);
    if (!league || !allowedUserIds.includes(userId)) {
      throw new NotFoundError("This invite is no longer open");
    }
    return joinLeague(transaction, league, userId);
  });
}

export function declineInvite(database: Database, leagueId: string, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    if (await deleteInvite(transaction, leagueId, userId)) {
      await publishLeagueChange(transaction, leagueId);
    }
  });
}
