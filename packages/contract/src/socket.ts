import { z } from "zod";

import type { DraftEvent } from "./draft";
import type { ChatEvent } from "./messages";
import type { NotificationEvent } from "./notifications";
import type { PoolEvent } from "./pools";

/** The close code for a missing, expired or revoked session. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;
export const HEARTBEAT_INTERVAL_MS = 10_000;

/** `<kind>:<id>`, such as `draft:<leagueId>`. A socket always receives `user:<own id>`. */
const topicSchema = z.string().regex(/^[a-z]{1,20}:[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const clientFrameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("auth"), token: z.string() }),
  z.object({ type: z.literal("subscribe"), topic: topicSchema }),
  z.object({ type: z.literal("unsubscribe"), topic: topicSchema }),
  z.object({ type: z.literal("ping"), sentAt: z.number() }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export type ServerEvent =
  /** The users who are subscribed to the topic, on any server process. */
  | { type: "presence"; userIds: string[] }
  /** Responses with these cache tags are out of date; the app refetches the ones on screen. */
  | { type: "invalidate"; cacheTags: string[] }
  | NotificationEvent
  | ChatEvent
  | DraftEvent
  | PoolEvent;

export type ServerFrame =
  | { type: "ready" }
  | { type: "pong"; sentAt: number; serverTime: number }
  | { type: "subscribed"; topic: string }
  /** The subscription was refused or revoked. */
  | { type: "unsubscribed"; topic: string }
  | (ServerEvent & { topic: string });
