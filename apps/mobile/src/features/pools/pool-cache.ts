import type { Pool } from "@draftinee/contract/pools";

import { api } from "@/shared/api/generated-api";
import type { VersionedEvent, VersionedResource } from "@/shared/realtime/versioned-sync";
import type { AppStore } from "@/shared/runtime/store";

export function updateCachedPool(
  store: AppStore,
  id: string,
  updatePool: (pool: Pool) => void,
): void {
  store.dispatch(api.util.updateQueryData("getPool", { id }, updatePool));
}

export function reloadPool(store: AppStore, id: string): void {
  void store.dispatch(
    api.endpoints.getPool.initiate({ id }, { forceRefetch: true, subscribe: false }),
  );
}

function applyChange(pool: Pool, event: VersionedEvent): void {
  pool.version = event.version;
  switch (event.type) {
    case "scores": {
      const { categoryId, winnerIds, announcedAt } = event;
      pool.state = event.state;
      pool.categories = pool.categories.map((category) =>
        category.id === categoryId ? { ...category, winnerIds, announcedAt } : category,
      );
      break;
    }
    case "player": {
      const index = pool.players.findIndex(({ userId }) => userId === event.player.userId);
      if (index === -1) pool.players.push(event.player);
      else pool.players[index] = event.player;
      break;
    }
    case "playerRemoved":
      pool.players = pool.players.filter(({ userId }) => userId !== event.userId);
      break;
    case "lock":
      pool.lockAt = event.lockAt;
      break;
    case "final":
      pool.state = "final";
      break;
    default:
      break;
  }
}

export const poolResource: VersionedResource = {
  topicKind: "pool",
  readEntry: (store, id) => api.endpoints.getPool.select({ id })(store.getState()),
  reload: reloadPool,
  applyEvent(store, id, event) {
    // A pool that was loaded before the lock has no picks to score.
    const { data: pool } = api.endpoints.getPool.select({ id })(store.getState());
    const needsPicks = event.type === "scores" && pool?.state === "open";
    if (event.type === "pool" || needsPicks) reloadPool(store, id);
    else updateCachedPool(store, id, (cachedPool) => applyChange(cachedPool, event));
  },
};
