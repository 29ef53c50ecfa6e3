import type { DraftPick, PickRequest } from "@draftinee/contract/draft";
import { getRound } from "@draftinee/domain/draft";
import { getPickCount } from "@draftinee/domain/leagues";

import { lockLeagueAsMember } from "#features/leagues/league-access";
import { publishLeagueChange } from "#features/leagues/league-events";
import { recordStandings } from "#features/leagues/team-queries";
import { deleteNotifications } from "#features/notifications/notifications-service";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ConflictError } from "#shared/http/errors";

import { findAutoPickMovie, findAvailableMovie } from "./available-movie-queries";
import { advanceClock, getDraftState, stopClock } from "./clock-queries";
import { notifyTurn } from "./draft-notifications";
import { getClock, getManagerOfPick, publishDraftEvent, type DraftState } from "./draft-state";
import { findPick, insertPick } from "./pick-queries";
import { areMoviesEligible } from "./queue-queries";

async function startSeason(transaction: Transaction, leagueId: string): Promise<void> {
  await deleteNotifications(transaction, leagueId, { kind: "turn" });
  await recordStandings(transaction, [leagueId]);
  await publishLeagueChange(transaction, leagueId);
}

/** The one path of manual and automatic picks. `transaction` holds the league lock. */
async function recordPick(
  transaction: Transaction,
  draft: DraftState,
  { overall, movie, auto }: Pick<DraftPick, "overall" | "movie" | "auto">,
): Promise<{ pick: DraftPick; nextDraft: DraftState }> {
  const { league } = draft;
  const pick = await insertPick(transaction, {
    leagueId: league.id,
    overall,
    round: getRound(overall, league.teamCount),
    userId: getManagerOfPick(draft, overall).userId,
    movieId: movie.id,
    movie,
    auto,
  });
  const isLastPick = overall === getPickCount(league);
  const clockRow = isLastPick
    ? await stopClock(transaction, league.id)
    : await advanceClock(transaction, league.id);
  const nextDraft = { ...draft, ...clockRow };

  await publishDraftEvent(transaction, league.id, {
    type: "pick",
    version: nextDraft.version,
    pick,
    clock: getClock(nextDraft),
  });
  if (isLastPick) await startSeason(transaction, league.id);
  else await notifyTurn(transaction, nextDraft);
  return { pick, nextDraft };
}

/** Ends a draft that ran out of movies because release dates moved after it started. */
async function endDraftEarly(transaction: Transaction, leagueId: string): Promise<void> {
  const { version } = await stopClock(transaction, leagueId);
  await publishDraftEvent(transaction, leagueId, { type: "board", version });
  await startSeason(transaction, leagueId);
}

/** Picks for an expired timer and for each following manager who has auto-pick on. */
export async function makeAutomaticPicks(
  transaction: Transaction,
  initialDraft: DraftState,
): Promise<void> {
  let draft = initialDraft;
  while (draft.overall !== null && draft.deadlineAt !== null) {
    const { league, overall } = draft;
    const manager = getManagerOfPick(draft, overall);
    if (!manager.autoPick && !draft.isExpired) return;

    const movie = await findAutoPickMovie(transaction, league, manager.userId);
    if (!movie) return endDraftEarly(transaction, league.id);
    const { nextDraft } = await recordPick(transaction, draft, { overall, movie, auto: true });
    draft = nextDraft;
  }
}

function requireOpenTurn(draft: DraftState, userId: string, overall: number): void {
  const clock = getClock(draft);
  if (!clock) throw new ConflictError("The draft isn't running");
  if (overall < clock.overall) throw new ConflictError("That pick has already been made");
  if (overall > clock.overall || clock.userId !== userId)
    throw new ConflictError("It's not your turn");
  if (clock.deadlineAt === null) throw new ConflictError("The draft is paused");
  if (draft.isExpired) throw new ConflictError("Time ran out for that pick");
}

/** A repeat of a request that succeeded returns the recorded pick. */
export function makeManualPick(
  database: Database,
  leagueId: string,
  userId: string,
  { overall, movieId }: PickRequest,
): Promise<DraftPick> {
  return runTransaction(database, async (transaction) => {
    const league = await lockLeagueAsMember(transaction, leagueId, userId);
    const draft = await getDraftState(transaction, league);
    if (overall !== draft.overall) {
      const pick = await findPick(transaction, leagueId, overall);
      if (pick?.userId === userId && pick.movieId === movieId && !pick.auto) return pick;
    }
    requireOpenTurn(draft, userId, overall);

    const movie = await findAvailableMovie(transaction, league, movieId);
    if (!movie) {
      const isEligible = await areMoviesEligible(transaction, league, [movieId]);
      throw new ConflictError(
        isEligible
          ? "That film has already been drafted"
          : "That film isn't released in this season",
      );
    }
    const { pick, nextDraft } = await recordPick(transaction, draft, {
      overall,
      movie,
      auto: false,
    });
    await makeAutomaticPicks(transaction, nextDraft);
    return pick;
  });
}
