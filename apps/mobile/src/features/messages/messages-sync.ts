import type { Message } from "@draftinee/contract/messages";
import type { ServerEvent } from "@draftinee/contract/socket";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { isRefusal } from "@/shared/api/api-error";
import { api } from "@/shared/api/generated-api";
import { useUserTopic } from "@/shared/realtime/use-topic";
import { useRuntime } from "@/shared/runtime/runtime";
import type { AppStore } from "@/shared/runtime/store";
import { selectUser } from "@/shared/session/session-slice";

import {
  messageFailed,
  selectNextQueuedMessage,
  unsentMessageRemoved,
  type UnsentMessage,
} from "./composer-slice";
import { addCachedMessage, advanceCachedReadPosition, removeCachedMessage } from "./history-cache";

function isCurrentUser(store: AppStore, userId: string): boolean {
  return selectUser(store.getState())?.id === userId;
}

function refreshConversationList(store: AppStore): void {
  store.dispatch(api.util.invalidateTags(["conversations"]));
}

function receiveMessage(store: AppStore, message: Message): void {
  // A retry of a message that was deleted on another phone returns an empty body.
  if (message.body !== "") addCachedMessage(store, message);
  if (isCurrentUser(store, message.senderId)) {
    store.dispatch(unsentMessageRemoved(message.clientId));
  }
}

async function deliverMessage(store: AppStore, unsentMessage: UnsentMessage): Promise<void> {
  const { conversationId, clientId, body } = unsentMessage;
  const request = { id: conversationId, body: { clientId, body } };
  const { data: message, error } = await store.dispatch(
    api.endpoints.sendMessage.initiate(request, { track: false }),
  );
  if (message) return receiveMessage(store, message);
  store.dispatch(
    messageFailed({ clientId, refusal: isRefusal(error) ? error.message : undefined }),
  );
}

function applyEvent(store: AppStore, event: ServerEvent): void {
  if (event.type === "message") {
    receiveMessage(store, event.message);
    refreshConversationList(store);
  } else if (event.type === "message_deleted") {
    removeCachedMessage(store, event.conversationId, event.messageId);
    refreshConversationList(store);
  } else if (event.type === "read") {
    advanceCachedReadPosition(store, event);
    if (isCurrentUser(store, event.userId)) refreshConversationList(store);
  }
}

/** Sends the queued messages one at a time, and applies chat events to the cache. */
export function MessagesSync(): null {
  const { store } = useRuntime();
  const nextMessage = useSelector(selectNextQueuedMessage);

  useEffect(() => {
    if (nextMessage) void deliverMessage(store, nextMessage);
  }, [nextMessage, store]);

  useUserTopic({
    onEvent: (event) => applyEvent(store, event),
    // The general refetch on reconnect skips a load in progress, which may predate the socket.
    onStatusChange: (status) => {
      if (status === "subscribed") store.dispatch(api.util.invalidateTags(["messages"]));
    },
  });
  return null;
}
