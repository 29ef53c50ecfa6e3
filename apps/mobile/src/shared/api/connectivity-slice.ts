import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** Offline means that the device has no network or that the last request got no response. */
export const connectivitySlice = createSlice({
  name: "connectivity",
  initialState: { isOffline: false },
  reducers: {
    connectivityChanged: (state, { payload }: PayloadAction<{ isOffline: boolean }>) => {
      state.isOffline = payload.isOffline;
    },
  },
  selectors: { selectIsOffline: (state) => state.isOffline },
});

export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
