import { HEARTBEAT_INTERVAL_MS } from "@draftinee/contract/socket";

import type { Database } from "../database/connection";
import { runTransaction } from "../database/transaction";
import { publishEvent } from "./publish";
import {
  deleteExpiredPresence,
  deletePresence,
  extendPresence,
  insertPresence,
  listPresentUserIds,
  lockPresence,
  type PresenceRow,
} from "./realtime-queries";

const PRESENCE_LIFETIME_MS = 3 * HEARTBEAT_INTERVAL_MS;

/** The lock orders concurrent publishers, so that the last event has the latest list. */
function publishPresence(database: Database, topic: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockPresence(transaction, topic);
    const userIds = await listPresentUserIds(transaction, topic);
    await publishEvent(transaction, topic, { type: "presence", userIds });
  });
}

export async function addPresence(database: Database, row: PresenceRow): Promise<void> {
  await insertPresence(database, row, PRESENCE_LIFETIME_MS);
  await publishPresence(database, row.topic);
}

export async function removePresence(database: Database, row: PresenceRow): Promise<void> {
  await deletePresence(database, row);
  await publishPresence(database, row.topic);
}

/** Extends this process's rows, and removes the rows that no process extends. */
export async function refreshPresence(database: Database, connectionIds: string[]): Promise<void> {
  await extendPresence(database, connectionIds, PRESENCE_LIFETIME_MS);
  for (const topic of await deleteExpiredPresence(database)) await publishPresence(database, topic);
}
