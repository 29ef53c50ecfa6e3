import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useRuntime } from "@/shared/runtime/runtime";

import { sendEditBatch } from "./outbox-api";
import { clockOffsetMeasured, selectFailureCount, selectNextEdit } from "./outbox-slice";

const RETRY_DELAY_MS = { initial: 1000, max: 60_000 };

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
    const timer = setTimeout(
      () => void store.dispatch(sendEditBatch.initiate(undefined, { track: false })),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [edit, failureCount, store]);

  return null;
}
