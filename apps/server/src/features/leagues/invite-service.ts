import type { LeagueRecord } from "@draftinee/contract/leagues";

import { createNotifications } from "#features/notifications/notifications-service";
import { isBlocked } from "#features/relationships/relationships-queries";
import { findUserByHandle, getCurrentUser } from "#features/users/users-queries";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ConflictError, ForbiddenError, NotFoundError } from "#shared/http/errors";

import { deleteInvite, insertInvite } from "./invite-queries";
import { lockLeagueAsMember, requireVacancy } from "./league-access";
import { publishLeagueChange } from "./league-events";
import { deleteBan, isBanned, listMemberIds } from "./membership-queries";

/** Does nothing for a user who is already invited. */
export async function sendInvite(
  transaction: Transaction,
  league: LeagueRecord,
  inviterId: string,
  inviteeId: string,
): Promise<void> {
  if (!(await insertInvite(transaction, league.id, inviteeId, inviterId))) return;

  const inviter = await getCurrentUser(transaction, inviterId);
  await createNotifications(transaction, {
    userIds: [inviteeId],
    kind: "invite",
    actorId: inviterId,
    title: `${inviter.displayName} invited you to a league`,
    body: league.name,
    path: "/leagues",
    subjectId: league.id,
  });
  await publishLeagueChange(transaction, league.id);
}

/** An invite from the commissioner lets a removed member back in. */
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
    if (await isBlocked(transaction, inviterId, invitee.id)) {
      throw new ForbiddenError(`You can't invite @${handle}`);
    }
    const memberIds = await listMemberIds(transaction, leagueId);
    if (memberIds.includes(invitee.id))
      throw new ConflictError(`@${handle} is already in this league`);
    requireVacancy(league, memberIds);
    if (
      inviterId !== league.commissionerId &&
      (await isBanned(transaction, leagueId, invitee.id))
    ) {
      throw new ForbiddenError(`Only the commissioner can invite @${handle} back`);
    }

    await deleteBan(transaction, leagueId, invitee.id);
    await sendInvite(transaction, league, inviterId, invitee.id);
  });
}

export function declineInvite(database: Database, leagueId: string, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    if (await deleteInvite(transaction, leagueId, userId)) {
      await publishLeagueChange(transaction, leagueId);
    }
  });
}
