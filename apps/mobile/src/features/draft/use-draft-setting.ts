import type { Draft } from "@draftinee/contract/draft";
import { useRef, useState } from "react";

import { api } from "@/shared/api/generated-api";
import { useRuntime } from "@/shared/runtime/runtime";
import { showErrorToast } from "@/shared/ui/toast";

import { updateCachedDraft } from "./draft-cache";

/**
 * One of the user's own draft settings. A change shows at once, saves after any earlier change,
 * and reverts with a toast if the save fails.
 */
export function useDraftSetting<Key extends "queue" | "autoPick">(
  draft: Draft,
  key: Key,
  saveValue: (value: Draft[Key]) => Promise<unknown>,
): [value: Draft[Key], setValue: (value: Draft[Key]) => void] {
  const { store } = useRuntime();
  const { id } = draft.league;
  const [pendingChange, setPendingChange] = useState<{ value: Draft[Key] }>();
  const lastSave = useRef(Promise.resolve());

  async function commitValue(value: Draft[Key]): Promise<void> {
    await saveValue(value);
    // A load that began before the save would overwrite the cache with the old value.
    await store.dispatch(api.util.getRunningQueryThunk("getDraft", { id }));
    updateCachedDraft(store, id, (cachedDraft) => {
      cachedDraft[key] = value;
    });
  }

  function setValue(value: Draft[Key]): void {
    const change = { value };
    setPendingChange(change);
    lastSave.current = lastSave.current
      .then(() => commitValue(value))
      .catch(showErrorToast)
      .finally(() => setPendingChange((current) => (current === change ? undefined : current)));
  }

  return [pendingChange ? pendingChange.value : draft[key], setValue];
}
