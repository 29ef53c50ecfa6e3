import type { Trade } from "@draftinee/contract/trades";

import type { Transaction } from "#shared/database/connection";
import { executeStatement, queryRow } from "#shared/database/query";

export type Offer = Pick<Trade, "id" | "leagueId" | "fromId" | "toId" | "give" | "get">;

/** The roster entries of an offer that their named managers own. It takes `listOfferValues`. */
const IS_OFFERED_ENTRY = `league_id = $1
  and (user_id = $2 and movie_id = any($4) or user_id = $3 and movie_id = any($5))`;

function listOfferValues({ leagueId, fromId, toId, give, get }: Offer): unknown[] {
  return [leagueId, fromId, toId, give, get];
}

/** Returns false when the id is already in use. */
export async function insertOffer(transaction: Transaction, offer: Offer): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `insert into trades (league_id, from_id, to_id, give_movie_ids, get_movie_ids, id)
     values ($1, $2, $3, $4, $5, $6) on conflict do nothing`,
    [...listOfferValues(offer), offer.id],
  );
  return rowCount === 1;
}

export async function areOfferedMoviesOwned(
  transaction: Transaction,
  offer: Offer,
): Promise<boolean> {
  const { count } = await queryRow<{ count: number }>(
    transaction,
    `select count(*) from roster_entries where ${IS_OFFERED_ENTRY}`,
    listOfferValues(offer),
  );
  return count === offer.give.length + offer.get.length;
}

export async function swapRosterEntries(transaction: Transaction, offer: Offer): Promise<void> {
  const rowCount = await executeStatement(
    transaction,
    `update roster_entries set user_id = case when user_id = $2 then $3::uuid else $2::uuid end
     where ${IS_OFFERED_ENTRY}`,
    listOfferValues(offer),
  );
  const expectedCount = offer.give.length + offer.get.length;
  if (rowCount !== expectedCount) {
    throw new Error(
      `trade ${offer.id} matched ${rowCount} roster entries, expected ${expectedCount}`,
    );
  }
}

export async function updateTradeState(
  transaction: Transaction,
  tradeId: string,
  state: Trade["state"],
): Promise<void> {
  await executeStatement(
    transaction,
    "update trades set state = $2, resolved_at = clock_timestamp() where id = $1",
    [tradeId, state],
  );
}

/** Cancels the league's pending offers, or only those that `userId` sent or received. */
export async function cancelOpenOffers(
  transaction: Transaction,
  leagueId: string,
  userId?: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `update trades set state = 'cancelled', resolved_at = clock_timestamp()
     where league_id = $1 and state = 'pending' and ($2::uuid is null or $2 in (from_id, to_id))`,
    [leagueId, userId],
  );
}
