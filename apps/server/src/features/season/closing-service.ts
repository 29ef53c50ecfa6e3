import {
  newLeagueSchema,
  type League,
  type LeagueMember,
  type LeagueRecord,
} from "@draftinee/contract/leagues";
import type { NextSeasonRequest } from "@draftinee/contract/season";
import { countDaysLeft, getNextSeasonSchedule } from "@draftinee/domain/season";

import { awardBadges } from "#features/badges/badges-service";
import { sendInvite } from "#features/leagues/invite-service";
import { lockLeagueAsCommissioner, requireActiveSeason } from "#features/leagues/league-access";
import { insertLeagueActivity } from "#features/leagues/league-activity-queries";
import { publishLeagueChange } from "#features/leagues/league-events";
import { saveNewLeague } from "#features/leagues/league-setup-service";
import { getLeague } from "#features/leagues/leagues-service";
import { listMemberIds } from "#features/leagues/membership-queries";
import { createNotifications } from "#features/notifications/notifications-service";
import { isBlocked } from "#features/relationships/relationships-queries";
import { cancelOpenOffers } from "#features/trades/trade-write-queries";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ConflictError } from "#shared/http/errors";
import { parseInput } from "#shared/http/validation";

import {
  claimEndedLeague,
  completeLeague,
  linkNextLeague,
  saveFinalStandings,
} from "./closing-queries";

/** Returns false when there is no league left to announce. */
async function announceEndedSeason(transaction: Transaction): Promise<boolean> {
  const league = await claimEndedLeague(transaction);
  if (!league) return false;
  await createNotifications(transaction, {
    userIds: [league.commissionerId],
    kind: "season",
    title: `${league.name} is ready to close`,
    body: "Close the season to freeze the scores and name the champion",
    path: `/leagues/${league.id}`,
    subjectId: league.id,
  });
  return true;
}

/** Uses a transaction per league, since thousands of seasons end on 31 December. */
export async function announceEndedSeasons(database: Database): Promise<void> {
  let hasMoreLeagues = true;
  while (hasMoreLeagues) hasMoreLeagues = await runTransaction(database, announceEndedSeason);
}

async function announceChampion(
  transaction: Transaction,
  league: LeagueRecord,
  { userId, user, points }: LeagueMember,
): Promise<void> {
  await awardBadges(transaction, [
    { userId, kind: "league_champion", sourceId: league.id, detail: league.name },
  ]);
  await insertLeagueActivity(transaction, league.id, { kind: "champion", userId, points });
  await createNotifications(transaction, {
    userIds: await listMemberIds(transaction, league.id),
    kind: "season",
    actorId: userId,
    title: `${user.displayName} won ${league.name}`,
    body: `Champion with ${points.toFixed(1)} points`,
    path: `/leagues/${league.id}`,
    subjectId: league.id,
  });
  await publishLeagueChange(transaction, league.id);
}

export function closeSeason(database: Database, leagueId: string, userId: string): Promise<League> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeagueAsCommissioner(transaction, leagueId, userId);
    requireActiveSeason(league);
    if (countDaysLeft(league.windowEnd, Date.now()) > 0) {
      throw new ConflictError("The season can't be closed before its last day");
    }

    await completeLeague(transaction, leagueId);
    const { members } = await getLeague(transaction, leagueId, userId);
    const [champion] = members;
    if (!champion) throw new Error(`league ${leagueId} has no team`);
    const rankedUserIds = members.map((member) => member.userId);
    await saveFinalStandings(transaction, leagueId, rankedUserIds);
    await cancelOpenOffers(transaction, leagueId);

    await announceChampion(transaction, league, champion);
    return getLeague(transaction, leagueId, userId);
  });
}

/** Creates a league with the same settings, and invites the same members. */
export function startNextSeason(
  database: Database,
  leagueId: string,
  userId: string,
  request: NextSeasonRequest,
): Promise<League> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeagueAsCommissioner(transaction, leagueId, userId);
    if (league.state !== "complete") throw new ConflictError("Close this season first");

    const schedule = getNextSeasonSchedule(league, Date.now());
    const setup = parseInput(newLeagueSchema, {
      ...league,
      ...schedule,
      ...request,
      id: request.id,
    });
    const nextLeague = await saveNewLeague(transaction, userId, setup);
    if (nextLeague.commissionerId !== userId || nextLeague.state !== "setup") {
      throw new ConflictError("That id is already in use");
    }
    if (!(await linkNextLeague(transaction, leagueId, nextLeague.id))) {
      throw new ConflictError("The next season has already been started");
    }

    const joinedIds = nextLeague.members.map((member) => member.userId);
    for (const memberId of await listMemberIds(transaction, leagueId)) {
      if (joinedIds.includes(memberId) || (await isBlocked(transaction, userId, memberId)))
        continue;
      await sendInvite(transaction, nextLeague, userId, memberId);
    }
    return getLeague(transaction, nextLeague.id, userId);
  });
}
