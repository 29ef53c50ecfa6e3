import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type UnsavedPick = { id: string; poolId: string; categoryId: string; nomineeId: string };

type BallotState = {
  /** The picks that the server has not answered, oldest first. */
  unsavedPicks: UnsavedPick[];
  /** Pauses saving until a retry, a reconnect or the next pick. It is not stored. */
  hasSaveFailed: boolean;
};

const initialState: BallotState = { unsavedPicks: [], hasSaveFailed: false };

export const ballotSlice = createSlice({
  name: "ballot",
  initialState,
  reducers: {
    nomineePicked: (state, { payload }: PayloadAction<UnsavedPick>) => {
      state.unsavedPicks.push(payload);
      state.hasSaveFailed = false;
    },
    /** The server saved the pick or refused it. */
    pickSettled: (state, { payload: pickId }: PayloadAction<string>) => {
      state.unsavedPicks = state.unsavedPicks.filter(({ id }) => id !== pickId);
    },
    saveFailed: (state) => {
      state.hasSaveFailed = true;
    },
    saveRetried: (state) => {
      state.hasSaveFailed = false;
    },
  },
  selectors: {
    selectUnsavedPicks: (state) => state.unsavedPicks,
    selectHasSaveFailed: (state) => state.hasSaveFailed,
    selectNextPick: (state) => (state.hasSaveFailed ? undefined : state.unsavedPicks[0]),
  },
});

export const { nomineePicked, pickSettled, saveFailed, saveRetried } = ballotSlice.actions;
export const { selectUnsavedPicks, selectHasSaveFailed, selectNextPick } = ballotSlice.selectors;
