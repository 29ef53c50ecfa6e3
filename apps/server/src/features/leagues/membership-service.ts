import type { League, LeagueRecord } from "@draftinee/contract/leagues";

import { lockCurrentUser } from "#features/users/users-service";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ForbiddenError, NotFoundError } from "#shared/http/errors";

import { deleteInvite } from "./invite-queries";
import { requireVacancy } from "./league-access";
import { publishMembershipChange } from "./league-events";
import { lockLeague, lockLeagueByInviteCode } from "./leagues-queries";
import { getLeague } from "./leagues-service";
import {
  insertMember,
  isBanned,
  listMemberAndInviteeIds,
  listMemberIds,
} from "./membership-queries";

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
    await publishMembershipChange(transaction, league);
  }
  return getLeague(transaction, league.id, userId);
}

export function joinLeagueByCode(
  database: Database,
  inviteCode: string,
  userId: string,
): Promise<League> {
  return runTransaction(database, async (transaction) => {
    await lockCurrentUser(transaction, userId);
    const league = await lockLeagueByInviteCode(transaction, inviteCode);
    if (!league) throw new NotFoundError("No league has that code");
    if (await isBanned(transaction, league.id, userId)) {
      throw new ForbiddenError("The commissioner removed you from this league");
    }
    return joinLeague(transaction, league, userId);
  });
}

export function acceptInvite(
  database: Database,
  leagueId: string,
  userId: string,
): Promise<League> {
  return runTransaction(database, async (transaction) => {
    await lockCurrentUser(transaction, userId);
    const league = await lockLeague(transaction, leagueId);
    const allowedUserIds = await listMemberAndInviteeIds(transaction, leagueId);
    if (!league || !allowedUserIds.includes(userId)) {
      throw new NotFoundError("This invite is no longer open");
    }
    return joinLeague(transaction, league, userId);
  });
}
