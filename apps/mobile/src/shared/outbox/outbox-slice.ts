import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { baseApi } from "@/shared/api/base-api";
import { selectIsOffline } from "@/shared/api/connectivity-slice";

import { isUnsent, type Edit } from "./edit";
import { addEdit, discardEdit, evictSentEdits, findNextEdit } from "./edit-queue";

/** A smaller change is measurement noise, and storing it would write on every heartbeat. */
const CLOCK_TOLERANCE_MS = 500;

type OutboxState = {
  edits: Edit[];
  /** The server's time minus the phone's. It is stored for a start with no connection. */
  clockOffsetMs: number;
  isSending: boolean;
  /** Consecutive attempts that failed without a refusal. */
  failureCount: number;
};

export type OutboxRootState = { outbox: OutboxState };

const initialState: OutboxState = {
  edits: [],
  clockOffsetMs: 0,
  isSending: false,
  failureCount: 0,
};

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    editQueued: (state, { payload }: PayloadAction<Edit>) => {
      state.edits = addEdit(state.edits, payload);
    },
    sendStarted: (state) => {
      state.isSending = true;
    },
    sendFailed: (state) => {
      state.isSending = false;
      state.failureCount++;
    },
    editAnswered: (state, { payload }: PayloadAction<Pick<Edit, "id" | "sentAt" | "refusal">>) => {
      state.edits = evictSentEdits(
        state.edits.map((edit) => (edit.id === payload.id ? { ...edit, ...payload } : edit)),
      );
      state.isSending = false;
      state.failureCount = 0;
    },
    editRetried: (state, { payload: editId }: PayloadAction<string>) => {
      const edit = state.edits.find(({ id }) => id === editId);
      delete edit?.refusal;
    },
    editDiscarded: (state, { payload: editId }: PayloadAction<string>) => {
      state.edits = discardEdit(state.edits, editId);
    },
    clockOffsetMeasured: (state, { payload }: PayloadAction<number>) => {
      if (Math.abs(payload - state.clockOffsetMs) > CLOCK_TOLERANCE_MS)
        state.clockOffsetMs = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(baseApi.internalActions.onOnline, (state) => {
      state.failureCount = 0;
    });
  },
  selectors: {
    selectEdits: (state) => state.edits,
    selectNextEdit: (state) => (state.isSending ? undefined : findNextEdit(state.edits)),
    /** Counts every edit that the server does not have, refused ones included. */
    selectUnsentEditCount: (state) => state.edits.filter(isUnsent).length,
    selectFailureCount: (state) => state.failureCount,
    selectClockOffset: (state) => state.clockOffsetMs,
  },
});

export const {
  editQueued,
  sendStarted,
  sendFailed,
  editAnswered,
  editRetried,
  editDiscarded,
  clockOffsetMeasured,
} = outboxSlice.actions;

export const {
  selectEdits,
  selectNextEdit,
  selectUnsentEditCount,
  selectFailureCount,
  selectClockOffset,
} = outboxSlice.selectors;

/** Whether pending edits wait for a connection or for a retry. */
export const selectIsDelayed = createSelector(
  [selectIsOffline, selectFailureCount],
  (isOffline, failureCount) => isOffline || failureCount > 0,
);
