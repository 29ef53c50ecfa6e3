import type { ServerEvent } from "@draftinee/contract/socket";

import type { Database } from "../database/connection";

/** Authorizes subscriptions to the topics `<kind>:<id>`. */
export type TopicRule = {
  kind: string;
  /** Publishes a `presence` event whenever the topic's subscribers change. */
  tracksPresence?: boolean;
  canSubscribe(database: Database, id: string, userId: string): Promise<boolean>;
};

export type Delivery = { topics: string[]; event: ServerEvent };

/** Builds events that can exceed NOTIFY's 8,000-byte limit. Each process calls `load` once. */
export type EventLoader = {
  name: string;
  load(database: Database, id: string): Promise<Delivery[]>;
};

/** A NOTIFY payload. */
export type ChannelMessage =
  | ({ kind: "event" } & Delivery)
  | { kind: "reference"; loaderName: string; id: string }
  | { kind: "revokeSubscription"; userId: string; topic: string }
  | { kind: "closeSockets"; userId: string; sessionId?: string };

export function getUserTopic(userId: string): string {
  return `user:${userId}`;
}
