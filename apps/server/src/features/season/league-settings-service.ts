import type { LeagueRecord } from "@draftinee/contract/leagues";

import { getDraftState } from "#features/draft/clock-queries";
import { getDraftTopic } from "#features/draft/draft-state";
import { makeAutomaticPicks } from "#features/draft/pick-service";
import { lockLeagueAsCommissioner, lockLeagueAsMember } from "#features/leagues/league-access";
import { publishLeagueChange, publishMembershipChange } from "#features/leagues/league-events";
import {
  deleteLeague,
  lockLeaguesOfMember,
  updateCommissioner,
} from "#features/leagues/leagues-queries";
import {
  deleteMember,
  insertBan,
  listMemberIds,
  markMemberFormer,
} from "#features/leagues/membership-queries";
import { deleteLeagueChat } from "#features/messages/league-chat-service";
import {
  createNotifications,
  deleteNotifications,
} from "#features/notifications/notifications-service";
import { cancelOpenOffers } from "#features/trades/trade-write-queries";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { BadRequestError, ConflictError, NotFoundError } from "#shared/http/errors";
import { invalidateUserCaches, revokeSubscription } from "#shared/realtime/publish";

async function deleteLeagueAndChat(transaction: Transaction, leagueId: string): Promise<void> {
  // Published first, while the members and invitees can still be listed.
  await publishLeagueChange(transaction, leagueId);
  // By kind, since a client chooses the league's id and could reuse another subject's.
  for (const kind of ["invite", "draft", "turn", "season"] as const) {
    await deleteNotifications(transaction, leagueId, { kind });
  }
  await deleteLeagueChat(transaction, leagueId);
  await deleteLeague(transaction, leagueId);
}

async function assignCommissioner(
  transaction: Transaction,
  league: LeagueRecord,
  userId: string,
): Promise<void> {
  await updateCommissioner(transaction, league.id, userId);
  await createNotifications(transaction, {
    userIds: [userId],
    kind: "season",
    title: "You're now the commissioner",
    body: league.name,
    path: `/leagues/${league.id}`,
    subjectId: league.id,
  });
}

/**
 * Takes `userId` out of the locked `league`. The longest-standing member succeeds a commissioner,
 * and a league with no member left is deleted.
 */
async function endMembership(
  transaction: Transaction,
  league: LeagueRecord,
  userId: string,
): Promise<void> {
  await revokeSubscription(transaction, getDraftTopic(league.id), userId);
  const memberIds = await listMemberIds(transaction, league.id);
  const successorId = memberIds.find((memberId) => memberId !== userId);
  if (!successorId) return deleteLeagueAndChat(transaction, league.id);

  if (league.commissionerId === userId) await assignCommissioner(transaction, league, successorId);
  if (league.state === "setup") await deleteMember(transaction, league.id, userId);
  else await markMemberFormer(transaction, league.id, userId);
  await cancelOpenOffers(transaction, league.id, userId);
  await makeAutomaticPicks(transaction, await getDraftState(transaction, league));

  await publishMembershipChange(transaction, league);
  await invalidateUserCaches(transaction, [userId], ["leagues"]);
}

async function requireOtherMember(
  transaction: Transaction,
  league: LeagueRecord,
  memberId: string,
): Promise<void> {
  if (memberId === league.commissionerId) throw new BadRequestError("Choose another member");
  if (!(await listMemberIds(transaction, league.id)).includes(memberId)) {
    throw new NotFoundError("That member isn't in this league");
  }
}

export function leaveLeague(database: Database, leagueId: string, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeagueAsMember(transaction, leagueId, userId);
    await endMembership(transaction, league, userId);
  });
}

export async function leaveAllLeagues(transaction: Transaction, userId: string): Promise<void> {
  for (const league of await lockLeaguesOfMember(transaction, userId)) {
    await endMembership(transaction, league, userId);
  }
}

export function removeMember(
  database: Database,
  leagueId: string,
  userId: string,
  memberId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeagueAsCommissioner(transaction, leagueId, userId);
    await requireOtherMember(transaction, league, memberId);

    await insertBan(transaction, leagueId, memberId);
    await endMembership(transaction, league, memberId);
    await createNotifications(transaction, {
      userIds: [memberId],
      kind: "season",
      title: "The commissioner removed you from a league",
      body: league.name,
      path: "/leagues",
    });
  });
}

export function transferCommissioner(
  database: Database,
  leagueId: string,
  userId: string,
  memberId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeagueAsCommissioner(transaction, leagueId, userId);
    await requireOtherMember(transaction, league, memberId);

    await assignCommissioner(transaction, league, memberId);
    await publishLeagueChange(transaction, leagueId);
  });
}

export function deleteLeagueInSetup(
  database: Database,
  leagueId: string,
  userId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeagueAsCommissioner(transaction, leagueId, userId);
    if (league.state !== "setup") {
      throw new ConflictError("A league can't be deleted once its draft has started");
    }
    const memberIds = await listMemberIds(transaction, leagueId);
    await deleteLeagueAndChat(transaction, leagueId);
    await createNotifications(transaction, {
      userIds: memberIds.filter((memberId) => memberId !== userId),
      kind: "season",
      title: "The commissioner deleted your league",
      body: league.name,
      path: "/leagues",
    });
  });
}
