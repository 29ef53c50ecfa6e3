import type { ServerEvent } from "@draftinee/contract/socket";
import { useEffect, useEffectEvent } from "react";

import { useRuntime } from "@/shared/runtime/runtime";
import { useCurrentUser } from "@/shared/session/use-current-user";

import type { TopicListener, TopicStatus } from "./socket-client";

/** Subscribes to `topic` while the component is mounted. */
export function useTopic(topic: string, listener: TopicListener): void {
  const { socket } = useRuntime();
  const handleEvent = useEffectEvent((event: ServerEvent) => listener.onEvent?.(event));
  const handleStatus = useEffectEvent((status: TopicStatus) => listener.onStatusChange?.(status));
  useEffect(
    () => socket.subscribe(topic, { onEvent: handleEvent, onStatusChange: handleStatus }),
    [socket, topic],
  );
}

/** Receives the events that the server addresses to the signed-in user. */
export function useUserTopic(listener: TopicListener): void {
  useTopic(`user:${useCurrentUser().id}`, listener);
}
