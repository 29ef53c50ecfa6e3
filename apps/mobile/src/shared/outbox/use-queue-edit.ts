import { randomUUID } from "expo-crypto";
import { useStore } from "react-redux";

import { isUnsent, type NewEdit } from "./edit";
import { editQueued, selectClockOffset, selectEdits } from "./outbox-slice";

type OutboxRootState = Parameters<typeof selectEdits>[0];

/** Returns the server's time, or the first millisecond after the last unsent edit if that is later. */
function getNextEditTime(state: OutboxRootState): string {
  const lastEdit = selectEdits(state).filter(isUnsent).at(-1);
  const minTime = lastEdit ? Date.parse(lastEdit.editedAt) + 1 : 0;
  return new Date(Math.max(Date.now() + selectClockOffset(state), minTime)).toISOString();
}

/** Returns a function that adds an edit to the outbox. */
export function useQueueEdit(): (buildEdit: (editedAt: string) => NewEdit) => void {
  const store = useStore<OutboxRootState>();
  return (buildEdit) => {
    const editedAt = getNextEditTime(store.getState());
    store.dispatch(editQueued({ ...buildEdit(editedAt), id: randomUUID(), editedAt }));
  };
}
