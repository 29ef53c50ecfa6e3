import type { Server } from "node:http";

import { HEARTBEAT_INTERVAL_MS } from "@draftinee/contract/socket";
import { WebSocketServer } from "ws";

import type { ServerContext } from "../context";
import type { Feature, StopFunction } from "../feature";
import type { FindSession } from "../http/session";
import { ChannelListener } from "./channel-listener";
import { refreshPresence } from "./presence";
import { SocketConnection } from "./socket-connection";
import { Subscriptions } from "./subscriptions";
import { getUserTopic, type ChannelMessage } from "./topics";

const MAX_FRAME_BYTES = 4096;

/** Serves `/ws` on `httpServer`, and forwards the event channel to the subscribed sockets. */
export async function startSocketServer(
  httpServer: Server,
  context: ServerContext,
  features: Feature[],
  findSession: FindSession,
): Promise<StopFunction> {
  const { database, logger } = context;
  const topicRules = features.flatMap((feature) => feature.topics ?? []);
  const eventLoaders = features.flatMap((feature) => feature.eventLoaders ?? []);
  const subscriptions = new Subscriptions<SocketConnection>();
  const connections = new Set<SocketConnection>();

  async function handleMessage(message: ChannelMessage): Promise<void> {
    if (message.kind === "event") return subscriptions.deliverEvent(message);
    if (message.kind === "reference") {
      const loader = eventLoaders.find((candidate) => candidate.name === message.loaderName);
      const deliveries = (await loader?.load(database, message.id)) ?? [];
      return deliveries.forEach((delivery) => subscriptions.deliverEvent(delivery));
    }
    for (const connection of subscriptions.listSubscribers(getUserTopic(message.userId))) {
      if (message.kind === "revokeSubscription") connection.revokeTopic(message.topic);
      else if (!message.sessionId || message.sessionId === connection.session?.sessionId) {
        connection.endSession();
      }
    }
  }

  /** After a lost event, closing the sockets makes every client reconnect and reload. */
  async function closeConnections(): Promise<void> {
    await Promise.all([...connections].map((connection) => connection.dispose()));
  }

  // Messages are handled one at a time, so that a loaded event keeps its position in commit order.
  let lastMessage = Promise.resolve();
  const listener = new ChannelListener(context, {
    onDisconnect: () => void closeConnections(),
    onMessage: (message) => {
      lastMessage = lastMessage
        .then(() => handleMessage(message))
        .catch((error: unknown) => {
          logger.error({ err: error }, "event delivery failed");
          void closeConnections();
        });
    },
  });
  await listener.connect();

  const socketServer = new WebSocketServer({
    noServer: true,
    path: "/ws",
    maxPayload: MAX_FRAME_BYTES,
  });
  httpServer.on("upgrade", (request, stream, head) => {
    if (!listener.isListening) return void stream.destroy();
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      const connection = new SocketConnection(socket, {
        context,
        findSession,
        topicRules,
        subscriptions,
      });
      connections.add(connection);
      socket.on(
        "close",
        () => void connection.dispose().then(() => connections.delete(connection)),
      );
    });
  });

  const heartbeatTimer = setInterval(() => {
    for (const connection of connections) connection.checkHeartbeat();
    const connectionIds = [...connections].map((connection) => connection.id);
    refreshPresence(database, connectionIds).catch((error: unknown) =>
      logger.warn({ err: error }, "presence refresh failed"),
    );
  }, HEARTBEAT_INTERVAL_MS);

  return async () => {
    clearInterval(heartbeatTimer);
    await listener.close();
    await lastMessage;
    await closeConnections();
  };
}
