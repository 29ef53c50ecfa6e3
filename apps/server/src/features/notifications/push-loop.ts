import { setTimeout } from "node:timers/promises";

import type { ServerContext } from "#shared/context";
import type { StopFunction } from "#shared/feature";
import type { PushSender } from "#shared/ports/push-sender";

import { claimDuePushes, markPushSent } from "./push-queries";

const POLL_INTERVAL_MS = 500;
const BATCH_SIZE = 100;

/** Sends one batch, and returns its size. One push's failure does not affect the others. */
async function sendDuePushes(
  { database, logger }: ServerContext,
  pushSender: PushSender,
): Promise<number> {
  const pushes = await claimDuePushes(database, BATCH_SIZE);
  const results = await Promise.allSettled(
    pushes.map(async (push) => {
      await pushSender.send(push.userId, { title: push.title, body: push.body, path: push.path });
      return push;
    }),
  );
  for (const result of results) {
    if (result.status === "fulfilled") await markPushSent(database, result.value);
    else logger.warn({ err: result.reason }, "PushSender.send failed");
  }
  return pushes.length;
}

/** Hands committed notifications to the entry point's `PushSender`, if it passed one. */
export function startPushLoop(context: ServerContext): StopFunction {
  const { logger, pushSender } = context;
  const stopController = new AbortController();

  async function sendUntilStopped(sender: PushSender): Promise<void> {
    while (!stopController.signal.aborted) {
      const pushCount = await sendDuePushes(context, sender).catch((error: unknown) =>
        logger.error({ err: error }, "push poll failed"),
      );
      if (pushCount !== BATCH_SIZE) await setTimeout(POLL_INTERVAL_MS);
    }
  }

  const sending = pushSender && sendUntilStopped(pushSender);
  return async () => {
    stopController.abort();
    await sending;
  };
}
