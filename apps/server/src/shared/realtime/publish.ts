import type { ServerEvent } from "@draftinee/contract/socket";

import type { Queryable } from "../database/connection";
import { notifyChannel } from "./realtime-queries";
import { getUserTopic, type EventLoader } from "./topics";

// PostgreSQL delivers each of these to every process when `transaction` commits, in commit order.

/** 100 user topics take 4,400 of the 8,000 bytes in a payload. */
const MAX_TOPICS_PER_MESSAGE = 100;

export function publishEvent(
  transaction: Queryable,
  topic: string,
  event: ServerEvent,
): Promise<void> {
  return notifyChannel(transaction, { kind: "event", topics: [topic], event });
}

/** Sends `event` to every open socket of each user. */
export async function publishToUsers(
  transaction: Queryable,
  userIds: string[],
  event: ServerEvent,
): Promise<void> {
  for (let start = 0; start < userIds.length; start += MAX_TOPICS_PER_MESSAGE) {
    const topics = userIds.slice(start, start + MAX_TOPICS_PER_MESSAGE).map(getUserTopic);
    await notifyChannel(transaction, { kind: "event", topics, event });
  }
}

/** Makes the users' apps refetch the routes that provide `cacheTags`. */
export function invalidateUserCaches(
  transaction: Queryable,
  userIds: string[],
  cacheTags: string[],
): Promise<void> {
  return publishToUsers(transaction, userIds, { type: "invalidate", cacheTags });
}

/** Publishes a large event by `id`. The feature lists `loader` in its `eventLoaders`. */
export function publishReference(
  transaction: Queryable,
  loader: EventLoader,
  id: string,
): Promise<void> {
  return notifyChannel(transaction, { kind: "reference", loaderName: loader.name, id });
}

export function revokeSubscription(
  transaction: Queryable,
  topic: string,
  userId: string,
): Promise<void> {
  return notifyChannel(transaction, { kind: "revokeSubscription", topic, userId });
}

/** Closes the sockets of one session, or of all the user's sessions when `sessionId` is omitted. */
export function closeUserSockets(
  transaction: Queryable,
  userId: string,
  sessionId?: string,
): Promise<void> {
  return notifyChannel(transaction, { kind: "closeSockets", userId, sessionId });
}
