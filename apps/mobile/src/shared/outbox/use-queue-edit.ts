import { randomUUID } from "expo-crypto";
import { useStore } from "react-redux";

import { showToast } from "@/shared/ui/toast";

import { isUnsent, type NewEdit } from "./edit";
import { addEdit, isOverCapacity } from "./edit-queue";
import { editQueued, selectClockOffset, selectEdits, type OutboxRootState } from "./outbox-slice";
import { t } from "./translator";

/** Returns the server's time, or the first millisecond after every unsent edit if that is later. */
function getNextEditTime(state: OutboxRootState): string {
  const minTimes = selectEdits(state)
    .filter(isUnsent)
    .map((edit) => Date.parse(edit.editedAt) + 1);
  return new Date(Math.max(Date.now() + selectClockOffset(state), ...minTimes)).toISOString();
}

/** Returns a function that queues an edit. If the outbox is full, it says so and returns false. */
export function useQueueEdit(): (buildEdit: (editedAt: string) => NewEdit) => boolean {
  const store = useStore<OutboxRootState>();
  return (buildEdit) => {
    const state = store.getState();
    const editedAt = getNextEditTime(state);
    const edit = { ...buildEdit(editedAt), id: randomUUID(), editedAt };
    if (isOverCapacity(addEdit(selectEdits(state), edit))) {
      showToast(t("full"), "error");
      return false;
    }
    store.dispatch(editQueued(edit));
    return true;
  };
}
