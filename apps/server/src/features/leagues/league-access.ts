import type { LeagueRecord } from "@draftinee/contract/leagues";

import type { Queryable, Transaction } from "#shared/database/connection";
import { ConflictError, ForbiddenError, NotFoundError } from "#shared/http/errors";

import { findLeagueOfMember, lockLeague } from "./leagues-queries";

/** Returns the league if `userId` is a current member. To anyone else it does not exist. */
export async function requireLeague(
  database: Queryable,
  leagueId: string,
  userId: string,
): Promise<LeagueRecord> {
  const league = await findLeagueOfMember(database, leagueId, userId);
  if (!league) throw new NotFoundError("League not found");
  return league;
}

/** Locks first, so that membership is read after any change that held the lock. */
export async function lockLeagueAsMember(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<LeagueRecord> {
  await lockLeague(transaction, leagueId);
  return requireLeague(transaction, leagueId, userId);
}

export async function lockLeagueAsCommissioner(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<LeagueRecord> {
  const league = await lockLeagueAsMember(transaction, leagueId, userId);
  if (league.commissionerId !== userId)
    throw new ForbiddenError("Only the commissioner can do that");
  return league;
}

export function requireVacancy(league: LeagueRecord, memberIds: string[]): void {
  if (league.state !== "setup")
    throw new ConflictError("This league has already started its draft");
  if (memberIds.length >= league.teamCount) throw new ConflictError("This league is full");
}

export function requireActiveSeason({ state }: LeagueRecord): void {
  if (state === "complete") throw new ConflictError("The season is over");
  if (state !== "active") throw new ConflictError("The season starts after the draft");
}
