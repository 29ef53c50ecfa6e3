import type { Picks, Pool } from "@draftinee/contract/pools";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { isRefusal } from "@/shared/api/api-error";
import { api, useSaveBallotMutation } from "@/shared/api/generated-api";
import { useRuntime } from "@/shared/runtime/runtime";
import { showErrorToast } from "@/shared/ui/toast";

import { reloadPool, updateCachedPool } from "./pool-cache";

export type EditableBallot = {
  picks: Picks;
  saveStatus: "saved" | "saving" | "failed";
  pickNominee: (categoryId: string, nomineeId: string) => void;
  retrySave: () => void;
};

/** Omits the picks whose nominee the host has removed, which would make the server refuse all. */
function omitInvalidPicks(picks: Picks, pool: Pool): Picks {
  const nomineeIds = pool.categories.flatMap(({ nominees }) => nominees.map(({ id }) => id));
  return Object.fromEntries(Object.entries(picks).filter(([, id]) => nomineeIds.includes(id)));
}

/**
 * The user's ballot. A pick shows at once and saves after any earlier one. A refused pick reverts;
 * one that did not reach the server stays, and is sent again when the pool is live.
 */
export function useBallot(pool: Pool, isLive: boolean): EditableBallot {
  const { id } = pool;
  const { store, services } = useRuntime();
  const [saveBallot] = useSaveBallotMutation();
  const [unsavedPicks, setUnsavedPicks] = useState<Picks>();
  const [hasFailed, setHasFailed] = useState(false);
  const lastSave = useRef(Promise.resolve());

  async function commitPicks(picks: Picks): Promise<void> {
    const body = { picks: omitInvalidPicks(picks, pool) };
    const { data: ballot, error } = await saveBallot({ id, body });
    if (ballot) {
      // A load that began before the save would overwrite the cache with the old ballot.
      await store.dispatch(api.util.getRunningQueryThunk("getPool", { id }));
      updateCachedPool(store, id, (cachedPool) => {
        cachedPool.ballot = ballot;
      });
    } else if (isRefusal(error)) {
      showErrorToast(error);
      reloadPool(store, id);
    } else {
      return setHasFailed(true);
    }
    setHasFailed(false);
    setUnsavedPicks((current) => (current === picks ? undefined : current));
  }

  function enqueueSave(picks: Picks): void {
    lastSave.current = lastSave.current.then(() => commitPicks(picks));
  }

  function retrySave(): void {
    if (hasFailed && unsavedPicks) enqueueSave(unsavedPicks);
  }

  const handleReconnect = useEffectEvent(retrySave);
  useEffect(() => {
    if (isLive) handleReconnect();
  }, [isLive]);

  const pendingStatus = hasFailed ? "failed" : "saving";
  return {
    picks: omitInvalidPicks({ ...pool.ballot.picks, ...unsavedPicks }, pool),
    saveStatus: unsavedPicks ? pendingStatus : "saved",
    retrySave,
    pickNominee: (categoryId, nomineeId) => {
      services.playHaptic("selection");
      const picks = { ...unsavedPicks, [categoryId]: nomineeId };
      setUnsavedPicks(picks);
      enqueueSave(picks);
    },
  };
}
