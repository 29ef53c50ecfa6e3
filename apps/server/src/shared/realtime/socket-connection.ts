import { randomUUID } from "node:crypto";

import {
  clientFrameSchema,
  UNAUTHORIZED_CLOSE_CODE,
  type ClientFrame,
  type ServerFrame,
} from "@draftinee/contract/socket";
import type { WebSocket } from "ws";

import type { ServerContext } from "../context";
import type { FindSession, Session } from "../http/session";
import { addPresence, removePresence } from "./presence";
import type { Subscriptions } from "./subscriptions";
import { getUserTopic, type TopicRule } from "./topics";

const POLICY_VIOLATION_CLOSE_CODE = 1008;
const INTERNAL_ERROR_CLOSE_CODE = 1011;
const AUTH_TIMEOUT_MS = 15_000;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const MAX_FRAMES_PER_HEARTBEAT = 200;
const MAX_TOPIC_COUNT = 50;

export type ConnectionDependencies = {
  context: ServerContext;
  findSession: FindSession;
  topicRules: TopicRule[];
  subscriptions: Subscriptions<SocketConnection>;
};

/** One client's socket: its session, its subscriptions and its limits. */
export class SocketConnection {
  readonly id = randomUUID();
  session: Session | undefined;
  private readonly rulesByTopic = new Map<string, TopicRule>();
  private lastTask = Promise.resolve();
  private frameCount = 0;
  private revocationCount = 0;
  private hasAnsweredPing = true;

  constructor(
    private readonly socket: WebSocket,
    private readonly dependencies: ConnectionDependencies,
  ) {
    const authTimer = setTimeout(() => {
      if (!this.session) socket.close(POLICY_VIOLATION_CLOSE_CODE);
    }, AUTH_TIMEOUT_MS);
    socket.on("message", (data: Buffer) => this.receiveText(data.toString()));
    socket.on("pong", () => (this.hasAnsweredPing = true));
    // ws closes the socket itself after a protocol error, such as an oversized frame.
    socket.on("error", (error) => dependencies.context.logger.debug(error, "socket failed"));
    socket.on("close", () => clearTimeout(authTimer));
  }

  sendText(text: string): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(text);
  }

  endSession(): void {
    this.socket.close(UNAUTHORIZED_CLOSE_CODE);
  }

  /** Stops deliveries at once, and makes a subscription in progress authorize again. */
  revokeTopic(topic: string): void {
    this.revocationCount++;
    if (!this.rulesByTopic.has(topic)) return;
    this.dependencies.subscriptions.delete(topic, this);
    this.sendFrame({ type: "unsubscribed", topic });
    void this.enqueueTask(() => this.unsubscribe(topic));
  }

  checkHeartbeat(): void {
    if (!this.hasAnsweredPing) return this.socket.terminate();
    if (this.session && Date.parse(this.session.expiresAt) < Date.now()) return this.endSession();
    this.frameCount = 0;
    this.hasAnsweredPing = false;
    this.socket.ping();
  }

  /** Terminates the socket and removes its subscriptions. */
  dispose(): Promise<void> {
    this.socket.terminate();
    return this.enqueueTask(async () => {
      if (!this.session) return;
      this.dependencies.subscriptions.delete(getUserTopic(this.session.userId), this);
      await Promise.all([...this.rulesByTopic.keys()].map((topic) => this.unsubscribe(topic)));
    });
  }

  private sendFrame(frame: ServerFrame): void {
    this.sendText(JSON.stringify(frame));
  }

  /** Runs tasks one at a time, so that a `subscribe` frame waits for the `auth` frame before it. */
  private enqueueTask(task: () => Promise<void>): Promise<void> {
    this.lastTask = this.lastTask.then(task).catch((error: unknown) => {
      this.dependencies.context.logger.error({ err: error }, "socket task failed");
      this.socket.close(INTERNAL_ERROR_CLOSE_CODE);
    });
    return this.lastTask;
  }

  private receiveText(text: string): void {
    const frame = parseFrame(text);
    if (!frame || ++this.frameCount > MAX_FRAMES_PER_HEARTBEAT) {
      return this.socket.close(POLICY_VIOLATION_CLOSE_CODE);
    }
    void this.enqueueTask(() => this.handleFrame(frame));
  }

  private async handleFrame(frame: ClientFrame): Promise<void> {
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (!this.session) {
      return frame.type === "auth" ? this.authenticate(frame.token) : this.endSession();
    }
    switch (frame.type) {
      case "subscribe":
        return this.subscribe(frame.topic, this.session.userId);
      case "unsubscribe":
        return this.unsubscribe(frame.topic);
      case "ping":
        return this.sendFrame({ type: "pong", sentAt: frame.sentAt, serverTime: Date.now() });
      case "auth":
        return this.socket.close(POLICY_VIOLATION_CLOSE_CODE);
    }
  }

  private async authenticate(token: string): Promise<void> {
    const { context, findSession, subscriptions } = this.dependencies;
    this.session = await findSession(context.database, token);
    if (!this.session) return this.endSession();

    subscriptions.add(getUserTopic(this.session.userId), this);
    // A sign-out between the lookup and the line above could not find this socket to close it.
    if (!(await findSession(context.database, token))) return this.endSession();
    this.sendFrame({ type: "ready" });
  }

  private async subscribe(topic: string, userId: string): Promise<void> {
    const { context, subscriptions, topicRules } = this.dependencies;
    const [kind, id = ""] = topic.split(":");
    const rule = topicRules.find((candidate) => candidate.kind === kind);
    const initialRevocationCount = this.revocationCount;
    const isAllowed =
      rule !== undefined &&
      this.rulesByTopic.size < MAX_TOPIC_COUNT &&
      (await rule.canSubscribe(context.database, id, userId));
    if (!isAllowed) return this.sendFrame({ type: "unsubscribed", topic });
    if (this.revocationCount !== initialRevocationCount) return this.subscribe(topic, userId);

    this.rulesByTopic.set(topic, rule);
    subscriptions.add(topic, this);
    this.sendFrame({ type: "subscribed", topic });
    if (rule.tracksPresence) {
      await addPresence(context.database, { topic, connectionId: this.id, userId });
    }
  }

  private async unsubscribe(topic: string): Promise<void> {
    const { context, subscriptions } = this.dependencies;
    const rule = this.rulesByTopic.get(topic);
    this.rulesByTopic.delete(topic);
    subscriptions.delete(topic, this);
    if (rule?.tracksPresence && this.session) {
      const { userId } = this.session;
      await removePresence(context.database, { topic, connectionId: this.id, userId });
    }
  }
}

function parseFrame(text: string): ClientFrame | undefined {
  try {
    return clientFrameSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
