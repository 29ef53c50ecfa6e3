import type { LeagueHome } from "@draftinee/contract/season";
import { countDaysLeft, sortByDraftSlot } from "@draftinee/domain/season";

import { listLeagueActivity } from "#features/leagues/league-activity-queries";
import { getLeague } from "#features/leagues/leagues-service";
import { listRosterEntries } from "#features/leagues/roster-queries";
import { listOpenOffers, listResolvedTrades } from "#features/trades/trade-read-queries";
import type { Database } from "#shared/database/connection";
import { readSnapshot } from "#shared/database/transaction";

import { getSeasonTimeline } from "./league-home-queries";

const FIRST_PAGE = { limit: 6 };

/** Reads one snapshot, so that the standings agree with the rosters. */
export function getLeagueHome(
  database: Database,
  leagueId: string,
  userId: string,
): Promise<LeagueHome> {
  return readSnapshot(database, async (snapshot) => {
    const league = await getLeague(snapshot, leagueId, userId);
    const { earlierSamples, lastDate, nextSeason } = await getSeasonTimeline(
      snapshot,
      leagueId,
      userId,
    );
    const points = sortByDraftSlot(league.members).map((member) => member.points);
    return {
      league,
      nextSeason,
      daysLeft: countDaysLeft(league.windowEnd, Date.now()),
      history: [...earlierSamples, { date: lastDate, points }],
      rosterEntries: await listRosterEntries(snapshot, leagueId),
      activity: await listLeagueActivity(snapshot, leagueId, FIRST_PAGE),
      tradeHistory: await listResolvedTrades(snapshot, leagueId, userId, FIRST_PAGE),
      openOffers: await listOpenOffers(snapshot, leagueId, userId),
    };
  });
}
