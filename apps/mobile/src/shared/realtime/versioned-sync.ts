import type { ServerEvent } from "@draftinee/contract/socket";

import { isRefusal } from "@/shared/api/api-error";
import type { Runtime } from "@/shared/runtime/runtime";
import type { AppStore } from "@/shared/runtime/store";

const RELOAD_RETRY_DELAY_MS = 2000;

export type VersionedEvent = Extract<ServerEvent, { version: number }>;

/** "live" means subscribed, and loaded since the subscription began. */
export type SyncStatus = "subscribing" | "stale" | "live";

/** A cached query whose topic's events each raise its `version` by 1. */
export type VersionedResource = {
  topicKind: string;
  readEntry(
    store: AppStore,
    id: string,
  ): { isLoading: boolean; error?: unknown; data?: { version: number } };
  reload(store: AppStore, id: string): void;
  /** Updates the cached data and its version, or reloads it. */
  applyEvent(store: AppStore, id: string, event: VersionedEvent): void;
};

/**
 * Subscribes, then loads. Buffers events during any load, applies only the next version, and
 * reloads on a gap. Returns a function that stops it.
 */
export function startVersionedSync(
  { socket, store }: Runtime,
  resource: VersionedResource,
  id: string,
  onStatusChange: (status: SyncStatus) => void,
): () => void {
  const bufferedEvents: VersionedEvent[] = [];
  let isSubscribed = false;
  let isReloadNeeded = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function requestReload(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    isReloadNeeded = true;
    syncCache();
  }

  function syncCache(): void {
    const { isLoading, error, data } = resource.readEntry(store, id);
    if (isLoading) return;
    if (isReloadNeeded) {
      isReloadNeeded = false;
      return resource.reload(store, id);
    }
    if (!isSubscribed) return;
    if (error || !data) {
      if (!isRefusal(error)) retryTimer ??= setTimeout(requestReload, RELOAD_RETRY_DELAY_MS);
      return onStatusChange("stale");
    }

    const event = bufferedEvents.shift();
    if (!event) return onStatusChange("live");
    if (event.version > data.version + 1) return requestReload();
    if (event.version === data.version + 1) resource.applyEvent(store, id, event);
    syncCache();
  }

  const unsubscribeFromStore = store.subscribe(syncCache);
  const unsubscribeFromTopic = socket.subscribe(`${resource.topicKind}:${id}`, {
    onStatusChange: (status) => {
      isSubscribed = status === "subscribed";
      onStatusChange("stale");
      // After a refusal, the load supplies the reason to show.
      if (status !== "disconnected") requestReload();
    },
    onEvent: (event) => {
      if ("version" in event) bufferedEvents.push(event);
      syncCache();
    },
  });

  return () => {
    clearTimeout(retryTimer);
    unsubscribeFromStore();
    unsubscribeFromTopic();
  };
}
