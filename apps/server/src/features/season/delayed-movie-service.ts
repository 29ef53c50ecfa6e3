import type { Page, SearchQuery } from "@draftinee/contract/common";
import type { LeagueRecord } from "@draftinee/contract/leagues";
import type { MovieSummary } from "@draftinee/contract/movies";
import type { ReplacementRequest } from "@draftinee/contract/season";
import { getUnreleasedWindow } from "@draftinee/domain/season";

import { findAvailableMovie } from "#features/draft/available-movie-queries";
import { searchAvailableMovies } from "#features/draft/draft-room-service";
import {
  lockLeagueAsMember,
  requireActiveSeason,
  requireLeague,
} from "#features/leagues/league-access";
import { insertLeagueActivity } from "#features/leagues/league-activity-queries";
import { publishLeagueChange } from "#features/leagues/league-events";
import { lockLeague } from "#features/leagues/leagues-queries";
import { listMemberIds } from "#features/leagues/membership-queries";
import { listRosterEntries } from "#features/leagues/roster-queries";
import { createNotifications } from "#features/notifications/notifications-service";
import { findLatestVetoableTrade } from "#features/trades/trade-read-queries";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ConflictError } from "#shared/http/errors";

import {
  listLeagueIdsWithDelayChanges,
  replaceRosterEntry,
  updateAnnouncedDelays,
} from "./delayed-movie-queries";

async function announceLeagueDelays(transaction: Transaction, leagueId: string): Promise<void> {
  const league = await lockLeague(transaction, leagueId);
  if (!league) return;
  const memberIds = await listMemberIds(transaction, leagueId);
  const changedEntries = await updateAnnouncedDelays(transaction, leagueId);

  for (const { userId, movie } of changedEntries.filter((entry) => entry.isDelayed)) {
    await insertLeagueActivity(transaction, leagueId, { kind: "delay", userId, movie });
    if (!memberIds.includes(userId)) continue;
    await createNotifications(transaction, {
      userIds: [userId],
      kind: "delayed_movie",
      title: `${movie.title} is delayed`,
      body: `Choose a replacement in ${league.name}`,
      path: `/leagues/${leagueId}?tab=rosters`,
    });
  }
  await publishLeagueChange(transaction, leagueId);
}

/** Logs each newly delayed movie and tells its manager, once per delay. */
export async function announceDelays(database: Database): Promise<void> {
  for (const leagueId of await listLeagueIdsWithDelayChanges(database)) {
    await runTransaction(database, (transaction) => announceLeagueDelays(transaction, leagueId));
  }
}

/** A replacement follows the draft's rules, in the part of the window that is still to come. */
function restrictToUnreleased(league: LeagueRecord): LeagueRecord {
  return { ...league, ...getUnreleasedWindow(league, Date.now()) };
}

export async function searchReplacements(
  database: Database,
  leagueId: string,
  userId: string,
  query: SearchQuery,
): Promise<Page<MovieSummary>> {
  const league = await requireLeague(database, leagueId, userId);
  return searchAvailableMovies(database, restrictToUnreleased(league), query);
}

export function replaceDelayedMovie(
  database: Database,
  leagueId: string,
  userId: string,
  { movieId, replacementId }: ReplacementRequest,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeagueAsMember(transaction, leagueId, userId);
    requireActiveSeason(league);
    const entries = await listRosterEntries(transaction, leagueId);
    const entry = entries.find(({ movie }) => movie.id === movieId);
    if (entry?.userId !== userId) throw new ConflictError("That film isn't on your roster");
    if (!entry.isDelayed) throw new ConflictError("Only a delayed film can be replaced");
    if (await findLatestVetoableTrade(transaction, leagueId, [movieId])) {
      throw new ConflictError("That film is in a trade that can still be vetoed");
    }
    const movie = await findAvailableMovie(
      transaction,
      restrictToUnreleased(league),
      replacementId,
    );
    if (!movie)
      throw new ConflictError("Choose an undrafted film that comes out later this season");

    await replaceRosterEntry(transaction, leagueId, { movieId, replacementId });
    await insertLeagueActivity(transaction, leagueId, {
      kind: "replacement",
      userId,
      movie,
      replacedTitle: entry.movie.title,
    });
    await publishLeagueChange(transaction, leagueId);
  });
}
