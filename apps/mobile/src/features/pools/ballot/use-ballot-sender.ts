import { useEffect } from "react";
import { useSelector } from "react-redux";

import { isRefusal } from "@/shared/api/api-error";
import { api } from "@/shared/api/generated-api";
import { useUserTopic } from "@/shared/realtime/use-topic";
import { useRuntime } from "@/shared/runtime/runtime";
import type { AppStore } from "@/shared/runtime/store";
import { showErrorToast } from "@/shared/ui/toast";

import { reloadPool, updateCachedPool } from "../pool-cache";
import {
  pickSettled,
  saveFailed,
  saveRetried,
  selectNextPick,
  type UnsavedPick,
} from "./ballot-slice";

async function savePick(store: AppStore, pick: UnsavedPick): Promise<void> {
  const { poolId, categoryId, nomineeId } = pick;
  const request = { id: poolId, body: { picks: { [categoryId]: nomineeId } } };
  const { data: ballot, error } = await store.dispatch(
    api.endpoints.saveBallot.initiate(request, { track: false }),
  );
  if (ballot) {
    // A load that began before the save would overwrite the cache with the old ballot.
    await store.dispatch(api.util.getRunningQueryThunk("getPool", { id: poolId }));
    updateCachedPool(store, poolId, (pool) => {
      pool.ballot = ballot;
    });
    store.dispatch(pickSettled(pick.id));
  } else if (isRefusal(error)) {
    showErrorToast(error);
    reloadPool(store, poolId);
    store.dispatch(pickSettled(pick.id));
  } else {
    store.dispatch(saveFailed());
  }
}

/** Saves the picks one at a time, so that a later one in a category always wins. */
export function useBallotSender(): void {
  const { store } = useRuntime();
  const nextPick = useSelector(selectNextPick);

  useEffect(() => {
    if (nextPick) void savePick(store, nextPick);
  }, [nextPick, store]);

  useUserTopic({
    onStatusChange: (status) => {
      if (status === "subscribed") store.dispatch(saveRetried());
    },
  });
}
