import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { NotificationPermission } from "@/shared/services/notification-service";

type PermissionState = {
  /** Null until the system has been asked for it. */
  permission: NotificationPermission | null;
  /** Android reports the same status before the first request and after one refusal. */
  hasRequested: boolean;
};

const initialState: PermissionState = { permission: null, hasRequested: false };

export const permissionSlice = createSlice({
  name: "notificationPermission",
  initialState,
  reducers: {
    permissionRequested: (state) => {
      state.hasRequested = true;
    },
    permissionChanged: (state, { payload }: PayloadAction<NotificationPermission>) => {
      state.permission = payload;
    },
  },
  selectors: {
    selectPermission: (state) => state.permission,
    selectIsFirstRequest: (state) => state.permission === "requestable" && !state.hasRequested,
  },
});

export const { permissionRequested, permissionChanged } = permissionSlice.actions;
export const { selectPermission, selectIsFirstRequest } = permissionSlice.selectors;
