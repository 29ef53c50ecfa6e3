import {
  HEARTBEAT_INTERVAL_MS,
  UNAUTHORIZED_CLOSE_CODE,
  type ClientFrame,
  type ServerEvent,
  type ServerFrame,
} from "@draftinee/contract/socket";

import { ServerClock } from "./server-clock";

const RESPONSE_TIMEOUT_MS = 8000;
const BACKOFF_MS = { initial: 500, max: 10_000 };

export type TopicStatus = "subscribed" | "disconnected" | "refused";

export type TopicListener = {
  onEvent?: (event: ServerEvent) => void;
  /** "subscribed" follows every reconnect; load by REST then, since events may have been missed. */
  onStatusChange?: (status: TopicStatus) => void;
};

type SocketSession = { token: string; onReady: () => void; onUnauthorized: () => void };

/** The app's one WebSocket. It reconnects with backoff and restores its subscriptions. */
export class SocketClient {
  readonly serverClock = new ServerClock();
  private readonly listenersByTopic = new Map<string, Set<TopicListener>>();
  private readonly statusesByTopic = new Map<string, TopicStatus>();
  private session: SocketSession | undefined;
  private socket: WebSocket | undefined;
  private isReady = false;
  private failureCount = 0;
  /** The pending reconnect, ping or response timeout. There is never more than one. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly openSocket: () => WebSocket) {}

  start(session: SocketSession): void {
    this.session = session;
    this.reconnect();
  }

  stop(): void {
    this.session = undefined;
    this.closeSocket();
  }

  /** Replaces the socket at once. One that was open in the background may have died silently. */
  reconnect(): void {
    this.closeSocket();
    if (!this.session) return;
    const { token, onUnauthorized } = this.session;
    const socket = this.openSocket();
    this.socket = socket;
    socket.onopen = () => this.sendFrame({ type: "auth", token });
    socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data));
    socket.onclose = ({ code }) =>
      code === UNAUTHORIZED_CLOSE_CODE ? onUnauthorized() : this.scheduleReconnect();
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  /** Returns an unsubscribe function. */
  subscribe(topic: string, listener: TopicListener): () => void {
    const listeners = this.listenersByTopic.get(topic) ?? new Set();
    this.listenersByTopic.set(topic, listeners.add(listener));

    const status = this.isReady ? this.statusesByTopic.get(topic) : "disconnected";
    if (status) listener.onStatusChange?.(status);
    else if (listeners.size === 1) this.requestTopic(topic);

    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      this.listenersByTopic.delete(topic);
      this.statusesByTopic.delete(topic);
      if (this.isReady && !isUserTopic(topic)) this.sendFrame({ type: "unsubscribe", topic });
    };
  }

  private requestTopic(topic: string): void {
    if (isUserTopic(topic)) this.setTopicStatus(topic, "subscribed");
    else this.sendFrame({ type: "subscribe", topic });
  }

  private setTopicStatus(topic: string, status: TopicStatus): void {
    const listeners = this.listenersByTopic.get(topic);
    if (!listeners) return;
    this.statusesByTopic.set(topic, status);
    listeners.forEach((listener) => listener.onStatusChange?.(status));
  }

  private handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case "ready":
        this.isReady = true;
        this.failureCount = 0;
        this.sendPing();
        for (const topic of this.listenersByTopic.keys()) this.requestTopic(topic);
        return this.session?.onReady();
      case "pong":
        this.serverClock.recordSample(frame.sentAt, frame.serverTime);
        return this.setTimer(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
      case "subscribed":
        return this.setTopicStatus(frame.topic, "subscribed");
      case "unsubscribed":
        return this.setTopicStatus(frame.topic, "refused");
      default:
        this.listenersByTopic.get(frame.topic)?.forEach((listener) => listener.onEvent?.(frame));
    }
  }

  private sendPing(): void {
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
    this.sendFrame({ type: "ping", sentAt: Date.now() });
  }

  private sendFrame(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame));
  }

  /** The jitter spreads out the clients of a server process that stopped. */
  private scheduleReconnect(): void {
    this.closeSocket();
    const maxDelayMs = Math.min(BACKOFF_MS.max, BACKOFF_MS.initial * 2 ** this.failureCount++);
    this.setTimer(() => this.reconnect(), maxDelayMs * (0.5 + Math.random() / 2));
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    this.socket = undefined;
    this.isReady = false;
    for (const topic of this.listenersByTopic.keys()) this.setTopicStatus(topic, "disconnected");
  }
}

/** The server subscribes a socket to its user's topic at sign-in. */
function isUserTopic(topic: string): boolean {
  return topic.startsWith("user:");
}
