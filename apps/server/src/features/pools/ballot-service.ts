import type { Ballot, Picks } from "@draftinee/contract/pools";

import type { Database } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { BadRequestError, ConflictError } from "#shared/http/errors";
import { invalidateUserCaches } from "#shared/realtime/publish";

import { getBallot, upsertPicks } from "./ballot-queries";
import { getPlayer } from "./player-queries";
import { lockPoolAsPlayer } from "./pool-access";
import { publishPoolChange } from "./pool-events";

/** Saves all of `picks` or none. The ballot's other picks stay as they are. */
export function saveBallot(
  database: Database,
  poolId: string,
  userId: string,
  picks: Picks,
): Promise<Ballot> {
  return runTransaction(database, async (transaction) => {
    const pool = await lockPoolAsPlayer(transaction, poolId, userId);
    if (pool.state !== "open") throw new ConflictError("Ballot locked");

    const previousStatus = (await getPlayer(transaction, poolId, userId)).ballotStatus;
    const savedCount = await upsertPicks(transaction, poolId, userId, picks);
    if (savedCount !== Object.keys(picks).length) {
      throw new BadRequestError("That nominee isn't on the ballot");
    }

    // Publishing only a change of status sends two events per ballot, and not one per pick.
    const player = await getPlayer(transaction, poolId, userId);
    if (player.ballotStatus !== previousStatus) {
      await publishPoolChange(transaction, poolId, { type: "player", player });
      await invalidateUserCaches(transaction, [userId], ["pools"]);
    }
    return getBallot(transaction, poolId, userId);
  });
}
