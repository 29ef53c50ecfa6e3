import type pg from "pg";

import type { Queryable, Transaction } from "../database/connection";
import { executeStatement, queryRows } from "../database/query";
import type { ChannelMessage } from "./topics";

export type PresenceRow = { topic: string; connectionId: string; userId: string };

export async function listenToChannel(client: pg.Client): Promise<void> {
  await client.query("listen realtime");
}

export async function notifyChannel(database: Queryable, message: ChannelMessage): Promise<void> {
  await executeStatement(database, "select pg_notify('realtime', $1)", [JSON.stringify(message)]);
}

export async function lockPresence(transaction: Transaction, topic: string): Promise<void> {
  await executeStatement(transaction, "select pg_advisory_xact_lock(hashtextextended($1, 0))", [
    topic,
  ]);
}

export async function insertPresence(
  database: Queryable,
  { topic, connectionId, userId }: PresenceRow,
  lifetimeMs: number,
): Promise<void> {
  await executeStatement(
    database,
    `insert into topic_presence (topic, connection_id, user_id, expires_at)
     values ($1, $2, $3, now() + $4 * interval '1 millisecond')
     on conflict do nothing`,
    [topic, connectionId, userId, lifetimeMs],
  );
}

export async function deletePresence(database: Queryable, row: PresenceRow): Promise<void> {
  await executeStatement(
    database,
    "delete from topic_presence where topic = $1 and connection_id = $2",
    [row.topic, row.connectionId],
  );
}

export async function extendPresence(
  database: Queryable,
  connectionIds: string[],
  lifetimeMs: number,
): Promise<void> {
  await executeStatement(
    database,
    `update topic_presence set expires_at = now() + $2 * interval '1 millisecond'
     where connection_id in (select unnest($1::uuid[]))`,
    [connectionIds, lifetimeMs],
  );
}

/** Deletes the rows that a crashed process left, and returns their topics. */
export async function deleteExpiredPresence(database: Queryable): Promise<Set<string>> {
  const rows = await queryRows<{ topic: string }>(
    database,
    "delete from topic_presence where expires_at < now() returning topic",
  );
  return new Set(rows.map((row) => row.topic));
}

export async function listPresentUserIds(database: Queryable, topic: string): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    database,
    "select distinct user_id from topic_presence where topic = $1",
    [topic],
  );
  return rows.map((row) => row.userId);
}
