import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { isRefusal } from "@/shared/api/api-error";
import { api } from "@/shared/api/generated-api";
import { useRuntime } from "@/shared/runtime/runtime";
import type { AppState, AppStore } from "@/shared/runtime/store";
import { showToast } from "@/shared/ui/toast";

import type { Edit } from "./edit";
import {
  clockOffsetMeasured,
  editAnswered,
  selectFailureCount,
  selectNextEdit,
  sendFailed,
  sendStarted,
} from "./outbox-slice";
import { t } from "./translator";

const RETRY_DELAY_MS = { initial: 1000, max: 60_000 };

type MutationRequest = Promise<{ error?: unknown }> & { requestId: string; reset(): void };

/** Any generated mutation. The `Edit` type has already matched `arg` to `endpointName`. */
type MutationEndpoint = {
  initiate(arg: unknown): ThunkAction<MutationRequest, AppState, unknown, UnknownAction>;
  select(requestId: string): (state: AppState) => { fulfilledTimeStamp?: number };
};

async function sendEdit(store: AppStore, edit: Edit): Promise<void> {
  const endpoint: MutationEndpoint = api.endpoints[edit.endpointName];
  store.dispatch(sendStarted());
  const request = store.dispatch(endpoint.initiate(edit.arg));
  const { error } = await request;
  // Unlike Date.now(), this time precedes the refetches that the mutation has already started.
  const { fulfilledTimeStamp } = endpoint.select(request.requestId)(store.getState());
  request.reset();

  if (!error) {
    store.dispatch(editAnswered({ id: edit.id, sentAt: fulfilledTimeStamp }));
  } else if (isRefusal(error)) {
    store.dispatch(editAnswered({ id: edit.id, refusal: error.message }));
    showToast(t("refusal_toast", { label: edit.label, reason: error.message }), "error");
  } else {
    store.dispatch(sendFailed());
  }
}

/** Sends the edits one at a time, oldest first. A failure retries with backoff, or on reconnect. */
export function OutboxSender(): null {
  const { socket, store } = useRuntime();
  const edit = useSelector(selectNextEdit);
  const failureCount = useSelector(selectFailureCount);

  useEffect(
    () => socket.serverClock.subscribe((offsetMs) => store.dispatch(clockOffsetMeasured(offsetMs))),
    [socket, store],
  );

  useEffect(() => {
    if (!edit) return undefined;
    const delayMs = Math.min(RETRY_DELAY_MS.initial * (2 ** failureCount - 1), RETRY_DELAY_MS.max);
    const timer = setTimeout(() => void sendEdit(store, edit), delayMs);
    return () => clearTimeout(timer);
  }, [edit, failureCount, store]);

  return null;
}
