import { setTimeout } from "node:timers/promises";

import PQueue from "p-queue";

import type { ServerContext } from "#shared/context";
import type { Database } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import type { StopFunction } from "#shared/feature";

import { getDraftState, listDueLeagues, lockDueLeague } from "./clock-queries";
import { startScheduledDraft } from "./draft-start-service";
import { makeAutomaticPicks } from "./pick-service";

const POLL_INTERVAL_MS = 250;

function advanceDueLeague(database: Database, leagueId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const league = await lockDueLeague(transaction, leagueId);
    if (!league) return;
    if (league.state === "setup") await startScheduledDraft(transaction, league);
    else await makeAutomaticPicks(transaction, await getDraftState(transaction, league));
  });
}

/**
 * Starts scheduled drafts and makes expired picks. Each league has its own transaction, and a poll
 * does not wait for the previous one's leagues, so a slow or failing league delays no other.
 */
export function startDraftPoller({ config, database, logger }: ServerContext): StopFunction {
  const taskQueue = new PQueue({ concurrency: Math.ceil(config.DATABASE_POOL_SIZE / 2) });
  const queuedLeagueIds = new Set<string>();
  const stopController = new AbortController();

  function enqueueLeague(leagueId: string, delayMs: number): void {
    if (queuedLeagueIds.has(leagueId)) return;
    queuedLeagueIds.add(leagueId);
    void setTimeout(delayMs)
      .then(() => taskQueue.add(() => advanceDueLeague(database, leagueId)))
      .catch((error: unknown) => logger.error({ err: error, leagueId }, "draft did not advance"))
      .finally(() => queuedLeagueIds.delete(leagueId));
  }

  async function pollUntilStopped(): Promise<void> {
    while (!stopController.signal.aborted) {
      try {
        // Looking one interval ahead lets a pick happen at its deadline, not at the next poll.
        const leagues = await listDueLeagues(database, POLL_INTERVAL_MS);
        for (const { id, delayMs } of leagues) enqueueLeague(id, delayMs);
      } catch (error) {
        logger.error({ err: error }, "draft poll failed");
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
    await taskQueue.onIdle();
  }

  const polling = pollUntilStopped();
  return () => {
    stopController.abort();
    return polling;
  };
}
